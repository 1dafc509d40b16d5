import { isNumericTypeName } from '../../sql/typeNames';
import type { Series } from '../../types/chart';
import type { CellText, QueryResult } from '../../types/grid';
import { parseNumber, parseTime } from './cellValues';

const TIME_TYPE_PATTERN = /^(date$|timestamp)/;
const TEXT_TYPE_PATTERN = /^(text|character)/;

export interface ChartColumn {
  /** Unique in the result: the second column called "count" is "count (2)". */
  name: string;
  /** How the column is drawn as the x axis. */
  xKind: Series['xKind'];
  /** Whether the column can be the y axis. */
  hasNumbers: boolean;
  texts: CellText[];
}

function createUniqueNames(names: string[]): string[] {
  const reservedNames = new Set(names);
  return names.map((name, index) => {
    if (names.indexOf(name) === index) {
      return name;
    }
    let occurrence = 2;
    while (reservedNames.has(`${name} (${occurrence})`)) {
      occurrence += 1;
    }
    reservedNames.add(`${name} (${occurrence})`);
    return `${name} (${occurrence})`;
  });
}

function matchesEveryValue(texts: CellText[], isMatch: (text: string) => boolean): boolean {
  return texts.some(text => text !== null) && texts.every(text => text === null || isMatch(text));
}

/** The values decide where the type cannot: domains, `->>` and to_char() all hide what they hold. */
function classifyColumn(typeName: string, texts: CellText[]): Pick<ChartColumn, 'xKind' | 'hasNumbers'> {
  if (isNumericTypeName(typeName)) {
    return { xKind: 'number', hasNumbers: true };
  }
  if (TIME_TYPE_PATTERN.test(typeName) || matchesEveryValue(texts, text => parseTime(text) !== null)) {
    return { xKind: 'time', hasNumbers: false };
  }
  const hasNumbers = matchesEveryValue(texts, text => !Number.isNaN(parseNumber(text)));
  // Digits in a text column, such as postcodes, name things and are no scale.
  return { xKind: hasNumbers && !TEXT_TYPE_PATTERN.test(typeName) ? 'number' : 'category', hasNumbers };
}

export function listChartColumns({ columns, rows }: QueryResult): ChartColumn[] {
  const names = createUniqueNames(columns.map(column => column.name));
  return columns.map(({ typeName }, index) => {
    const texts = rows.map(row => row[index]?.text ?? null);
    return { name: names[index]!, texts, ...classifyColumn(typeName, texts) };
  });
}
