import { z } from 'zod';
import { tableViewSchema } from '../../types/tableView';
import type { RecordDefinition } from '../recordFormat';

const tableViewStateSchema = tableViewSchema.extend({
  id: z.string(),
  connectionId: z.string(),
  schema: z.string(),
  table: z.string(),
});

export const tableViewStateDefinition: RecordDefinition<z.infer<typeof tableViewStateSchema>> = {
  name: 'tableViewStates',
  schema: tableViewStateSchema,
};
