import dayjs from 'dayjs';
import type { Connection, ConnectionStatus } from '../../store/records/connections';
import type { WidgetConfig, WidgetData } from '../../store/records/widgets';
import type { Chart } from '../../types/chart';
import type { WidgetContent, WidgetMessage, WidgetSnapshot } from '../../types/widgetDocument';
import { HOUR_MS } from '../../utils/duration';
import { formatDateTime } from '../../utils/formatTime';
import { createChartLink, createWidgetsLink } from '../links';

/** Four missed refreshes. */
const STALE_AGE_MS = HOUR_MS;

const STATUS_LABELS: Partial<Record<ConnectionStatus, string>> = {
  unauthorized: 'Token rejected',
  paused: 'Paused',
  removed: 'Project not found',
};

const LOCKED_MESSAGE: WidgetMessage = {
  icon: 'locked',
  headline: 'Locked',
  detail: 'Widgets need Rowlight Pro',
};
const REMOVED_CHART_MESSAGE: WidgetMessage = {
  icon: 'unlinked',
  headline: 'Reconfigure',
  detail: 'This chart was removed',
};
const WAITING_MESSAGE: WidgetMessage = {
  icon: 'waiting',
  headline: 'Waiting for data',
  detail: 'Open Rowlight to load it',
};

type SnapshotIdentity = Pick<WidgetSnapshot, 'id' | 'title' | 'project' | 'url'>;

interface SnapshotInput {
  widget: Pick<WidgetConfig, 'id' | 'sourceId' | 'data'>;
  connection: Connection;
  /** Null when the source no longer exists. */
  chart: Chart | null;
  isLocked: boolean;
}

function createMessageSnapshot(identity: SnapshotIdentity, message: WidgetMessage): WidgetSnapshot {
  const accessibilityLabel = `${identity.title}. ${message.headline}. ${message.detail}.`;
  return { ...identity, accessibilityLabel, content: null, message };
}

/** `problemLabel` says why no newer data is coming. With one, the widget looks stale at once. */
function createContent(data: WidgetData, project: string, problemLabel: string | null): WidgetContent {
  const { value, unit, change, changeTone, chart, snapshotAt } = data;
  const dateTime = formatDateTime(snapshotAt);
  return {
    value,
    unit,
    change,
    changeTone,
    chart,
    snapshotAt,
    staleAt: problemLabel === null ? snapshotAt + STALE_AGE_MS : snapshotAt,
    footer: `${project} · ${dayjs(snapshotAt).format('H:mm')}`,
    staleFooter: problemLabel === null ? `As of ${dateTime}` : `${problemLabel}\n${dateTime}`,
  };
}

export function createSnapshot({ widget, connection, chart, isLocked }: SnapshotInput): WidgetSnapshot {
  const base = { id: widget.id, project: connection.label };
  if (!chart) {
    return createMessageSnapshot(
      { ...base, title: 'Removed chart', url: createWidgetsLink(connection.id) },
      REMOVED_CHART_MESSAGE,
    );
  }
  const identity = { ...base, title: chart.title, url: createChartLink(connection.id, widget.sourceId) };
  if (isLocked) {
    return createMessageSnapshot(identity, LOCKED_MESSAGE);
  }
  const problemLabel = STATUS_LABELS[connection.status] ?? (chart.problem === null ? null : 'Not updating');
  if (!widget.data) {
    return createMessageSnapshot(
      identity,
      problemLabel === null
        ? WAITING_MESSAGE
        : { icon: 'alert', headline: problemLabel, detail: 'Tap to see why' },
    );
  }
  return {
    ...identity,
    accessibilityLabel: `${widget.data.spokenSummary} ${connection.label}.`,
    content: createContent(widget.data, connection.label, problemLabel),
    message: null,
  };
}

/** What a placed widget shows after its configuration or its connection was deleted. */
export function createFallbackSnapshot(): WidgetSnapshot {
  return createMessageSnapshot(
    { id: '', title: 'Rowlight', project: '', url: createWidgetsLink() },
    { icon: 'unlinked', headline: 'Reconfigure', detail: 'Touch and hold to choose a chart' },
  );
}
