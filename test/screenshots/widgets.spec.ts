import { captureScreen, expect, test } from '../support/screenshots';

async function updateStores(page, update) {
  await page.evaluate(`window.rowlightPreview.getRuntime().then(({ stores }) => (${update})(stores))`);
}

test('the list, its menu and its states', async ({ page, openApp }) => {
  await openApp({ path: '/widgets' });
  await captureScreen(page, 'widgets-list', { includesNarrow: true });

  await updateStores(page, stores => {
    stores.queryCharts.removeRecords();
    stores.connections.updateRecord(stores.connections.listRecords()[0].id, { status: 'unauthorized' });
  });
  await captureScreen(page, 'widgets-reconfigure-and-stale');

  await updateStores(page, stores => {
    stores.entitlement.removeRecords();
    stores.connections.updateRecord(stores.connections.listRecords()[0].id, { status: 'ok' });
  });
  await captureScreen(page, 'widgets-locked');

  await page.getByRole('button', { name: 'More for Database size' }).click();
  await captureScreen(page, 'widgets-menu');
});

test('the empty list', async ({ page, openApp }) => {
  await openApp({ path: '/widgets' });
  await updateStores(page, stores => stores.widgets.removeRecords());
  await captureScreen(page, 'widgets-empty', { includesNarrow: true });
});

test('setup and placement', async ({ page, openApp }) => {
  await openApp({ path: '/widgets' });
  await page.evaluate(() => {
    window.rowlightPreview.services.widgetStore.state.setState({ isPinSupported: true });
    window.rowlightPreview.services.backgroundScheduler.state.setState({ isAvailable: false });
  });

  await page.getByRole('button', { name: 'New widget' }).click();
  await page.getByRole('radio', { name: 'Signups per day' }).click();
  await captureScreen(page, 'widget-setup-medium', { includesNarrow: true });

  await page.getByRole('radio', { name: 'Small' }).click();
  await page.getByRole('radio', { name: 'Active connections' }).click();
  await captureScreen(page, 'widget-setup-small');

  await page.getByRole('button', { name: 'Save widget' }).click();
  await expect(page.getByRole('button', { name: 'Add to home screen' })).toBeVisible();
  await captureScreen(page, 'widget-placement', { includesNarrow: true });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 1100 }, isMobile: false, deviceScaleFactor: 1 });

  test('the preview panel', async ({ page, openApp }) => {
    await openApp();
    await captureScreen(page, 'preview-panel');
  });
});
