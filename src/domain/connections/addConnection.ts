import { PlatformError } from '../../networking/errors';
import type { Project } from '../../networking/managementSchemas';
import type { Connection } from '../../store/records/connections';
import type { Runtime } from '../runtime';
import type { Credentials } from './connectionForms';
import { listConnections } from './connections';
import { fetchOptionalServiceKey, verifyProjectAccess } from './projectLookup';
import { saveConnection } from './saveConnection';
import { SetupError } from './setupError';

/** A project from the account's list, or only its ref when the token may not list projects. */
export type ProjectChoice = Project | Pick<Project, 'ref'>;

interface ConnectionRequest extends Credentials {
  choice: ProjectChoice;
  signal?: AbortSignal;
}

/** Fetches the project's service key, then saves and activates the connection. A failure saves nothing. */
export async function addConnection(
  runtime: Runtime,
  { label, token, choice, signal }: ConnectionRequest,
): Promise<{ connection: Connection; hasServiceKey: boolean }> {
  const access = { token, projectRef: choice.ref, signal };
  const listedProject = 'name' in choice ? choice : await verifyProjectAccess(runtime, access);
  const project = listedProject ?? { ref: choice.ref, name: choice.ref, region: '', status: 'UNKNOWN' };
  const serviceKey = await fetchOptionalServiceKey(runtime, access);

  if (signal?.aborted) {
    throw new PlatformError({ kind: 'cancelled' });
  }
  if (listConnections(runtime).some(({ projectRef }) => projectRef === project.ref)) {
    throw new SetupError('duplicateProject');
  }
  const connection = await saveConnection(runtime, { label, project, token, serviceKey }).catch(() => {
    throw new SetupError('secretNotStored');
  });
  return { connection, hasServiceKey: serviceKey !== null };
}
