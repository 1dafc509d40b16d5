import { captureScreen, expect, test } from '../support/screenshots';

test('a keystore that does not answer', async ({ page, openApp }) => {
  await page.addInitScript(() => {
    window.rowlightBeforeLaunch = services => services.secretStore.setLocked(true);
  });
  await openApp({ scenario: 'free' });

  await expect(page.getByText('Rowlight could not open its data')).toBeVisible();
  await captureScreen(page, 'launch-failed', { includesNarrow: true });
});

test('a record that cannot be read', async ({ page, openApp }) => {
  await page.addInitScript(() => {
    window.rowlightBeforeLaunch = services =>
      services.keyValueFile.contents.setString('savedQueries/app/corrupt', '{');
  });
  await openApp({ scenario: 'free' });

  await expect(page.getByText('1 saved item could not be opened')).toBeVisible();
  await captureScreen(page, 'launch-unreadable-record');
});
