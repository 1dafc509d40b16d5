import { swipeLeft } from '../support/accountActions';
import { expect, test } from '../support/browser';
import { getButton, getSqlInput, saveNewQuery } from '../support/queryActions';

const SESSIONS_SQL = 'create table sessions as select id from generate_series(1, 3) id';

test('a saved favourite is listed first and its result shows row count and duration', async ({
  page,
  openApp,
  standIn,
}) => {
  await openApp({ project: await standIn.createProject({ sql: SESSIONS_SQL }), path: '/queries' });
  await expect(page.getByText('Save your first query')).toBeVisible();
  await saveNewQuery(page, 'Signups today', 'select count(*) from sessions');
  await saveNewQuery(page, 'Newer query', 'select 1');

  await getButton(page, 'Add Signups today to favourites').click();
  const getTop = async (name: string) => (await getButton(page, name).boundingBox())!.y;
  await expect
    .poll(async () => (await getTop('Run Signups today')) < (await getTop('Run Newer query')))
    .toBe(true);

  await getButton(page, 'Run Signups today').click();
  await expect(page.getByText(/^1 row · [\d.]+ m?s$/)).toBeVisible();
});

test('a saved DELETE asks first, and cancelling sends nothing', async ({ page, openApp, standIn }) => {
  await openApp({ project: await standIn.createProject({ sql: SESSIONS_SQL }), path: '/queries' });
  await saveNewQuery(page, 'Purge', 'DELETE from sessions');

  await getButton(page, 'Run Purge').click();
  await expect(page.getByText('This changes data')).toBeVisible();
  await getButton(page, 'Cancel').click();

  await expect(page.getByText('This changes data')).toBeHidden();
  expect(standIn.getSqlRequests().filter(({ body }) => body.query.includes('DELETE'))).toEqual([]);
});

test('a swipe reveals Delete', async ({ page, openApp, standIn }) => {
  await openApp({ project: await standIn.createProject(), path: '/queries' });
  await saveNewQuery(page, 'Old query', 'select 1');

  await swipeLeft(page, getButton(page, /^Old query/));
  await getButton(page, 'Delete').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Save your first query')).toBeVisible();
});

test('typing continues at the caret after a straightened quote and a key of the row', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/queries/new' });
  await getSqlInput(page).fill('select ;');
  await page.keyboard.press('ArrowLeft');

  for (const character of '‘a’') {
    await page.keyboard.insertText(character);
  }
  await getButton(page, 'Insert as').click();
  await page.keyboard.type('b');

  await expect(getSqlInput(page)).toHaveValue("select 'a' as b;");
});

test('the highlighted text wraps onto as many lines as the input', async ({ page, openApp }) => {
  await openApp({ path: '/queries/new' });
  const wrappingLine = `select  '${'x'.repeat(
    70,
  )}', a-b, 😀 größe\tfrom t where created_at >= now() -- ${'note '.repeat(12)}\n`;

  await getSqlInput(page).fill(wrappingLine.repeat(10));

  const heights = await getSqlInput(page).evaluate(input => {
    const highlightedHeight = input.clientHeight;
    input.style.height = '0';
    return { highlightedHeight, inputHeight: input.scrollHeight };
  });
  expect(heights.inputHeight).toBe(heights.highlightedHeight);
});

test('a run with no answer shows "Timed out" after 30 seconds', async ({ page, openApp, standIn }) => {
  await page.clock.install();
  await openApp({ path: '/queries/new' });
  await standIn.addFault({ kind: 'hold', bodyIncludes: 'select 42' });
  await getSqlInput(page).fill('select 42');
  await getButton(page, 'Run').click();
  await expect
    .poll(() => standIn.getSqlRequests().some(({ body }) => body.query.includes('select 42')))
    .toBe(true);

  await page.clock.fastForward(30_000);

  await expect(page.getByText('Timed out')).toBeVisible();
});
