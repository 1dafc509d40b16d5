import type { Page } from '@playwright/test';

/** Taps the bucket, folders and file of a path, in turn. */
export async function openEntries(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByText(name, { exact: true }).filter({ visible: true }).last().tap();
  }
}
