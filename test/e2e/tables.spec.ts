import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser';
import { getButton } from '../support/locators';

const TICKETS_SQL = `
  create table tickets (id int primary key, status text not null, created_at timestamptz not null);
  insert into tickets
  select id, case when id % 2 = 0 then 'active' else 'closed' end, '2026-01-01'::timestamptz + id * interval '1 hour'
  from generate_series(1, 120) id;`;

function getCell(page: Page, columnName: string, rowNumber: number) {
  return page.getByLabel(new RegExp(`^${columnName}, row ${rowNumber}:`));
}

test('a descending sort and a filter show the matching rows, newest first, 50 a page', async ({
  page,
  openApp,
  standIn,
}) => {
  await openApp({
    project: await standIn.createProject({ sql: TICKETS_SQL }),
    path: '/tables/public/tickets',
  });

  await getButton(page, 'Sort').tap();
  await page.getByRole('radio', { name: 'Descending' }).tap();
  await getButton(page, 'created_at').tap();
  await getButton(page, 'Add filter').tap();
  await page.getByRole('dialog', { name: 'Add filter' }).getByRole('button', { name: 'status' }).tap();
  await page.getByRole('textbox', { name: 'Value' }).fill('active');
  await getButton(page, 'Apply filter').tap();

  await expect(page.getByText('1–50 of 60')).toBeVisible();
  await expect(getCell(page, 'id', 1)).toHaveText('120');
  await expect(getCell(page, 'id', 2)).toHaveText('118');

  await getButton(page, 'Next page').tap();

  await expect(page.getByText('51–60 of 60')).toBeVisible();
  await expect(page.getByLabel(/^id, row/)).toHaveText([
    '20',
    '18',
    '16',
    '14',
    '12',
    '10',
    '8',
    '6',
    '4',
    '2',
  ]);
  await expect(getButton(page, 'Next page')).toBeDisabled();
});

test('a customer_id cell opens the customer, with the breadcrumb orders > customer', async ({
  page,
  openApp,
  shop,
}) => {
  const [customer] = await shop.query(
    'select customers.name from orders join customers on customers.id = customer_id order by orders.id limit 1',
  );
  await openApp({ scenario: 'free', path: '/tables/public/orders' });

  await getCell(page, 'customer_id', 1).tap();

  await expect(page.getByRole('heading', { name: customer.name })).toBeVisible();
  await expect(page.getByRole('navigation', { name: 'orders > customer' })).toBeVisible();
});

test('a long press on a cell offers to filter by its value', async ({ page, openApp, standIn }) => {
  await openApp({
    project: await standIn.createProject({ sql: TICKETS_SQL }),
    path: '/tables/public/tickets',
  });

  await getCell(page, 'status', 1).click({ delay: 1000 });
  await getButton(page, 'Filter by this value').tap();

  await expect(getButton(page, 'status = closed')).toBeVisible();
  await expect(page.getByText('1–50 of 60')).toBeVisible();
});
