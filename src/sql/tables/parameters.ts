/** Returns the SQL that stands for `value`: a placeholder or a quoted literal. */
export type BindValue = (value: string) => string;

/** Collects the parameters of one statement. `bindValue` appends a value and returns its placeholder. */
export function createParameterList(): { parameters: string[]; bindValue: BindValue } {
  const parameters: string[] = [];
  return { parameters, bindValue: value => `$${parameters.push(value)}` };
}
