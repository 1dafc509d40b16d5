import type { Page } from '@playwright/test';
import { TEST_TOKENS } from '../../dev/standIn/tokens';
import { addProject, dragBy, openSwitcher, submitCredentials, swipeLeft } from '../support/accountActions';
import { expect, test } from '../support/browser';

function readDevice(page: Page) {
  return page.evaluate(async () => {
    const { services, getRuntime } = window.rowlightPreview!;
    const { stores } = await getRuntime();
    return {
      labels: stores.connections.listRecords().map(connection => connection.label),
      queryNames: stores.savedQueries.listRecords().map(query => query.name),
      secretKeys: await services.secretStore.listKeys(),
    };
  });
}

/** Returns what the only placed widget draws: its own snapshot or, once that is gone, the fallback. */
function readPlacedWidget(page: Page) {
  return page.evaluate(() => {
    const { document } = window.rowlightPreview!.services.widgetStore.state.getState();
    return document?.widgets[0] ?? document?.fallback;
  });
}

async function saveQuery(page: Page, name: string) {
  await page.getByRole('button', { name: 'New query' }).first().click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('SQL', { exact: true }).fill('select 1');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

async function createDatabaseSizeWidget(page: Page) {
  await expect(page.getByText('Database size')).toBeVisible();
  for (const name of ['Dashboard options', 'Widgets', 'New widget']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await page.getByRole('radio', { name: 'Database size' }).click();
  for (const name of ['Save widget', 'Done', 'Back']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}

test('adding the first connection shows its metric cards on Home', async ({ page, openApp }) => {
  await openApp({ scenario: 'fresh' });

  await addProject(page, { label: 'Production', projectName: 'shop' });

  for (const title of [
    'Active connections',
    'Database size',
    'Cache hit ratio',
    'Slow queries',
    'Largest tables',
  ]) {
    await expect(page.getByText(title, { exact: true })).toBeVisible();
  }
  await expect(page.getByText('order_items')).toBeVisible();
});

test('a revoked token shows "Token rejected" and saves nothing', async ({ page, openApp }) => {
  await openApp({ scenario: 'fresh' });
  await page.getByRole('button', { name: 'Add project' }).click();

  await submitCredentials(page, { token: TEST_TOKENS.revoked });

  await expect(page.getByRole('alert')).toContainText('Token rejected');
  expect(await readDevice(page)).toMatchObject({ labels: [], secretKeys: ['storage-encryption-key'] });
});

test('a free user who adds a second project sees the Paywall', async ({ page, openApp }) => {
  await openApp({ scenario: 'free' });
  await openSwitcher(page);

  await page.getByRole('button', { name: 'Add project' }).click();

  await expect(page.getByRole('heading', { name: 'Rowlight Pro' })).toBeVisible();
  await expect(page.getByText('Subscribe to add another project.')).toBeVisible();
});

test('a project added from Settings opens on Home', async ({ page, openApp, standIn }) => {
  const project = await standIn.createProject({ name: 'second', sql: 'create table second_rows (id int)' });
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await addProject(page, { label: 'Second', projectName: project.name });

  await expect(page.getByText('second_rows')).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page, openApp }) => {
  await openApp({ scenario: 'free' });
  await openSwitcher(page);

  await dragBy(page, page.getByRole('heading', { name: 'Projects' }), { x: 0, y: 170 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('tapping outside a sheet closes it', async ({ page, openApp }) => {
  await openApp({ scenario: 'free' });
  await openSwitcher(page);
  await page.getByRole('button', { name: 'Close' }).click({ trial: true });

  await page.touchscreen.tap(195, 300);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('deleting a connection removes its queries, and its widget shows "Reconfigure"', async ({
  page,
  openApp,
  standIn,
}) => {
  const project = await standIn.createProject({ name: 'doomed' });
  await openApp({ project });
  await createDatabaseSizeWidget(page);
  await expect.poll(() => readPlacedWidget(page)).toMatchObject({ title: 'Database size', message: null });
  await page.getByRole('tab', { name: 'Queries' }).click();
  await saveQuery(page, 'First');
  await saveQuery(page, 'Second');
  expect((await readDevice(page)).queryNames).toEqual(['First', 'Second']);

  await openSwitcher(page);
  await swipeLeft(page, page.getByRole('radio', { name: /^doomed/ }));
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect.poll(() => readPlacedWidget(page)).toMatchObject({ message: { headline: 'Reconfigure' } });
  await expect
    .poll(() => readDevice(page))
    .toEqual({ labels: [], queryNames: [], secretKeys: ['storage-encryption-key'] });
});
