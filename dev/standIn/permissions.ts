import type { Request, RequestHandler } from 'express';
import { HttpError } from './httpError';
import { TEST_TOKENS } from './tokens';

const MISSING_PERMISSIONS_BY_TOKEN = new Map<string, string[]>([
  [TEST_TOKENS.valid, []],
  [TEST_TOKENS.noProjectList, ['projects_read', 'snippets_read']],
  [TEST_TOKENS.noKeySecrets, ['api_gateway_keys_secret_read']],
  [TEST_TOKENS.readOnlyDatabase, ['database_write', 'project_admin_write']],
  [TEST_TOKENS.noUsageAnalytics, ['analytics_usage_read']],
]);

function getToken(request: Request): string {
  return request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
}

export const authenticateToken: RequestHandler = (request, _response, next) => {
  const token = getToken(request);
  if (!MISSING_PERMISSIONS_BY_TOKEN.has(token)) {
    throw new HttpError(401, {
      message: token.startsWith('sbp_') ? 'Unauthorized' : 'JWT could not be decoded',
    });
  }
  next();
};

export function createMissingPermissionError(permission: string): HttpError {
  return new HttpError(403, {
    message: `Missing required permission(s): ${permission}`,
    error: { missing_permissions: [permission] },
  });
}

export function hasPermission(request: Request, permission: string): boolean {
  return MISSING_PERMISSIONS_BY_TOKEN.get(getToken(request))?.includes(permission) === false;
}

export function requirePermission(request: Request, permission: string): void {
  if (!hasPermission(request, permission)) {
    throw createMissingPermissionError(permission);
  }
}
