import { TEST_TOKENS } from '../../dev/standIn/tokens';
import { PROJECT_STATUSES } from '../../dev/standIn/types';
import { setOnline } from '../support/browser';
import { captureScreen, expect, test } from '../support/screenshots';
import type { TestProject } from '../support/standIn';
import { openEntries } from '../support/storageScreens';

const LONG_NAME = 'Quarterly inventory reconciliation for the northern warehouse (final, revised) 2026.pdf';

let project: TestProject;

test.beforeAll(async ({ standIn }) => {
  project = await standIn.createShopProject({ name: 'storefront', customerCount: 1000, hasFiles: true });
  await project.createBucket({
    name: 'uploads-from-customers-awaiting-moderation',
    objects: [
      { key: LONG_NAME, content: '%PDF', contentType: 'application/pdf' },
      { key: 'damaged.png', content: 'not an image', contentType: 'image/png' },
      { key: 'latin1.csv', content: Buffer.from('name\ncafé au lait', 'latin1') },
      { key: 'stock.csv', content: 'Stock report;;\n\nItem;Price;Count\nMug;13,99;40\nTote;17,25;\n' },
    ],
  });
});

test.beforeEach(async ({ openApp, page }) => {
  await openApp({ project, path: '/storage' });
  await expect(page.getByText('product-images')).toBeVisible();
});

test('buckets and folders', async ({ page, standIn }) => {
  await captureScreen(page, 'storage-buckets', { includesNarrow: true });
  await standIn.addFault({ kind: 'hold', pathIncludes: '/storage/', count: 1 });
  await openEntries(page, 'product-images');
  await captureScreen(page, 'storage-folder-loading');
  await standIn.releaseHeldRequests();
  await expect(page.getByText('banner.png')).toBeVisible();
  await captureScreen(page, 'storage-folder');
  await page.getByRole('button', { name: 'Sort and refresh' }).tap();
  await captureScreen(page, 'storage-sort');
  await page.getByRole('radio', { name: 'Newest first' }).tap();
  await openEntries(page, 'spring');
  await expect(page.getByText('originals')).toBeVisible();
  await captureScreen(page, 'storage-subfolder', { includesNarrow: true });
  await setOnline(page, false);
  await captureScreen(page, 'storage-offline');
});

test('empty bucket and search', async ({ page }) => {
  await openEntries(page, 'avatars');
  await expect(page.getByText('This bucket is empty')).toBeVisible();
  await captureScreen(page, 'storage-empty-bucket');
  await page.getByRole('button', { name: 'Back' }).tap();
  await openEntries(page, 'receipts');
  await page.getByRole('button', { name: 'Search' }).tap();
  await page.getByRole('searchbox').fill('receipt-399');
  await expect(page.getByText('receipt-3990.txt')).toBeVisible();
  await captureScreen(page, 'storage-search');
});

test('previews', async ({ page }) => {
  await openEntries(page, 'product-images');
  for (const [name, fileName, expectedText] of [
    ['image', 'banner.png', '1,200 × 675 px'],
    ['csv', 'catalogue.csv', '48 rows'],
    ['json', 'manifest.json', '"collection"'],
    ['text', 'readme.txt', 'Product images'],
    ['too-large', 'raw-photos.zip', 'Too large to open'],
  ]) {
    await openEntries(page, fileName);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `storage-${name}`, { includesNarrow: name === 'too-large' });
    await page.getByRole('button', { name: 'Back' }).tap();
  }
});

test('partial preview, sharing and details', async ({ page, standIn }) => {
  await openEntries(page, 'exports', 'orders.csv');
  await expect(page.getByText('Partial')).toBeVisible();
  await standIn.addFault({ kind: 'hold', pathIncludes: 'orders.csv' });
  await page.getByRole('button', { name: 'Share' }).tap();
  await captureScreen(page, 'storage-partial-sharing', { includesNarrow: true });
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await page.getByRole('button', { name: 'Details' }).tap();
  await captureScreen(page, 'storage-details');
});

test('unusual files', async ({ page }) => {
  await openEntries(page, 'uploads-from-customers-awaiting-moderation');
  await expect(page.getByText('stock.csv')).toBeVisible();
  await captureScreen(page, 'storage-long-names', { includesNarrow: true });
  for (const [name, fileName, expectedText] of [
    ['unsupported', LONG_NAME, 'No preview for this type'],
    ['corrupt-image', 'damaged.png', 'This image cannot be shown'],
    ['not-utf8', 'latin1.csv', 'Not UTF-8 text'],
    ['csv-title', 'stock.csv', 'Stock report'],
  ]) {
    await openEntries(page, fileName);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `storage-${name}`);
    await page.getByRole('button', { name: 'Back' }).tap();
  }
});

test('failures', async ({ page, standIn }) => {
  await standIn.addFault({ kind: 'malformedJson', pathIncludes: '/storage/', count: 1 });
  await openEntries(page, 'exports');
  await expect(page.getByText('Could not load files')).toBeVisible();
  await captureScreen(page, 'storage-error');

  await standIn.rotateKeys(project.ref);
  await page.evaluate(async token => {
    const { services, stores } = await window.rowlightPreview!.getRuntime();
    await services.secretStore.setSecret(stores.connections.listRecords()[0].tokenKey, token);
  }, TEST_TOKENS.noKeySecrets);
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByText('Storage needs the project’s key')).toBeVisible();
  await captureScreen(page, 'storage-no-key');

  await standIn.setProjectStatus(project.ref, PROJECT_STATUSES.paused);
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByText('This loads when the project resumes.')).toBeVisible();
  await captureScreen(page, 'storage-paused');
});
