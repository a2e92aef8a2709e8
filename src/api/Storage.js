import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {parseJsonObject} from '../utils/json';
import {createSerialQueue} from '../utils/serial_queue';

export const SCHEMA_VERSION = 1;

const PRESERVED_PREFIX = 'preserved/';

/**
 * A versioned key-value database. Each record has its own key, so no value
 * nears Android's 2 MB row limit and a damaged value affects no other record.
 */
export class Storage {
  #database;
  #stagedValues = new Map();
  #unreadableKeys = new Set();
  #enqueueTask = createSerialQueue();

  constructor(databaseName) {
    this.#database = createAsyncStorage(databaseName);
  }

  /**
   * Returns `{entries, unreadableCount}`. A value is unreadable if it is
   * damaged, has another schema version or fails `isValidEntry(key, value)`.
   * `entries` includes staged values, which can outlive the store that made them.
   */
  readEntries(isValidEntry) {
    return this.#enqueueTask(async () => {
      const allKeys = await this.#database.getAllKeys();
      const keys = allKeys.filter(key => !key.startsWith(PRESERVED_PREFIX));
      const texts = await this.#readTexts(keys);
      const storedEntries = [];
      this.#unreadableKeys.clear();
      for (const key of keys) {
        const {schemaVersion, value} = parseJsonObject(texts[key]) ?? {};
        const isDecoded =
          schemaVersion === SCHEMA_VERSION && value !== undefined;
        if (isDecoded && value === null) {
          this.stageValue(key, this.#stagedValues.get(key) ?? null);
        } else if (isDecoded && isValidEntry(key, value)) {
          storedEntries.push([key, value]);
        } else {
          this.#unreadableKeys.add(key);
        }
      }
      const values = new Map([...storedEntries, ...this.#stagedValues]);
      const entries = [...values].filter(([, value]) => value !== null);
      return {entries, unreadableCount: this.#unreadableKeys.size};
    });
  }

  /** Sets the value that the next flush writes. Null deletes the key. */
  stageValue(key, value) {
    this.#stagedValues.set(key, value);
  }

  /**
   * Writes all staged values in one transaction, after earlier writes. If that
   * fails they stay staged for the next flush.
   */
  flushValues() {
    return this.#enqueueTask(async () => {
      const values = this.#stagedValues;
      if (values.size === 0) {
        return;
      }
      this.#stagedValues = new Map();
      try {
        await this.#writeValues(values);
      } catch (error) {
        this.#stagedValues = new Map([...values, ...this.#stagedValues]);
        throw error;
      }
    });
  }

  /** Deletes every value, unreadable and preserved ones included. */
  clearValues() {
    return this.#enqueueTask(async () => {
      await this.#database.clear();
      this.#unreadableKeys.clear();
    });
  }

  async #readTexts(keys) {
    try {
      return await this.#database.getMany(keys);
    } catch (error) {
      // One unreadable row fails a whole batch.
      const texts = await Promise.all(
        keys.map(key => this.#database.getItem(key).catch(() => null)),
      );
      if (texts.every(text => text === null)) {
        throw error;
      }
      return Object.fromEntries(keys.map((key, index) => [key, texts[index]]));
    }
  }

  async #writeValues(values) {
    const texts = {};
    for (const [key, value] of values) {
      texts[key] = JSON.stringify({schemaVersion: SCHEMA_VERSION, value});
      if (this.#unreadableKeys.has(key)) {
        texts[`${PRESERVED_PREFIX}${Date.now()}/${key}`] =
          await this.#database.getItem(key);
      }
    }
    // AsyncStorage cannot set and remove in one transaction, so a deletion is
    // first written as a null value.
    await this.#database.setMany(texts);
    values.forEach((value, key) => this.#unreadableKeys.delete(key));
    const deletedKeys = [...values.keys()].filter(
      key => values.get(key) === null,
    );
    if (deletedKeys.length > 0) {
      // A null value that remains is removed after the next read.
      await this.#database.removeMany(deletedKeys).catch(() => {});
    }
  }
}
