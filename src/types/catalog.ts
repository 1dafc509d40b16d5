import { z } from 'zod';

export const schemaSummarySchema = z.object({ name: z.string(), relationCount: z.number() });

const relationNameSchema = z.object({ schema: z.string(), name: z.string() });

export const relationSummarySchema = relationNameSchema.extend({
  kind: z.enum(['table', 'partitionedTable', 'view', 'materializedView', 'foreignTable']),
  /** Null for a view, and for a table that has no statistics yet. */
  estimatedRowCount: z.number().nullable(),
  /** False only for a materialized view that was created `with no data`. */
  isPopulated: z.boolean(),
  /** The name of the partitioned table, when this relation is a partition. */
  partitionOf: z.string().nullable(),
});

const columnSchema = z.object({
  name: z.string(),
  /** The short name of the declared type, such as "int8" or "text[]". */
  typeName: z.string(),
  /** Derived from the base type when the declared type is a domain. */
  category: z.enum([
    'integer',
    'decimal',
    'text',
    'boolean',
    'enum',
    'date',
    'timestamp',
    'timestamptz',
    'json',
    'other',
  ]),
  isNullable: z.boolean(),
  /** False for a type such as json or point, which a filter compares by its text. */
  isComparable: z.boolean(),
  /** In sort order. Empty unless `category` is 'enum'. */
  enumLabels: z.array(z.string()),
});

const foreignKeySchema = z.object({
  source: relationNameSchema,
  target: relationNameSchema,
  columnPairs: z.array(z.object({ sourceColumn: z.string(), targetColumn: z.string() })),
});

export const relationDetailsSchema = relationSummarySchema.extend({
  columns: z.array(columnSchema),
  primaryKey: z.array(z.string()),
  /** The columns that identify a row: the primary key, else a NOT NULL unique key, else none. */
  rowKey: z.array(z.string()),
  outgoingKeys: z.array(foreignKeySchema),
  incomingKeys: z.array(foreignKeySchema),
});

const definitionSchema = z.object({ name: z.string(), definition: z.string() });

export const relationStructureSchema = z.object({
  columns: z.array(
    z.object({
      name: z.string(),
      /** With modifiers, such as "numeric(10,2)". */
      typeName: z.string(),
      isNullable: z.boolean(),
      /** The default, identity or generation clause. */
      defaultClause: z.string().nullable(),
      comment: z.string().nullable(),
    }),
  ),
  constraints: z.array(definitionSchema),
  indexes: z.array(definitionSchema),
});

export type SchemaSummary = z.infer<typeof schemaSummarySchema>;
export type RelationName = z.infer<typeof relationNameSchema>;
export type RelationSummary = z.infer<typeof relationSummarySchema>;
export type RelationKind = RelationSummary['kind'];
export type Column = z.infer<typeof columnSchema>;
export type ForeignKey = z.infer<typeof foreignKeySchema>;
export type RelationDetails = z.infer<typeof relationDetailsSchema>;
export type RelationStructure = z.infer<typeof relationStructureSchema>;
