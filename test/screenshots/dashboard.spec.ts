import type { Page } from '@playwright/test';
import { PROJECT_STATUSES } from '../../dev/standIn/types';
import { setOnline } from '../support/browser';
import { captureScreen, expect, test } from '../support/screenshots';
import { getButton } from '../support/locators';

const METRICS_REQUEST = { bodyIncludes: 'largest_tables' };

async function waitForCards(page: Page): Promise<void> {
  await expect(getButton(page, /^Database size: \d/)).toBeVisible();
}

async function scrollToEnd(page: Page): Promise<void> {
  await getButton(page, 'Arrange cards').scrollIntoViewIfNeeded();
}

test('Home with a week of samples and query charts', async ({ page, openApp }) => {
  await openApp();
  await waitForCards(page);
  await captureScreen(page, 'home', { includesNarrow: true });
  await scrollToEnd(page);
  await captureScreen(page, 'home-end', { includesNarrow: true });
  await getButton(page, 'Dashboard options').click();
  await captureScreen(page, 'home-menu');
});

test('Edit dashboard', async ({ page, openApp }) => {
  await openApp();
  await getButton(page, 'Arrange cards').click();
  await captureScreen(page, 'edit-dashboard', { includesNarrow: true });
  await getButton(page, 'Signups per day').click();
  await captureScreen(page, 'edit-dashboard-menu');
  await getButton(page, 'Make lead card').click();
  await getButton(page, 'API requests').click();
  await getButton(page, 'Hide').click();
  await getButton(page, 'Reset layout').scrollIntoViewIfNeeded();
  await captureScreen(page, 'edit-dashboard-hidden');
  await getButton(page, 'Back').click();
  await getButton(page, /^Signups per day:/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-custom-lead');
});

test('Home on a first launch', async ({ page, openApp, standIn }) => {
  await standIn.addFault({ kind: 'hold', count: 1, ...METRICS_REQUEST });
  await openApp({ scenario: 'free' });
  await expect(page.getByRole('progressbar', { name: 'Loading metrics' })).toBeVisible();
  await captureScreen(page, 'home-loading');
  await standIn.releaseHeldRequests();
  await expect(getButton(page, /^API requests: \d/)).toBeVisible();
  await captureScreen(page, 'home-first-sample');
  await scrollToEnd(page);
  await captureScreen(page, 'home-first-sample-end');
});

test('Home when the first load fails', async ({ page, openApp, standIn }) => {
  await standIn.addFault({ kind: 'missingPermission', ...METRICS_REQUEST });
  await openApp({ scenario: 'free' });
  await expect(page.getByText('Could not load metrics')).toBeVisible();
  await captureScreen(page, 'home-error');
});

test('Home with cached values and a problem', async ({ page, openApp, standIn, shop }) => {
  async function captureAfterRefresh(name: string, expectedText: string) {
    await getButton(page, 'Refresh').click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, name);
  }

  await openApp();
  await waitForCards(page);
  await setOnline(page, false);
  await captureScreen(page, 'home-offline');
  // Going online starts a refresh, so the fault must be in place before it.
  await standIn.addFault({ kind: 'malformedJson', ...METRICS_REQUEST });
  await setOnline(page, true);
  await expect(page.getByText('Could not refresh')).toBeVisible();
  await captureScreen(page, 'home-refresh-failed');
  await standIn.clearFaults();
  await standIn.setProjectStatus(shop.ref, PROJECT_STATUSES.paused);
  await captureAfterRefresh('home-paused', 'Project paused');
  await standIn.addFault({ kind: 'unauthorized' });
  await captureAfterRefresh('home-token-rejected', 'Token rejected — update it');
});

test('Home with a failed chart, then with locked charts', async ({ page, openApp }) => {
  await openApp();
  await waitForCards(page);
  await page.evaluate(async () => {
    const { savedQueries } = (await window.rowlightPreview!.getRuntime()).stores;
    savedQueries
      .listRecords()
      .forEach(({ id }) => savedQueries.updateRecord(id, { sql: 'select 1 as renamed' }));
  });
  await getButton(page, 'Refresh').click();
  await getButton(page, /^Signups per day:.*column/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-chart-problem');
  await page.evaluate(async () => {
    const { entitlement } = (await window.rowlightPreview!.getRuntime()).stores;
    entitlement.updateRecord('entitlement', { active: false });
  });
  await captureScreen(page, 'home-locked-charts');
});

test('Home with long names and without pg_stat_statements', async ({ page, openApp, standIn }) => {
  const project = await standIn.createProject({
    name: 'customer_success_reporting_staging',
    sql: `create schema analytics_warehouse;
      create table analytics_warehouse.customer_subscription_renewal_events as select generate_series(1, 120000)`,
  });
  await project.queryAsSuperuser('drop extension pg_stat_statements');
  await openApp({ project });
  await waitForCards(page);
  await captureScreen(page, 'home-unavailable', { includesNarrow: true });
});
