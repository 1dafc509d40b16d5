import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { StoredRecord } from '../store/recordFormat';
import { filterByConnection, type RecordStore } from '../store/recordStore';

export function useRecord<Item extends StoredRecord>(
  store: RecordStore<Item>,
  id: string | undefined,
): Item | undefined {
  return useStore(store.state, ({ records }) => (id === undefined ? undefined : records.get(id)));
}

/** The array keeps its identity until one of its records changes. */
export function useRecords<Item extends StoredRecord>(
  store: RecordStore<Item>,
  connectionId?: string,
): Item[] {
  return useStore(
    store.state,
    useShallow(({ records }) => filterByConnection(records, connectionId)),
  );
}
