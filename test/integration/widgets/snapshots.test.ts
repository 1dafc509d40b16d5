import { TEST_TOKENS } from '../../../dev/standIn/tokens';
import { PROJECT_STATUSES } from '../../../dev/standIn/types';
import { refreshEntitlement } from '../../../src/domain/billing/entitlement';
import { deleteConnection } from '../../../src/domain/connections/deleteConnection';
import { removeQueryChart } from '../../../src/domain/queryCharts/removeQueryChart';
import { publishWidgets } from '../../../src/domain/widgets/publishWidgets';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/duration';
import { createTestRuntime } from '../../support/createTestRuntime';
import { setUpStandIn } from '../../support/setUpStandIn';
import {
  addTicketWidget,
  addWidget,
  getDocument,
  refreshAndPublish,
  setTicketCount,
  TICKETS_SQL,
  freezeClock,
} from './support';

const standIn = setUpStandIn();
const START_MS = new Date(2027, 0, 8, 9, 30).getTime();
let project;
let device;

beforeAll(async () => {
  project = await standIn.createProject({ sql: TICKETS_SQL });
});
beforeEach(async () => {
  freezeClock(START_MS);
  await setTicketCount(project, 3);
  device = await createTestRuntime({ standIn, project });
});
afterEach(() => jest.useRealTimers());

const getSnapshot = () => getDocument(device).widgets[0];

async function refreshAt(elapsedMs) {
  jest.setSystemTime(START_MS + elapsedMs);
  await refreshAndPublish(device);
}

test('a widget shows the value, the project and the time of its data', async () => {
  const widget = await addTicketWidget(device);

  expect(getSnapshot()).toMatchObject({
    title: 'Open tickets',
    url: `rowlight://connections/${device.connection.id}/charts/${widget.sourceId}`,
    content: { value: '3', footer: 'Acme Store · 9:30', snapshotAt: START_MS },
    message: null,
  });
});

test('a widget turns stale one hour after its data', async () => {
  await addTicketWidget(device);

  expect(getSnapshot().content).toMatchObject({
    staleAt: START_MS + HOUR_MS,
    staleFooter: 'As of 8 Jan, 09:30',
  });
});

test('a widget without data waits, and takes the first data at once', async () => {
  await addWidget(device, 'activeConnections');
  expect(getSnapshot().message.headline).toBe('Waiting for data');

  await refreshAt(1000);

  expect(getSnapshot().content.snapshotAt).toBe(START_MS + 1000);
});

test('newer data is held back for 15 minutes', async () => {
  await addTicketWidget(device);
  await setTicketCount(project, 8);

  await refreshAt(15 * MINUTE_MS - 1);

  expect(getSnapshot().content.value).toBe('3');
});

test('after 15 minutes a widget takes the new value and its change', async () => {
  await addTicketWidget(device);
  await setTicketCount(project, 8);

  await refreshAt(15 * MINUTE_MS);

  expect(getSnapshot().content).toMatchObject({ value: '8', change: '▲ 5', footer: 'Acme Store · 9:45' });
});

test('a widget keeps refreshing after the clock is set back', async () => {
  await addTicketWidget(device);
  await setTicketCount(project, 8);
  jest.setSystemTime(START_MS - 3 * HOUR_MS);
  await refreshEntitlement(device.runtime);

  await refreshAndPublish(device);

  expect(getSnapshot().content.value).toBe('8');
});

test('an unchanged document is not published again', async () => {
  await addTicketWidget(device);

  await refreshAt(MINUTE_MS);

  expect(device.services.widgetStore.state.getState().publishCount).toBe(1);
});

test('a change to the chart’s settings is published at once', async () => {
  const widget = await addTicketWidget(device);

  device.runtime.stores.queryCharts.updateRecord(widget.sourceId, { suffix: 'open' });
  await publishWidgets(device.runtime);

  expect(getSnapshot().content.unit).toBe('open');
});

test('a failed refresh keeps the last value and its time', async () => {
  await addTicketWidget(device);
  await standIn.addFault({ kind: 'serverError' });

  await refreshAt(20 * MINUTE_MS);

  expect(getSnapshot().content).toMatchObject({ value: '3', snapshotAt: START_MS });
});

test('a rejected token marks the last value as stale', async () => {
  await addTicketWidget(device);
  await standIn.addFault({ kind: 'unauthorized' });

  await refreshAt(MINUTE_MS);

  expect(getSnapshot().content).toMatchObject({
    value: '3',
    staleAt: START_MS,
    staleFooter: 'Token rejected\n8 Jan, 09:30',
  });
});

test('a widget without data says that the project is paused', async () => {
  await standIn.setProjectStatus(project.ref, PROJECT_STATUSES.paused);
  await addWidget(device, 'dbSize');

  await refreshAt(MINUTE_MS);

  expect(getSnapshot().message.headline).toBe('Paused');
});

test('a widget is locked, with no value, when the subscription ends', async () => {
  await addTicketWidget(device);
  device.services.billing.setOwnedPlan(null);

  await refreshEntitlement(device.runtime);
  await publishWidgets(device.runtime);

  expect(getSnapshot()).toMatchObject({ content: null, message: { headline: 'Locked' } });
});

test('a widget whose chart was removed shows Reconfigure', async () => {
  const widget = await addTicketWidget(device);

  removeQueryChart(device.runtime, widget.sourceId);
  await publishWidgets(device.runtime);

  expect(getSnapshot()).toMatchObject({ content: null, message: { headline: 'Reconfigure' } });
});

test('after its connection is deleted, only Reconfigure is left for a widget', async () => {
  await addTicketWidget(device);

  await deleteConnection(device.runtime, device.connection);

  expect(getDocument(device)).toMatchObject({
    widgets: [],
    fallback: { message: { headline: 'Reconfigure' } },
  });
});

test('the document holds no secret and no SQL, even when the query fails', async () => {
  await addTicketWidget(device);
  const [query] = device.runtime.stores.savedQueries.listRecords();
  device.runtime.stores.savedQueries.updateRecord(query.id, { sql: 'select private_column from tickets' });

  await refreshAt(20 * MINUTE_MS);

  expect(JSON.stringify(getDocument(device))).not.toMatch(
    new RegExp(`${TEST_TOKENS.valid}|sb_secret|select|private_column`),
  );
});

test('a failed publish is repeated by the next one', async () => {
  jest.spyOn(device.services.widgetStore, 'publishDocument').mockRejectedValueOnce(new Error('disk full'));
  await addTicketWidget(device);

  await publishWidgets(device.runtime);

  expect(getSnapshot().content.value).toBe('3');
});
