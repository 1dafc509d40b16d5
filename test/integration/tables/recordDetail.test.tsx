import { screen, waitFor } from '@testing-library/react-native';
import { findButton } from '../../support/findButton';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';

const REFERENCING_TABLES_SQL = Array.from(
  { length: 19 },
  (_, index) => `create table related_${index} (customer_id int references customers);`,
).join('\n');

const standIn = setUpStandIn();
let project;
beforeAll(async () => {
  project = await standIn.createProject({
    sql: `create schema auth;
      create table auth.users (id int primary key, email text);
      insert into auth.users values (9, 'buyer@example.com');
      create table customers (id int primary key, name text, user_id int references auth.users, settings jsonb);
      insert into customers values (1, 'Corner Shop', 9, '{"id":9007199254740993}'), (2, 'Market Stall', null, null);
      create table orders (id int primary key, customer_id int);
      insert into orders values (10, 1), (11, 1), (12, 2), (13, 404);
      alter table orders add foreign key (customer_id) references customers not valid;
      ${REFERENCING_TABLES_SQL}
      create table shapes (data json, spot point);
      insert into shapes values ('{}', '(1,2)'), ('{}', '(1,2)');
      create table articles as select 1 as id, repeat('x', 5000000) as body;
      create view twins as select id, repeat('x', 200) || id as body from (values (1), (2)) ids (id)`,
  });
});

async function openCell(tableName: string, cellLabel: string | RegExp) {
  const app = await renderApp({ standIn, project, path: `tables/public/${tableName}` });
  const cell = await screen.findByLabelText(cellLabel);
  await standIn.clearRequests();
  await app.user.press(cell);
  return app;
}

test('a record that 20 tables reference needs two requests', async () => {
  await openCell('orders', 'customer_id, row 1: 1');

  await findButton('orders by customer_id, 2 rows');

  expect(standIn.getSqlRequests()).toHaveLength(2);
});

test('the record appears while its counts are still running', async () => {
  await standIn.addFault({ kind: 'hold', bodyIncludes: 'bounded' });

  await openCell('orders', 'customer_id, row 1: 1');

  expect(await screen.findByRole('heading', { name: 'Corner Shop' })).toBeOnTheScreen();
});

test('JSON is formatted with every digit', async () => {
  await openCell('customers', 'id, row 1: 1');

  expect(await screen.findByText('{ "id": 9007199254740993 }')).toBeOnTheScreen();
});

test('a link opens a record in a hidden schema and extends the breadcrumb', async () => {
  const { user } = await openCell('orders', 'customer_id, row 1: 1');

  await user.press(await screen.findByRole('link', { name: 'user_id: 9' }));

  expect(await screen.findByText('auth.users · id 9')).toBeOnTheScreen();
  expect(screen.getByLabelText('orders > customer > user')).toBeOnTheScreen();
});

test('a step of the breadcrumb returns to its screen', async () => {
  const { user } = await openCell('orders', 'customer_id, row 1: 1');
  await user.press(await screen.findByRole('link', { name: 'user_id: 9' }));
  await screen.findByText('auth.users · id 9');

  await user.press(await findButton('orders'));

  expect(await screen.findByText('1–4 of 4')).toBeOnTheScreen();
});

test('an incoming link lists the referencing rows and leaves the remembered view alone', async () => {
  const { user, runtime } = await openCell('orders', 'customer_id, row 1: 1');

  await user.press(await findButton('orders by customer_id, 2 rows'));

  expect(await screen.findByText('1–2 of 2')).toBeOnTheScreen();
  expect(runtime.stores.tableViewStates.listRecords()).toMatchObject([{ table: 'orders', filters: [] }]);
});

test('a key whose row is gone says so', async () => {
  await openCell('orders', 'customer_id, row 4: 404');

  expect(await screen.findByText('Referenced record not found')).toBeOnTheScreen();
});

test.each([1, 2])('row %i of two identical rows without a key opens', async rowNumber => {
  await openCell('shapes', `data, row ${rowNumber}: {}`);

  expect(await screen.findByLabelText('spot: (1,2)')).toBeOnTheScreen();
});

test('a row of a view loads the rest of its own truncated value', async () => {
  await openCell('twins', 'id, row 2: 2');

  expect(await screen.findByText(`${'x'.repeat(200)}2`)).toBeOnTheScreen();
});

test('a row without a key keeps its values when another row has taken its position', async () => {
  await project.query(
    `create table queue as select id, repeat('x', 200) || id as body from generate_series(1, 2) id`,
  );
  const { user, runtime } = await renderApp({ standIn, project, path: 'tables/public/queue' });
  const cell = await screen.findByLabelText('id, row 1: 1');
  await project.query('delete from queue where id = 1');

  await user.press(cell);
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

  expect(screen.getByLabelText('id: 1')).toBeOnTheScreen();
});

test('copying a record with a partial value says so', async () => {
  const { user, services } = await openCell('articles', 'id, row 1: 1');

  await user.press(await findButton('Copy record'));

  expect(screen.getByText('Copied as JSON. Only part of body is included.')).toBeOnTheScreen();
  expect(await services.clipboard.getText()).toMatch(/x… \[partial value\]"\n\}$/);
});

test('a shared partial value is marked', async () => {
  const { user, services } = await openCell('articles', 'id, row 1: 1');

  await user.press(await findButton(/^body: /));
  await user.press(await findButton('Share this part'));

  expect(await services.files.sharedItems[0].blob.text()).toMatch(/x… \[partial value\]$/);
});
