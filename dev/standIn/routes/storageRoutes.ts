import { Router, type Request, type Response } from 'express';
import type { Client } from 'pg';
import { z } from 'zod';
import { READ_ONLY_ROLE, withConnection } from '../database/connections';
import type { ProjectRegistry } from '../projects';
import { selectBuckets, selectListing, selectObject, type ListingRow } from '../storage/objectQueries';
import { checkServiceKey } from '../storage/serviceKeyCheck';
import { createStorageError } from '../storage/storageErrors';
import { PROJECT_STATUSES } from '../types';

const PAUSED_MESSAGE = 'Project paused. Please unpause the project before proceeding.';

const sortBySchema = z
  .object({
    column: z.enum(['name', 'updated_at', 'created_at']),
    order: z.enum(['asc', 'desc']).default('asc'),
  })
  .default({ column: 'name', order: 'asc' });

const listV1BodySchema = z.object({
  prefix: z.string(),
  search: z.string().default(''),
  limit: z.number().min(1).max(1500).default(100),
  offset: z.number().min(0).default(0),
  sortBy: sortBySchema,
});

const listV2BodySchema = z.object({
  prefix: z.string().default(''),
  with_delimiter: z.literal(true),
  limit: z.number().min(1).max(1000).default(1000),
  cursor: z.string().optional(),
  sortBy: sortBySchema,
});

function parseBody<Body>(schema: z.ZodType<Body>, request: Request): Body {
  const result = schema.safeParse(request.body);
  if (!result.success) {
    throw createStorageError('InvalidRequest', z.prettifyError(result.error));
  }
  return result.data;
}

function getLastSegment({ name }: ListingRow): string {
  return name.replace(/\/$/, '').split('/').at(-1) ?? '';
}

function sendContent(request: Request, response: Response, content: Buffer, contentType: string): void {
  const ranges = request.range(content.length);
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${content.length}`);
    throw createStorageError('InvalidRange');
  }
  const range = Array.isArray(ranges) ? ranges[0] : undefined;
  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${content.length}`);
  }
  response.set('Accept-Ranges', 'bytes');
  // `response.set` would append a charset.
  response.setHeader('Content-Type', contentType === 'text/html' ? 'text/plain' : contentType);
  response.send(range ? content.subarray(range.start, range.end + 1) : content);
}

/** The routes under /projects/:ref/storage/v1 that the app uses. */
export function createStorageRoutes(registry: ProjectRegistry): Router {
  const router = Router({ mergeParams: true });

  function queryProject<Result>(response: Response, query: (client: Client) => Promise<Result>) {
    const { databaseName } = response.locals;
    return withConnection({ databaseName, role: READ_ONLY_ROLE, applicationName: 'storage' }, query);
  }

  router.use(async (request: Request<{ ref: string }>, response, next) => {
    const project = await registry.findProject(request.params.ref);
    if (project?.status !== PROJECT_STATUSES.active) {
      response.status(540).type('text').send(PAUSED_MESSAGE);
      return;
    }
    checkServiceKey(request, project);
    response.locals.databaseName = project.databaseName;
    next();
  });

  router.get('/bucket', async (_request, response) => {
    const buckets = await queryProject(response, selectBuckets);
    const settings = { owner: '', type: 'STANDARD', file_size_limit: null, allowed_mime_types: null };
    response.json(buckets.map(bucket => ({ ...bucket, ...settings })));
  });

  router.post('/object/list/:bucket', async (request, response) => {
    const { prefix, search, ...paging } = parseBody(listV1BodySchema, request);
    const folderPrefix = prefix === '' || prefix.endsWith('/') ? prefix : `${prefix}/`;
    const options = {
      ...paging,
      bucket: request.params.bucket,
      prefix: folderPrefix + search,
      isCaseIgnored: true,
    };
    const rows = await queryProject(response, client => selectListing(client, options));
    response.json(rows.map(row => ({ ...row, name: getLastSegment(row) })));
  });

  router.post('/object/list-v2/:bucket', async (request, response) => {
    const { bucket } = request.params;
    const { prefix, limit, cursor, sortBy } = parseBody(listV2BodySchema, request);
    const offset = Number(atob(cursor ?? ''));
    const options = { bucket, prefix, sortBy, offset, limit: limit + 1, isCaseIgnored: false };
    const rows = await queryProject(response, client => selectListing(client, options));
    const page = rows.slice(0, limit);
    const hasNext = rows.length > limit;
    response.json({
      hasNext,
      ...(hasNext && { nextCursor: btoa(String(offset + limit)), nextCursorKey: page.at(-1)?.name }),
      folders: page
        .filter(row => row.id === null)
        .map(row => ({ ...row, metadata: undefined, bucket_id: bucket })),
      objects: page.filter(row => row.id !== null).map(row => ({ ...row, key: getLastSegment(row) })),
    });
  });

  router.get('/object/authenticated/:bucket/*segments', async (request, response) => {
    const { bucket, segments } = request.params;
    const object = await queryProject(response, async client => {
      if (!(await selectBuckets(client)).some(({ id }) => id === bucket)) {
        throw createStorageError('NoSuchBucket');
      }
      return selectObject(client, bucket, segments.join('/'));
    });
    if (!object) {
      throw createStorageError('NoSuchKey');
    }
    sendContent(request, response, object.content, object.metadata.mimetype);
  });

  return router;
}
