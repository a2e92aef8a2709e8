import {reaction} from 'mobx';
import {flow, getEnv, getRoot} from 'mobx-state-tree';
import {getPageKey} from '../utils/page_title';
import {NOTE_RULES, Note} from './models/Note';
import {createRecordList} from './record_list';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;
// Time does not resolve these; only the user does.
const USER_FAILURE_CODES = ['signedOut', 'otherAccount'];

/** Saved quick notes, and the schedule on which they are sent. */
export const Outbox = createRecordList('Outbox', {
  Model: Note,
  rules: NOTE_RULES,
  maxCount: 1000,
})
  .volatile(() => ({
    // The error code of each note's last attempt, by id.
    failureCodes: {},
    sendingNoteId: null,
    editingNoteId: null,
    // The signed-in user at the last `otherAccount` failure.
    otherUser: null,
    isPaused: false,
  }))
  .views(self => ({
    /** The failure code of each waiting note, or undefined before an attempt. */
    get waitingCodes() {
      return self.records.map(({id}) => self.failureCodes[id]);
    },
  }))
  .actions(self => {
    const {deleteRecord} = self;
    let isRunning = false;
    let isRunRequested = false;
    let retryDelayMs = FIRST_RETRY_DELAY_MS;
    let retryTimer;

    /** Resolves false if the note must wait. */
    const sendNote = flow(function* (id) {
      if (id === self.editingNoteId) {
        return false;
      }
      self.sendingNoteId = id;
      try {
        yield getRoot(self).noteDelivery.deliverNote(id);
        self.recordsById.delete(id);
        return true;
      } catch ({code = 'unexpected', user = self.otherUser}) {
        self.otherUser = user;
        self.failureCodes = {...self.failureCodes, [id]: code};
        return false;
      } finally {
        self.sendingNoteId = null;
      }
    });

    // A note that must wait blocks the later notes for its page only.
    async function sendNotesInOrder() {
      const blockedPageKeys = new Set();
      const findNextNote = () =>
        self.records.find(note => !blockedPageKeys.has(getPageKey(note)));
      for (
        let note = findNextNote();
        note && !self.isPaused;
        note = findNextNote()
      ) {
        const pageKey = getPageKey(note);
        if (!(await self.sendNote(note.id))) {
          blockedPageKeys.add(pageKey);
        }
      }
    }

    function scheduleRetry() {
      const canRecover = self.waitingCodes.some(
        code => code && !USER_FAILURE_CODES.includes(code),
      );
      if (canRecover && !self.isPaused) {
        retryTimer = setTimeout(runDelivery, retryDelayMs);
        retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      }
    }

    async function runDelivery() {
      clearTimeout(retryTimer);
      isRunRequested = true;
      if (isRunning) {
        return;
      }
      isRunning = true;
      while (isRunRequested) {
        isRunRequested = false;
        await sendNotesInOrder();
      }
      isRunning = false;
      getRoot(self).deliveryView.closeView();
      scheduleRetry();
    }

    return {
      sendNote,
      sendNotes() {
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        runDelivery();
      },
      /** The deleted note may have blocked later notes for its page. */
      deleteRecord(id, message) {
        deleteRecord(id, message);
        self.sendNotes();
      },
      setPaused(isPaused) {
        self.isPaused = isPaused;
        getRoot(self).deliveryView.closeView();
        self.sendNotes();
      },
      setEditingNoteId(id) {
        self.editingNoteId = id;
        if (id === null) {
          self.sendNotes();
        }
      },
      /** Lets the signed-in account send a note that another account saved. */
      reassignNoteAccount: flow(function* (id) {
        const {dialogs} = getRoot(self);
        const user = self.otherUser;
        const isConfirmed = yield dialogs.askConfirmation(
          'sendAsOtherAccount',
          {
            name: user.name,
            isDestructive: false,
          },
        );
        if (isConfirmed && self.recordsById.has(id)) {
          self.setField(id, 'accountId', user.id);
          self.sendNotes();
        }
      }),
      startSubscriptions() {
        const {session} = getRoot(self);
        return [
          reaction(
            () => self.recordsById.size,
            (count, previousCount = 0) =>
              count > previousCount && self.sendNotes(),
            {fireImmediately: true},
          ),
          reaction(
            () => session.user,
            user => user && self.sendNotes(),
          ),
          getEnv(self).systemApi.addAppStateListener('active', self.sendNotes),
          () => self.setPaused(true),
        ];
      },
    };
  });
