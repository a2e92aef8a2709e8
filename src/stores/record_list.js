import {getRoot, getSnapshot, types} from 'mobx-state-tree';
import {v4 as createUuid} from 'uuid';
import {t} from '../locales';
import {isObject} from '../utils/json';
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
      getFields(id) {
        return self.recordsById.has(id)
          ? getSnapshot(self.recordsById.get(id))
          : undefined;
      },
      /** Returns `{fieldName: message}`; `form` concerns the whole record. */
      findErrors(fields) {
        const otherRecords = self.records.filter(({id}) => id !== fields.id);
        return {
          ...self.findListErrors(fields, otherRecords),
          ...findFieldErrors(fields, rules),
        };
      },
      findListErrors(fields, otherRecords) {
        return otherRecords.length >= maxCount
          ? {form: t('validation.listFull', {maxCount})}
          : findConflicts(fields, otherRecords);
      },
      /** Returns `{index, message}` for the first invalid one of `records`. */
      findInvalidRecord(records) {
        for (const [index, fields] of records.entries()) {
          const message = self.findRecordError(fields, records.slice(0, index));
          if (message) {
            return {index, message};
          }
        }
        return null;
      },
      findRecordError(fields, otherRecords) {
        if (!isObject(fields) || !Model.is(fields)) {
          return t('validation.invalidRecord');
        }
        const isDuplicate = otherRecords.some(
          other =>
            other.id === fields.id ||
            (other[exclusiveFlag] && fields[exclusiveFlag]),
        );
        return isDuplicate
          ? t('validation.duplicateRecord')
          : Object.values(self.findListErrors(fields, otherRecords))[0];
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
            self.setField(other.id, exclusiveFlag, false),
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
      /** Sets a field that has no rule. */
      setField(id, fieldName, value) {
        self.recordsById.get(id)[fieldName] = value;
      },
      replaceRecords(records) {
        self.recordsById.clear();
        records.forEach(fields => self.recordsById.put(fields));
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
        if (!self.recordsById.delete(id)) {
          return;
        }
        function restoreRecord() {
          // Earlier records, such as delivered notes, may have left the list.
          const index = self.records.filter(
            ({order}) => order < fields.order,
          ).length;
          if (self.saveRecordOrReport(fields)) {
            self.moveRecord(id, index);
          }
        }
        getRoot(self).toasts.showTimedToast('undo', message, {
          label: t('common.undo'),
          onPress: restoreRecord,
        });
      },
    }));
}
