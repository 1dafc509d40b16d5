import type { FakeServices } from '../../dev/fakes/fakeServices';

/** Returns every key and value of the key-value file. */
export function listStoredEntries({ keyValueFile: { contents } }: FakeServices): string[] {
  return contents.listKeys().map(key => `${key}=${contents.getString(key)}`);
}

/** Returns the keystore's keys, except that of the encryption key. */
export function listConnectionSecretKeys({ secretStore }: FakeServices): string[] {
  return secretStore.contents.listKeys().filter(key => key.startsWith('connection.'));
}
