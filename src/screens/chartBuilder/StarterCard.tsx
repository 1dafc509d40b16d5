import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { IconBox } from '../../components/common/IconBox';
import { Spinner } from '../../components/common/Spinner';
import { useToast } from '../../components/common/ToastProvider';
import { describeQueryError } from '../../domain/queries/queryError';
import { getPlanAxes } from '../../domain/queryCharts/chartPlan';
import { runChartQuery } from '../../domain/queryCharts/chartRuns';
import { createDefaultSettings } from '../../domain/queryCharts/saveQueryChart';
import { findStarterChart, type Starter } from '../../domain/queryCharts/starters';
import { useActiveConnection } from '../../hooks/useConnections';
import { useRuntime, useRuntimeSelector } from '../../hooks/useRuntime';
import { buildChartSql } from '../../sql/chartBuilder/chartSql';
import { spacing } from '../../theme/tokens';
import { getTimeZone } from '../../utils/timeZone';
import { useAddChart } from './useAddChart';

/** Adds its chart in one tap, or opens the chart if Home already has it. */
export function StarterCard({ starter }: { starter: Starter }) {
  const { title, description, plan } = starter;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const connectionId = useActiveConnection().id;
  const existingChart = useRuntimeSelector(() => findStarterChart(runtime, connectionId, starter));
  const addChart = useAddChart();
  const showToast = useToast();
  const settings = createDefaultSettings(getPlanAxes(plan));
  const { mutate, isPending } = useMutation({
    mutationFn: () => runChartQuery(runtime, connectionId, buildChartSql(plan, getTimeZone())),
  });

  function handlePress() {
    if (existingChart) {
      navigation.navigate('ChartDetail', { connectionId, chartId: existingChart.id });
    } else if (!isPending) {
      // Callbacks given here are dropped if the user leaves the screen first.
      mutate(undefined, {
        onSuccess: run => addChart(title, settings, run),
        onError: error => showToast(describeQueryError(error).message, { isError: true }),
      });
    }
  }

  const addGlyph = isPending ? <Spinner /> : <Icon name="plus-circle" size={26} color="accent" />;
  return (
    <Card
      aria-label={`${existingChart ? 'Open' : 'Add'} ${title}`}
      aria-busy={isPending}
      accessibilityHint={description}
      onPress={handlePress}
      style={styles.card}
    >
      <View style={styles.topRow}>
        <IconBox icon={settings.kind === 'number' ? 'account-group' : 'chart-bar'} tone={settings.color} />
        {existingChart ? <Badge label="Added" /> : addGlyph}
      </View>
      <AppText variant="bodyMedium">{title}</AppText>
      <AppText variant="caption" color="secondaryText">
        {description}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2 },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
});
