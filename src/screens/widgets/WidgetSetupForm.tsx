import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getChartIcon } from '../../components/charts/chartIcon';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { ScreenFooter, ScreenScrollView } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ConnectionBanner } from '../../components/connections/ConnectionBanner';
import { WidgetBackdrop } from '../../components/widgets/WidgetBackdrop';
import { WidgetView } from '../../components/widgets/WidgetView';
import { formatValue } from '../../domain/charts/formatValue';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import type { Chart } from '../../types/chart';
import { SIZE_LABELS } from './sizeLabels';
import { useWidgetSetup } from './useWidgetSetup';

const SIZE_OPTIONS = (['small', 'medium'] as const).map(value => ({ value, label: SIZE_LABELS[value] }));
/** On a shorter screen, a preview that stays in place would leave no room for the list. */
const MIN_HEIGHT_FOR_FIXED_PREVIEW = 740;

function describeSource(chart: Chart): string {
  const valueText = [formatValue(chart.value, chart.format).text, chart.valueCaption]
    .filter(Boolean)
    .join(' ');
  const summary = chart.value === null ? 'No data yet' : valueText;
  return chart.source === 'query' ? `Query chart · ${summary}` : summary;
}

interface WidgetSetupFormProps {
  widgetId?: string;
  chartId?: string;
  onSaved: (widgetId: string) => void;
}

export function WidgetSetupForm({ widgetId, chartId, onSaved }: WidgetSetupFormProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { charts, selectedChartId, selectChart, size, setSize, preview, save } = useWidgetSetup({
    widgetId,
    chartId,
  });
  const hasSavedRef = useRef(false);

  function saveOnce() {
    const widget = hasSavedRef.current ? undefined : save();
    if (widget) {
      hasSavedRef.current = true;
      onSaved(widget.id);
    }
  }

  return (
    <>
      <ScreenScrollView stickyHeaderIndices={height >= MIN_HEIGHT_FOR_FIXED_PREVIEW ? [0] : []}>
        {/* A sticky header moves its child's style to a wrapper, where the gap would be lost. */}
        <View>
          <View style={styles.preview}>
            <WidgetBackdrop>{preview && <WidgetView snapshot={preview} size={size} />}</WidgetBackdrop>
            <SegmentedControl label="Size" options={SIZE_OPTIONS} value={size} onChange={setSize} />
          </View>
        </View>
        <ConnectionBanner />
        <SectionLabel style={styles.label}>Show</SectionLabel>
        <ListGroup>
          {charts.map(chart => (
            <ListRow
              key={chart.id}
              aria-label={chart.title}
              icon={getChartIcon(chart)}
              tone={chart.color}
              title={chart.title}
              subtitle={describeSource(chart)}
              isSelected={chart.id === selectedChartId}
              onPress={() => selectChart(chart.id)}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Save widget" onPress={saveOnce} />
      </ScreenFooter>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: { gap: spacing.md, paddingBottom: spacing.sm, backgroundColor: colors.background },
  label: { marginTop: 0 },
}));
