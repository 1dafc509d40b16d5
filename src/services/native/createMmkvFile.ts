import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import type { KeyValueFile } from '../storage';

const MMKV_ID = 'rowlight';

export function createMmkvFile(): KeyValueFile {
  return {
    exists: () => existsMMKV(MMKV_ID),
    async open(encryptionKey) {
      const mmkv = createMMKV({
        id: MMKV_ID,
        encryptionKey,
        encryptionType: 'AES-256',
        // The default strategy discards every record when the file's checksum fails.
        recoveryStrategy: 'recover-on-error',
      });
      // On Android, the manifest excludes all of the app's files from backups.
      if (Platform.OS === 'ios') {
        await BlobUtil.ios.excludeFromBackupKey(`${BlobUtil.fs.dirs.DocumentDir}/mmkv`);
      }
      return {
        getString: key => mmkv.getString(key),
        setString: (key, value) => mmkv.set(key, value),
        remove: key => mmkv.remove(key),
        listKeys: () => mmkv.getAllKeys(),
      };
    },
    remove: () => deleteMMKV(MMKV_ID),
  };
}
