import {types} from 'mobx-state-tree';
import {MAX_SCRIPT_LENGTH} from '../../utils/script_limits';
import {OrderedRecord} from './OrderedRecord';
import {applyFieldRules} from './field_rules';

export const MENU_ITEM_RULES = {
  label: {maxLength: 50},
  script: {maxLength: MAX_SCRIPT_LENGTH, keepsSpaces: true},
};

export const MenuItem = applyFieldRules(
  OrderedRecord.named('MenuItem').props({
    label: types.string,
    script: types.string,
  }),
  MENU_ITEM_RULES,
);
