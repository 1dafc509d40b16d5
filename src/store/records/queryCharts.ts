import { z } from 'zod';

import type { RecordDefinition } from '../recordFormat';

export const chartSettingsSchema = z.object({
  kind: z.enum(['line', 'bar', 'number']),
  /** A name from `listChartColumns`. Null plots against the row number. A number chart ignores it. */
  xColumn: z.string().nullable(),
  yColumn: z.string(),
  /** Empty when the chart follows the name of its query. */
  title: z.string().trim().max(60, 'Use 60 characters or fewer'),
  prefix: z.string().trim().max(4, 'Up to 4 characters'),
  suffix: z.string().trim().max(12, 'Up to 12 characters'),
  divisor: z.number('Enter a number').positive('Must be above 0'),
  color: z.enum(['accent', 'blue', 'violet', 'pink', 'warning']),
});

const queryChartSchema = chartSettingsSchema.extend({
  id: z.string(),
  connectionId: z.string(),
  savedQueryId: z.string(),
  createdAt: z.number(),
});

export type ChartSettings = z.infer<typeof chartSettingsSchema>;
export type QueryChart = z.infer<typeof queryChartSchema>;

export const queryChartDefinition: RecordDefinition<QueryChart> = {
  name: 'queryCharts',
  schema: queryChartSchema,
};
