import { z } from 'zod';
import type { PlatformFailure } from './errors';
import { createRateLimitFailure, type HttpResponse } from './http';
import { parseSqlError } from './sqlError';

const REMOVED_PROJECT_MESSAGE = 'Resource has been removed';

const messageBodySchema = z.object({ message: z.string() });
const permissionBodySchema = z.object({ error: z.object({ missing_permissions: z.array(z.string()) }) });

/** Classifies a Management API response whose status is not 2xx. */
export function getManagementFailure({ status, headers, body }: HttpResponse): PlatformFailure {
  const message = messageBodySchema.safeParse(body).data?.message ?? null;
  const sqlError = message === null ? null : parseSqlError(message);
  if (sqlError && status === 400) {
    return { kind: 'sql', sqlError };
  }
  if (message === REMOVED_PROJECT_MESSAGE) {
    return { kind: 'projectUnavailable', state: 'removed' };
  }
  switch (status) {
    case 401:
      return { kind: 'unauthorized' };
    case 403:
      return {
        kind: 'forbidden',
        missingPermissions: permissionBodySchema.safeParse(body).data?.error.missing_permissions ?? [],
      };
    case 404:
      return { kind: 'notFound' };
    case 408:
      return { kind: 'timeout' };
    case 429:
      return createRateLimitFailure(headers);
    default:
      return status >= 500 ? { kind: 'server', status } : { kind: 'refused', status, message };
  }
}
