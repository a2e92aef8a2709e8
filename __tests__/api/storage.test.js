import {Storage} from '../../src/api/Storage';
import {
  databaseFaults,
  getDatabase,
  storeValue,
} from '../support/database_double';

const NEWER_TEXT = '{"schemaVersion":2,"value":"newer"}';

let storage;

beforeEach(() => {
  storage = new Storage('kaishi');
});

function readEntries() {
  return storage.readEntries((key, value) => value !== 'invalid');
}

function writeValue(key, value) {
  storage.stageValue(key, value);
  return storage.flushValues();
}

test('the last of several unawaited writes is stored', async () => {
  writeValue('a', 1);
  await Promise.resolve();
  writeValue('a', null);
  await writeValue('a', 3);

  expect((await readEntries()).entries).toEqual([['a', 3]]);
});

test('a deletion leaves no key', async () => {
  await writeValue('a', 1);

  await writeValue('a', null);

  expect(getDatabase().size).toBe(0);
});

test('the next flush repeats a failed write', async () => {
  databaseFaults.failsToWrite = true;
  await expect(writeValue('a', 1)).rejects.toThrow('The disk is full');
  databaseFaults.failsToWrite = false;

  await writeValue('b', 2);

  expect(Object.fromEntries((await readEntries()).entries)).toEqual({
    a: 1,
    b: 2,
  });
});

test.each([
  ['malformed', '{"schemaV'],
  ['newer', NEWER_TEXT],
  ['invalid', '{"schemaVersion":1,"value":"invalid"}'],
])('a %s value costs only itself', async (description, text) => {
  getDatabase().set('a', text);
  storeValue('b', 2);

  expect(await readEntries()).toEqual({
    entries: [['b', 2]],
    unreadableCount: 1,
  });
});

test('a row that the OS cannot read costs only itself', async () => {
  storeValue('a', 1);
  storeValue('b', 2);
  databaseFaults.unreadableKeys = ['a'];

  expect(await readEntries()).toEqual({
    entries: [['b', 2]],
    unreadableCount: 1,
  });
});

test('an unreadable value is preserved when its key is written', async () => {
  getDatabase().set('a', NEWER_TEXT);
  await readEntries();

  await writeValue('a', 1);

  expect([...getDatabase().values()]).toContain(NEWER_TEXT);
  expect(await readEntries()).toEqual({
    entries: [['a', 1]],
    unreadableCount: 0,
  });
});
