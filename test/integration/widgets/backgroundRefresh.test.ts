import { connectProject } from '../../../dev/scenarios/connectProject';
import { publishWidgets } from '../../../src/domain/widgets/publishWidgets';
import { registerApp } from '../../../src/registerApp';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/duration';
import { createTestRuntime } from '../../support/createTestRuntime';
import { setUpStandIn } from '../../support/setUpStandIn';
import { addTicketWidget, freezeClock, getDocument, setTicketCount, TICKETS_SQL } from './support';

const standIn = setUpStandIn();
let project;
let device;
let widget;

beforeAll(async () => {
  project = await standIn.createProject({ sql: TICKETS_SQL });
});
beforeEach(async () => {
  freezeClock(Date.now());
  await setTicketCount(project, 3);
  device = await createTestRuntime({ standIn, project });
  widget = await addTicketWidget(device);
  await setTicketCount(project, 8);
  await standIn.clearRequests();
  jest.setSystemTime(Date.now() + 20 * MINUTE_MS);
});
afterEach(() => jest.useRealTimers());

/** Starts a new process with no screen, as the system does. */
async function runInNewProcess() {
  const { getRuntime } = registerApp(device.services);
  await device.services.backgroundScheduler.runTask();
  return getRuntime();
}

const isScheduled = () => device.services.backgroundScheduler.state.getState().isScheduled;

test('a run with no screen mounted updates the snapshot from the database', async () => {
  await runInNewProcess();

  expect(getDocument(device).widgets[0].content.value).toBe('8');
});

test('a run records samples', async () => {
  const { sampleStore } = await runInNewProcess();

  expect(sampleStore.readSamples(device.connection.id, widget.sourceId, DAY_MS, Date.now()).values).toEqual([
    3, 8,
  ]);
});

test('a run does not send a chart’s query that was edited into a write', async () => {
  const [query] = device.runtime.stores.savedQueries.listRecords();
  device.runtime.stores.savedQueries.updateRecord(query.id, {
    sql: 'delete from tickets returning 1 as total',
  });

  await runInNewProcess();

  expect(JSON.stringify(standIn.getSqlRequests())).not.toContain('delete from');
});

test('a run sends nothing once the subscription has ended', async () => {
  device.services.billing.setOwnedPlan(null);

  await runInNewProcess();

  expect([standIn.getRequests(), getDocument(device).widgets[0].message.headline]).toEqual([[], 'Locked']);
});

test('a run leaves out a connection that has no widget', async () => {
  const otherProject = await standIn.createProject();
  await connectProject(device.runtime, { projectName: otherProject.name });
  await standIn.clearRequests();

  await runInNewProcess();

  expect(standIn.getRequests().filter(({ path }) => path.includes(otherProject.ref))).toEqual([]);
});

test('a run ends within 25 s when the project does not answer', async () => {
  await standIn.addFault({ kind: 'hold' });
  let hasEnded = false;
  void runInNewProcess().then(() => (hasEnded = true));

  await jest.advanceTimersByTimeAsync(25_000);

  expect(hasEnded).toBe(true);
});

test('background refresh is scheduled only while a widget exists', async () => {
  expect(isScheduled()).toBe(true);

  device.runtime.stores.widgets.removeRecord(widget.id);
  await publishWidgets(device.runtime);

  expect(isScheduled()).toBe(false);
});
