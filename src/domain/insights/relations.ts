import { z } from 'zod';

import { getFailure } from '../../networking/errors';
import { parseResponse } from '../../networking/http';
import { buildDiskReadsStatement } from '../../sql/insights/diskReads';
import { buildRelationSizesStatement } from '../../sql/insights/relationSizes';
import { runReadOnlySql } from '../connections/projectRequests';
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
export type DiskReads = z.infer<typeof diskReadsSchema>;

export async function fetchRelationSizes(
  runtime: Runtime,
  connectionId: string,
  signal?: AbortSignal,
): Promise<RelationSize[]> {
  const rows = await runReadOnlySql(runtime, connectionId, buildRelationSizesStatement(), signal);
  return parseResponse(z.array(relationSizeSchema), rows);
}

export async function fetchDiskReads(
  runtime: Runtime,
  connectionId: string,
  signal?: AbortSignal,
): Promise<DiskReads[]> {
  const rows = await runReadOnlySql(runtime, connectionId, buildDiskReadsStatement(), signal);
  return parseResponse(z.array(diskReadsSchema), rows);
}

export function isLockTimeout(error: unknown): boolean {
  const failure = getFailure(error);
  return failure?.kind === 'sql' && failure.sqlError.code === LOCK_NOT_AVAILABLE;
}
