import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express from 'express';
import { createRoles } from './database/roles';
import { createFaultInjector } from './faults';
import { HttpError, sendError } from './httpError';
import { authenticateToken } from './permissions';
import { createProjectRegistry } from './projects';
import { createRequestLog } from './requestLog';
import { createControlRoutes } from './routes/controlRoutes';
import { createProjectRoutes } from './routes/projectRoutes';
import { createSnippetRoutes } from './routes/snippetRoutes';
import { createStorageRoutes } from './routes/storageRoutes';

const LOOPBACK_ADDRESS = '127.0.0.1';

const CORS_OPTIONS = {
  // The test tokens are public, so a page from any other origin could otherwise run SQL here.
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  exposedHeaders: '*',
  maxAge: 600,
};

interface ServerOptions {
  /** 0 selects a free port. */
  port: number;
  /** Each database whose name starts with this text is a project. */
  databasePrefix: string;
  restoreDurationMs?: number;
}

/** Serves the Management API under /v1, project hosts under /projects/<ref> and the controls under /dev. */
export async function startServer({ port, databasePrefix, restoreDurationMs }: ServerOptions) {
  await createRoles();
  const registry = createProjectRegistry(databasePrefix);
  const faults = createFaultInjector();
  const log = createRequestLog();

  const app = express();
  app.set('etag', false);
  app.use(cors(CORS_OPTIONS), express.json({ limit: '3mb' }));
  app.use('/dev', createControlRoutes(registry, faults, log));
  app.use(log.logRequest, faults.injectFault);
  app.use('/v1', authenticateToken);
  app.use('/v1/projects', createProjectRoutes(registry, restoreDurationMs));
  app.use('/v1/snippets', createSnippetRoutes(registry));
  app.use('/projects/:ref/storage/v1', createStorageRoutes(registry));
  app.use(request => {
    throw new HttpError(404, { message: `Cannot ${request.method} ${request.path}` });
  });
  app.use(sendError);

  const server = app.listen(port, LOOPBACK_ADDRESS);
  // Closing an idle connection races with a client that reuses it, which then fails with ECONNRESET.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    getRequests: log.getRequests,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await registry.close();
    },
  };
}
