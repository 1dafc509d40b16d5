const NUMERIC_TYPE_NAMES = ['smallint', 'integer', 'bigint', 'numeric', 'real', 'double precision', 'money'];

/** `typeName` is as pg_typeof prints it. */
export function isNumericTypeName(typeName: string): boolean {
  return NUMERIC_TYPE_NAMES.includes(typeName);
}
