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

test('a new value does not move the layout', async ({ page, openApp, standIn }) => {
  const project = await standIn.createProject();
  await openApp({ scenario: 'free', project });
  await expect(page.getByRole('button', { name: /^API requests: \d/ })).toBeVisible();
  const tablesHeading = page.getByRole('heading', { name: 'Largest tables' });
  const initialHeadingBox = await tablesHeading.boundingBox();
  const initialTrendBox = await getSizeCard(page).getByText('First sample').boundingBox();
  await project.query('create table events as select generate_series(1, 50000)');

  await page.getByRole('button', { name: 'Refresh', exact: true }).click();

  const trend = getSizeCard(page).getByText(/MB in \d/);
  await expect(trend).toBeVisible();
  await getSizeCard(page).evaluate(card =>
    Promise.all(card.getAnimations({ subtree: true }).map(animation => animation.finished)),
  );
  expect((await trend.boundingBox())?.y).toBe(initialTrendBox?.y);
  expect(await tablesHeading.boundingBox()).toEqual(initialHeadingBox);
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
