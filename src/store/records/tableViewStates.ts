import { z } from 'zod';
import type { RecordDefinition } from '../recordFormat';

const tableViewStateSchema = z.object({
  id: z.string(),
  connectionId: z.string(),
  schema: z.string(),
  table: z.string(),
});

export type TableViewState = z.infer<typeof tableViewStateSchema>;

export const tableViewStateDefinition: RecordDefinition<TableViewState> = {
  name: 'tableViewStates',
  schema: tableViewStateSchema,
};
