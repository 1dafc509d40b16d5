import { createHash } from 'node:crypto';
import { Pool } from 'pg';
import { DATABASE_URL, OWNER_ROLE } from './database/connections';
import { transferOwnership } from './database/databases';
import { PROJECT_STATUSES, type KeyMode, type ProjectSummary, type SnippetInput } from './types';

const REF_LENGTH = 20;
const REGIONS = ['eu-west-2', 'us-east-1', 'eu-central-1', 'ap-southeast-1'];

export interface Project extends ProjectSummary {
  databaseName: string;
  keyMode: KeyMode;
  /** Incremented by each key rotation. */
  keyVersion: number;
  snippets: SnippetInput[];
}

const INITIAL_STATE = { status: PROJECT_STATUSES.active, keyMode: 'secret', keyVersion: 1 } as const;

/** Derives a stable ref of 20 lowercase letters from the project's name. */
export function getProjectRef(name: string): string {
  const digest = createHash('sha256').update(name).digest().subarray(0, REF_LENGTH);
  return String.fromCharCode(...digest.map(byte => 'a'.charCodeAt(0) + (byte % 26)));
}

/** Presents each database whose name starts with `databasePrefix` as a project. */
export function createProjectRegistry(databasePrefix: string) {
  const pool = new Pool({ connectionString: DATABASE_URL, max: 1, idleTimeoutMillis: 1000 });
  // The pool replaces an idle connection that the server closed.
  pool.on('error', () => {});
  const projectsByDatabase = new Map<string, Project>();

  function getOrCreateProject(databaseName: string): Project {
    const name = databaseName.slice(databasePrefix.length);
    const ref = getProjectRef(name);
    const region = REGIONS[ref.charCodeAt(0) % REGIONS.length]!;
    const project = projectsByDatabase.get(databaseName) ?? {
      ...INITIAL_STATE,
      ref,
      name,
      region,
      databaseName,
      snippets: [],
    };
    projectsByDatabase.set(databaseName, project);
    return project;
  }

  async function listProjects(): Promise<Project[]> {
    const { rows } = await pool.query<{ datname: string; is_owned: boolean }>(
      `select datname, datdba = $2::regrole as is_owned
       from pg_database where starts_with(datname, $1) order by datname`,
      [databasePrefix, OWNER_ROLE],
    );
    await Promise.all(rows.filter(row => !row.is_owned).map(row => transferOwnership(row.datname)));
    return rows.map(row => getOrCreateProject(row.datname));
  }

  return {
    listProjects,
    findProject: async (ref: string) => (await listProjects()).find(project => project.ref === ref),
    resetProjects: () => projectsByDatabase.forEach(project => Object.assign(project, INITIAL_STATE)),
    close: () => pool.end(),
  };
}

export type ProjectRegistry = ReturnType<typeof createProjectRegistry>;
