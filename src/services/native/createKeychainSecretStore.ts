import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretStore } from '../storage';

/** The keychain requires an account name; secrets are addressed by service. */
const ACCOUNT_NAME = 'rowlight';

export function createKeychainSecretStore(): SecretStore {
  return {
    async getSecret(key) {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },
    async setSecret(key, secret) {
      const result = await setGenericPassword(ACCOUNT_NAME, secret, {
        service: key,
        // Background refresh reads secrets while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keystore did not save key ${key}.`);
      }
    },
    async removeSecret(key) {
      await resetGenericPassword({ service: key });
    },
    listKeys: () => getAllGenericPasswordServices(),
  };
}
