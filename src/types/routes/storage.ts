import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Bucket, StorageFile, StorageSort } from '../storage';

export type StorageStackParams = {
  Buckets: undefined;
  /** `folderKey` is '' for the bucket's root, and otherwise ends with a slash. */
  Folder: { bucket: Bucket; folderKey: string; sort: StorageSort };
  FilePreview: { bucket: Bucket; file: StorageFile };
};

export type StorageScreenProps<Name extends keyof StorageStackParams> = NativeStackScreenProps<
  StorageStackParams,
  Name
>;
