import {types} from 'mobx-state-tree';
import {t} from '../../locales';
import {OrderedRecord} from './OrderedRecord';
import {applyFieldRules} from './field_rules';

export const SNIPPET_RULES = {
  trigger: {
    minLength: 2,
    maxLength: 20,
    keepsSpaces: true,
    findError: text => /\s/.test(text) && t('validation.triggerWhitespace'),
  },
  expansion: {minLength: 0, maxLength: 5000, keepsSpaces: true},
};

export const Snippet = applyFieldRules(
  OrderedRecord.named('Snippet').props({
    trigger: types.string,
    expansion: types.string,
    enabled: true,
  }),
  SNIPPET_RULES,
);
