import { createSerialTask, logFailure } from '../utils/asyncTasks.js';
import { logger } from '../utils/logger.js';
import { pickKeys } from '../utils/objects.js';
import { watchValue } from './watchValue.js';

// Positions are absent on purpose: they live in memory only.
const PERSISTED_FIELDS_BY_STORE_NAME = {
  clock: ['offsetMs'],
  floors: ['ownLevelsByMapId', 'lastChosenMapId'],
  groups: ['groupsById'],
  links: ['pendingInviteCode', 'ignoredLaunchInviteCode'],
  mapPickup: ['attemptedVersionsByMapId', 'isDeclinedByMapId'],
  session: ['user'],
  sharing: ['sharesByGroupId', 'pendingStopsByGroupId'],
};

/**
 * To change the format of a record, append a function to its list. The function at index N converts
 * the data of version N + 1 to version N + 2. A record without a list is at version 1.
 *
 * @type {Record<string, Array<(data: object) => object>>}
 */
const MIGRATIONS_BY_RECORD_NAME = {};

/** Returns the functions that convert one kind of stored record to and from versioned JSON. */
export function createRecordFormat(name, migrations = MIGRATIONS_BY_RECORD_NAME[name] ?? []) {
  const currentVersion = migrations.length + 1;

  function serializeRecord(data) {
    return JSON.stringify({ version: currentVersion, data });
  }

  /** Returns the data in the current format, or null for a damaged or newer record. */
  function parseRecord(text) {
    try {
      const { version, data } = JSON.parse(text);
      if (!(version >= 1 && version <= currentVersion)) {
        throw new Error(`version must be between 1 and ${currentVersion}; got ${version}`);
      }
      return migrations.slice(version - 1).reduce((oldData, migrate) => migrate(oldData), data);
    } catch (error) {
      logger.warn(`Ignoring the stored record "${name}"`, error);
      return null;
    }
  }

  return { serializeRecord, parseRecord };
}

/** Returns the accessors of one versioned record in a key-value or secure `storage` adapter. */
export function createStoredRecord(storage, name) {
  const key = `hereabouts.${name}`;
  const { serializeRecord, parseRecord } = createRecordFormat(name);
  return {
    async readData() {
      const text = await storage.getItem(key);
      return text ? parseRecord(text) : null;
    },
    writeData: (data) => storage.setItem(key, serializeRecord(data)),
    removeData: () => storage.removeItem(key),
  };
}

function createStorePersistence(store, record, fields) {
  const getData = () => pickKeys(store.getState(), fields);
  const writeCurrentData = createSerialTask(() => record.writeData(getData()));
  let lastWrite = Promise.resolve();

  function restoreStore(data) {
    store.setState(pickKeys(data ?? {}, fields));
    watchValue([store], getData, () => {
      lastWrite = logFailure('Writing stored state', writeCurrentData());
    });
  }

  return { readData: record.readData, restoreStore, waitForWrite: () => lastWrite };
}

export function createPersistence(stores, keyValueStorage) {
  const persistedStores = Object.entries(PERSISTED_FIELDS_BY_STORE_NAME).map(([name, fields]) =>
    createStorePersistence(stores[name], createStoredRecord(keyValueStorage, name), fields),
  );

  /**
   * Loads the persisted fields, and from then on writes each change to them. A read error rejects
   * and changes nothing, because an empty state would overwrite the data that could not be read.
   */
  async function restoreStores() {
    const records = await Promise.all(persistedStores.map(({ readData }) => readData()));
    persistedStores.forEach(({ restoreStore }, index) => restoreStore(records[index]));
  }

  return {
    restoreStores,
    waitForWrites: () => Promise.all(persistedStores.map(({ waitForWrite }) => waitForWrite())),
  };
}
