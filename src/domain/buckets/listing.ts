import { requestBuckets, requestListingPage } from '../../networking/storageListing';
import type { Bucket, ListingPage, ListingRequest, StorageEntry, StorageSort } from '../../types/storage';
import { searchByName } from '../../utils/search';
import type { Runtime } from '../runtime';
import { sendToStorage } from './storageAccess';

export const DEFAULT_SORT: StorageSort = { column: 'name', order: 'asc' };

/** Objects that only keep a folder in existence: the Supabase dashboard's, and an S3 client's key ending in "/". */
const FOLDER_MARKER_NAMES = ['.emptyFolderPlaceholder', ''];

function compareNames(left: { name: string }, right: { name: string }): number {
  const leftName = left.name.toLowerCase();
  const rightName = right.name.toLowerCase();
  return Number(leftName > rightName) - Number(leftName < rightName);
}

export async function listBuckets(
  runtime: Runtime,
  connectionId: string,
  signal?: AbortSignal,
): Promise<Bucket[]> {
  const buckets = await sendToStorage(runtime, connectionId, requestBuckets, signal);
  return buckets.sort(compareNames);
}

/** Returns one page of a folder, with its subfolders first. */
export async function listFolderPage(
  runtime: Runtime,
  connectionId: string,
  request: ListingRequest,
  signal?: AbortSignal,
): Promise<ListingPage> {
  const page = await sendToStorage(
    runtime,
    connectionId,
    access => requestListingPage(access, request),
    signal,
  );
  // The server sorts capitals before lower case. That can be corrected only when the page is the whole folder.
  if (request.sort.column === 'name' && request.cursor === null && page.nextCursor === null) {
    const direction = request.sort.order === 'asc' ? 1 : -1;
    page.entries.sort((left, right) => direction * compareNames(left, right));
  }
  const folders = page.entries.filter(entry => entry.kind === 'folder');
  const files = page.entries.filter(
    entry => entry.kind === 'file' && !FOLDER_MARKER_NAMES.includes(entry.name),
  );
  return { entries: [...folders, ...files], nextCursor: page.nextCursor };
}

/** Keeps the first entry of each key. An upload between two requests can put an entry on both pages. */
function removeDuplicates(entries: StorageEntry[]): StorageEntry[] {
  return [...new Map(entries.map(entry => [entry.key, entry])).values()];
}

export function joinPages(pages: ListingPage[]): StorageEntry[] {
  return removeDuplicates(pages.flatMap(page => page.entries));
}

/** Returns the loaded entries whose name contains `searchText`, then those that only the server's search found. */
export function searchEntries(
  loadedEntries: StorageEntry[],
  serverMatches: StorageEntry[],
  searchText: string,
): StorageEntry[] {
  return removeDuplicates(searchByName([...loadedEntries, ...serverMatches], searchText));
}
