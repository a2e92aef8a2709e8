// An in-memory AsyncStorage whose reads and writes can be made to fail.
import {device} from './device';

const databases = new Map();

export const databaseFaults = {};

export function resetDatabases() {
  databases.clear();
  Object.assign(databaseFaults, {
    failsToOpen: false,
    failsToWrite: false,
    unreadableKeys: [],
  });
}

/** Returns the `Map` of stored strings. */
export function getDatabase(name = 'kaishi') {
  if (!databases.has(name)) {
    databases.set(name, new Map());
  }
  return databases.get(name);
}

export function storeValue(key, value, databaseName) {
  getDatabase(databaseName).set(key, JSON.stringify({schemaVersion: 1, value}));
}

/** Stores "Page 0" and later pages of project "demo", opened in that order. */
export function storeIndexedPages(pageCount, fields) {
  for (let index = 0; index < pageCount; index++) {
    const page = {
      project: 'demo',
      title: `Page ${index}`,
      lastOpenedAt: new Date(index * 1000).toISOString(),
      lastCheckedAt: new Date().toISOString(),
      ...fields,
    };
    storeValue(`indexedPages/demo/page_${index}`, page, 'kaishi_page_index');
  }
}

function throwIf(condition, message) {
  if (condition) {
    throw new Error(message);
  }
}

export function createAsyncStorage(name) {
  const texts = getDatabase(name);
  function readText(key) {
    throwIf(databaseFaults.unreadableKeys.includes(key), `Row too big: ${key}`);
    return texts.get(key) ?? null;
  }
  async function writeTexts(applyWrite) {
    throwIf(databaseFaults.failsToWrite, 'The disk is full');
    applyWrite();
    device.events.emit('databaseWrite', name);
  }
  return {
    async getAllKeys() {
      throwIf(databaseFaults.failsToOpen, 'Cannot open the database');
      return [...texts.keys()];
    },
    getItem: async key => readText(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readText(key)])),
    setMany: entries =>
      writeTexts(() =>
        Object.entries(entries).forEach(([key, text]) => texts.set(key, text)),
      ),
    removeMany: keys =>
      writeTexts(() => keys.forEach(key => texts.delete(key))),
    clear: () => writeTexts(() => texts.clear()),
  };
}
