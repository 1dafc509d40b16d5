import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../services/storage';
import {
  decodeRecord,
  encodeRecord,
  getRecordKey,
  type RecordDefinition,
  type StoredRecord,
} from './recordFormat';

export interface RecordStoreContext {
  keyValueStore: KeyValueStore;
  onUnreadable(key: string): void;
  /** A record of a deleted connection is not saved, so a late response cannot leave data behind. */
  isConnectionDeleted(connectionId: string): boolean;
}

export interface RecordStore<Item extends StoredRecord> {
  readonly name: string;
  readonly isCache: boolean;
  readonly state: StoreApi<{ records: ReadonlyMap<string, Item> }>;
  getRecord(id: string): Item | undefined;
  /** In no particular order. With `connectionId`, only the records of that connection. */
  listRecords(connectionId?: string): Item[];
  /** Throws, and stores nothing, when `record` does not match the schema. */
  saveRecord(record: Item): void;
  /** Does nothing when no record has `id`. */
  updateRecord(id: string, patch: Partial<Omit<Item, 'id' | 'connectionId'>>): void;
  removeRecord(id: string): void;
  removeRecords(connectionId?: string): void;
}

function loadRecords<Item extends StoredRecord>(
  definition: RecordDefinition<Item>,
  { keyValueStore, onUnreadable }: RecordStoreContext,
): Map<string, Item> {
  const records = new Map<string, Item>();
  const keyPrefix = `${definition.name}/`;
  for (const key of keyValueStore.listKeys().filter(candidate => candidate.startsWith(keyPrefix))) {
    const record = decodeRecord(definition, keyValueStore.getString(key) ?? '');
    if (record) {
      records.set(record.id, record);
    } else {
      onUnreadable(key);
    }
  }
  return records;
}

export function filterByConnection<Item extends StoredRecord>(
  records: ReadonlyMap<string, Item>,
  connectionId?: string,
): Item[] {
  const allRecords = [...records.values()];
  return connectionId === undefined
    ? allRecords
    : allRecords.filter(record => record.connectionId === connectionId);
}

/** Creates a zustand store that keeps each record, validated, under a key of its own. */
export function createRecordStore<Item extends StoredRecord>(
  definition: RecordDefinition<Item>,
  context: RecordStoreContext,
): RecordStore<Item> {
  const { name, schema } = definition;
  const { keyValueStore, isConnectionDeleted } = context;
  const state = createStore<{ records: ReadonlyMap<string, Item> }>(() => ({
    records: loadRecords(definition, context),
  }));
  const getRecord = (id: string) => state.getState().records.get(id);
  const listRecords = (connectionId?: string) => filterByConnection(state.getState().records, connectionId);

  function saveRecord(input: Item): void {
    if (input.connectionId !== undefined && isConnectionDeleted(input.connectionId)) {
      return;
    }
    const record = schema.parse(input);
    const key = getRecordKey(name, record);
    keyValueStore.setString(key, encodeRecord(definition, record));
    const previous = getRecord(record.id);
    if (previous && getRecordKey(name, previous) !== key) {
      keyValueStore.remove(getRecordKey(name, previous));
    }
    state.setState(({ records }) => ({ records: new Map(records).set(record.id, record) }));
  }

  function removeAll(removedRecords: Item[]): void {
    if (removedRecords.length === 0) {
      return;
    }
    const records = new Map(state.getState().records);
    for (const record of removedRecords) {
      keyValueStore.remove(getRecordKey(name, record));
      records.delete(record.id);
    }
    state.setState({ records });
  }

  return {
    name,
    isCache: definition.isCache ?? false,
    state,
    getRecord,
    listRecords,
    saveRecord,
    updateRecord(id, patch) {
      const record = getRecord(id);
      if (record) {
        saveRecord({ ...record, ...patch });
      }
    },
    removeRecord(id) {
      const record = getRecord(id);
      removeAll(record ? [record] : []);
    },
    removeRecords: connectionId => removeAll(listRecords(connectionId)),
  };
}
