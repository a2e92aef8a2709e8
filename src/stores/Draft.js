import {getEnv, getRoot, types} from 'mobx-state-tree';
import {t} from '../locales';
import {formatSharedText} from '../utils/note_text';
import {NOTE_RULES} from './models/Note';
import {findFieldError} from './models/field_rules';
import {createTimestamp} from './models/field_types';

// Far above a note that can be saved, and below the storage's row limit.
const MAX_STORED_LENGTH = 300000;

/** The quick note that is being written. Each keystroke is stored. */
export const Draft = types
  // An empty `project` or `page` stands for that of today's page.
  .model('Draft', {text: '', project: '', page: ''})
  .volatile(() => ({
    // Changes when the text does for another reason than typing.
    revision: 0,
    error: null,
  }))
  .views(self => ({
    get hasText() {
      return self.text.trim() !== '';
    },
    get hasOwnDestination() {
      return self.project !== '' || self.page !== '';
    },
    getDestination() {
      const today = getRoot(self).dailyPage.getTarget();
      return {
        project: self.project || today.project,
        title: self.page || today.title,
      };
    },
  }))
  .actions(self => ({
    setText(text) {
      self.text = text.slice(0, MAX_STORED_LENGTH);
      self.error =
        text.length > NOTE_RULES.text.maxLength
          ? findFieldError(text, NOTE_RULES.text)
          : null;
    },
    setDestination({project = '', page = ''}) {
      Object.assign(self, {project, page: page.trim(), error: null});
    },
    /** Opens the form with a `note` link's text added below any draft. */
    openFromLink({project, page, ...shared}) {
      const {toasts} = getRoot(self);
      const text = formatSharedText(shared);
      const error = text.trim() && findFieldError(text, NOTE_RULES.text);
      if (error) {
        toasts.showMessage(t('notes.linkRefused', {error}));
        return;
      }
      // Android can deliver a launch link twice.
      if (!`\n${self.text}`.endsWith(`\n${text}`)) {
        self.setText([self.text, text].filter(Boolean).join('\n'));
        self.revision++;
      }
      if (project || page) {
        self.setDestination({project, page});
      }
      getEnv(self).navigator.showScreen('QuickNote');
    },
    /** Moves the draft to the outbox in one write. Returns false if it is invalid. */
    saveDraft() {
      const {outbox, settings} = getRoot(self);
      const errors = outbox.saveRecord({
        text: self.text,
        ...self.getDestination(),
        templateId: self.page ? '' : settings.dailyTemplateId,
        accountId: settings.lastAccountId,
        createdAt: createTimestamp(),
      });
      self.error = Object.values(errors)[0] ?? null;
      if (self.error === null) {
        Object.assign(self, {text: '', project: '', page: ''});
      }
      return self.error === null;
    },
  }));
