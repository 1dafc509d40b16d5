import type { Client } from 'pg';

export interface ObjectMetadata {
  eTag: string;
  mimetype: string;
}

/** A folder has only a name. */
export interface ListingRow {
  name: string;
  id: string | null;
  created_at: Date | null;
  updated_at: Date | null;
  last_accessed_at: Date | null;
  metadata: ObjectMetadata | null;
}

export interface ListingOptions {
  bucket: string;
  prefix: string;
  /** True for the v1 listing. */
  isCaseIgnored: boolean;
  sortBy: { column: 'name' | 'updated_at' | 'created_at'; order: 'asc' | 'desc' };
  limit: number;
  offset: number;
}

async function hasStorageSchema(client: Client): Promise<boolean> {
  const { rows } = await client.query(
    "select to_regclass('storage.object_contents') is not null as is_present",
  );
  return rows[0].is_present;
}

export async function selectBuckets(client: Client): Promise<{ id: string }[]> {
  return (await hasStorageSchema(client)) ? (await client.query('select * from storage.buckets')).rows : [];
}

/** Returns the objects whose key starts with `prefix`, with the keys that continue past a slash folded into folders. */
export async function selectListing(client: Client, options: ListingOptions): Promise<ListingRow[]> {
  if (!(await hasStorageSchema(client))) {
    return [];
  }
  const { bucket, prefix, isCaseIgnored, sortBy, limit, offset } = options;
  const fold = (expression: string) => (isCaseIgnored ? `lower(${expression})` : expression);
  const timeOrder = sortBy.column === 'name' ? '' : `${sortBy.column} ${sortBy.order} nulls first,`;
  const folderName = 'left(name, length($2) + slash_position)';
  // Only when sorted by name does v1 merge the folders whose names differ in case.
  const folderIdentity = sortBy.column === 'name' ? fold(folderName) : folderName;
  const { rows } = await client.query(
    `with matches as not materialized (
       select *, strpos(substr(name, length($2) + 1), '/') as slash_position
       from storage.objects where bucket_id = $1 and starts_with(${fold('name')}, ${fold('$2')})
     )
     select * from (
       select name, id, created_at, updated_at, updated_at as last_accessed_at, metadata
       from matches where slash_position = 0
       union all
       select distinct on (${folderIdentity}) ${folderName}, null::uuid, null::timestamptz, null::timestamptz,
         null::timestamptz, null::jsonb
       from matches where slash_position > 0
     ) entries
     order by ${timeOrder} ${fold('name')} ${sortBy.order}
     limit $3 offset $4`,
    [bucket, prefix, limit, offset],
  );
  return rows;
}

export async function selectObject(
  client: Client,
  bucket: string,
  key: string,
): Promise<{ metadata: ObjectMetadata; content: Buffer } | undefined> {
  const { rows } = await client.query(
    `select metadata, content from storage.objects join storage.object_contents on object_id = id
     where bucket_id = $1 and name = $2`,
    [bucket, key],
  );
  return rows[0];
}
