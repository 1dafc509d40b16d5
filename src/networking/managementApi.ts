import { z } from 'zod';
import type { Endpoints } from '../services';
import type { SqlStatement } from '../types/sql';
import { PlatformError } from './errors';
import { isSuccessStatus, parseResponse, sendHttpRequest, type HttpRequest } from './http';
import { getManagementFailure } from './managementFailure';
import {
  apiCountsResponseSchema,
  apiKeySchema,
  projectSchema,
  snippetPageSchema,
  snippetSchema,
  type ApiKey,
} from './managementSchemas';

const MASK_CHARACTER = '·';
const SNIPPET_PAGE_SIZE = 100;
const rowsSchema = z.array(z.unknown());

interface AccountAccess {
  token: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface ProjectAccess extends AccountAccess {
  projectRef: string;
}

type RequestOptions = Partial<Pick<HttpRequest, 'method' | 'queryParameters' | 'body'>>;

function getProjectPath({ projectRef }: ProjectAccess): string {
  return `/v1/projects/${encodeURIComponent(projectRef)}`;
}

/** Prefers a secret key, since a disabled legacy key stays in the list with no flag. */
function selectServiceKey(keys: ApiKey[]): string | null {
  const revealedKeys = keys.filter(key => key.api_key && !key.api_key.includes(MASK_CHARACTER));
  const serviceKey =
    revealedKeys.find(key => key.type === 'secret' && key.secret_jwt_template?.role === 'service_role') ??
    revealedKeys.find(key => key.name === 'service_role' && key.type !== 'publishable');
  return serviceKey?.api_key ?? null;
}

export function createManagementApi(endpoints: Endpoints) {
  async function sendRequest<Parsed>(
    { token, signal, timeoutMs }: AccountAccess,
    path: string,
    schema: z.ZodType<Parsed>,
    options: RequestOptions = {},
  ): Promise<Parsed> {
    const response = await sendHttpRequest({
      method: 'GET',
      url: `${endpoints.managementApiUrl}${path}`,
      headers: { ...endpoints.defaultHeaders, Authorization: `Bearer ${token}` },
      signal,
      timeoutMs,
      ...options,
    });
    if (!isSuccessStatus(response.status)) {
      throw new PlatformError(getManagementFailure(response));
    }
    return parseResponse(schema, response.body);
  }

  return {
    listProjects: (access: AccountAccess) => sendRequest(access, '/v1/projects', z.array(projectSchema)),

    getProject: (access: ProjectAccess) => sendRequest(access, getProjectPath(access), projectSchema),

    async restoreProject(access: ProjectAccess): Promise<void> {
      await sendRequest(access, `${getProjectPath(access)}/restore`, z.unknown(), { method: 'POST' });
    },

    /** Resolves with null when the project has no usable service key. */
    async getServiceKey(access: ProjectAccess): Promise<string | null> {
      const keys = await sendRequest(access, `${getProjectPath(access)}/api-keys`, z.array(apiKeySchema), {
        queryParameters: { reveal: true },
      });
      return selectServiceKey(keys);
    },

    runSql: (access: ProjectAccess, statement: SqlStatement) =>
      sendRequest(access, `${getProjectPath(access)}/database/query`, rowsSchema, {
        method: 'POST',
        body: { query: statement.query, parameters: statement.parameters },
      }),

    runReadOnlySql: (access: ProjectAccess, statement: SqlStatement) =>
      sendRequest(access, `${getProjectPath(access)}/database/query/read-only`, rowsSchema, {
        method: 'POST',
        body: { query: statement.query, parameters: statement.parameters },
      }),

    async getApiCounts(access: ProjectAccess, interval: '1hr' | '1day' | '7day') {
      const path = `${getProjectPath(access)}/analytics/endpoints/usage.api-counts`;
      const response = await sendRequest(access, path, apiCountsResponseSchema, {
        queryParameters: { interval },
      });
      return response.result ?? [];
    },

    listSnippets: (access: ProjectAccess, cursor?: string) =>
      sendRequest(access, '/v1/snippets', snippetPageSchema, {
        queryParameters: { project_ref: access.projectRef, limit: SNIPPET_PAGE_SIZE, cursor },
      }),

    getSnippet: (access: AccountAccess, snippetId: string) =>
      sendRequest(access, `/v1/snippets/${encodeURIComponent(snippetId)}`, snippetSchema),
  };
}

export type ManagementApi = ReturnType<typeof createManagementApi>;
