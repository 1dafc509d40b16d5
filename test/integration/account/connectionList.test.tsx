import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { connectProject } from '../../../dev/scenarios/connectProject';
import { TEST_TOKENS } from '../../../dev/standIn/tokens';
import { activateConnection, listConnections } from '../../../src/domain/connections/connections';
import { updateToken } from '../../../src/domain/connections/editConnection';
import { createSavedQuery } from '../../../src/domain/queries/savedQueries';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const standIn = setUpStandIn();
let shop: TestProject;
beforeAll(async () => {
  shop = await standIn.createProject({ name: 'shop', sql: 'create table shop_orders (id int)' });
  await standIn.createProject({ name: 'blog', sql: 'create table blog_posts (id int)' });
});

function renderTwoProjects({ token }: { token?: string } = {}) {
  return renderApp({
    standIn,
    project: shop,
    token,
    prepare: async ({ runtime, connection }) => {
      createSavedQuery(runtime, connection.id, { name: 'Shop query', sql: 'select 1' });
      await connectProject(runtime, { projectName: 'blog', label: 'Blog' });
      activateConnection(runtime, connection.id);
    },
  });
}

async function runRowAction(name: RegExp, actionName: string) {
  const row = await screen.findByRole('radio', { name });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

test.each(['Home', 'Tables', 'Queries', 'Storage', 'Settings'])(
  'the switcher opens from %s',
  async tabName => {
    await renderTwoProjects();
    await pressControl(tabName, 'tab');

    await pressControl(/^Switch project/);

    const switcher = within(await screen.findByLabelText('Projects'));
    expect(switcher.getByRole('radio', { name: 'Acme Store, Healthy' })).toBeChecked();
  },
);

test('after a switch nothing of the previous project is shown or sent', async () => {
  await renderTwoProjects();
  await screen.findByText('shop_orders');

  await pressControl(/^Switch project/);
  await pressControl(/^Blog/, 'radio');
  await screen.findByText('blog_posts');
  await standIn.clearRequests();
  await pressControl('Queries', 'tab');
  await pressControl('Tables', 'tab');
  await screen.findByText('public');

  expect(screen.queryByText(/shop_orders|Shop query/, { includeHiddenElements: true })).toBeNull();
  expect(standIn.getRequests().filter(({ path }) => path.includes(shop.ref))).toEqual([]);
});

test('an edited label shows in the header', async () => {
  const { user } = await renderTwoProjects();
  await pressControl(/^Switch project/);

  await runRowAction(/^Acme Store/, 'Edit label');
  await user.paste(await screen.findByLabelText('Label'), ' Live shop ');
  await pressControl('Save');
  await pressControl('Close');

  expect(await screen.findByRole('heading', { name: 'Live shop' })).toBeOnTheScreen();
});

test('cancelling a deletion keeps the connection', async () => {
  const { runtime } = await renderTwoProjects();
  await pressControl(/^Switch project/);

  await runRowAction(/^Blog/, 'Delete');
  await pressControl('Cancel');

  expect(listConnections(runtime).map(({ label }) => label)).toEqual(['Acme Store', 'Blog']);
});

test('deleting the active connection opens the remaining one', async () => {
  await renderTwoProjects();
  await pressControl(/^Switch project/);

  await runRowAction(/^Acme Store/, 'Delete');
  await pressControl('Delete');

  expect(await screen.findByRole('heading', { name: 'Blog' })).toBeOnTheScreen();
});

test('deleting the last connection returns to Welcome', async () => {
  const { user } = await renderApp({ standIn, project: shop });
  await user.press(await screen.findByRole('tab', { name: 'Settings' }));

  await runRowAction(/^Acme Store/, 'Delete');
  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText(/^Your database/)).toBeOnTheScreen();
});

describe('a rejected token', () => {
  async function submitNewToken(token: string) {
    const app = await renderTwoProjects({ token: TEST_TOKENS.revoked });
    await pressControl('Update');
    await app.user.paste(await screen.findByLabelText('Access token'), token);
    await pressControl('Save token');
    return app;
  }

  test('once replaced, lets Home load again', async () => {
    await submitNewToken(TEST_TOKENS.valid);

    expect(await screen.findByText('Database size')).toBeOnTheScreen();
    expect(screen.queryByText('Token rejected — update it')).toBeNull();
  });

  test('is replaced without losing saved queries', async () => {
    const { runtime, connection } = await submitNewToken(TEST_TOKENS.valid);

    await screen.findByText('Token updated');
    expect(runtime.stores.savedQueries.listRecords(connection.id)).toMatchObject([{ name: 'Shop query' }]);
  });

  test('stays stored when its replacement is rejected too', async () => {
    const { services, connection } = await submitNewToken('sbp_unknown');

    expect(await screen.findByText('Token rejected')).toBeOnTheScreen();
    expect(await services.secretStore.getSecret(connection.tokenKey)).toBe(TEST_TOKENS.revoked);
  });
});

test('a screen that was loading when the token was replaced loads with the new one', async () => {
  await standIn.addFault({ kind: 'hold', bodyIncludes: 'relationCount', count: 1 });
  const { runtime, connection } = await renderApp({ standIn, project: shop, path: 'tables' });
  await waitFor(() => expect(standIn.getSqlRequests()).toHaveLength(1));

  await act(() => updateToken(runtime, connection, TEST_TOKENS.readOnlyDatabase));

  expect(await screen.findByText('public')).toBeOnTheScreen();
});

test('Settings does not count the widgets of another project', async () => {
  const { runtime } = await renderTwoProjects();
  const blog = listConnections(runtime).find(({ label }) => label === 'Blog')!;
  await pressControl('Settings', 'tab');

  await act(async () => {
    runtime.stores.widgets.saveRecord({
      id: 'widget',
      connectionId: blog.id,
      source: 'metric',
      sourceId: 'dbSize',
      size: 'small',
      data: null,
      createdAt: 0,
    });
  });

  expect(screen.getByText('For your home screen')).toBeOnTheScreen();
});
