import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionSheet, type SheetAction } from '../../components/common/ActionSheet';
import { IconButton } from '../../components/common/IconButton';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { describeRelationKind, describeRelationSize } from '../../components/tables/relationLabels';
import { DEFAULT_VIEW, isSameView } from '../../domain/tables/tableViews';
import { useCanRunQueries } from '../../hooks/useCanRunQueries';
import { useRequireEntitlement } from '../../hooks/useEntitlement';
import { usePushTablesScreen } from '../../hooks/usePushTablesScreen';
import type { RelationDetails } from '../../types/catalog';
import type { RowTotal, TableView } from '../../types/tableView';
import { formatPlural } from '../../utils/formatNumber';

interface TableHeaderProps {
  relation: RelationDetails;
  view: TableView;
  /** The number of rows that `view` selects. */
  total: RowTotal | null;
  onChange: (view: TableView) => void;
  onRefresh: () => void;
}

export function TableHeader({ relation, view, total, onChange, onRefresh }: TableHeaderProps) {
  const navigation = useNavigation();
  const pushScreen = usePushTablesScreen();
  const requireEntitlement = useRequireEntitlement();
  const disabled = !useCanRunQueries();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { schema, name } = relation;

  const hasExactSize = view.filters.length === 0 && total?.precision === 'exact';
  const sizeText = hasExactSize ? formatPlural(total.count, 'row') : describeRelationSize(relation);

  async function openChartBuilder() {
    if (await requireEntitlement('charts')) {
      navigation.navigate('ChartBuilder', { schema, table: name, filters: view.filters });
    }
  }

  const menuActions: SheetAction[] = [
    { label: 'Refresh', icon: 'refresh', disabled, onPress: onRefresh },
    {
      label: 'Structure',
      description: 'Columns, defaults, keys and indexes',
      icon: 'table-cog',
      tone: 'blue',
      onPress: () => pushScreen('TableStructure', { schema, name }),
    },
    {
      label: 'Go to first page',
      icon: 'page-first',
      tone: 'violet',
      disabled: disabled || view.page === 0,
      onPress: () => onChange({ ...view, page: 0 }),
    },
    {
      label: 'Clear sort and filters',
      icon: 'filter-remove-outline',
      tone: 'warning',
      disabled: disabled || isSameView({ ...view, page: 0 }, DEFAULT_VIEW),
      onPress: () => onChange(DEFAULT_VIEW),
    },
  ];

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={`${schema} · ${sizeText ?? describeRelationKind(relation)}`}
        actions={
          <>
            <IconButton
              icon="chart-line"
              label="Chart this table"
              disabled={!relation.isPopulated}
              onPress={openChartBuilder}
            />
            <IconButton icon="dots-horizontal" label="Table options" onPress={() => setIsMenuOpen(true)} />
          </>
        }
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={name}
        subtitle={`${describeRelationKind(relation)} in ${schema}`}
        actions={menuActions}
      />
    </>
  );
}
