import { SHOP_SNIPPETS } from '../../../dev/seed/shop';
import { readSqlFile } from '../../../dev/seed/sqlFiles';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const standIn = setUpStandIn();
let shop: TestProject;

beforeAll(async () => {
  shop = await standIn.createShopProject();
});

test('a simulated visit adds one session', async () => {
  await shop.query(readSqlFile('shopTraffic'));

  expect(await shop.query('select count(*)::int from sessions')).toEqual([{ count: 301 }]);
});

test('each order total is the sum of its items', async () => {
  const mismatchedOrders = await shop.query(
    `select id from orders
     where total is distinct from (select sum(quantity * unit_price) from order_items where order_id = id)`,
  );

  expect(mismatchedOrders).toEqual([]);
});

test.each(SHOP_SNIPPETS)('the snippet $name is valid for the schema', async ({ sql }) => {
  expect(await shop.query(`explain ${sql}`)).not.toEqual([]);
});

test('a shop seeded weeks ago has recent orders after the time shift', async () => {
  await shop.query(`
    update events set created_at = created_at - interval '30 days';
    update orders set created_at = created_at - interval '30 days';`);

  await shop.query(readSqlFile('shopTimeShift'));

  expect(
    await shop.query("select max(created_at) > now() - interval '3 days' as is_recent from orders"),
  ).toEqual([{ is_recent: true }]);
});
