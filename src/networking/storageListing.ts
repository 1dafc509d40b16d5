import { z } from 'zod';
import type { Bucket, ListingPage, ListingRequest, StorageFile, StorageFolder } from '../types/storage';
import { PlatformError } from './errors';
import { isSuccessStatus, parseResponse, type HttpResponse } from './http';
import { getStorageFailure, parseErrorBody, sendStorageRequest, type StorageAccess } from './storageRequests';

const PAGE_SIZE = 200;

const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse).nullable().catch(null);

const bucketSchema = z.object({
  id: z.string(),
  name: z.string(),
  public: z.boolean(),
  created_at: timeSchema,
});

// Clients can write an object's metadata, so one odd value must not fail the whole listing.
const metadataSchema = z.object({
  size: z.number().nonnegative().nullable().catch(null),
  mimetype: z.string().nullable().catch(null),
});

const objectSchema = z.object({
  name: z.string(),
  id: z.string().nullable(),
  updated_at: timeSchema,
  metadata: metadataSchema.catch({ size: null, mimetype: null }),
});

const pageSchema = z.object({
  hasNext: z.boolean(),
  nextCursor: z.string().nullish(),
  folders: z.array(z.object({ name: z.string() })),
  objects: z.array(objectSchema),
});

function parseSuccess<Parsed>(schema: z.ZodType<Parsed>, response: HttpResponse): Parsed {
  if (!isSuccessStatus(response.status)) {
    throw new PlatformError(getStorageFailure(response));
  }
  return parseResponse(schema, response.body);
}

function createFolder(parentKey: string, relativePath: string): StorageFolder {
  const name = relativePath.replace(/\/$/, '');
  // Two slashes in a row make a folder with an empty name.
  return { kind: 'folder', key: `${parentKey}${name}/`, name: name || '/' };
}

function createFile(parentKey: string, name: string, object: z.infer<typeof objectSchema>): StorageFile {
  const { size: sizeBytes, mimetype: contentType } = object.metadata;
  return { kind: 'file', key: parentKey + name, name, sizeBytes, contentType, modifiedAt: object.updated_at };
}

export async function requestBuckets(access: StorageAccess): Promise<Bucket[]> {
  const buckets = parseSuccess(z.array(bucketSchema), await sendStorageRequest(access, '/bucket'));
  return buckets.map(bucket => ({
    id: bucket.id,
    name: bucket.name,
    isPublic: bucket.public,
    createdAt: bucket.created_at,
  }));
}

async function requestV1Page(
  access: StorageAccess,
  request: ListingRequest,
  offset: number,
): Promise<ListingPage> {
  const { bucketId, folderKey, namePrefix, sort } = request;
  const response = await sendStorageRequest(access, `/object/list/${encodeURIComponent(bucketId)}`, {
    method: 'POST',
    body: { prefix: folderKey, search: namePrefix, sortBy: sort, limit: PAGE_SIZE, offset },
  });
  const objects = parseSuccess(z.array(objectSchema), response);
  return {
    entries: objects.map(object =>
      object.id === null ? createFolder(folderKey, object.name) : createFile(folderKey, object.name, object),
    ),
    nextCursor: objects.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
  };
}

/** Uses the v2 listing where the project has it: v1 ignores case, and so merges the folders `docs` and `Docs`. */
export async function requestListingPage(
  access: StorageAccess,
  request: ListingRequest,
): Promise<ListingPage> {
  const { bucketId, folderKey, namePrefix, sort, cursor } = request;
  if (typeof cursor === 'number') {
    return requestV1Page(access, request, cursor);
  }
  const response = await sendStorageRequest(access, `/object/list-v2/${encodeURIComponent(bucketId)}`, {
    method: 'POST',
    body: {
      prefix: folderKey + namePrefix,
      with_delimiter: true,
      sortBy: sort,
      limit: PAGE_SIZE,
      cursor: cursor ?? undefined,
    },
  });
  if (!isSuccessStatus(response.status) && parseErrorBody(response.body).code === 'FeatureNotEnabled') {
    return requestV1Page(access, request, 0);
  }
  const page = parseSuccess(pageSchema, response);
  return {
    entries: [
      ...page.folders.map(folder => createFolder(folderKey, folder.name.slice(folderKey.length))),
      ...page.objects.map(object => createFile(folderKey, object.name.slice(folderKey.length), object)),
    ],
    nextCursor: page.hasNext ? page.nextCursor ?? null : null,
  };
}
