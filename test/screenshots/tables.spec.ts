import type { Page } from '@playwright/test';
import { setOnline } from '../support/browser';
import { captureScreen, expect, test } from '../support/screenshots';
import { getButton } from '../support/locators';

const LONG_TABLE_NAME = 'subscription_renewal_reminder_delivery_attempts_by_region_2026';

const EDGE_CASES_SQL = `
  create schema staging;
  create table ${LONG_TABLE_NAME} (
    renewal_reminder_delivery_attempt_identifier_within_the_region uuid primary key default gen_random_uuid(),
    payload jsonb, body text, note text, location json);
  insert into ${LONG_TABLE_NAME} (payload, body, note, location) values (
    '{"id": 9007199254740993, "price": 1.50, "tags": ["a", "b"], "customer": {"vip": true, "coupon": null}}',
    repeat('The quick brown fox. ', 10000), '', '{}');
  create table owners (id int primary key);
  create table pets (id int primary key, owner_id int);
  insert into pets values (1, 7);
  alter table pets add foreign key (owner_id) references owners not valid;
  create materialized view pet_counts as select count(*) from pets with no data;`;

function getCell(page: Page, columnName: string, rowNumber = 1) {
  return page.getByLabel(new RegExp(`^${columnName}, row ${rowNumber}:`));
}

test('schemas and tables', async ({ page, openApp }) => {
  await openApp({ scenario: 'free', path: '/tables/public/orders' });
  await expect(getCell(page, 'id')).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(getButton(page, /^public, /)).toBeVisible();
  await captureScreen(page, 'tables-schemas', { includesNarrow: true });

  await page.getByRole('switch', { name: 'Show system schemas' }).tap();
  await captureScreen(page, 'tables-schemas-system');

  await getButton(page, /^public, /).tap();
  await expect(getButton(page, /^customers, /)).toBeVisible();
  await captureScreen(page, 'tables-list');

  await page.getByRole('searchbox').fill('invoice');
  await captureScreen(page, 'tables-list-no-match');
});

test('sort and filter', async ({ page, openApp }) => {
  await openApp({ scenario: 'free', path: '/tables/public/orders' });
  await getButton(page, 'Sort').tap();
  await page.getByRole('radio', { name: 'Descending' }).tap();
  await captureScreen(page, 'tables-sort');
  await getButton(page, 'created_at').tap();

  await getButton(page, 'Add filter').tap();
  await captureScreen(page, 'tables-filter-columns');
  await getButton(page, 'total').tap();
  await page.getByRole('textbox', { name: 'Value' }).fill('abc');
  await getButton(page, 'Apply filter').tap();
  await captureScreen(page, 'tables-filter-invalid', { includesNarrow: true });

  await getButton(page, /^Change column/).tap();
  await getButton(page, 'status').tap();
  await page.getByRole('radio', { name: 'active' }).tap();
  await captureScreen(page, 'tables-filter-enum');
  await getButton(page, 'Apply filter').tap();
  await expect(getButton(page, 'status = active')).toBeVisible();
  await captureScreen(page, 'tables-browser', { includesNarrow: true });

  await getButton(page, 'Add filter').tap();
  await getButton(page, 'id').tap();
  await page.getByRole('radio', { name: 'is null' }).tap();
  await getButton(page, 'Apply filter').tap();
  await expect(page.getByText('No rows match — clear filters')).toBeVisible();
  await captureScreen(page, 'tables-browser-no-match');
});

test('cell actions, menu and structure', async ({ page, openApp }) => {
  await openApp({ scenario: 'free', path: '/tables/public/orders' });
  await getCell(page, 'total').click({ delay: 800 });
  await captureScreen(page, 'tables-cell');
  await getButton(page, 'Close').tap();

  await getButton(page, 'Table options').tap();
  await captureScreen(page, 'tables-menu');
  await getButton(page, 'Structure').tap();
  await expect(page.getByText('Indexes')).toBeVisible();
  await captureScreen(page, 'tables-structure', { includesNarrow: true });
});

test('record and related rows', async ({ page, openApp }) => {
  await openApp({ scenario: 'free', path: '/tables/public/orders' });
  await getCell(page, 'customer_id').tap();
  const ordersLink = getButton(page, /^orders by customer_id, /);
  await expect(ordersLink).toBeAttached();
  await captureScreen(page, 'tables-record', { includesNarrow: true });

  await getButton(page, /^support_tickets by/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tables-record-links');
  await ordersLink.tap();
  await expect(getButton(page, /^customer_id = /)).toBeVisible();
  await captureScreen(page, 'tables-related-rows');
});

test('loading, offline, failed and paused', async ({ page, openApp, standIn, shop }) => {
  await standIn.addFault({ kind: 'hold', bodyIncludes: 'limit 50 offset 0' });
  await openApp({ scenario: 'free', path: '/tables/public/customers' });
  await expect(getButton(page, 'Sort')).toBeVisible();
  await captureScreen(page, 'tables-browser-loading');
  await standIn.clearFaults();
  await expect(getCell(page, 'id')).toBeVisible();

  await setOnline(page, false);
  await captureScreen(page, 'tables-browser-offline');
  await setOnline(page, true);

  await standIn.addFault({ kind: 'missingPermission', permission: 'database_read' });
  await getButton(page, /^id, /).first().tap();
  await expect(page.getByText('Could not load rows')).toBeVisible();
  await captureScreen(page, 'tables-browser-error');

  await standIn.clearFaults();
  await standIn.setProjectStatus(shop.ref, 'INACTIVE');
  await getButton(page, 'Try again').tap();
  await expect(page.getByText('Project paused').last()).toBeVisible();
  await captureScreen(page, 'tables-browser-paused');
});

test('token rejected', async ({ page, openApp, standIn }) => {
  await standIn.addFault({ kind: 'unauthorized', pathIncludes: '/database/query' });
  await openApp({ scenario: 'free', path: '/tables' });
  await expect(page.getByText('Could not load schemas')).toBeVisible();
  await captureScreen(page, 'tables-schemas-token-rejected');
});

test('long values and empty states', async ({ page, openApp, standIn }) => {
  const project = await standIn.createProject({ sql: EDGE_CASES_SQL });

  await openApp({ scenario: 'free', project, path: `/tables/public/${LONG_TABLE_NAME}` });
  await expect(getCell(page, 'renewal_\\w+')).toBeVisible();
  await captureScreen(page, 'tables-browser-long-names', { includesNarrow: true });
  await getCell(page, 'renewal_\\w+').tap();
  await expect(page.getByText('Show more')).toBeVisible();
  await captureScreen(page, 'tables-record-long-values', { includesNarrow: true });
  await page.getByText('Show more').tap();
  await captureScreen(page, 'tables-record-partial-value');

  await openApp({ scenario: 'free', project, path: '/tables/public/pets' });
  await getCell(page, 'owner_id').tap();
  await expect(page.getByText('Referenced record not found')).toBeVisible();
  await captureScreen(page, 'tables-record-not-found');

  await openApp({ scenario: 'free', project, path: '/tables/public/pet_counts' });
  await expect(page.getByText('Not populated yet')).toBeVisible();
  await captureScreen(page, 'tables-browser-not-populated');

  await openApp({ scenario: 'free', project, path: '/tables/public/owners' });
  await expect(page.getByText('No rows yet')).toBeVisible();
  await captureScreen(page, 'tables-browser-empty');

  await openApp({ scenario: 'free', project, path: '/tables' });
  await getButton(page, /^staging, /).tap();
  await expect(page.getByText('No tables')).toBeVisible();
  await captureScreen(page, 'tables-list-empty');
});
