import {types} from 'mobx-state-tree';
import {t} from '../../locales';
import {splitCharacters} from '../../utils/characters';
import {MENU_ITEM_RULES} from './MenuItem';
import {OrderedRecord} from './OrderedRecord';
import {applyFieldRules} from './field_rules';

export const TOOL_BUTTON_RULES = {
  ...MENU_ITEM_RULES,
  glyph: {
    // One emoji can have ten code points.
    maxLength: 100,
    findError: text =>
      splitCharacters(text).length > 2 && t('validation.glyphTooLong'),
  },
};

// A built-in button takes its label and icon from the command table.
function isBuiltinButton({builtinKey, label, glyph, script}) {
  return /^\w{1,50}$/.test(builtinKey ?? '') && !label && !glyph && !script;
}

export const ToolButton = applyFieldRules(
  OrderedRecord.named('ToolButton').props({
    label: types.string,
    glyph: types.string,
    builtinKey: types.maybeNull(types.string),
    script: types.maybeNull(types.string),
    enabled: true,
  }),
  TOOL_BUTTON_RULES,
  isBuiltinButton,
);
