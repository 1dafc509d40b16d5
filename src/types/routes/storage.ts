export type StorageStackParams = {
  Buckets: undefined;
};
