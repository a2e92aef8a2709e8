import {waitFor} from '@testing-library/react-native';
import {app} from './app';
import {fillField, pressButton} from './controls';

/** Settings under which today's page is "Log", whatever the date. */
export const LOG_SETTINGS = {dailyTitlePattern: 'Log'};

export async function saveNote(text) {
  await pressButton('Quick note');
  await fillField('Note', text);
  await pressButton('Save');
}

export function expectEmptyOutbox() {
  return waitFor(() => expect(app.store.outbox.recordsById.size).toBe(0));
}
