import { SECOND_MS } from '../../utils/duration';
import { applyTimeout } from '../../utils/timeout';
import { isFeatureLocked, refreshEntitlement } from '../billing/entitlement';
import { refreshDashboard } from '../dashboard/refreshDashboard';
import type { Runtime } from '../runtime';
import { publishWidgets } from './publishWidgets';
import { listWidgets } from './widgets';

/** The system allows 30 s, which includes starting the process and publishing. */
const REFRESH_TIMEOUT_MS = 22 * SECOND_MS;

async function refreshWidgetConnections(runtime: Runtime, signal: AbortSignal): Promise<void> {
  // A suspended process receives no network events.
  runtime.session.setState({ isOnline: await runtime.services.networkStatus.isOnline() });
  await refreshEntitlement(runtime);
  if (isFeatureLocked(runtime, 'widgets')) {
    return;
  }
  const connectionIds = new Set(listWidgets(runtime).map(widget => widget.connectionId));
  await Promise.all(
    [...connectionIds].map(id => refreshDashboard(runtime, id, { trigger: 'automatic', signal })),
  );
}

/** One background run: refreshes each connection that has a widget, then publishes whatever arrived in time. */
export async function runBackgroundRefresh(runtime: Runtime): Promise<void> {
  const controller = new AbortController();
  await applyTimeout(refreshWidgetConnections(runtime, controller.signal), REFRESH_TIMEOUT_MS).catch(() =>
    controller.abort(),
  );
  await publishWidgets(runtime);
}
