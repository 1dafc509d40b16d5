import axios, { isAxiosError } from 'axios';
import type { z } from 'zod';
import { createLinkedAbortController } from '../utils/abort';
import { SECOND_MS } from '../utils/duration';
import { PlatformError, type PlatformFailure } from './errors';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const DEFAULT_RATE_LIMIT_WAIT_SECONDS = 60;

export interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  queryParameters?: Record<string, string | number | boolean | undefined>;
  /** Sent as JSON. */
  body?: unknown;
  responseType?: 'json' | 'arraybuffer';
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface HttpResponse {
  status: number;
  /** Header names are in lower case. */
  headers: Record<string, unknown>;
  /** An ArrayBuffer if requested; otherwise parsed JSON, or the text of a body that is not JSON. */
  body: unknown;
}

/** Resolves for every HTTP status. Rejects with a PlatformError when no response arrives. */
export async function sendHttpRequest(request: HttpRequest): Promise<HttpResponse> {
  const { timeoutMs = REQUEST_TIMEOUT_MS } = request;
  const { controller, unlink } = createLinkedAbortController(request.signal);
  // The native timeout counts only idle time on iOS, and timers stop in Android's background: both are needed.
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await axios.request<unknown>({
      method: request.method,
      url: request.url,
      headers: request.headers,
      params: request.queryParameters,
      data: request.body,
      responseType: request.responseType === 'arraybuffer' ? 'arraybuffer' : undefined,
      signal: controller.signal,
      timeout: timeoutMs,
      transitional: { clarifyTimeoutError: true, silentJSONParsing: true, forcedJSONParsing: true },
      validateStatus: null,
    });
    return { status: response.status, headers: { ...response.headers }, body: response.data };
  } catch (error) {
    if (request.signal?.aborted) {
      throw new PlatformError({ kind: 'cancelled' });
    }
    const hasTimedOut = controller.signal.aborted || (isAxiosError(error) && error.code === 'ETIMEDOUT');
    throw new PlatformError({ kind: hasTimedOut ? 'timeout' : 'unreachable' });
  } finally {
    clearTimeout(timer);
    unlink();
  }
}

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

/** Validates data from the platform, and throws the 'invalidResponse' failure when it does not match. */
export function parseResponse<Parsed>(schema: z.ZodType<Parsed>, body: unknown): Parsed {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new PlatformError({ kind: 'invalidResponse' });
  }
  return result.data;
}

export function createRateLimitFailure(headers: HttpResponse['headers']): PlatformFailure {
  const waitSeconds =
    Number(headers['retry-after']) || Number(headers['x-ratelimit-reset']) || DEFAULT_RATE_LIMIT_WAIT_SECONDS;
  return { kind: 'rateLimited', retryAt: Date.now() + waitSeconds * SECOND_MS };
}
