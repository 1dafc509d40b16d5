import { getChart } from '../../../src/domain/charts/charts';
import { refreshDashboard } from '../../../src/domain/dashboard/refreshDashboard';
import { createSavedQuery } from '../../../src/domain/queries/savedQueries';
import { runChartQuery } from '../../../src/domain/queryCharts/chartRuns';
import { addQueryChart, createDefaultSettings } from '../../../src/domain/queryCharts/saveQueryChart';
import { publishWidgets } from '../../../src/domain/widgets/publishWidgets';
import { saveWidget } from '../../../src/domain/widgets/widgets';

export const TICKETS_SQL = 'create table tickets (id int)';

export function freezeClock(now) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'setImmediate'] });
}

export function setTicketCount(project, count) {
  return project.query(`delete from tickets; insert into tickets select generate_series(1, ${count})`);
}

export function getDocument({ services }) {
  return services.widgetStore.state.getState().document;
}

export async function refreshAndPublish({ runtime, connection }) {
  await refreshDashboard(runtime, connection.id, { trigger: 'manual' });
  await publishWidgets(runtime);
}

export async function addWidget({ runtime, connection }, chartId) {
  const widget = saveWidget(runtime, { chart: getChart(runtime, connection.id, chartId), size: 'small' });
  await publishWidgets(runtime);
  return widget;
}

/** Adds a widget for a number chart of the row count of `tickets`. */
export async function addTicketWidget(device) {
  const { runtime, connection } = device;
  const query = createSavedQuery(runtime, connection.id, {
    name: 'Open tickets',
    sql: 'select count(*) as total from tickets',
  });
  const settings = createDefaultSettings({ kind: 'number', xColumn: null, yColumn: 'total' });
  const chart = addQueryChart(
    runtime,
    query,
    settings,
    await runChartQuery(runtime, connection.id, query.sql),
  );
  return addWidget(device, chart.id);
}
