import { EmptyState } from '../../components/common/EmptyState';
import { WidgetBackdrop } from '../../components/widgets/WidgetBackdrop';
import { WidgetView } from '../../components/widgets/WidgetView';
import { useChart } from '../../hooks/useCharts';
import { useRuntime } from '../../hooks/useRuntime';
import { createPreviewSnapshot } from '../../domain/widgets/widgets';
import type { Connection } from '../../store/records/connections';

const EXAMPLE_CHART_ID = 'activeConnections';

/** The empty list, with one of the project's own metrics as the example. */
export function WidgetsIntroduction({
  connection,
  onCreate,
}: {
  connection: Connection;
  onCreate: () => void;
}) {
  const runtime = useRuntime();
  const chart = useChart(connection.id, EXAMPLE_CHART_ID);
  return (
    <>
      {chart && (
        <WidgetBackdrop>
          <WidgetView
            snapshot={createPreviewSnapshot(runtime, connection, { chart, size: 'medium' })}
            size="medium"
          />
        </WidgetBackdrop>
      )}
      <EmptyState
        icon="widgets-outline"
        tone="pink"
        title="Your numbers on the home screen"
        message="Pick any metric or chart. It keeps updating while Rowlight is closed, which also fills your 24-hour and 7-day charts."
        action={{ label: 'New widget', icon: 'plus', onPress: onCreate }}
      />
    </>
  );
}
