import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getSqlInput(page: Page) {
  return page.getByLabel('SQL', { exact: true });
}

export async function runEditorSql(page: Page, sql: string): Promise<void> {
  await getSqlInput(page).fill(sql);
  await getButton(page, 'Run').click();
}

export async function saveNewQuery(page: Page, name: string, sql: string): Promise<void> {
  await getButton(page, 'New query').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getSqlInput(page).fill(sql);
  await getButton(page, 'Save').click();
  await page.getByText('Saved', { exact: true }).waitFor();
  await getButton(page, 'Back').click();
}
