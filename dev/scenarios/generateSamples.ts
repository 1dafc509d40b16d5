import { listMetricCharts } from '../../src/domain/metrics/metricCharts';
import type { Runtime } from '../../src/domain/runtime';
import { SAMPLE_RETENTION_MS, type Sample } from '../../src/store/sampleStore';
import type { Chart } from '../../src/types/chart';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/utils/duration';

/** The phone took no samples between these ages, so that the 24-hour charts show a gap. */
const GAP = { minAgeMs: 17 * HOUR_MS, maxAgeMs: 19.5 * HOUR_MS };
const INCIDENT_AGE_MS = 9 * HOUR_MS;

/** Returns the value at `ageMs` before the current value `latest`. It equals `latest` at age 0. */
type Model = (latest: number, ageMs: number, seed: number) => number;

/** Returns repeatable noise from -1 to 1 that changes about once per `periodMs` and is 0 at age 0. */
function getNoise(ageMs: number, periodMs: number, seed: number): number {
  const getKnot = (index: number) =>
    index === 0 ? 0 : (Math.sin(index * 12.9898 + seed * 78.233) * 43758.5453) % 1;
  const index = Math.floor(ageMs / periodMs);
  const fraction = ageMs / periodMs - index;
  return getKnot(index) * (1 - fraction) + getKnot(index + 1) * fraction;
}

/** Varies over a few samples. Older samples are further apart, where faster noise would draw as fuzz. */
function getJitter(ageMs: number, seed: number): number {
  return getNoise(ageMs, ageMs < HOUR_MS ? MINUTE_MS : 20 * MINUTE_MS, seed);
}

function getDailyCycle(ageMs: number): number {
  return Math.sin((2 * Math.PI * ageMs) / DAY_MS);
}

/** Rises from 0 to 1 and back within about an hour. */
function getIncidentLevel(ageMs: number): number {
  return Math.exp(-(((ageMs - INCIDENT_AGE_MS) / (22 * MINUTE_MS)) ** 2));
}

/** Returns `ageMs` on a clock that runs unevenly but never backwards, so that growth comes in bursts. */
function getGrowthAgeMs(ageMs: number, seed: number): number {
  const getOffsetMs = (periodMs: number) => 0.15 * periodMs * getNoise(ageMs, periodMs, seed);
  return ageMs + 2 * getOffsetMs(MINUTE_MS) + getOffsetMs(4 * HOUR_MS);
}

/** Grows by a fifth in the week, in multiples of `step`. A busier last hour gives a small table a visible slope. */
function createGrowthModel(step: number): Model {
  return (latest, ageMs, seed) => {
    const growthAgeMs = getGrowthAgeMs(ageMs, seed);
    const steadyGrowth = (0.2 * latest * growthAgeMs) / SAMPLE_RETENTION_MS;
    const recentGrowth = Math.min(0.1 * latest, 150 * step) * Math.min(1, growthAgeMs / HOUR_MS);
    return latest - Math.round((steadyGrowth + recentGrowth) / step) * step;
  };
}

const TABLE_ROWS_MODEL = createGrowthModel(1);
const MODELS: Partial<Record<string, Model>> = {
  activeConnections: (latest, ageMs, seed) => {
    const variation = 0.2 * getDailyCycle(ageMs) + 0.15 * getNoise(ageMs, 40 * MINUTE_MS, seed);
    const jitter = 3 * getJitter(ageMs, seed);
    return Math.max(1, Math.round(latest * (1 + variation) + jitter + 28 * getIncidentLevel(ageMs)));
  },
  dbSize: createGrowthModel(1024),
  cacheHit: (latest, ageMs, seed) => {
    const variation = 0.2 * getJitter(ageMs, seed) + 0.3 * getNoise(ageMs, 3 * HOUR_MS, seed);
    const percent = latest - Math.abs(variation) - 3 * getIncidentLevel(ageMs);
    return Math.max(0, Math.round(percent * 10) / 10);
  },
  slowQueries: (latest, ageMs, seed) => {
    const earlierOffset = ageMs > 5 * MINUTE_MS ? -1 : 0;
    const variation = getJitter(ageMs, seed);
    return Math.max(0, Math.round(latest + earlierOffset + variation + 4 * getIncidentLevel(ageMs)));
  },
};

/** As if Home had been open for the last hour and the background task had run before that. */
function listSampleAges(): number[] {
  const ages: number[] = [];
  let ageMs = 30 * SECOND_MS;
  while (ageMs < SAMPLE_RETENTION_MS) {
    ages.push(ageMs);
    const backgroundIntervalMs = ageMs < DAY_MS ? 5 * MINUTE_MS : 15 * MINUTE_MS;
    ageMs += ageMs < HOUR_MS ? 30 * SECOND_MS : backgroundIntervalMs;
  }
  return ages.filter(age => age < GAP.minAgeMs || age > GAP.maxAgeMs);
}

function createHistory({ id, value, updatedAt }: Chart, seed: number): Sample[] {
  if (value === null || updatedAt === null) {
    return [];
  }
  const model = MODELS[id] ?? TABLE_ROWS_MODEL;
  return listSampleAges().map(ageMs => ({
    seriesId: id,
    takenAt: updatedAt - ageMs,
    value: model(value, ageMs, seed),
  }));
}

/**
 * Gives each sampled metric of the connection 7 days of history that ends at its current value, so that live
 * samples continue the line. Call it after `refreshDashboard`.
 */
export function generateSamples(runtime: Runtime, connectionId: string): void {
  const charts = listMetricCharts(runtime, connectionId).filter(chart => chart.hasHistory);
  const samples = charts.flatMap((chart, index) => createHistory(chart, index + 1));
  runtime.sampleStore.appendSamples(connectionId, samples);
}
