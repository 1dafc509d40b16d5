import type { Page } from '@playwright/test';
import { test as browserTest } from './browser';

const OUTPUT_DIRECTORY = 'build/screenshots';
const PHONE_SIZE = { width: 390, height: 844 };
const NARROW_PHONE_SIZE = { width: 320, height: 640 };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
/** Long enough for layout, sheets and fades to finish. */
const SETTLE_DELAY_MS = 500;

export const test = browserTest.extend({
  shopCustomerCount: 2400,
  page: async ({ page }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await provide(page);
  },
});

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

/** Saves the current screen as `<name>-light.png` and `<name>-dark.png`, and on request 320 points wide. */
export async function captureScreen(
  page: Page,
  name: string,
  { includesNarrow = false } = {},
): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
  }
  if (includesNarrow) {
    await page.setViewportSize(NARROW_PHONE_SIZE);
    await saveScreenshot(page, `${name}-narrow`);
    await page.setViewportSize(PHONE_SIZE);
  }
}

export { expect } from './browser';
