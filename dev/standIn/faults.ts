import { setTimeout as sleep } from 'node:timers/promises';
import type { Request, RequestHandler } from 'express';
import { HttpError } from './httpError';
import { createMissingPermissionError } from './permissions';
import type { Fault } from './types';

const FORBIDDEN_MESSAGE = 'Your account does not have the necessary privileges to access this endpoint.';
const BAD_GATEWAY_HTML = '<html><head><title>502 Bad Gateway</title></head><body>Bad Gateway</body></html>';

function matchesRequest({ pathIncludes = '', bodyIncludes = '', count }: Fault, request: Request): boolean {
  return (
    count !== 0 &&
    request.originalUrl.includes(pathIncludes) &&
    JSON.stringify(request.body ?? null).includes(bodyIncludes)
  );
}

export function createFaultInjector() {
  let faults: Fault[] = [];
  const heldRequests: (() => void)[] = [];

  function takeFault(request: Request): Fault | undefined {
    const fault = faults.find(candidate => matchesRequest(candidate, request));
    if (fault?.count) {
      fault.count -= 1;
    }
    return fault;
  }

  function releaseHeldRequests(): void {
    heldRequests.splice(0).forEach(resume => resume());
  }

  const injectFault: RequestHandler = async (request, response, next) => {
    const fault = takeFault(request);
    switch (fault?.kind) {
      case undefined:
        return next();
      case 'delay':
        await sleep(fault.delayMs, undefined, { ref: false });
        return next();
      case 'hold':
        return heldRequests.push(next);
      case 'unauthorized':
        throw new HttpError(401, { message: 'Unauthorized' });
      case 'missingPermission':
        throw createMissingPermissionError(fault.permission ?? 'database_read');
      case 'forbidden':
        throw new HttpError(403, { message: FORBIDDEN_MESSAGE });
      case 'rateLimited':
        response.set({
          'X-RateLimit-Limit': '120',
          'X-RateLimit-Remaining': '0',
          'X-RateLimit-Reset': String(fault.retryAfterSeconds ?? 30),
        });
        throw new HttpError(429, { message: 'ThrottlerException: Too Many Requests' });
      case 'serverError':
        return response.status(502).type('html').send(BAD_GATEWAY_HTML);
      case 'malformedJson':
        return response.type('json').send('[{"id":1,"na');
      case 'response':
        return response.status(fault.status).json(fault.body);
      case 'droppedConnection':
        // Chromium resends a request whose connection closes before the first response byte.
        return request.socket.end('HTTP/1.1 200 OK\r\nContent-Length: 1000\r\n\r\n[');
    }
  };

  return {
    injectFault,
    releaseHeldRequests,
    addFault: (fault: Fault) => {
      faults = [fault, ...faults];
    },
    clearFaults: () => {
      faults = [];
      releaseHeldRequests();
    },
  };
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;
