import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '../services/storage';

const KEY_PREFIX = 'quarantine/';
const UNREPORTED_COUNT_KEY = 'quarantineUnreportedCount';

/** Keeps a copy of each stored value that could not be read, so that no later write destroys it. */
export function createQuarantine(keyValueStore: KeyValueStore) {
  const readUnreportedCount = () => Number(keyValueStore.getString(UNREPORTED_COUNT_KEY)) || 0;
  const state = createStore(() => ({ unreportedCount: readUnreportedCount() }));

  function setUnreportedCount(unreportedCount: number): void {
    keyValueStore.setString(UNREPORTED_COUNT_KEY, String(unreportedCount));
    // Samples are read while React renders, when subscribers must not be notified.
    void Promise.resolve().then(() => state.setState({ unreportedCount: readUnreportedCount() }));
  }

  return {
    state,

    /** The original stays under `key`, so a record from a newer format version opens again after an update. */
    addKey(key: string): void {
      const value = keyValueStore.getString(key);
      if (value === undefined) {
        return;
      }
      for (let copyIndex = 0; ; copyIndex += 1) {
        const copyKey = `${KEY_PREFIX}${key}/${copyIndex}`;
        const copy = keyValueStore.getString(copyKey);
        if (copy === value) {
          return;
        }
        if (copy === undefined) {
          keyValueStore.setString(copyKey, value);
          setUnreportedCount(readUnreportedCount() + 1);
          return;
        }
      }
    },

    /** Whether a quarantined key has `id`, a record id or a connection id, as one of its segments. */
    hasId(id: string): boolean {
      return keyValueStore.listKeys().some(key => key.startsWith(KEY_PREFIX) && key.split('/').includes(id));
    },

    markReported: () => setUnreportedCount(0),
  };
}

export type Quarantine = ReturnType<typeof createQuarantine>;
