import {types} from 'mobx-state-tree';
import {OrderedRecord} from './OrderedRecord';
import {applyFieldRules} from './field_rules';

export const PHRASE_RULES = {
  label: {maxLength: 50},
  text: {maxLength: 5000, keepsSpaces: true},
};

export const Phrase = applyFieldRules(
  OrderedRecord.named('Phrase').props({
    label: types.string,
    text: types.string,
  }),
  PHRASE_RULES,
);
