import { createHash } from 'node:crypto';
import type { Client } from 'pg';

export interface ObjectInput {
  key: string;
  content: string | Uint8Array;
  contentType?: string;
  /** Epoch milliseconds. Defaults to now. */
  modifiedAt?: number;
  /** False omits the size from the metadata. */
  isSizeKnown?: boolean;
}

export interface BucketInput {
  name: string;
  isPublic?: boolean;
  objects?: ObjectInput[];
}

/** The hosted tables, reduced to what is served. `object_contents` takes the place of the object store. */
const SCHEMA_SQL = `
  create schema if not exists storage;
  create table if not exists storage.buckets (
    id text primary key,
    name text not null,
    public boolean not null,
    created_at timestamptz not null default now(),
    updated_at timestamptz not null default now()
  );
  create table if not exists storage.objects (
    id uuid primary key default gen_random_uuid(),
    bucket_id text not null references storage.buckets,
    name text collate "C" not null,
    metadata jsonb not null,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    unique (bucket_id, name)
  );
  create table if not exists storage.object_contents (
    object_id uuid primary key references storage.objects on delete cascade,
    content bytea not null
  );`;

const INSERT_OBJECTS_SQL = `
  with input as (
    select gen_random_uuid() as id, *
    from unnest($2::text[], $3::jsonb[], $4::timestamptz[], $5::bytea[]) t (name, metadata, modified_at, content)
  ), inserted as (
    insert into storage.objects select id, $1, name, metadata, modified_at, modified_at from input
  )
  insert into storage.object_contents select id, content from input`;

function createRow({ key, content, contentType, modifiedAt = Date.now(), isSizeKnown = true }: ObjectInput) {
  const bytes = Buffer.from(content);
  const size = isSizeKnown ? bytes.length : undefined;
  const lastModified = new Date(modifiedAt).toISOString();
  const metadata = {
    eTag: `"${createHash('md5').update(bytes).digest('hex')}"`,
    size,
    mimetype: contentType ?? 'application/octet-stream',
    cacheControl: 'no-cache',
    lastModified,
    contentLength: size,
    httpStatusCode: 200,
  };
  return { key, bytes, lastModified, metadata };
}

export async function createBucket(
  client: Client,
  { name, isPublic = false, objects = [] }: BucketInput,
): Promise<void> {
  const rows = objects.map(createRow);
  await client.query(SCHEMA_SQL);
  await client.query('insert into storage.buckets (id, name, public) values ($1, $1, $2)', [name, isPublic]);
  await client.query(INSERT_OBJECTS_SQL, [
    name,
    rows.map(row => row.key),
    rows.map(row => JSON.stringify(row.metadata)),
    rows.map(row => row.lastModified),
    rows.map(row => row.bytes),
  ]);
}
