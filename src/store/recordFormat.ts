import { z } from 'zod';

export interface StoredRecord {
  /** Unique in its store, across all connections. */
  id: string;
  /** Set on every record that belongs to a connection and is deleted with it. */
  connectionId?: string;
}

export interface RecordDefinition<Item extends StoredRecord> {
  /** The first segment of each key. It is part of the stored format. */
  name: string;
  schema: z.ZodType<Item>;
  /** `migrations[0]` converts format version 1 to 2, and so on. The current version is its length plus 1. */
  migrations?: ((data: unknown) => unknown)[];
  /** True for data that can be fetched again, which Clear cache removes. */
  isCache?: boolean;
}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

export function getRecordKey(name: string, record: StoredRecord): string {
  return `${name}/${record.connectionId ?? 'app'}/${record.id}`;
}

export function encodeRecord<Item extends StoredRecord>(
  { migrations = [] }: RecordDefinition<Item>,
  record: Item,
): string {
  return JSON.stringify({ version: migrations.length + 1, data: record });
}

/** Returns null for a value that is corrupt or has a newer format version. */
export function decodeRecord<Item extends StoredRecord>(
  { schema, migrations = [] }: RecordDefinition<Item>,
  json: string,
): Item | null {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(json));
    if (version > migrations.length + 1) {
      return null;
    }
    return schema.parse(migrations.slice(version - 1).reduce((older, migrate) => migrate(older), data));
  } catch {
    return null;
  }
}
