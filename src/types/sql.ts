export interface SqlStatement {
  query: string;
  /** Values of $1…$n. With parameters, `query` must be a single statement. */
  parameters?: (string | null)[];
}
