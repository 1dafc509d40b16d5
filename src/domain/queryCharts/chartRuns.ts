import type { QueryChart } from '../../store/records/queryCharts';
import type { QueryResult } from '../../types/grid';
import { runReadQuery } from '../queries/runQuery';
import type { Runtime } from '../runtime';
import { listChartColumns } from './chartColumns';
import { readChartData, type ChartReading, type ChartSource } from './readChartData';

export const WRITE_PROBLEM = 'This query changes data, so it is not run. Edit it so that it only reads.';

interface RunTiming {
  sql: string;
  durationMs: number;
  /** Epoch milliseconds. */
  finishedAt: number;
}

/** A read that succeeded. */
export interface QueryRun extends RunTiming {
  result: QueryResult;
}

export function createChartSource(result: QueryResult): ChartSource {
  return { columns: listChartColumns(result), hasMoreRows: result.hasMoreRows };
}

/** Rejects as `runReadQuery` does. */
export async function runChartQuery(
  runtime: Runtime,
  connectionId: string,
  sql: string,
  signal?: AbortSignal,
): Promise<QueryRun> {
  const startedAt = Date.now();
  const result = await runReadQuery(runtime, connectionId, sql, signal);
  const finishedAt = Date.now();
  return { sql, result, durationMs: finishedAt - startedAt, finishedAt };
}

/** A reading with a problem keeps the previous data on the card and records no sample. */
export function storeReading(
  { stores, sampleStore }: Runtime,
  { id, connectionId, kind, divisor }: QueryChart,
  { sql, durationMs, finishedAt }: RunTiming,
  { data, problem }: ChartReading,
): void {
  const previous = stores.chartResults.getRecord(id);
  const value = data?.points[0]?.y ?? null;
  if (kind === 'number' && value !== null) {
    sampleStore.appendSamples(connectionId, [{ seriesId: id, takenAt: finishedAt, value: value / divisor }]);
  }
  stores.chartResults.saveRecord({
    id,
    connectionId,
    data: data ?? previous?.data ?? null,
    updatedAt: data ? finishedAt : previous?.updatedAt ?? null,
    lastRun: { sql, durationMs, finishedAt, problem },
  });
}

export function storeRun(runtime: Runtime, chart: QueryChart, run: QueryRun): void {
  storeReading(runtime, chart, run, readChartData(createChartSource(run.result), chart));
}
