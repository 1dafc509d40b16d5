import { v4 as createUuid } from 'uuid';
import type { Project } from '../../networking/managementSchemas';
import type { Connection } from '../../store/records/connections';
import type { Runtime } from '../runtime';
import { activateConnection } from './connections';
import { toConnectionStatus } from './status';

interface NewConnection {
  label: string;
  project: Project;
  token: string;
  serviceKey: string | null;
}

/** Stores the secrets, then the record, and activates the connection. A failure leaves nothing stored. */
export async function saveConnection(
  runtime: Runtime,
  { label, project, token, serviceKey }: NewConnection,
): Promise<Connection> {
  const { secretStore, endpoints } = runtime.services;
  const id = createUuid();
  const connection: Connection = {
    id,
    label,
    projectRef: project.ref,
    projectName: project.name,
    apiUrl: endpoints.getProjectApiUrl(project.ref),
    region: project.region,
    tokenKey: `connection.${id}.token`,
    serviceKeyKey: `connection.${id}.serviceKey`,
    status: toConnectionStatus(project.status),
    isDeleted: false,
    createdAt: Date.now(),
    lastUsedAt: Date.now(),
  };
  try {
    await secretStore.setSecret(connection.tokenKey, token);
    if (serviceKey !== null) {
      await secretStore.setSecret(connection.serviceKeyKey, serviceKey);
    }
    runtime.stores.connections.saveRecord(connection);
  } catch (error) {
    await Promise.allSettled(
      [connection.tokenKey, connection.serviceKeyKey].map(key => secretStore.removeSecret(key)),
    );
    throw error;
  }
  activateConnection(runtime, id);
  return connection;
}
