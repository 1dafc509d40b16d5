import { StyleSheet, View } from 'react-native';

import type { ChartColumn } from '../../domain/queryCharts/chartColumns';
import type { ChartAxes } from '../../domain/queryCharts/suggestSettings';
import { spacing } from '../../theme/tokens';
import { SegmentedControl } from '../common/SegmentedControl';
import { ChoiceChips } from './ChoiceChips';

const KIND_OPTIONS = [
  { value: 'line', label: 'Line' },
  { value: 'bar', label: 'Bar' },
  { value: 'number', label: 'Number' },
] as const;

interface AxisFieldsProps {
  columns: ChartColumn[];
  axes: ChartAxes;
  onChange: (axes: ChartAxes) => void;
}

export function AxisFields({ columns, axes, onChange }: AxisFieldsProps) {
  const createOption = ({ name }: ChartColumn) => ({ value: name, label: name });
  const offersRowNumber = axes.xColumn === null || columns.every(column => column.hasNumbers);
  const xOptions = [
    ...columns.map(createOption),
    ...(offersRowNumber ? [{ value: null, label: 'Row number' }] : []),
  ];
  return (
    <>
      <SegmentedControl
        label="Chart type"
        options={KIND_OPTIONS}
        value={axes.kind}
        onChange={kind => onChange({ ...axes, kind })}
      />
      <View style={styles.axes}>
        {axes.kind !== 'number' && (
          <ChoiceChips<string | null>
            label="X axis"
            options={xOptions}
            value={axes.xColumn}
            onChange={xColumn => onChange({ ...axes, xColumn })}
          />
        )}
        <ChoiceChips
          label={axes.kind === 'number' ? 'Value' : 'Y axis'}
          options={columns.filter(column => column.hasNumbers).map(createOption)}
          value={axes.yColumn}
          onChange={yColumn => onChange({ ...axes, yColumn })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  axes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl, rowGap: spacing.sm },
});
