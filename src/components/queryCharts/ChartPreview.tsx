import { StyleSheet, View } from 'react-native';

import { formatValue } from '../../domain/charts/formatValue';
import { formatX } from '../../domain/charts/formatX';
import { isDrawnPoint } from '../../domain/charts/points';
import { createSpokenSummary } from '../../domain/charts/spokenSummary';
import { presentChart } from '../../domain/queryCharts/presentChart';
import type { ChartReading } from '../../domain/queryCharts/readChartData';
import type { ChartSettings } from '../../store/records/queryCharts';
import { spacing } from '../../theme/tokens';
import type { Chart, SeriesPoint } from '../../types/chart';
import { Sparkline } from '../charts/Sparkline';
import { TruncatedBadge } from '../charts/TruncatedBadge';
import { AppText } from '../common/AppText';
import { PLOT_HEIGHT, PreviewMessage } from './PreviewFrame';

const MAX_LABELLED_BAR_COUNT = 6;

interface ChartPreviewProps {
  settings: ChartSettings;
  defaultTitle: string;
  reading: ChartReading;
}

/** Returns the first and last points, and the middle one if it lies at the centre of the axis. */
function listAxisPoints(points: SeriesPoint[]): SeriesPoint[] {
  const [first, middle, last] = [points[0]!, points[Math.floor((points.length - 1) / 2)]!, points.at(-1)!];
  const isMiddleCentred = Math.abs((middle.x - first.x) / (last.x - first.x) - 0.5) < 0.05;
  return [...new Set(isMiddleCentred ? [first, middle, last] : [first, last])];
}

function Plot({ chart }: { chart: Chart }) {
  const { points } = chart.series;
  const isEvenlySpaced = chart.series.xKind === 'category' || points.length <= 2;
  const labelsEachBar = chart.kind === 'bar' && isEvenlySpaced && points.length <= MAX_LABELLED_BAR_COUNT;
  const labelledPoints = labelsEachBar ? points : listAxisPoints(points);
  return (
    <View style={styles.plot}>
      <Sparkline chart={chart} height={PLOT_HEIGHT} variant={chart.kind === 'bar' ? 'inline' : 'card'} />
      <View style={styles.axis}>
        {labelledPoints.map((point, index) => (
          <AppText
            key={index}
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            style={[
              styles.axisLabel,
              !labelsEachBar && index === 0 && styles.firstLabel,
              !labelsEachBar && index === labelledPoints.length - 1 && styles.lastLabel,
            ]}
          >
            {formatX(point, chart.series)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** Shows what the Home card will show. */
export function ChartPreview({ settings, defaultTitle, reading }: ChartPreviewProps) {
  if (reading.problem !== null) {
    return <PreviewMessage message={reading.problem} isError />;
  }
  const content = presentChart(settings, defaultTitle, reading.data, Date.now());
  const chart: Chart = {
    ...content,
    id: '',
    connectionId: '',
    source: 'query',
    updatedAt: null,
    problem: null,
  };
  const { value, unit } = formatValue(chart.value, chart.format);
  const caption = [unit, chart.valueCaption].filter(Boolean).join(' · ');

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Preview. ${createSpokenSummary(chart)}`}
        style={styles.content}
      >
        <View style={styles.titleRow}>
          <AppText variant="captionMedium" color="secondaryText" numberOfLines={1} style={styles.shrinking}>
            {chart.title}
          </AppText>
          {chart.isTruncated && <TruncatedBadge />}
        </View>
        <View style={chart.hasHistory && styles.number}>
          <AppText variant={chart.hasHistory ? 'display' : 'value'} numberOfLines={1}>
            {value}
            {caption !== '' && (
              <AppText color="secondaryText" style={styles.caption}>{` ${caption}`}</AppText>
            )}
          </AppText>
          {chart.hasHistory && (
            <AppText variant="caption" color="secondaryText" style={styles.historyNote}>
              Each refresh adds a point, so the card builds its own history.
            </AppText>
          )}
        </View>
        {chart.series.points.some(isDrawnPoint) && <Plot chart={chart} />}
      </View>
      {chart.notes.map(note => (
        <AppText key={note} variant="caption" color="warning" style={styles.note}>
          {note}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  shrinking: { flexShrink: 1 },
  caption: { letterSpacing: 0 },
  number: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  historyNote: { maxWidth: 220, textAlign: 'center' },
  plot: { marginTop: spacing.sm, gap: 6 },
  axis: { flexDirection: 'row' },
  axisLabel: { flex: 1, textAlign: 'center' },
  firstLabel: { textAlign: 'left' },
  lastLabel: { textAlign: 'right' },
  note: { marginTop: spacing.sm },
});
