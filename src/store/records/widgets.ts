import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

const widgetChartSchema = z.object({
  kind: z.enum(['line', 'bar']),
  color: z.enum(['accent', 'blue', 'violet', 'pink', 'warning']),
  points: z.array(z.object({ x: z.number(), y: z.number(), startsSegment: z.boolean() })),
  baseline: z.number(),
  barWidth: z.number(),
  highlightedIndex: z.number(),
});

const widgetDataSchema = z.object({
  value: z.string(),
  unit: z.string(),
  change: z.string(),
  changeTone: z.enum(['positive', 'warning', 'neutral']),
  chart: widgetChartSchema,
  spokenSummary: z.string(),
  /** Epoch milliseconds of the refresh that gave the data. */
  snapshotAt: z.number(),
  /** The query chart's settings when the data was taken. Empty for a metric. */
  sourceSettingsJson: z.string(),
});

const widgetConfigSchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  source: z.enum(['metric', 'query']),
  /** A chart id. */
  sourceId: z.string(),
  size: z.enum(['small', 'medium']),
  /** The last data that the source gave. It outlasts failed refreshes and Clear cache. */
  data: widgetDataSchema.nullable(),
  createdAt: z.number(),
});

export type WidgetData = z.infer<typeof widgetDataSchema>;
export type WidgetConfig = z.infer<typeof widgetConfigSchema>;

export const widgetConfigDefinition: RecordDefinition<WidgetConfig> = {
  name: 'widgets',
  schema: widgetConfigSchema,
};
