import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { SectionLabel } from '../../../components/common/SectionLabel';
import type { Figure } from '../../../domain/chartDetail/figures';
import { formatValue } from '../../../domain/charts/formatValue';
import { CHART_RANGES } from '../../../domain/charts/ranges';
import { computeGrowth, type Growth } from '../../../domain/insights/growth';
import type { RelationName } from '../../../types/catalog';
import type { ChartRange, Series } from '../../../types/chart';
import { formatDateTime } from '../../../utils/formatTime';
import { FigureCard } from '../FigureCard';
import { useOpenTable } from './useOpenTable';

function formatSigned(value: number | null, suffix = ''): string {
  if (value === null) {
    return formatValue(null, { kind: 'number' }).text;
  }
  return `${value > 0 ? '+' : ''}${formatValue(value, { kind: 'number' }).text}${suffix}`;
}

function createGrowthFigures({ startMs, amount, percent, rate, rateUnit }: Growth): Figure[] {
  return [
    {
      label: `Since ${formatDateTime(startMs)}`,
      text: formatSigned(amount, Math.abs(amount) === 1 ? ' row' : ' rows'),
    },
    { label: 'Growth', text: formatSigned(percent, '%') },
    { label: `Per ${rateUnit}`, text: formatSigned(Math.abs(rate) >= 10 ? Math.round(rate) : rate) },
  ];
}

interface TableInsightsProps {
  table: RelationName;
  series: Series;
  range: ChartRange;
}

export function TableInsights({ table, series, range }: TableInsightsProps) {
  const openTable = useOpenTable();
  const growth = computeGrowth(series);
  return (
    <>
      <SectionLabel>Growth, {CHART_RANGES[range].description}</SectionLabel>
      {growth && <FigureCard figures={createGrowthFigures(growth)} />}
      <ListGroup>
        {!growth && (
          <ListRow
            icon="trending-up"
            tone="secondaryText"
            title="Not known yet"
            subtitle="Growth needs two samples in this range."
          />
        )}
        <ListRow
          aria-label="Browse rows"
          icon="table"
          tone="violet"
          title="Browse rows"
          subtitle={`${table.schema}.${table.name}`}
          hasChevron
          onPress={() => openTable(table)}
        />
      </ListGroup>
    </>
  );
}
