import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { ScreenFooter, ScreenScrollView } from '../../components/common/Screen';
import { AppearanceFields } from '../../components/queryCharts/AppearanceFields';
import { ChartPreview } from '../../components/queryCharts/ChartPreview';
import { Disclosure } from '../../components/queryCharts/Disclosure';
import { PendingPreview, PreviewFrame } from '../../components/queryCharts/PreviewFrame';
import { useChartForm } from '../../components/queryCharts/useChartForm';
import { DISCARD_CONFIRMATION } from '../../components/queryCharts/useDiscardGuard';
import { SqlText } from '../../components/sql/SqlText';
import {
  createChartPlan,
  DEFAULT_CHOICES,
  getPlanAxes,
  suggestPlanTitle,
} from '../../domain/queryCharts/chartPlan';
import { createChartSource } from '../../domain/queryCharts/chartRuns';
import { readChartData } from '../../domain/queryCharts/readChartData';
import { createDefaultSettings } from '../../domain/queryCharts/saveQueryChart';
import { useChartRun } from '../../hooks/useChartRun';
import { buildChartSql } from '../../sql/chartBuilder/chartSql';
import type { ChartSettings } from '../../store/records/queryCharts';
import { spacing } from '../../theme/tokens';
import type { RelationDetails } from '../../types/catalog';
import type { Filter } from '../../types/filter';
import { getTimeZone } from '../../utils/timeZone';
import { PlanFields } from './PlanFields';
import { useAddChart } from './useAddChart';

interface PlanFormProps {
  relation: RelationDetails;
  initialFilters: Filter[];
}

/** Asks before going back while `isDirty`. Adding the chart leaves by POP_TO, which needs no question. */
function useBackConfirmation(isDirty: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(isDirty, async ({ data: { action } }) => {
    if (action.type === 'POP_TO' || (await confirm(DISCARD_CONFIRMATION))) {
      navigation.dispatch(action);
    }
  });
}

export function PlanForm({ relation, initialFilters }: PlanFormProps) {
  const [choices, setChoices] = useState({ ...DEFAULT_CHOICES, filters: initialFilters });
  const { plan, axes, sql } = useMemo(() => {
    const chartPlan = createChartPlan(relation, choices);
    return { plan: chartPlan, axes: getPlanAxes(chartPlan), sql: buildChartSql(chartPlan, getTimeZone()) };
  }, [relation, choices]);
  const state = useChartRun(sql);
  const run = state.status === 'succeeded' ? state.run : null;
  const reading = useMemo(() => run && readChartData(createChartSource(run.result), axes), [run, axes]);
  const { form, previewSettings } = useChartForm(createDefaultSettings(axes));
  const addChart = useAddChart();
  const defaultTitle = suggestPlanTitle(plan);
  const isPeriodEmpty = plan.window !== 'all' && reading?.data?.points.every(point => !point.y);
  useBackConfirmation(form.formState.isDirty);

  function saveChart(settings: ChartSettings) {
    if (run) {
      addChart(settings.title || defaultTitle, { ...settings, ...axes }, run);
    }
  }

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <PreviewFrame parentColor="background">
          {state.status !== 'succeeded' && <PendingPreview state={state} />}
          {reading && (
            <ChartPreview
              settings={{ ...previewSettings, ...axes }}
              defaultTitle={defaultTitle}
              reading={reading}
            />
          )}
        </PreviewFrame>
        {isPeriodEmpty && (
          <Banner
            tone="blue"
            icon="information-outline"
            title="Nothing in this period"
            message="Try a longer one."
          />
        )}
        <PlanFields
          relation={relation}
          plan={plan}
          onChange={change => setChoices({ ...choices, ...change })}
        />
        <View>
          <AppearanceFields control={form.control} defaultTitle={defaultTitle} />
          <Disclosure label="SQL" icon="code-braces">
            <Card>
              <SqlText sql={sql} variant="monoSmall" selectable />
            </Card>
          </Disclosure>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label="Add to dashboard"
          disabled={!run || form.formState.isSubmitSuccessful}
          onPress={form.handleSubmit(saveChart)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
