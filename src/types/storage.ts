export interface Bucket {
  id: string;
  name: string;
  isPublic: boolean;
  createdAt: number | null;
}

export interface StorageFolder {
  kind: 'folder';
  /** The path from the bucket's root, with a trailing slash. */
  key: string;
  name: string;
}

export interface StorageFile {
  kind: 'file';
  /** The path from the bucket's root. */
  key: string;
  name: string;
  sizeBytes: number | null;
  contentType: string | null;
  modifiedAt: number | null;
}

export type StorageEntry = StorageFolder | StorageFile;

export interface StorageSort {
  column: 'name' | 'updated_at';
  order: 'asc' | 'desc';
}

/** An opaque cursor for the v2 listing, or an offset on a project that only has v1. */
export type ListingCursor = string | number;

export interface ListingRequest {
  bucketId: string;
  /** The folder's key, or '' for the bucket's root. */
  folderKey: string;
  /** Limits the listing to names that start with this text. */
  namePrefix: string;
  sort: StorageSort;
  cursor: ListingCursor | null;
}

export interface ListingPage {
  entries: StorageEntry[];
  nextCursor: ListingCursor | null;
}
