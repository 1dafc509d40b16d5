import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useConfirm } from '../../components/common/ConfirmProvider';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SectionLabel } from '../../components/common/SectionLabel';
import { EditChartSheet } from '../../components/queryCharts/EditChartSheet';
import { removeQueryChart } from '../../domain/queryCharts/removeQueryChart';
import { useRecord } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import type { Chart } from '../../types/chart';
import type { RootNavigation } from '../../types/routes/root';

export function QueryChartSection({ chart }: { chart: Chart }) {
  const navigation = useNavigation<RootNavigation>();
  const runtime = useRuntime();
  const confirm = useConfirm();
  const queryChart = useRecord(runtime.stores.queryCharts, chart.id);
  const query = useRecord(runtime.stores.savedQueries, queryChart?.savedQueryId);
  const [isEditing, setIsEditing] = useState(false);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `Remove “${chart.title}”?`,
      message: 'The chart leaves Home and its widgets. The saved query is kept.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      removeQueryChart(runtime, chart.id);
    }
  }

  return (
    <>
      <SectionLabel>This chart</SectionLabel>
      <ListGroup>
        {query && (
          <ListRow
            aria-label="Edit chart"
            title="Edit chart"
            subtitle="Type, columns, units and colour"
            icon="tune-variant"
            hasChevron
            onPress={() => setIsEditing(true)}
          />
        )}
        {query && (
          <ListRow
            aria-label="Open query"
            title="Open query"
            subtitle={query.name}
            icon="code-braces"
            tone="blue"
            hasChevron
            onPress={() => navigation.navigate('QueryEditor', { queryId: query.id })}
          />
        )}
        <ListRow
          aria-label="Remove chart"
          title="Remove chart"
          titleColor="danger"
          icon="trash-can-outline"
          tone="danger"
          onPress={confirmRemoval}
        />
      </ListGroup>
      <EditChartSheet chartId={isEditing ? chart.id : null} onClose={() => setIsEditing(false)} />
    </>
  );
}
