import {v4 as createUuid} from 'uuid';
import {t} from '../locales';
import {TOOLBAR_COMMAND_KEYS, getCommand} from './commands';
import {TOOL_BUTTON_RULES, ToolButton} from './models/ToolButton';
import {createRecordList} from './record_list';

function findDuplicateBuiltin({builtinKey}, otherButtons) {
  return builtinKey &&
    otherButtons.some(other => other.builtinKey === builtinKey)
    ? {form: t('validation.duplicateRecord')}
    : {};
}

export const ToolButtons = createRecordList('ToolButtons', {
  Model: ToolButton,
  rules: TOOL_BUTTON_RULES,
  maxCount: 200,
  findConflicts: findDuplicateBuiltin,
})
  .views(self => ({
    /**
     * Each record merged with its command. A built-in button of a newer version
     * stays stored but is not listed.
     */
    get buttons() {
      return self.records
        .filter(
          ({builtinKey}) =>
            builtinKey === null || TOOLBAR_COMMAND_KEYS.includes(builtinKey),
        )
        .map(({id, builtinKey}) => ({
          ...self.getFields(id),
          ...(builtinKey && getCommand(builtinKey)),
        }));
    },
  }))
  .actions(self => ({
    addMissingBuiltins() {
      const storedKeys = self.records.map(button => button.builtinKey);
      const firstOrder = self.nextOrder;
      TOOLBAR_COMMAND_KEYS.filter(key => !storedKeys.includes(key)).forEach(
        (builtinKey, index) =>
          self.recordsById.put({
            id: createUuid(),
            label: '',
            glyph: '',
            builtinKey,
            enabled: !getCommand(builtinKey).isOffByDefault,
            order: firstOrder + index,
          }),
      );
    },
    /** Resets the built-in buttons. Custom buttons follow them. */
    restoreDefaults() {
      const {records} = self;
      const customButtons = records.filter(button => !button.builtinKey);
      records
        .filter(button => button.builtinKey)
        .forEach(button => self.recordsById.delete(button.id));
      self.addMissingBuiltins();
      for (const button of customButtons) {
        button.order = self.nextOrder;
      }
    },
  }));
