import type { Page } from '@playwright/test';
import { expect, setOnline, test } from '../support/browser';
import { startTouch } from '../support/touch';

function getSizeCard(page: Page) {
  return page.getByRole('button', { name: /^Database size: [\d.]+ MB/ });
}

test('offline after a previous load, Home shows cached values, the banner and a disabled Refresh', async ({
  page,
  openApp,
  standIn,
}) => {
  await openApp({ scenario: 'free' });
  await expect(page.getByRole('button', { name: /^API requests: \d/ })).toBeVisible();
  await page.addInitScript(() => {
    window.rowlightBeforeLaunch = services => services.networkStatus.setOnline(false);
  });
  await standIn.clearRequests();

  await page.goto('/');

  await expect(page.getByText('Offline — showing cached data')).toBeVisible();
  await expect(getSizeCard(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Refresh', exact: true })).toBeDisabled();
  expect(standIn.getRequests()).toEqual([]);
});

test('Home refreshes when the phone is back online', async ({ page, openApp, standIn }) => {
  await openApp({ scenario: 'free' });
  await expect(getSizeCard(page)).toBeVisible();
  await setOnline(page, false);
  await expect(page.getByText('Offline — showing cached data')).toBeVisible();
  await standIn.clearRequests();

  await setOnline(page, true);

  await expect.poll(() => standIn.getSqlRequests().length).toBeGreaterThan(0);
  await expect(page.getByText('Offline — showing cached data')).toBeHidden();
});

test('the first sample is a visible point', async ({ page, openApp }) => {
  await openApp({ scenario: 'free' });

  await expect(getSizeCard(page).locator('circle').last()).toBeVisible();
});

test('a new sample does not move the cards', async ({ page, openApp }) => {
  await openApp({ scenario: 'free' });
  await expect(page.getByRole('button', { name: /^API requests: \d/ })).toBeVisible();
  const lastHeading = page.getByRole('heading', { name: 'Largest tables' });
  const initialBox = await lastHeading.boundingBox();

  await page.getByRole('button', { name: 'Refresh', exact: true }).click();

  await expect(getSizeCard(page)).not.toContainText('First sample');
  expect(await lastHeading.boundingBox()).toEqual(initialBox);
});

test('dragging a card by its handle reorders the dashboard', async ({ page, openApp }) => {
  await openApp({ scenario: 'free' });
  await page.getByRole('button', { name: 'Arrange cards' }).click();
  const rows = page.getByRole('button', { name: /^(Database size|Cache hit ratio|Slow queries)$/ });
  await expect(rows).toHaveText([/Database size/, /Cache hit ratio/, /Slow queries/]);
  const source = (await page.getByTestId('drag-handle').nth(0).boundingBox())!;
  const target = (await page.getByTestId('drag-handle').nth(2).boundingBox())!;

  const touch = await startTouch(page, { x: source.x + 20, y: source.y + 20 });
  await touch.moveTo({ x: target.x + 20, y: target.y + 30 });
  await touch.release();

  await expect(rows).toHaveText([/Cache hit ratio/, /Slow queries/, /Database size/]);
});
