import { getFailure, hasFailureKind, type UnavailableState } from '../../networking/errors';
import type { ProjectAccess } from '../../networking/managementApi';
import { SECOND_MS } from '../../utils/duration';
import type { Runtime } from '../runtime';
import { setConnectionStatus, toConnectionStatus } from './status';
import { sendWithToken } from './tokenRequests';

/** Short, because the error of the failed request is shown only after this check. */
const STATUS_TIMEOUT_MS = 8 * SECOND_MS;

type ProjectState = 'ok' | UnavailableState;

async function fetchProjectState({ managementApi }: Runtime, access: ProjectAccess): Promise<ProjectState> {
  try {
    return toConnectionStatus((await managementApi.getProject(access)).status);
  } catch (error) {
    if (!hasFailureKind(error, 'forbidden')) {
      throw error;
    }
    // A scoped token can be allowed to list projects but not to read one.
    const projects = await managementApi.listProjects(access);
    const project = projects.find(({ ref }) => ref === access.projectRef);
    return project ? toConnectionStatus(project.status) : 'ok';
  }
}

/** Asks the platform whether the project accepts queries. Resolves with 'ok' if the token may not ask. */
export function readProjectState(runtime: Runtime, connectionId: string): Promise<ProjectState> {
  return runtime.projectStateReads.run(connectionId, async () => {
    try {
      return await sendWithToken(runtime, connectionId, access =>
        fetchProjectState(runtime, { ...access, timeoutMs: STATUS_TIMEOUT_MS }),
      );
    } catch (error) {
      switch (getFailure(error)?.kind) {
        case 'notFound':
        case 'projectUnavailable':
          return 'removed';
        case 'forbidden':
          return 'ok';
        default:
          throw error;
      }
    }
  });
}

/** Restores a paused project. */
export async function resumeProject(runtime: Runtime, connectionId: string): Promise<void> {
  await sendWithToken(runtime, connectionId, runtime.managementApi.restoreProject);
  setConnectionStatus(runtime, connectionId, 'starting');
}
