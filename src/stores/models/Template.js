import {types} from 'mobx-state-tree';
import {OrderedRecord} from './OrderedRecord';
import {applyFieldRules} from './field_rules';

export const TEMPLATE_RULES = {
  name: {maxLength: 50},
  body: {minLength: 0, maxLength: 20000, keepsSpaces: true},
};

export const Template = applyFieldRules(
  OrderedRecord.named('Template').props({
    name: types.string,
    body: types.string,
    isDefault: false,
  }),
  TEMPLATE_RULES,
);
