import type { z } from 'zod';
import { parseResponse } from '../../networking/http';
import type { SqlStatement } from '../../types/sql';
import type { Runtime } from '../runtime';
import { runReadOnlySql } from './projectRequests';

/** Runs `statement` on the read-only endpoint and validates the response's row objects with `responseSchema`. */
export async function readRows<Result>(
  runtime: Runtime,
  connectionId: string,
  statement: SqlStatement,
  responseSchema: z.ZodType<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return parseResponse(responseSchema, await runReadOnlySql(runtime, connectionId, statement, signal));
}
