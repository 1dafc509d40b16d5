import { saveConnection } from '../../src/domain/connections/saveConnection';
import type { Runtime } from '../../src/domain/runtime';
import type { Connection } from '../../src/store/records/connections';
import { TEST_TOKENS } from '../standIn/tokens';

interface ProjectChoice {
  projectName: string;
  label?: string;
  /** The token to store. The project and its key are always read with the valid one. */
  token?: string;
}

/** Saves and activates a connection to a project of the stand-in, as Add Connection would. */
export async function connectProject(
  runtime: Runtime,
  { projectName, label = projectName, token = TEST_TOKENS.valid }: ProjectChoice,
): Promise<Connection> {
  const access = { token: TEST_TOKENS.valid };
  const projects = await runtime.managementApi.listProjects(access);
  const project = projects.find(({ name }) => name === projectName);
  if (!project) {
    throw new Error(`The stand-in has no project with name=${projectName}`);
  }
  const serviceKey = await runtime.managementApi.getServiceKey({ ...access, projectRef: project.ref });
  return saveConnection(runtime, { label, project, token, serviceKey });
}
