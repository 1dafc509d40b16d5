import { connectionDefinition } from '../../store/records/connections';
import type { Runtime } from '../runtime';

/** Removes everything that is stored or cached for a connection, except its own record and its secrets. */
export async function removeConnectionData(runtime: Runtime, connectionId: string): Promise<void> {
  const { stores, sampleStore, keyValueStore, queryClient, services } = runtime;
  runtime.deletedConnectionIds.add(connectionId);
  for (const store of Object.values(stores)) {
    store.removeRecords(connectionId);
  }
  sampleStore.removeConnectionSamples(connectionId);
  // Unreadable records and their quarantined copies have the connection id as a key segment.
  for (const key of keyValueStore.listKeys()) {
    const segments = key.split('/');
    if (segments[0] !== connectionDefinition.name && segments.includes(connectionId)) {
      keyValueStore.remove(key);
    }
  }
  queryClient.removeQueries({ queryKey: [connectionId] });
  await services.files.removeCachedFiles(connectionId);
}
