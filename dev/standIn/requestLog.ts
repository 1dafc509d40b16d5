import type { RequestHandler } from 'express';
import type { LoggedRequest } from './types';

const MAX_ENTRY_COUNT = 5000;

export function createRequestLog() {
  let entries: LoggedRequest[] = [];

  // An entry is added on arrival, so that a held or dropped request is listed too.
  const logRequest: RequestHandler = (request, response, next) => {
    const entry: LoggedRequest = {
      method: request.method,
      path: request.originalUrl,
      body: request.body ?? null,
      status: 0,
      responseBytes: 0,
    };
    entries = [...entries.slice(1 - MAX_ENTRY_COUNT), entry];
    response.on('finish', () => {
      entry.status = response.statusCode;
      entry.responseBytes = Number(response.get('Content-Length') ?? 0);
    });
    next();
  };

  return {
    logRequest,
    getRequests: () => entries,
    clearRequests: () => {
      entries = [];
    },
  };
}

export type RequestLog = ReturnType<typeof createRequestLog>;
