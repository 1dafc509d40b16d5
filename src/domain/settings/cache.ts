import type { Runtime } from '../runtime';

function listCacheStores({ stores }: Runtime) {
  return Object.values(stores).filter(store => store.isCache);
}

/** Returns the size of the downloads plus the approximate size of the cached pages and results. */
export async function getCacheSizeBytes(runtime: Runtime): Promise<number> {
  const recordBytes = listCacheStores(runtime)
    .flatMap((store): unknown[] => store.listRecords())
    .reduce((total: number, record) => total + JSON.stringify(record).length, 0);
  return recordBytes + (await runtime.services.files.getCacheSizeBytes());
}

/** Removes what can be loaded again. Connections, queries, charts, samples and widgets stay. */
export async function clearCache(runtime: Runtime): Promise<void> {
  listCacheStores(runtime).forEach(store => store.removeRecords());
  runtime.queryClient.removeQueries({ type: 'inactive' });
  await runtime.services.files.removeCachedFiles();
}
