import { act, screen, waitFor } from '@testing-library/react-native';
import { findButton } from '../../support/findButton';
import { launchApp, renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';

const standIn = setUpStandIn();
let project;
beforeAll(async () => {
  project = await standIn.createProject({
    sql: `create schema auth;
      create table tickets as select id, id % 2 = 0 as is_open from generate_series(1, 120) id;
      alter table tickets add primary key (id);
      create table shapes (data json, spot point);
      insert into shapes values ('{}', '(1,2)'), ('{}', '(1,2)');
      create materialized view totals as select 1 with no data`,
  });
});

// On a busy machine the real clock would make a page count as slow, which suppresses the count and the prefetch.
let clock;
beforeEach(() => {
  clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
});
afterEach(() => clock.mockRestore());

function openTable(name: string, options = {}) {
  return renderApp({ standIn, project, path: `tables/public/${name}`, ...options });
}

function listPageOffsets() {
  return standIn
    .getSqlRequests()
    .flatMap(request => /limit 50 offset (\d+)/.exec(request.body.query)?.[1] ?? []);
}

async function addFilter(user, columnName: string, value: string) {
  await user.press(await findButton('Add filter'));
  await user.press(await screen.findByLabelText(columnName));
  await user.type(screen.getByLabelText('Value'), value);
  await user.press(await findButton('Apply filter'));
}

test('system schemas are listed only after the toggle is switched on', async () => {
  const { user } = await renderApp({ standIn, project, path: 'tables' });
  await findButton(/^public, /);
  expect(screen.queryByText('auth')).toBeNull();

  await user.press(screen.getByRole('switch', { name: 'Show system schemas' }));

  expect(await findButton('auth, Empty')).toBeOnTheScreen();
});

test('a search narrows the table list', async () => {
  const { user } = await renderApp({ standIn, project, path: 'tables' });
  await user.press(await findButton(/^public, /));
  await screen.findByText('shapes');

  await user.type(screen.getByLabelText('Search tables'), 'TICK');

  expect(screen.getByText('tickets')).toBeOnTheScreen();
  expect(screen.queryByText('shapes')).toBeNull();
});

test('the rows appear while the count is still running', async () => {
  await standIn.addFault({ kind: 'hold', bodyIncludes: 'bounded' });

  await openTable('tickets');

  expect(await screen.findByLabelText('id, row 1: 1')).toBeOnTheScreen();
});

test('each page is requested once, one page ahead', async () => {
  const { user } = await openTable('tickets');
  await screen.findByText('1–50 of 120');
  await waitFor(() => expect(listPageOffsets()).toEqual(['0', '50']));

  await user.press(await findButton('Next page'));

  await screen.findByText('51–100 of 120');
  await waitFor(() => expect(listPageOffsets()).toEqual(['0', '50', '100']));
});

test('a slow page is followed by no count and no prefetch', async () => {
  await standIn.addFault({ kind: 'hold', bodyIncludes: 'limit 50' });
  const { runtime } = await openTable('tickets');
  await waitFor(() => expect(listPageOffsets()).toEqual(['0']));

  clock.mockReturnValue(Date.now() + 5000);
  await standIn.clearFaults();
  await screen.findByLabelText('id, row 1: 1');
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

  expect(listPageOffsets()).toEqual(['0']);
  expect(screen.getByText('1–50')).toBeOnTheScreen();
});

test('a new sort returns to the first page', async () => {
  const { user } = await openTable('tickets');
  await screen.findByText('1–50 of 120');
  await user.press(await findButton('Next page'));
  await screen.findByText('51–100 of 120');

  await user.press(await findButton('is_open, bool'));

  expect(await screen.findByText('1–50 of 120')).toBeOnTheScreen();
});

test('a filter is remembered after a restart', async () => {
  const { user, services } = await openTable('tickets');
  await addFilter(user, 'id', ' 7 ');
  await screen.findByText('1–1 of 1');

  await launchApp(services, 'tables/public/tickets');

  expect(await findButton('id = 7')).toBeOnTheScreen();
});

test('text in a filter on a number column is refused with the name of the column', async () => {
  const { user } = await openTable('tickets');

  await addFilter(user, 'id', 'abc');

  expect(screen.getByText('id holds numbers, such as 42 or 9.5.')).toBeOnTheScreen();
});

test('a filter without matches offers to clear the filters', async () => {
  const { user } = await openTable('tickets');
  await addFilter(user, 'id', '0');
  await screen.findByText('No rows match — clear filters');

  await user.press(await findButton('Clear filters'));

  expect(await screen.findByText('1–50 of 120')).toBeOnTheScreen();
});

test('a saved filter on a dropped column is named and can be cleared', async () => {
  await project.query('create table drafts as select 1 as id, 2 as rank');
  const { user, services, runtime } = await openTable('drafts');
  await addFilter(user, 'rank', '2');
  await waitFor(() => expect(runtime.stores.tableViewStates.listRecords()[0].filters).toHaveLength(1));
  await project.query('alter table drafts drop column rank');

  const restarted = await launchApp(services, 'tables/public/drafts');
  await screen.findByText('drafts no longer has a column named rank.');
  await restarted.user.press(await findButton('Clear filter'));

  expect(await screen.findByLabelText('id, row 1: 1')).toBeOnTheScreen();
});

test('a column that is dropped while the table is open disappears with the next page', async () => {
  await project.query('create table notes as select 1 as id, 2 as rank');
  const { user } = await openTable('notes');
  await screen.findByLabelText('rank, row 1: 2');
  await project.query('alter table notes drop column rank');

  await user.press(await findButton('id, int4'));

  await waitFor(() => {
    expect(screen.queryByLabelText('rank, row 1: 2')).toBeNull();
    expect(screen.getByLabelText('id, row 1: 1')).toBeOnTheScreen();
  });
});

test('a failed sort is not saved', async () => {
  const { user, services } = await openTable('shapes');
  await user.press(await findButton('data, json'));
  await screen.findByText('Cannot sort by data');

  await launchApp(services, 'tables/public/shapes');

  expect(await screen.findByLabelText('data, row 2: {}')).toBeOnTheScreen();
  expect(await findButton('Sort')).toBeOnTheScreen();
});

test('a materialized view without data explains itself', async () => {
  await openTable('totals');

  expect(await screen.findByText('Not populated yet')).toBeOnTheScreen();
});

test('a link to a table that does not exist says so', async () => {
  await openTable('missing');

  expect(await screen.findByText('Table not found')).toBeOnTheScreen();
});

test('the last page is reachable offline after a restart', async () => {
  const { user, services } = await openTable('tickets');
  await screen.findByText('1–50 of 120');
  await user.press(await findButton('Next page'));
  await screen.findByLabelText('id, row 1: 51');
  await act(async () => services.networkStatus.setOnline(false));

  const restarted = await launchApp(services, 'tables');
  await restarted.user.press(await findButton(/^tickets, /));

  expect(await screen.findByLabelText('id, row 1: 51')).toBeOnTheScreen();
  expect(screen.getByText('Offline — showing cached data')).toBeOnTheScreen();
  expect(await findButton('Next page')).toBeDisabled();
});

test('Chart this table opens the Paywall for a free user', async () => {
  const { user } = await openTable('tickets', { isSubscribed: false });

  await user.press(await findButton('Chart this table'));

  expect(await findButton(/^Restore/)).toBeOnTheScreen();
});
