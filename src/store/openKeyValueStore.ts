import type { Services } from '../services';
import type { KeyValueStore } from '../services/storage';

export const ENCRYPTION_KEY_NAME = 'storage-encryption-key';
/** In base64, 24 bytes are the 32 characters that AES-256 takes. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;

/** The stored data exists, but the keystore no longer holds the key that decrypts it. */
export class EncryptionKeyLostError extends Error {
  /** Removes the undecryptable data. Only the user may decide to call it. */
  readonly eraseStoredData: () => void;

  constructor(eraseStoredData: () => void) {
    super(`The key-value file exists, but the keystore has no item named ${ENCRYPTION_KEY_NAME}`);
    this.name = 'EncryptionKeyLostError';
    this.eraseStoredData = eraseStoredData;
  }
}

function generateEncryptionKey(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTE_COUNT));
  return btoa(String.fromCharCode(...bytes));
}

/** Opens the encrypted store. A key is created only when there is no data that an earlier key protects. */
export async function openKeyValueStore({ secretStore, keyValueFile }: Services): Promise<KeyValueStore> {
  const storedKey = await secretStore.getSecret(ENCRYPTION_KEY_NAME);
  if (storedKey !== null) {
    return keyValueFile.open(storedKey);
  }
  if (keyValueFile.exists()) {
    throw new EncryptionKeyLostError(() => keyValueFile.remove());
  }
  const encryptionKey = generateEncryptionKey();
  await secretStore.setSecret(ENCRYPTION_KEY_NAME, encryptionKey);
  return keyValueFile.open(encryptionKey);
}
