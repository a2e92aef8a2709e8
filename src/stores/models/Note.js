import {types} from 'mobx-state-tree';
import {t} from '../../locales';
import {OrderedRecord} from './OrderedRecord';
import {applyFieldRules, describeTitleError} from './field_rules';
import {ProjectName, Timestamp} from './field_types';

const MAX_LINE_COUNT = 2000;

export const NOTE_RULES = {
  text: {
    maxLength: 50000,
    keepsSpaces: true,
    // Each line is a separate edit on the wiki.
    findError: text =>
      text.split('\n').length > MAX_LINE_COUNT &&
      t('validation.tooManyLines', {maxCount: MAX_LINE_COUNT}),
  },
  title: {findError: describeTitleError},
};

// The destination page as it was before the first write.
const Baseline = types.model('Baseline', {
  lineIds: types.array(types.string),
  templateLines: types.array(types.string),
});

/** A quick note that waits in the outbox for the page `project`/`title`. */
export const Note = applyFieldRules(
  OrderedRecord.named('Note').props({
    text: types.string,
    project: ProjectName,
    title: types.string,
    // Used if the page does not exist.
    templateId: '',
    // The wiki user who saved the note, if the app has ever known one.
    accountId: '',
    createdAt: Timestamp,
    baseline: types.maybeNull(types.frozen(Baseline)),
  }),
  NOTE_RULES,
);
