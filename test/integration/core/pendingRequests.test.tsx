import { act, screen, waitFor } from '@testing-library/react-native';
import { connectProject } from '../../../dev/scenarios/connectProject';
import { activateConnection } from '../../../src/domain/connections/connections';
import { deleteConnection } from '../../../src/domain/connections/deleteConnection';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';

const standIn = setUpStandIn();
let project;
let otherProject;

beforeAll(async () => {
  project = await standIn.createProject({ sql: 'create table orders (id int primary key)' });
  otherProject = await standIn.createProject();
});
afterEach(() => jest.useRealTimers());

const holdRequests = () => standIn.addFault({ kind: 'hold', pathIncludes: project.ref });
const waitForRequest = () =>
  waitFor(() => expect(standIn.getRequests().some(({ path }) => path.includes(project.ref))).toBe(true));

const TAB_SCREENS = [
  ['Schemas', 'tables'],
  ['Table Browser', 'tables/public/orders'],
  ['Storage', 'storage'],
];
const CHART_DETAIL = [
  'Chart Detail',
  ({ connection }) => `connections/${connection.id}/charts/activeConnections`,
];

describe.each([...TAB_SCREENS, CHART_DETAIL])('%s, while its request has no answer,', (_screenName, path) => {
  test('says "Timed out" after 30 s', async () => {
    await renderApp({
      standIn,
      project,
      path,
      prepare: async () => {
        await holdRequests();
        jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
      },
    });

    const messages = await screen.findAllByText('Timed out', {}, { timeout: 40_000, interval: 2000 });

    expect(messages[0]).toBeOnTheScreen();
  });

  test('gives way to Welcome when the connection is deleted', async () => {
    const { runtime, connection } = await renderApp({ standIn, project, path, prepare: holdRequests });
    await waitForRequest();

    await act(() => deleteConnection(runtime, connection));

    expect(await screen.findByRole('button', { name: 'Add project' })).toBeOnTheScreen();
  });
});

test.each(TAB_SCREENS)(
  '%s shows the other project after a switch during its request',
  async (_screenName, path) => {
    let otherConnection;
    const { runtime } = await renderApp({
      standIn,
      project,
      path,
      prepare: async device => {
        otherConnection = await connectProject(device.runtime, {
          projectName: otherProject.name,
          label: 'Blog',
        });
        activateConnection(device.runtime, device.connection.id);
        await holdRequests();
      },
    });
    await waitForRequest();

    await act(() => activateConnection(runtime, otherConnection.id));

    expect(await screen.findByText('Blog')).toBeOnTheScreen();
    expect(screen.queryByText('orders')).toBeNull();
  },
);
