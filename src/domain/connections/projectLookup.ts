import { getFailure, hasFailureKind } from '../../networking/errors';
import type { ProjectAccess } from '../../networking/managementApi';
import type { Project } from '../../networking/managementSchemas';
import type { Runtime } from '../runtime';
import { assertOnline } from './tokenRequests';

/** Resolves with the token's projects by name, or with null if the token may not list them. */
export async function listAccountProjects(runtime: Runtime, token: string): Promise<Project[] | null> {
  assertOnline(runtime);
  try {
    const projects = await runtime.managementApi.listProjects({ token });
    return projects.sort((left, right) => left.name.localeCompare(right.name));
  } catch (error) {
    if (hasFailureKind(error, 'forbidden')) {
      return null;
    }
    throw error;
  }
}

/** Resolves with the project's details, or with null if the token may query the project but not read them. */
export async function verifyProjectAccess(runtime: Runtime, access: ProjectAccess): Promise<Project | null> {
  assertOnline(runtime);
  try {
    return await runtime.managementApi.getProject(access);
  } catch (error) {
    const failure = getFailure(error);
    if (failure?.kind !== 'forbidden' || failure.missingPermissions.length === 0) {
      throw error;
    }
    await runtime.managementApi.runReadOnlySql(access, { query: 'select 1' });
    return null;
  }
}

/** Resolves with null if the project has no service key or the token may not reveal it. */
export async function fetchOptionalServiceKey(
  runtime: Runtime,
  access: ProjectAccess,
): Promise<string | null> {
  assertOnline(runtime);
  try {
    return await runtime.managementApi.getServiceKey(access);
  } catch (error) {
    if (hasFailureKind(error, 'forbidden')) {
      return null;
    }
    throw error;
  }
}
