import { expect, test } from '../support/browser';

test('a widget for the database size shows the value and the snapshot time', async ({
  page,
  openApp,
  shop,
}) => {
  await openApp({ project: { name: shop.name }, path: '/widgets' });

  await page.getByRole('button', { name: 'New widget' }).click();
  await page.getByRole('radio', { name: 'Database size' }).click();
  await page.getByRole('button', { name: 'Save widget' }).click();

  await expect
    .poll(() =>
      page.evaluate(() => window.rowlightPreview.services.widgetStore.state.getState().document.widgets),
    )
    .toMatchObject([
      {
        title: 'Database size',
        content: {
          value: expect.stringMatching(/^\d/),
          unit: 'MB',
          footer: expect.stringMatching(/^shop · \d+:\d\d$/),
        },
      },
    ]);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

  test('a tap on a widget opens its chart', async ({ page, openApp }) => {
    await openApp();

    await page
      .getByRole('region', { name: 'Home screen' })
      .getByRole('img', { name: /^Database size/ })
      .first()
      .click();

    await expect(page.frameLocator('iframe').getByRole('heading', { name: 'Database size' })).toBeVisible();
  });
});
