import type { Column, RelationDetails } from '../../types/catalog';
import type { GridCell } from '../../types/grid';
import { isNumericColumn } from './filters';
import { findCellText } from './links';

const JSON_NUMBER_PATTERN = /^-?(0|[1-9]\d*)(\.\d+)?(e[+-]?\d+)?$/i;

/** In order of preference. The columns of one entry are joined with a space. */
const TITLE_COLUMN_GROUPS = [
  ['full_name'],
  ['display_name'],
  ['name'],
  ['first_name', 'last_name'],
  ['title'],
  ['subject'],
  ['label'],
  ['username'],
  ['email'],
];

/** A name that the row gives itself, such as a customer's name; otherwise the relation's name. */
export function getRecordTitle(relation: RelationDetails, cells: GridCell[]): string {
  const titles = [...TITLE_COLUMN_GROUPS, [relation.name]].map(columnNames =>
    columnNames
      .map(columnName => findCellText(relation, cells, columnName) ?? '')
      .join(' ')
      .trim(),
  );
  return titles.find(title => title !== '') ?? relation.name;
}

/** Such as "public.customers · id 4821". */
export function getRecordSubtitle(relation: RelationDetails, cells: GridCell[]): string {
  const keyParts = relation.rowKey.map(
    columnName => `${columnName} ${findCellText(relation, cells, columnName)}`,
  );
  return [`${relation.schema}.${relation.name}`, ...keyParts].join(' · ');
}

export function markPartialValue(text: string): string {
  return `${text}… [partial value]`;
}

function formatJsonValue(column: Column, { text, isTruncated }: GridCell): string {
  if (text === null) {
    return 'null';
  }
  if (isTruncated) {
    return JSON.stringify(markPartialValue(text));
  }
  const isNumber = isNumericColumn(column) && JSON_NUMBER_PATTERN.test(text);
  return isNumber || column.category === 'json' || column.category === 'boolean'
    ? text
    : JSON.stringify(text);
}

/** Writes the row as a JSON object. The text is assembled by hand so that digits and column order are kept. */
export function formatRecordAsJson(relation: RelationDetails, cells: GridCell[]): string {
  const members = relation.columns.flatMap((column, index) => {
    const cell = cells[index];
    return cell ? `  ${JSON.stringify(column.name)}: ${formatJsonValue(column, cell)}` : [];
  });
  return `{\n${members.join(',\n')}\n}`;
}
