import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { listApiKeys } from '../apiKeys';
import { generateApiCounts, USAGE_INTERVALS, type UsageInterval } from '../apiUsage';
import { OWNER_ROLE, READ_ONLY_ROLE } from '../database/connections';
import { executeSql } from '../database/sqlEngine';
import { HttpError } from '../httpError';
import { hasPermission, requirePermission } from '../permissions';
import type { Project, ProjectRegistry } from '../projects';
import { PROJECT_STATUSES } from '../types';

type ProjectRequest = Request<{ ref: string }>;

const SQL_ERROR_PREFIX = 'Failed to run sql query: ';
const STATUSES_WITH_DATABASE = [PROJECT_STATUSES.active, 'ACTIVE_UNHEALTHY', 'PAUSE_FAILED', 'UNKNOWN'];

const refParamsSchema = z.object({ ref: z.string().regex(/^[a-z]{20}$/) });
const usageQuerySchema = z.object({
  interval: z.enum(Object.keys(USAGE_INTERVALS) as UsageInterval[]).default('1day'),
});
const sqlBodySchema = z.object({
  query: z.string().min(1),
  parameters: z.array(z.unknown()).optional(),
  read_only: z.boolean().optional(),
});

function serializeProject({ ref, name, region, status }: Project): object {
  return {
    id: ref,
    ref,
    organization_id: 'demo',
    organization_slug: 'demo',
    name,
    region,
    status,
    created_at: '2026-03-01T09:00:00Z',
    database: {
      host: `db.${ref}.supabase.co`,
      version: '15.20.1',
      postgres_engine: '15',
      release_channel: 'ga',
    },
  };
}

function appendPlatformComments(sql: string): string {
  const source = 'POST /v1/projects/:ref/database/query';
  return `${sql}\n\n-- source: ${source}\n-- user: pat:1\n-- date: ${new Date().toISOString()}`;
}

/** The routes under /v1/projects. Without `restoreDurationMs`, a restored project stays RESTORING. */
export function createProjectRoutes(registry: ProjectRegistry, restoreDurationMs?: number): Router {
  async function getProject(request: ProjectRequest, permission: string): Promise<Project> {
    const { ref } = refParamsSchema.parse(request.params);
    requirePermission(request, permission);
    const project = await registry.findProject(ref);
    if (!project) {
      throw new HttpError(404, { message: 'Project not found' });
    }
    if (project.status === PROJECT_STATUSES.removed) {
      throw new HttpError(400, { message: 'Resource has been removed' });
    }
    return project;
  }

  async function respondToSql(request: ProjectRequest, response: Response, canWrite: boolean): Promise<void> {
    const { databaseName, status } = await getProject(request, 'database_read');
    const body = sqlBodySchema.parse(request.body);
    if (!STATUSES_WITH_DATABASE.includes(status)) {
      throw new HttpError(544, {
        message: `${SQL_ERROR_PREFIX}Connection terminated due to connection timeout`,
      });
    }
    const role = canWrite && !body.read_only ? OWNER_ROLE : READ_ONLY_ROLE;
    const outcome = await executeSql(
      { databaseName, role, applicationName: 'mgmt-api' },
      appendPlatformComments(body.query),
      body.parameters,
    );
    if ('errorMessage' in outcome) {
      throw new HttpError(400, { message: SQL_ERROR_PREFIX + outcome.errorMessage });
    }
    response.status(201).json(outcome.rows);
  }

  const router = Router();

  router.get('/', async (request, response) => {
    requirePermission(request, 'projects_read');
    const projects = await registry.listProjects();
    response.json(projects.filter(({ status }) => status !== PROJECT_STATUSES.removed).map(serializeProject));
  });

  router.get('/:ref', async (request, response) => {
    response.json(serializeProject(await getProject(request, 'project_admin_read')));
  });

  router.get('/:ref/api-keys', async (request, response) => {
    const shouldReveal = request.query.reveal === 'true';
    const permission = shouldReveal ? 'api_gateway_keys_secret_read' : 'api_gateway_keys_read';
    response.json(listApiKeys(await getProject(request, permission), shouldReveal));
  });

  router.post('/:ref/database/query', (request, response) =>
    respondToSql(request, response, hasPermission(request, 'database_write')),
  );

  router.post('/:ref/database/query/read-only', (request, response) =>
    respondToSql(request, response, false),
  );

  router.get('/:ref/analytics/endpoints/usage.api-counts', async (request, response) => {
    await getProject(request, 'analytics_usage_read');
    response.json({ result: generateApiCounts(usageQuerySchema.parse(request.query).interval, Date.now()) });
  });

  router.post('/:ref/restore', async (request, response) => {
    const project = await getProject(request, 'project_admin_write');
    if (project.status !== PROJECT_STATUSES.paused) {
      throw new HttpError(400, { message: 'This project is not in a paused state' });
    }
    project.status = PROJECT_STATUSES.restoring;
    if (restoreDurationMs !== undefined) {
      setTimeout(() => (project.status = PROJECT_STATUSES.active), restoreDurationMs);
    }
    response.end();
  });

  return router;
}
