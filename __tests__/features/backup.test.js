import {screen, waitFor} from '@testing-library/react-native';
import fc from 'fast-check';
import {
  BACKUP_LIST_NAMES,
  parseBackup,
  readBackupContents,
} from '../../src/stores/backup_format';
import backup from '../fixtures/backup_v1.json';
import {app, buildPagePin, launchApp, restartApp} from '../support/app';
import {answerAlert, pressButton, waitForToast} from '../support/controls';
import {databaseFaults, resetDatabases} from '../support/database_double';
import {device} from '../support/device';
import {photoLibrary} from '../support/photo_library';

const BACKUP_TEXT = JSON.stringify(backup, null, 2);

let originalContents;

beforeEach(async () => {
  await launchApp({records: {pins: [buildPagePin('Mine')]}});
  originalContents = readBackupContents(app.store);
  await pressButton('Settings');
});

function pickFile(contents) {
  device.pickedFile = contents;
  return pressButton('Import a backup');
}

async function importFile(contents) {
  await pickFile(contents);
  await answerAlert('Replace');
  await waitForToast('The backup is imported.');
}

function changeBackup(changes) {
  return JSON.stringify({...backup, ...changes});
}

test('an exported file restores the same data on another phone', async () => {
  await pressButton('Export a backup');
  await waitForToast('The backup is saved.');
  resetDatabases();
  await launchApp({settings: {projectName: 'other'}});
  await pressButton('Settings');

  await importFile(device.savedFiles[0].text);

  await restartApp();
  expect(readBackupContents(app.store)).toEqual(originalContents);
  expect(photoLibrary.listTemporaryFiles()).toEqual([]);
});

test.each([
  ['as exported', BACKUP_TEXT],
  ['with a BOM and CRLF', `\ufeff${BACKUP_TEXT.replace(/\n/g, '\r\n')}`],
])('a version 1 backup imports whole, %s', async (description, text) => {
  await importFile(text);

  const {toolButtons, ...contents} = readBackupContents(app.store);
  expect(backup).toMatchObject({
    ...contents,
    toolButtons: toolButtons.slice(0, 2),
  });
});

test('the confirmation lists what is replaced and mentions scripts', async () => {
  await pickFile(BACKUP_TEXT);

  const {message} = await answerAlert('Cancel');

  expect(message).toMatch(/Pins: 1 → 2[^]*contains scripts \(2\)/);
  expect(readBackupContents(app.store)).toEqual(originalContents);
});

const [pin] = backup.pins;
const [snippet] = backup.snippets;
const [template] = backup.templates;

test.each([
  ['is cut off', BACKUP_TEXT.slice(0, 200), /not JSON in UTF-8, or is cut off/],
  [
    'is UTF-16',
    Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le'),
    /not JSON in UTF-8/,
  ],
  ['is other JSON', '{"pages": []}', /not a Kaishi backup/],
  ['is newer', changeBackup({schemaVersion: 2}), /newer Kaishi/],
  ['exceeds 10 MB', BACKUP_TEXT + ' '.repeat(10 * 2 ** 20), /at most 10 MB/],
  [
    'lacks a list',
    changeBackup({phrases: undefined}),
    /“Stock phrases” is missing/,
  ],
  [
    'has an invalid setting',
    changeBackup({settings: {userAgent: 1}}),
    /the setting “userAgent” has an invalid value/,
  ],
  [
    'has a non-web link pin',
    changeBackup({pins: [{...pin, kind: 'url', target: 'file:///a'}]}),
    /item 1 of “Pins”/,
  ],
  [
    'repeats an id',
    changeBackup({pins: [pin, pin]}),
    /item 2 of “Pins”.*duplicates/,
  ],
  [
    'pins a page twice',
    changeBackup({pins: [pin, {...pin, id: 'b'}]}),
    /item 2 of “Pins”.*already pinned/,
  ],
  [
    'repeats a trigger',
    changeBackup({snippets: [snippet, {...snippet, id: 'b'}]}),
    /already has this trigger/,
  ],
  [
    'has two defaults',
    changeBackup({templates: [template, {...template, id: 'b'}]}),
    /item 2 of “Templates”/,
  ],
  [
    'has 51 pins',
    changeBackup({
      pins: Array.from({length: 51}, (_, index) => ({
        ...pin,
        id: `p${index}`,
        target: `P${index}`,
      })),
    }),
    /at most 50/,
  ],
])(
  'a file that %s is refused with the cause',
  async (description, contents, message) => {
    await pickFile(contents);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(readBackupContents(app.store)).toEqual(originalContents);
  },
);

test('an import that cannot be stored changes nothing', async () => {
  await pickFile(BACKUP_TEXT);
  databaseFaults.failsToWrite = true;

  await answerAlert('Replace');

  await screen.findByText(/could not store the data/);
  await waitFor(() =>
    expect(readBackupContents(app.store)).toEqual(originalContents),
  );
});

test('any string is refused with a message', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({unit: 'binary'}), fc.json()), text => {
      expect(parseBackup(text, app.store)).toEqual({
        error: expect.stringContaining('Nothing was imported'),
      });
    }),
    {seed: 1, numRuns: 500},
  );
});

test('a backup with any one field replaced is either refused or applied', () => {
  const paths = [
    ...Object.keys(backup.settings).map(name => [copy => copy.settings, name]),
    ...BACKUP_LIST_NAMES.flatMap(listName =>
      Object.keys(backup[listName].at(-1)).map(name => [
        copy => copy[listName].at(-1),
        name,
      ]),
    ),
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...paths),
      fc.jsonValue({maxDepth: 1}),
      ([getParent, name], value) => {
        const copy = JSON.parse(BACKUP_TEXT);
        getParent(copy)[name] = value;

        const {contents = originalContents} = parseBackup(
          JSON.stringify(copy),
          app.store,
        );

        expect(() => app.store.backup.applyContents(contents)).not.toThrow();
      },
    ),
    {seed: 1, numRuns: 200},
  );
});
