import type { Chart } from '../../../src/types/chart';

/** Returns a chart whose series has `values` at x = 0, 1, 2 and so on. */
export function createChart(values: (number | null)[], overrides: Partial<Chart> = {}): Chart {
  return {
    id: 'activeConnections',
    connectionId: 'connection',
    source: 'metric',
    title: 'Active connections',
    kind: 'line',
    color: 'accent',
    format: { kind: 'number' },
    hasHistory: false,
    series: { xKind: 'number', points: values.map((y, x) => ({ x, y })) },
    value: values.at(-1) ?? null,
    valueCaption: null,
    updatedAt: 0,
    problem: null,
    notes: [],
    isTruncated: false,
    ...overrides,
  };
}
