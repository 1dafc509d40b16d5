import type { Tone } from '../../theme/colors';
import type { RelationKind, RelationSummary } from '../../types/catalog';
import { formatCompactCount, formatPlural } from '../../utils/formatNumber';
import type { IconName } from '../common/Icon';

export const RELATION_KIND_STYLES: Record<RelationKind, { label: string; icon: IconName; tone: Tone }> = {
  table: { label: 'Table', icon: 'table', tone: 'accent' },
  partitionedTable: { label: 'Partitioned table', icon: 'table-multiple', tone: 'violet' },
  view: { label: 'View', icon: 'table-eye', tone: 'blue' },
  materializedView: { label: 'Materialized view', icon: 'table-refresh', tone: 'pink' },
  foreignTable: { label: 'Foreign table', icon: 'table-network', tone: 'warning' },
};

export function describeRelationKind({ kind, partitionOf }: RelationSummary): string {
  return partitionOf === null ? RELATION_KIND_STYLES[kind].label : `Partition of ${partitionOf}`;
}

/** Such as "about 126K rows". Null when the server has no estimate. */
export function describeRelationSize({ estimatedRowCount, isPopulated }: RelationSummary): string | null {
  if (!isPopulated) {
    return 'not populated';
  }
  if (estimatedRowCount === null) {
    return null;
  }
  return `about ${formatCompactCount(estimatedRowCount)} ${estimatedRowCount === 1 ? 'row' : 'rows'}`;
}

export function describeRelationCount(relationCount: number): string {
  return relationCount === 0 ? 'Empty' : formatPlural(relationCount, 'table or view', 'tables and views');
}
