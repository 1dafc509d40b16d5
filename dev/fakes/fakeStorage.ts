import type { KeyValueFile, KeyValueStore, SecretStore } from '../../src/services/storage';

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

export function createFakeKeyValueFile(contents: KeyValueStore) {
  const file: KeyValueFile = {
    exists: () => contents.listKeys().length > 0,
    open: async () => contents,
    remove: () => contents.listKeys().forEach(contents.remove),
  };
  return { ...file, contents };
}

export function createFakeSecretStore(contents: KeyValueStore) {
  let isLocked = false;

  async function unlockContents(): Promise<KeyValueStore> {
    if (isLocked) {
      throw new Error('The fake keystore is locked');
    }
    return contents;
  }

  const secretStore: SecretStore = {
    getSecret: async key => (await unlockContents()).getString(key) ?? null,
    setSecret: async (key, secret) => (await unlockContents()).setString(key, secret),
    removeSecret: async key => (await unlockContents()).remove(key),
    listKeys: async () => (await unlockContents()).listKeys(),
  };

  return {
    ...secretStore,
    contents,
    /** While locked, every method rejects. */
    setLocked(value: boolean): void {
      isLocked = value;
    },
  };
}
