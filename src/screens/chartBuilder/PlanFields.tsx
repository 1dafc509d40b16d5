import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { FilterChips } from '../../components/filters/FilterChips';
import { ChoiceChips } from '../../components/queryCharts/ChoiceChips';
import {
  listGroupings,
  listTimeColumns,
  listValueColumns,
  type PlanChoices,
} from '../../domain/queryCharts/chartPlan';
import { spacing } from '../../theme/tokens';
import type { Column, RelationDetails } from '../../types/catalog';
import type { ChartPlan, Grouping } from '../../types/chartPlan';

const WINDOW_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: '7d', label: '7d' },
  { value: '30d', label: '30d' },
  { value: '90d', label: '90d' },
  { value: 'all', label: 'All' },
] as const;
const GROUPING_OPTIONS: { value: Grouping; label: string }[] = [
  { value: 'hour', label: 'Hour' },
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'total', label: 'Total' },
];

interface PlanFieldsProps {
  relation: RelationDetails;
  plan: ChartPlan;
  onChange: (change: Partial<PlanChoices>) => void;
}

function Field({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText variant="overline" color="secondaryText">
        {label}
      </AppText>
      {children}
    </View>
  );
}

function listColumnOptions(columns: Column[]) {
  return columns.map(({ name }) => ({ value: name, label: name }));
}

function TimeFields({ relation, plan, onChange }: PlanFieldsProps) {
  if (!plan.timeColumn) {
    return (
      <AppText variant="caption" color="secondaryText">
        This table has no date or time column, so the chart is one total that builds its own history.
      </AppText>
    );
  }
  const groupings = listGroupings(plan);
  const isFirstBucketPartial = plan.window !== 'all' && ['week', 'month'].includes(plan.grouping);
  return (
    <>
      <Field label="Period">
        <SegmentedControl
          label="Period"
          options={WINDOW_OPTIONS}
          value={plan.window}
          onChange={window => onChange({ window })}
        />
      </Field>
      <Field label="Group by">
        <SegmentedControl
          label="Group by"
          options={GROUPING_OPTIONS.map(option => ({
            ...option,
            disabled: !groupings.includes(option.value),
          }))}
          value={plan.grouping}
          onChange={grouping => onChange({ grouping })}
        />
        {isFirstBucketPartial && (
          <AppText variant="caption" color="secondaryText">
            The first {plan.grouping} counts only the days inside the period.
          </AppText>
        )}
      </Field>
      <ChoiceChips
        label="Time column"
        options={listColumnOptions(listTimeColumns(relation))}
        value={plan.timeColumn.name}
        onChange={timeColumnName => onChange({ timeColumnName })}
      />
    </>
  );
}

export function PlanFields({ relation, plan, onChange }: PlanFieldsProps) {
  const valueColumns = listValueColumns(relation);
  const disabled = valueColumns.length === 0;
  return (
    <>
      <Field label="Show">
        <SegmentedControl
          label="Show"
          options={[
            { value: 'count', label: 'Count' },
            { value: 'sum', label: 'Sum', disabled },
            { value: 'average', label: 'Average', disabled },
          ]}
          value={plan.aggregate}
          onChange={aggregate => onChange({ aggregate })}
        />
      </Field>
      {plan.valueColumn && (
        <ChoiceChips
          label={plan.aggregate === 'sum' ? 'Sum of' : 'Average of'}
          options={listColumnOptions(valueColumns)}
          value={plan.valueColumn.name}
          onChange={valueColumnName => onChange({ valueColumnName })}
        />
      )}
      <TimeFields relation={relation} plan={plan} onChange={onChange} />
      <Field label="Only rows where">
        <View style={styles.filters}>
          <FilterChips
            columns={relation.columns}
            filters={plan.filters}
            onChange={filters => onChange({ filters })}
          />
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
