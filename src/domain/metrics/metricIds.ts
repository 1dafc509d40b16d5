import type { RelationName } from '../../types/catalog';

const TABLE_CHART_ID_PREFIX = 'tableRows.';

// Chart ids appear in deep links, and a schema or table name can contain any character, the separator too.
function encodeName(name: string): string {
  return name.replace(/[^A-Za-z0-9_]/g, character => `-${character.charCodeAt(0).toString(16)}-`);
}

function decodeName(encodedName: string): string {
  return encodedName.replace(/-([0-9a-f]+)-/g, (_, hexCode: string) =>
    String.fromCharCode(parseInt(hexCode, 16)),
  );
}

/** Returns an id such as "tableRows.public.orders", which needs no escaping in a URL. */
export function createTableChartId({ schema, name }: RelationName): string {
  return `${TABLE_CHART_ID_PREFIX}${encodeName(schema)}.${encodeName(name)}`;
}

/** Returns null when `chartId` is not the id of a table's chart. */
export function parseTableChartId(chartId: string): RelationName | null {
  if (!chartId.startsWith(TABLE_CHART_ID_PREFIX)) {
    return null;
  }
  const [schema, name] = chartId.slice(TABLE_CHART_ID_PREFIX.length).split('.').map(decodeName);
  return schema && name ? { schema, name } : null;
}

/** Omits the default schema. */
export function formatTableName({ schema, name }: RelationName): string {
  return schema === 'public' ? name : `${schema}.${name}`;
}
