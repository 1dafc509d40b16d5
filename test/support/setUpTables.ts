import { createTestRuntime, type TestRuntime } from './createTestRuntime';
import { openTable } from './openTable';
import { setUpStandIn } from './setUpStandIn';
import type { TestProject } from './standIn';

/** Gives the tests of one Jest file a project in which each creates its own tables. */
export function setUpTables() {
  const standIn = setUpStandIn();
  let project: TestProject;
  let device: TestRuntime;
  beforeAll(async () => {
    project = await standIn.createProject();
    device = await createTestRuntime({ standIn, project });
  });

  return {
    standIn,
    getDevice: () => device,
    getProject: () => project,
    /** Runs `sql`, then opens the relation `name` that it created. */
    createTable: async (name: string, sql: string) => {
      await project.query(sql);
      return openTable(device, name);
    },
  };
}
