import {screen, waitFor} from '@testing-library/react-native';
import {app, restartApp} from '../support/app';
import {
  answerAlert,
  fillField,
  findButton,
  pressButton,
} from '../support/controls';
import {databaseFaults} from '../support/database_double';
import {device, setAppState} from '../support/device';
import {LOG_SETTINGS, expectEmptyOutbox, saveNote} from '../support/notes';
import {expectSavedPage, launchOnWiki, signIn, wiki} from '../support/wiki';

beforeEach(async () => {
  await launchOnWiki({page: ['Ideas'], settings: LOG_SETTINGS});
  await waitFor(() => expect(app.store.session.user).toBeTruthy());
});

function openOutbox() {
  return pressButton('Settings', 'Waiting notes');
}

describe('a note saved offline', () => {
  beforeEach(async () => {
    wiki.setOnline(false);
    await saveNote('thought');
  });

  test('is counted on the navigation bar', async () => {
    expect(await findButton('Quick note')).toHaveAccessibilityValue({
      text: '1 waiting',
    });
  });

  test('is listed with its reason', async () => {
    await pressButton('Quick note', '1 waiting');

    expect(
      await screen.findByText(/Cosense cannot be reached/),
    ).toBeOnTheScreen();
  });

  test('is sent by the backoff timer when the wiki returns', async () => {
    await openOutbox();
    await screen.findByText(/Cosense cannot be reached/);

    wiki.setOnline(true);

    await expectSavedPage(['Log', 'thought']);
  });

  test('can be copied', async () => {
    await openOutbox();

    await pressButton('Copy');

    expect(device.clipboard).toBe('thought');
  });

  test('can be deleted', async () => {
    await openOutbox();

    await pressButton('Delete');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  test('is held while it is edited, and sent as edited', async () => {
    await openOutbox();
    await pressButton('Edit');
    wiki.setOnline(true);
    setAppState('active');

    await fillField('Note', 'better thought');
    await pressButton('Save');

    await expectEmptyOutbox();
    await expectSavedPage(['Log', 'better thought']);
  });

  test('is sent by another account only after a confirmation', async () => {
    await signIn('other-user');
    await restartApp();
    wiki.setOnline(true);
    await openOutbox();
    await screen.findByText(/saved under another account/);
    expect(wiki.getPageLines('demo', 'Log')).toBeNull();

    await pressButton('Retry');
    await answerAlert('Send');

    await expectSavedPage(['Log', 'thought']);
  });
});

test('a note saved while signed out is sent after sign-in', async () => {
  wiki.expireSessions();
  await saveNote('thought');
  await openOutbox();
  await screen.findByText('Sign in to Cosense first.');

  await signIn();
  app.services.wikiBridge.reloadDocument();

  await expectSavedPage(['Log', 'thought']);
});

test('a note that cannot be stored is not written to the wiki', async () => {
  databaseFaults.failsToWrite = true;

  await saveNote('thought');

  await openOutbox();
  await screen.findByText(/could not store the note/);
  expect(wiki.getPageLines('demo', 'Log')).toBeNull();
});

test('a note for a forbidden project does not hold back notes for other pages', async () => {
  app.store.draft.setDestination({project: 'private', page: 'Secret'});
  await saveNote('blocked');

  await saveNote('thought');

  await expectSavedPage(['Log', 'thought']);
});
