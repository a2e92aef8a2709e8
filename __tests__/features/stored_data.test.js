import {screen, waitFor} from '@testing-library/react-native';
import {getSnapshot} from 'mobx-state-tree';
import storedDatabases from '../fixtures/storage_v1.json';
import {app, buildPagePin, launchApp, restartApp} from '../support/app';
import {findButton, pressButton, setSwitch} from '../support/controls';
import {
  databaseFaults,
  getDatabase,
  storeValue,
} from '../support/database_double';

test('version 1 data opens whole', async () => {
  for (const [databaseName, values] of Object.entries(storedDatabases)) {
    Object.entries(values).forEach(([key, value]) =>
      getDatabase(databaseName).set(key, JSON.stringify(value)),
    );
  }

  await launchApp({isFreshInstall: true});
  await app.store.pageIndex.loadPages();

  const indexedPages = Object.fromEntries(app.store.pageIndex.pagesByKey);
  const nodes = {...getSnapshot(app.store), indexedPages};
  for (const [key, {value}] of Object.values(storedDatabases).flatMap(
    Object.entries,
  )) {
    const [, nodeName, property] = key.match(/^(\w+)\/(.+)$/);
    const node = nodes[nodeName].recordsById ?? nodes[nodeName];
    expect({[key]: node[property]}).toMatchObject({[key]: value});
  }
});

test.each([
  ['malformed', '{"schemaVersion":1,"val'],
  ['newer', '{"schemaVersion":2,"value":{}}'],
  ['invalid', '{"schemaVersion":1,"value":{"id":"bad","title":7}}'],
])(
  'a %s pin is reported and kept, and the other pins load',
  async (description, text) => {
    getDatabase().set('pins/bad', text);

    await launchApp({records: {pins: [buildPagePin('Good')]}});

    expect(await screen.findByText(/Some saved items \(1\)/)).toBeOnTheScreen();
    expect(app.store.pins.records.map(pin => pin.title)).toEqual(['Good']);
    expect(getDatabase().get('pins/bad')).toBe(text);
  },
);

test('an invalid setting costs only itself', async () => {
  storeValue('settings/userAgent', 'television');

  await launchApp({settings: {rewriteLinks: false}});

  expect(getSnapshot(app.store.settings)).toMatchObject({
    userAgent: 'desktop',
    rewriteLinks: false,
  });
});

test('a failed write is reported, and Retry stores the change', async () => {
  await launchApp();
  await pressButton('Settings');
  databaseFaults.failsToWrite = true;
  await setSwitch('Expand snippets', false);
  await screen.findByText(/not saved on this device yet/);
  databaseFaults.failsToWrite = false;

  await pressButton('Retry');

  await waitFor(() =>
    expect(getDatabase().has('settings/expandSnippets')).toBe(true),
  );
  await restartApp();
  expect(app.store.settings.expandSnippets).toBe(false);
});

test('storage that cannot be opened is not replaced with defaults', async () => {
  databaseFaults.failsToOpen = true;
  await launchApp({records: {pins: [buildPagePin('Kept')]}});
  await screen.findByText('Can’t read your data');
  databaseFaults.failsToOpen = false;

  await pressButton('Retry', 'Pinboard');

  expect(await findButton('Kept')).toBeOnTheScreen();
});
