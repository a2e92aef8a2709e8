import {getRoot, getSnapshot, types} from 'mobx-state-tree';
import {v4 as createUuid} from 'uuid';
import {t} from '../locales';
import {
  findFieldErrors,
  hasErrors,
  normalizeFields,
} from './models/field_rules';

/**
 * Returns the store of an ordered list of `Model` records that the user edits.
 * `findConflicts(fields, otherRecords)` returns errors such as duplicates.
 * At most one record has the boolean field `exclusiveFlag` set.
 */
export function createRecordList(
  name,
  {Model, rules, maxCount, findConflicts = () => ({}), exclusiveFlag},
) {
  return types
    .model(name, {recordsById: types.map(Model)})
    .views(self => ({
      get records() {
        return [...self.recordsById.values()].sort(
          (left, right) => left.order - right.order,
        );
      },
      get nextOrder() {
        return Math.max(-1, ...self.records.map(record => record.order)) + 1;
      },
      get maxCount() {
        return maxCount;
      },
      getFields(id) {
        return self.recordsById.has(id)
          ? getSnapshot(self.recordsById.get(id))
          : undefined;
      },
      /** Returns `{fieldName: message}`; `form` concerns the whole record. */
      findErrors(fields) {
        const otherRecords = self.records.filter(({id}) => id !== fields.id);
        if (otherRecords.length >= maxCount) {
          return {form: t('validation.listFull', {maxCount})};
        }
        return {
          ...findConflicts(fields, otherRecords),
          ...findFieldErrors(fields, rules),
        };
      },
    }))
    .actions(self => ({
      /** Adds or updates a record if it is valid, and returns its errors. */
      saveRecord({id = createUuid(), ...changes}) {
        const fields = normalizeFields(
          {order: self.nextOrder, ...self.getFields(id), ...changes, id},
          rules,
        );
        const errors = self.findErrors(fields);
        if (hasErrors(errors)) {
          return errors;
        }
        if (fields[exclusiveFlag]) {
          self.records.forEach(other =>
            self.setFlag(other.id, exclusiveFlag, false),
          );
        }
        self.recordsById.put(fields);
        return errors;
      },
      /** `saveRecord` for callers with no form: an error becomes a toast. */
      saveRecordOrReport(fields) {
        const [message] = Object.values(self.saveRecord(fields));
        if (message) {
          getRoot(self).toasts.showMessage(message);
        }
        return !message;
      },
      setFlag(id, flagName, isSet) {
        self.recordsById.get(id)[flagName] = isSet;
      },
      moveRecord(id, toIndex) {
        const records = self.records.filter(record => record.id !== id);
        records.splice(Math.max(0, toIndex), 0, self.recordsById.get(id));
        records.forEach((record, index) => {
          record.order = index;
        });
      },
      /** Deletes a record and offers to undo that. */
      deleteRecord(id, message) {
        const fields = self.getFields(id);
        const index = self.records.findIndex(record => record.id === id);
        if (!self.recordsById.delete(id)) {
          return;
        }
        const restoreRecord = () =>
          self.saveRecordOrReport(fields) && self.moveRecord(id, index);
        getRoot(self).toasts.showUndo(message, restoreRecord);
      },
    }));
}
