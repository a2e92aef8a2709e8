// A note's delivery, overlapped by something else that the user does.
import {screen, waitFor} from '@testing-library/react-native';
import {app} from '../support/app';
import {answerAlert, fillField, pressButton} from '../support/controls';
import {setAppState} from '../support/device';
import {LOG_SETTINGS, expectEmptyOutbox, saveNote} from '../support/notes';
import {
  clickInPage,
  expectSavedPage,
  launchOnWiki,
  tapLineEnd,
  typeText,
  waitForNewDocument,
  waitForPage,
  wiki,
} from '../support/wiki';

/** Starts with waiting notes for the page "Log", on the list that shows them. */
async function launchWithNotes(...notes) {
  const createdAt = '2027-01-01T00:00:00.000Z';
  const outbox = notes.map(fields => ({
    project: 'demo',
    title: 'Log',
    createdAt,
    ...fields,
  }));
  await launchOnWiki({records: {outbox}});
  await pressButton('Settings', 'Waiting notes');
}

describe('while the editor shows the missing destination page', () => {
  beforeEach(async () => {
    await launchOnWiki({launchUrl: 'kaishi://today', settings: LOG_SETTINGS});
    await waitForPage('Log');
  });

  test('typing after a note continues the page that the note created', async () => {
    await waitForNewDocument(() => saveNote('note'));

    await tapLineEnd(1);
    await typeText('!');

    await expectSavedPage(['Log', 'note!']);
  });

  test('a note waits until the user who is editing has created the page', async () => {
    await tapLineEnd(0);
    app.store.draft.setText('note');
    app.store.draft.saveDraft();
    await waitFor(() =>
      expect(app.store.outbox.waitingCodes).toEqual(['pageBeingCreated']),
    );

    await typeText('\ntyped');
    setAppState('active');

    await expectSavedPage(['Log', 'typed', 'note']);
  });
});

describe("after another account's note is deleted", () => {
  beforeEach(async () => {
    const baseline = {lineIds: [], templateLines: []};
    await launchWithNotes(
      {text: 'same', accountId: 'other', baseline},
      {text: 'same'},
    );
    await screen.findByText(/saved under another account/);
    await waitFor(() => {
      expect(app.store.session.user).toBeTruthy();
      expect(app.store.deliveryView.source).toBeNull();
    });
    await pressButton('Delete');
  });

  test('the note that it held back is sent', async () => {
    await expectSavedPage(['Log', 'same']);
  });

  test('Undo does not take the identical later note for its own delivery', async () => {
    // The toast can expire before a slow delivery ends.
    const [undoAction] = app.store.toasts.actionToasts[0].actions;
    await expectEmptyOutbox();

    undoAction.onPress();
    await pressButton('Retry');
    await answerAlert('Send');

    await expectSavedPage(['Log', 'same', 'same']);
  });
});

test('editing a half-delivered note does not repeat its delivered lines', async () => {
  wiki.setSaveFault({type: 'partial', lineCount: 1});
  await launchWithNotes({text: 'one\ntwo'});
  await expectSavedPage(['Log', 'one']);
  await pressButton('Edit');
  wiki.setSaveFault(null);

  await fillField('Note', 'one\ntwo\nthree');
  await pressButton('Save');

  await expectEmptyOutbox();
  await expectSavedPage(['Log', 'one', 'two', 'three']);
});

test('a note interrupted by Clear web data is completed after sign-in', async () => {
  wiki.setSaveFault({type: 'partial', lineCount: 1});
  await launchOnWiki({settings: LOG_SETTINGS});
  await saveNote('one\ntwo');
  await expectSavedPage(['Log', 'one']);

  await pressButton('Settings', 'Clear web data');
  await answerAlert('Clear and sign out');
  await screen.findByText(/a new-login notice/);
  await clickInPage('a[href="/login/google"]');
  wiki.setSaveFault(null);
  await clickInPage('#sign-in');

  await expectEmptyOutbox();
  await expectSavedPage(['Log', 'one', 'two']);
});
