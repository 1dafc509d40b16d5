import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser';
import type { TestProject } from '../support/standIn';
import { openEntries } from '../support/storageScreens';

let project: TestProject;

test.beforeAll(async ({ standIn }) => {
  project = await standIn.createShopProject({ name: 'uploads', hasFiles: true });
  await project.createBucket({
    name: 'large',
    objects: Array.from({ length: 1001 }, (_, index) => ({ key: `file-${1000 + index}.txt`, content: '' })),
  });
  await project.createBucket({ name: 'damaged', objects: [{ key: 'photo.png', content: 'not an image' }] });
});

test.beforeEach(({ openApp }) => openApp({ project, path: '/storage' }));

async function getImageWidth(page: Page): Promise<number> {
  return (await page.getByAltText('banner.png').boundingBox())!.width;
}

test('a PNG renders', async ({ page }) => {
  await openEntries(page, 'product-images', 'banner.png');

  await expect(page.getByAltText('banner.png')).toHaveJSProperty('naturalWidth', 1200);
});

test('a 12 MB zip shows metadata only and is never requested', async ({ page, standIn }) => {
  await openEntries(page, 'product-images', 'raw-photos.zip');

  await expect(page.getByText('Too large to open')).toBeVisible();
  await expect(page.getByText('application/zip')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(JSON.stringify(standIn.getRequests())).not.toContain('raw-photos');
});

test('a damaged image says that it cannot be shown', async ({ page }) => {
  await openEntries(page, 'damaged', 'photo.png');

  await expect(page.getByText('This image cannot be shown')).toBeVisible();
});

test('a pinch enlarges the image', async ({ page }) => {
  await openEntries(page, 'product-images', 'banner.png');
  await expect(page.getByText('1,200 × 675 px')).toBeVisible();
  const fittedWidth = await getImageWidth(page);
  const session = await page.context().newCDPSession(page);

  for (let distance = 20; distance <= 140; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: 195 - distance, y: 400 },
        { id: 1, x: 195 + distance, y: 400 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getImageWidth(page)).toBeGreaterThan(fittedWidth * 2);
});

test('scrolling reaches the last of 1,001 files', async ({ page }) => {
  await openEntries(page, 'large');

  await expect(async () => {
    await page.getByText(/^[\d,]+ items/).scrollIntoViewIfNeeded({ timeout: 1000 });
    await expect(page.getByText('file-2000.txt')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a large folder mounts only the rows near the screen', async ({ page }) => {
  await openEntries(page, 'large');
  await expect(page.getByText('file-1000.txt')).toBeVisible();

  expect(await page.getByText(/^file-\d+\.txt$/).count()).toBeLessThan(40);
});

test('search finds a file beyond the loaded pages', async ({ page }) => {
  await openEntries(page, 'large');

  await page.getByRole('button', { name: 'Search' }).tap();
  await page.getByRole('searchbox').fill('file-1999');

  await expect(page.getByText('file-1999.txt')).toBeVisible();
});

test('sorting a large folder asks the server for the new order', async ({ page }) => {
  await openEntries(page, 'large');

  await page.getByRole('button', { name: 'Sort and refresh' }).tap();
  await page.getByRole('radio', { name: 'Name, Z to A' }).tap();

  await expect(page.getByText('file-2000.txt')).toBeInViewport();
});
