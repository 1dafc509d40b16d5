import type { Page } from '@playwright/test';

import { PROJECT_STATUSES } from '../../dev/standIn/types';
import { setOnline } from '../support/browser';
import { getChartPosition, goToChart, goToQueryChart } from '../support/chartDetailPage';
import { ORDERS_SQL, startLockChain } from '../support/lockChain';
import { captureScreen, test } from '../support/screenshots';
import { startTouch } from '../support/touch';

async function captureScrub(page: Page, name: string, widthFraction: number) {
  const touch = await startTouch(page, await getChartPosition(page, widthFraction));
  await captureScreen(page, name);
  await touch.release();
}

async function scrollTo(page: Page, text: string) {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}

test.describe.configure({ timeout: 300_000 });

test('connections during a lock incident', async ({ page, openApp, shop }) => {
  await openApp();
  await startLockChain(shop);
  await goToChart(page, 'activeConnections');
  await page.getByText('Blocking').waitFor();
  await captureScreen(page, 'chart-connections', { includesNarrow: true });
  await captureScrub(page, 'chart-scrub', 0.6);
  await scrollTo(page, 'Right now');
  await captureScreen(page, 'chart-sessions', { includesNarrow: true });
  await page.getByText(/^ALTER TABLE/).tap();
  await captureScreen(page, 'chart-session-sheet');
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'End session of reports' }).tap();
  await captureScreen(page, 'chart-end-session', { includesNarrow: true });
  await page.getByRole('alertdialog').getByRole('button', { name: 'End session' }).tap();
  await page.getByText('Session ended').waitFor();
  await captureScreen(page, 'chart-sessions-cleared');
});

test('size and cache', async ({ page, openApp }) => {
  await openApp();
  await goToChart(page, 'dbSize');
  await page.getByRole('radio', { name: '7d' }).tap();
  await page
    .getByText(/^Indexes/)
    .first()
    .waitFor();
  await captureScreen(page, 'chart-size', { includesNarrow: true });
  await goToChart(page, 'cacheHit');
  await page
    .getByText(/from cache|No disk reads/)
    .first()
    .waitFor();
  await captureScreen(page, 'chart-cache');
});

test('slow queries', async ({ page, openApp, shop }) => {
  await shop.query('select status, count(*), pg_sleep(0.3) from orders group by status order by 2 desc');
  await openApp();
  await goToChart(page, 'slowQueries');
  await page.getByRole('button', { name: 'Show as bars' }).tap();
  await captureScrub(page, 'chart-slow-queries', 0.7);
  await scrollTo(page, 'Slowest statements');
  await captureScreen(page, 'chart-statements', { includesNarrow: true });
  await page
    .getByText(/ of query time$/)
    .first()
    .tap();
  await captureScreen(page, 'chart-statement-sheet');
});

test('table and API requests', async ({ page, openApp }) => {
  await openApp();
  await goToChart(page, 'apiRequests');
  await page.getByText('By service').waitFor();
  await captureScreen(page, 'chart-api-requests');
  await goToChart(page, 'tableRows.public.orders');
  await captureScreen(page, 'chart-table', { includesNarrow: true });
});

const QUERY_CHARTS = {
  days: [
    'Revenue per day',
    'select current_date - n as x, 4200 + 1500 * sin(n) - 40 * n as y from generate_series(0, 29) n',
    { prefix: '$' },
  ],
  negative: [
    'Margin by product category, after refunds and shipping',
    "select * from (values ('Kitchen and dining', 30), ('Garden', -10), ('Toys', 18), ('Books', 0)) t (x, y)",
    { color: 'pink' },
  ],
  gaps: [
    'Readings',
    'select * from (values (1, null), (2, 4.5), (3, null), (4, 6.0), (5, 5.2)) t (x, y)',
    { kind: 'line' },
  ],
  truncated: [
    'Order values',
    'select x, 50 + 30 * sin(x / 40.0) + x % 17 as y from generate_series(1, 2000) x',
    {},
  ],
} as const;

for (const [name, [title, sql, settings]] of Object.entries(QUERY_CHARTS)) {
  test(`query chart: ${name}`, async ({ page, openApp, standIn }) => {
    await openApp({ project: await standIn.createProject() });
    await goToQueryChart(page, title, sql, settings);
    await getChartPosition(page, 0);
    await captureScreen(page, `chart-query-${name}`, { includesNarrow: true });
    await captureScrub(page, `chart-query-${name}-scrub`, 0.35);
  });
}

test('states', async ({ page, openApp, standIn }) => {
  const project = await standIn.createProject({ sql: ORDERS_SQL });
  await standIn.addFault({ kind: 'hold', pathIncludes: '/database/query' });
  await openApp({ project });
  await goToChart(page, 'dbSize');
  await captureScreen(page, 'chart-loading');
  await standIn.reset();
  await goToChart(page, 'activeConnections');
  await page.getByText('All quiet').waitFor();
  await captureScreen(page, 'chart-first-sample', { includesNarrow: true });
  await setOnline(page, false);
  await captureScreen(page, 'chart-offline');
  await goToQueryChart(page, 'Refunds', 'select day as x, total as y from refunds', {});
  await page.getByText('No data').waitFor();
  await captureScreen(page, 'chart-problem');
  await standIn.setProjectStatus(project.ref, PROJECT_STATUSES.paused);
  await goToChart(page, 'dbSize');
  await page.getByText('This loads when the project resumes.').waitFor();
  await captureScreen(page, 'chart-paused');
  await goToChart(page, 'removed');
  await captureScreen(page, 'chart-not-found');
});

test('locked', async ({ page, openApp }) => {
  await openApp({ scenario: 'free' });
  await goToChart(page, 'dbSize');
  await captureScreen(page, 'chart-locked');
});
