import { z } from 'zod';

import { getSqlError } from '../../networking/errors';
import { buildDiskReadsStatement } from '../../sql/insights/diskReads';
import { buildRelationSizesStatement } from '../../sql/insights/relationSizes';
import { readRows } from '../connections/readRows';
import type { Runtime } from '../runtime';
import { sqlNumberSchema } from './sqlNumber';

const LOCK_NOT_AVAILABLE = '55P03';

const relationSchema = z.object({ schema: z.string(), name: z.string() });
const relationSizeSchema = relationSchema.extend({
  tableBytes: sqlNumberSchema,
  indexBytes: sqlNumberSchema,
});
const diskReadsSchema = relationSchema.extend({
  read: sqlNumberSchema,
  hit: sqlNumberSchema,
  readBytes: sqlNumberSchema,
});

export type RelationSize = z.infer<typeof relationSizeSchema>;
type DiskReads = z.infer<typeof diskReadsSchema>;

export function fetchRelationSizes(
  runtime: Runtime,
  connectionId: string,
  signal?: AbortSignal,
): Promise<RelationSize[]> {
  return readRows(runtime, connectionId, buildRelationSizesStatement(), z.array(relationSizeSchema), signal);
}

export function fetchDiskReads(
  runtime: Runtime,
  connectionId: string,
  signal?: AbortSignal,
): Promise<DiskReads[]> {
  return readRows(runtime, connectionId, buildDiskReadsStatement(), z.array(diskReadsSchema), signal);
}

export function isLockTimeout(error: unknown): boolean {
  return getSqlError(error)?.code === LOCK_NOT_AVAILABLE;
}
