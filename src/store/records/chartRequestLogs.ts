import { z } from 'zod';

import type { RecordDefinition } from '../recordFormat';

const chartRequestLogSchema = z.object({
  /** The id of the connection. */
  id: z.string(),
  connectionId: z.string(),
  /** When the chart requests of the last minute were sent. */
  requestTimes: z.array(z.number()),
});

type ChartRequestLog = z.infer<typeof chartRequestLogSchema>;

export const chartRequestLogDefinition: RecordDefinition<ChartRequestLog> = {
  name: 'chartRequestLogs',
  schema: chartRequestLogSchema,
  isCache: true,
};
