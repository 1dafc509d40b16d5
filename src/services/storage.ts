/** The platform keystore. */
export interface SecretStore {
  /** Resolves with null only when `key` is absent. A keystore failure rejects. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, secret: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
}

/** The encrypted file behind the key-value store. */
export interface KeyValueFile {
  exists(): boolean;
  /** Creates the file if absent. `encryptionKey` has 32 ASCII characters. */
  open(encryptionKey: string): Promise<KeyValueStore>;
  remove(): void;
}
