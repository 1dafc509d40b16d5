import { createHash } from 'node:crypto';
import { Router } from 'express';
import { z } from 'zod';
import { HttpError } from '../httpError';
import { requirePermission } from '../permissions';
import type { Project, ProjectRegistry } from '../projects';

const AUTHOR = { id: 1, username: 'developer' };

const listQuerySchema = z.object({
  project_ref: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(100).default(10),
  cursor: z.coerce.number().int().default(0),
});

function deriveUuid(text: string): string {
  const hex = createHash('sha256').update(text).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

function serializeSnippets(project: Project, projectIndex: number) {
  return project.snippets.map(({ name, sql, favorite = false }, snippetIndex) => ({
    projectRef: project.ref,
    content: { sql, schema_version: '1.0' },
    summary: {
      id: deriveUuid(`${project.ref}/${snippetIndex}`),
      name,
      description: null,
      type: 'sql',
      visibility: 'user',
      favorite,
      inserted_at: '2026-05-01T10:00:00Z',
      updated_at: '2026-05-02T10:00:00Z',
      project: { id: projectIndex + 1, name: project.name },
      owner: AUTHOR,
      updated_by: AUTHOR,
    },
  }));
}

/** The routes under /v1/snippets. */
export function createSnippetRoutes(registry: ProjectRegistry): Router {
  const listSnippets = async () => (await registry.listProjects()).flatMap(serializeSnippets);
  const router = Router();

  router.get('/', async (request, response) => {
    requirePermission(request, 'snippets_read');
    const { project_ref: ref, limit, cursor } = listQuerySchema.parse(request.query);
    const snippets = (await listSnippets()).filter(({ projectRef }) => !ref || projectRef === ref);
    const endIndex = cursor + limit;
    response.json({
      data: snippets.slice(cursor, endIndex).map(({ summary }) => summary),
      cursor: endIndex < snippets.length ? String(endIndex) : undefined,
    });
  });

  router.get('/:id', async (request, response) => {
    requirePermission(request, 'snippets_read');
    const snippet = (await listSnippets()).find(({ summary }) => summary.id === request.params.id);
    if (!snippet) {
      throw new HttpError(406, { message: 'Failed to retrieve SQL snippet', errorEventId: '0' });
    }
    response.json({ ...snippet.summary, content: snippet.content });
  });

  return router;
}
