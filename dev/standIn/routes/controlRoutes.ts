import { Router } from 'express';
import type { FaultInjector } from '../faults';
import { HttpError } from '../httpError';
import type { Project, ProjectRegistry } from '../projects';
import type { RequestLog } from '../requestLog';

/** The routes under /dev, which the platform does not have. `createStandInClient` calls them. */
export function createControlRoutes(
  registry: ProjectRegistry,
  faults: FaultInjector,
  log: RequestLog,
): Router {
  async function getProject(ref: string): Promise<Project> {
    const project = await registry.findProject(ref);
    if (!project) {
      throw new HttpError(404, { message: `No project has ref "${ref}".` });
    }
    return project;
  }

  const router = Router();

  router.get('/requests', (_request, response) => {
    response.json(log.getRequests());
  });

  router.delete('/requests', (_request, response) => {
    log.clearRequests();
    response.sendStatus(204);
  });

  router.post('/faults', (request, response) => {
    faults.addFault(request.body);
    response.sendStatus(204);
  });

  router.delete('/faults', (_request, response) => {
    faults.clearFaults();
    response.sendStatus(204);
  });

  router.post('/faults/release', (_request, response) => {
    faults.releaseHeldRequests();
    response.sendStatus(204);
  });

  router.get('/projects', async (_request, response) => {
    const projects = await registry.listProjects();
    response.json(projects.map(({ ref, name, region, status }) => ({ ref, name, region, status })));
  });

  router.patch('/projects/:ref', async (request, response) => {
    const project = await getProject(request.params.ref);
    project.status = request.body.status ?? project.status;
    project.keyMode = request.body.keyMode ?? project.keyMode;
    response.sendStatus(204);
  });

  router.post('/projects/:ref/rotate-keys', async (request, response) => {
    const project = await getProject(request.params.ref);
    project.keyVersion += 1;
    response.sendStatus(204);
  });

  router.post('/projects/:ref/snippets', async (request, response) => {
    const project = await getProject(request.params.ref);
    project.snippets.push(...request.body);
    response.sendStatus(204);
  });

  router.post('/reset', (_request, response) => {
    faults.clearFaults();
    log.clearRequests();
    registry.resetProjects();
    response.sendStatus(204);
  });

  return router;
}
