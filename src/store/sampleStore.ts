import { z } from 'zod';

import type { KeyValueStore } from '../services/storage';
import { countBelow } from '../utils/countBelow';
import { DAY_MS, HOUR_MS } from '../utils/duration';

export const SAMPLE_RETENTION_MS = 7 * DAY_MS;

const KEY_PREFIX = 'samples/';
const CHUNK_DURATION_MS = HOUR_MS;
const CHUNK_FORMAT_VERSION = 1;

export interface Sample {
  /** The id of the chart that the sample belongs to. */
  seriesId: string;
  /** Epoch milliseconds. */
  takenAt: number;
  value: number;
}

/** Two arrays of equal length, ascending by timestamp. They parse several times faster than objects. */
interface SampleColumns {
  timestamps: number[];
  values: number[];
}

export interface SampleStore {
  /** Writes each affected chunk once. A sample replaces one with the same series and `takenAt`. */
  appendSamples(connectionId: string, samples: Sample[]): void;
  /** Returns the samples of the `durationMs` that end at `nowMs`. */
  readSamples(connectionId: string, seriesId: string, durationMs: number, nowMs: number): SampleColumns;
  readLatestSamples(connectionId: string, seriesId: string, count: number, nowMs: number): SampleColumns;
  removeSeries(connectionId: string, seriesId: string): void;
  removeConnectionSamples(connectionId: string): void;
  /** Covers every connection. It lists the keys at most once per chunk duration, so it is cheap to repeat. */
  removeExpiredSamples(nowMs: number): void;
  /** Returns the function that removes `listener`. */
  subscribe(listener: () => void): () => void;
  /** Increases with every change. */
  getRevision(): number;
}

// Validating each element would cost more than parsing it.
const numberArraySchema = z.custom<number[]>(Array.isArray);
const chunkSchema = z.object({
  version: z.literal(CHUNK_FORMAT_VERSION),
  timestamps: numberArraySchema,
  values: numberArraySchema,
});

function parseChunk(json: string): SampleColumns | null {
  try {
    const chunk = chunkSchema.parse(JSON.parse(json));
    return chunk.timestamps.length === chunk.values.length ? chunk : null;
  } catch {
    return null;
  }
}

function getChunkIndex(timestamp: number): number {
  return Math.floor(timestamp / CHUNK_DURATION_MS);
}

function getSeriesPrefix(connectionId: string, seriesId: string): string {
  // A table's series id contains its name, which can contain the key separator.
  return `${KEY_PREFIX}${connectionId}/${encodeURIComponent(seriesId)}/`;
}

/** Inserts by timestamp, because after the clock is set back a new sample is not the latest. */
function insertSample({ timestamps, values }: SampleColumns, { takenAt, value }: Sample): void {
  const index = countBelow(timestamps, takenAt);
  if (timestamps[index] === takenAt) {
    values[index] = value;
  } else {
    timestamps.splice(index, 0, takenAt);
    values.splice(index, 0, value);
  }
}

/** `onUnreadable` receives, once, the key of each chunk that is corrupt or has an unknown format version. */
export function createSampleStore(
  keyValueStore: KeyValueStore,
  onUnreadable: (key: string) => void,
): SampleStore {
  const listeners = new Set<() => void>();
  const reportedKeys = new Set<string>();
  let revision = 0;
  let lastExpiryChunkIndex: number | null = null;

  function notifyListeners(): void {
    revision += 1;
    listeners.forEach(listener => listener());
  }

  function readChunk(key: string): SampleColumns | null {
    const json = keyValueStore.getString(key);
    if (json === undefined) {
      return null;
    }
    const chunk = parseChunk(json);
    if (chunk === null && !reportedKeys.has(key)) {
      reportedKeys.add(key);
      onUnreadable(key);
    }
    return chunk;
  }

  function appendToChunk(key: string, samples: Sample[]): void {
    const storedChunk = readChunk(key);
    const holdsUnreadableChunk = storedChunk === null && keyValueStore.getString(key) !== undefined;
    if (holdsUnreadableChunk) {
      return;
    }
    const { timestamps, values } = storedChunk ?? { timestamps: [], values: [] };
    samples.forEach(sample => insertSample({ timestamps, values }, sample));
    keyValueStore.setString(key, JSON.stringify({ version: CHUNK_FORMAT_VERSION, timestamps, values }));
  }

  /** Returns the last `maxCount` samples in (`nowMs` - `durationMs`, `nowMs`], reading the newest chunk first. */
  function readWindow(
    seriesPrefix: string,
    durationMs: number,
    maxCount: number,
    nowMs: number,
  ): SampleColumns {
    const endMs = nowMs + 1;
    const startMs = endMs - Math.min(durationMs, SAMPLE_RETENTION_MS);
    const firstChunkIndex = getChunkIndex(startMs);
    const chunks: SampleColumns[] = [];
    let sampleCount = 0;
    for (let index = getChunkIndex(nowMs); index >= firstChunkIndex && sampleCount < maxCount; index -= 1) {
      const chunk = readChunk(seriesPrefix + index);
      if (chunk) {
        chunks.unshift(chunk);
        sampleCount += countBelow(chunk.timestamps, endMs);
      }
    }
    const timestamps = ([] as number[]).concat(...chunks.map(chunk => chunk.timestamps));
    const values = ([] as number[]).concat(...chunks.map(chunk => chunk.values));
    const start = Math.max(countBelow(timestamps, startMs), sampleCount - maxCount);
    return { timestamps: timestamps.slice(start, sampleCount), values: values.slice(start, sampleCount) };
  }

  function removeChunks(shouldRemove: (key: string) => boolean): void {
    const keys = keyValueStore.listKeys().filter(key => key.startsWith(KEY_PREFIX) && shouldRemove(key));
    keys.forEach(key => keyValueStore.remove(key));
    if (keys.length > 0) {
      notifyListeners();
    }
  }

  return {
    appendSamples(connectionId, samples) {
      const samplesByKey = new Map<string, Sample[]>();
      // JSON would store NaN and Infinity as null.
      for (const sample of samples.filter(({ value }) => Number.isFinite(value))) {
        const key = getSeriesPrefix(connectionId, sample.seriesId) + getChunkIndex(sample.takenAt);
        const chunkSamples = samplesByKey.get(key) ?? [];
        chunkSamples.push(sample);
        samplesByKey.set(key, chunkSamples);
      }
      samplesByKey.forEach((chunkSamples, key) => appendToChunk(key, chunkSamples));
      notifyListeners();
    },
    readSamples: (connectionId, seriesId, durationMs, nowMs) =>
      readWindow(getSeriesPrefix(connectionId, seriesId), durationMs, Infinity, nowMs),
    readLatestSamples: (connectionId, seriesId, count, nowMs) =>
      readWindow(getSeriesPrefix(connectionId, seriesId), SAMPLE_RETENTION_MS, count, nowMs),
    removeSeries(connectionId, seriesId) {
      const seriesPrefix = getSeriesPrefix(connectionId, seriesId);
      removeChunks(key => key.startsWith(seriesPrefix));
    },
    removeConnectionSamples(connectionId) {
      removeChunks(key => key.startsWith(`${KEY_PREFIX}${connectionId}/`));
    },
    removeExpiredSamples(nowMs) {
      const currentChunkIndex = getChunkIndex(nowMs);
      if (currentChunkIndex === lastExpiryChunkIndex) {
        return;
      }
      lastExpiryChunkIndex = currentChunkIndex;
      // A chunk far in the future was written under a wrong clock and would otherwise outlive the retention.
      removeChunks(key => {
        const chunkIndex = Number(key.slice(key.lastIndexOf('/') + 1));
        return Math.abs(currentChunkIndex - chunkIndex) * CHUNK_DURATION_MS > SAMPLE_RETENTION_MS;
      });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getRevision: () => revision,
  };
}
