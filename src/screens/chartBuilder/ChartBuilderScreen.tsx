import { StyleSheet } from 'react-native';

import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ConnectionBanner } from '../../components/connections/ConnectionBanner';
import { LockedState } from '../../components/connections/LockedState';
import { useActiveConnection } from '../../hooks/useConnections';
import { useIsFeatureLocked } from '../../hooks/useEntitlement';
import { spacing } from '../../theme/tokens';
import type { RootScreenProps } from '../../types/routes/root';
import { SourcePicker } from './SourcePicker';
import { TableChartStep } from './TableChartStep';

/** Without a table in the route, offers the sources of a chart. Picking a table pushes the route again with it. */
export function ChartBuilderScreen({ route }: RootScreenProps<'ChartBuilder'>) {
  const { schema, table, filters = [] } = route.params ?? {};
  const connection = useActiveConnection();
  const isLocked = useIsFeatureLocked('charts');
  const relationName = schema !== undefined && table !== undefined ? { schema, name: table } : null;

  return (
    <Screen>
      <ScreenHeader title="Add chart" subtitle={relationName ? `${schema}.${table}` : connection.label} />
      <ConnectionBanner style={styles.banner} />
      {isLocked && <LockedState feature="charts" />}
      {!isLocked &&
        (relationName ? <TableChartStep relationName={relationName} filters={filters} /> : <SourcePicker />)}
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md } });
