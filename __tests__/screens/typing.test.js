import {commitCounter} from './support/commit_counter';
import {waitFor} from '@testing-library/react-native';
import {app} from '../support/app';
import {fillField, findButton, pressButton} from '../support/controls';
import {expectSavedPage, launchEditing, typeText} from '../support/wiki';

beforeEach(async () => {
  await launchEditing(['Page', ''], 1);
  await waitFor(() => expect(app.store.session.user).toBeTruthy());
  await typeText('a');
  await expectSavedPage(['Page', 'a']);
  expect(commitCounter.count).toBeGreaterThan(0);
});

test('typing in the editor renders no React component', async () => {
  commitCounter.count = 0;

  await typeText('bc\nsecond line');
  await expectSavedPage(['Page', 'abc', 'second line']);

  expect(commitCounter.count).toBe(0);
});

test('typing in a quick note renders no React component after the first character', async () => {
  await pressButton('Hide keyboard', 'Quick note');
  await fillField('Note', 'a');
  await findButton('Save');
  commitCounter.count = 0;

  await fillField('Note', 'ab');
  await app.store.persistence.saveChanges();

  expect(commitCounter.count).toBe(0);
});
