import { z } from 'zod';
import type { PlatformFailure } from './errors';
import { createRateLimitFailure, sendHttpRequest, type HttpRequest, type HttpResponse } from './http';

export interface StorageAccess {
  /** The project's API URL. */
  apiUrl: string;
  serviceKey: string;
  defaultHeaders: Record<string, string>;
  signal: AbortSignal;
}

const errorBodySchema = z.object({
  statusCode: z.coerce.number().optional(),
  code: z.string().optional(),
  message: z.string().optional(),
});

export function getStorageUrl(apiUrl: string, path: string): string {
  return `${apiUrl}/storage/v1${path}`;
}

/** The gateway exchanges a secret key for a JWT. A legacy key is itself the JWT that Storage verifies. */
export function createStorageHeaders({ serviceKey, defaultHeaders }: StorageAccess): Record<string, string> {
  const headers = { ...defaultHeaders, apikey: serviceKey };
  return serviceKey.startsWith('sb_') ? headers : { ...headers, Authorization: `Bearer ${serviceKey}` };
}

export function sendStorageRequest(
  access: StorageAccess,
  path: string,
  options: Partial<Pick<HttpRequest, 'method' | 'headers' | 'body' | 'responseType'>> = {},
): Promise<HttpResponse> {
  return sendHttpRequest({
    method: 'GET',
    ...options,
    url: getStorageUrl(access.apiUrl, path),
    headers: { ...createStorageHeaders(access), ...options.headers },
    signal: access.signal,
  });
}

/** A proxy's error body may be anything, so every field is optional. */
export function parseErrorBody(body: unknown): z.infer<typeof errorBodySchema> {
  try {
    return errorBodySchema.parse(typeof body === 'string' ? JSON.parse(body) : body);
  } catch {
    return {};
  }
}

/** Classifies a response whose status is not 2xx. Storage sends most errors as 400, with the real status inside. */
export function getStorageFailure({ status: httpStatus, headers, body }: HttpResponse): PlatformFailure {
  const { statusCode: status = httpStatus, code, message = null } = parseErrorBody(body);
  if (code === 'AccessDenied' || code === 'InvalidJWT' || status === 401) {
    return { kind: 'serviceKeyRejected' };
  }
  switch (status) {
    case 404:
      return { kind: 'notFound' };
    case 429:
      return createRateLimitFailure(headers);
    default:
      return status >= 500 ? { kind: 'server', status } : { kind: 'refused', status, message };
  }
}
