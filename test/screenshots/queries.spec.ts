import { PROJECT_STATUSES } from '../../dev/standIn/types';
import { setOnline } from '../support/browser';
import { getButton, getSqlInput, runEditorSql, saveNewQuery } from '../support/queryActions';
import { captureScreen, expect, test } from '../support/screenshots';

const LONG_NAME = 'Customers who ordered twice and never came back this quarter';
const LONG_SQL = `-- Revenue by customer, with a comment that is long enough to wrap at the edge
select c.id, o.status, '😀 größe' as note, count(*) as orders, sum(o.total) as revenue, max(o.created_at) as last_order_at
from customers c
join orders o on o.customer_id = c.id
cross join generate_series(1, 20) n
where o.status <> 'cancelled'
group by c.id, o.status, n
order by revenue desc
`;

test('Queries list', async ({ page, openApp }) => {
  await openApp({ path: '/queries' });
  await expect(page.getByText('Favourites')).toBeVisible();
  await captureScreen(page, 'queries');

  await saveNewQuery(page, LONG_NAME, 'select * from lapsed_customers');
  await getButton(page, `Run ${LONG_NAME}`).click();
  await expect(page.getByText('Line 1')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'New query').click();
  await getSqlInput(page).fill('select 1');
  await getButton(page, 'Back').click();
  await setOnline(page, false);
  await captureScreen(page, 'queries-offline-draft-error', { includesNarrow: true });

  await getButton(page, /^Revenue today/).click({ delay: 800 });
  await captureScreen(page, 'queries-menu');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'queries-delete');
  await getButton(page, 'Cancel').click();

  await page.getByLabel('Search queries').fill('invoices');
  await captureScreen(page, 'queries-no-match');
});

test('Empty list, import and the free editor', async ({ page, openApp, standIn }) => {
  await openApp({ scenario: 'free', path: '/queries' });
  await expect(page.getByText('Save your first query')).toBeVisible();
  await captureScreen(page, 'queries-empty');

  await getButton(page, 'New query').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'query-editor-locked-invalid', { includesNarrow: true });
  await getButton(page, 'Back').click();

  await standIn.addFault({
    kind: 'missingPermission',
    permission: 'snippets_read',
    pathIncludes: '/snippets',
    count: 1,
  });
  await getButton(page, 'Import snippets').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'queries-import-forbidden');

  await standIn.addFault({
    kind: 'rateLimited',
    retryAfterSeconds: 60,
    pathIncludes: '/snippets/',
    count: 1,
  });
  await getButton(page, 'Try again').click();
  await expect(page.getByText(/request limit/)).toBeVisible();
  await captureScreen(page, 'queries-import-waiting');

  await getButton(page, 'Stop').click();
  await getButton(page, 'Import snippets').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'queries-import-done');
});

test('Query Editor results', async ({ page, openApp }) => {
  await openApp({ path: '/queries' });
  await getButton(page, 'Run Signups per day').click();
  await expect(getButton(page, 'Share')).toBeVisible();
  await captureScreen(page, 'query-editor-result', { includesNarrow: true });

  await page.getByLabel('Name', { exact: true }).fill(LONG_NAME);
  await getSqlInput(page).fill(LONG_SQL);
  await captureScreen(page, 'query-editor-editing', { includesNarrow: true });

  await getButton(page, 'Run').click();
  await expect(page.getByText('truncated')).toBeVisible();
  await captureScreen(page, 'query-editor-truncated');
  await getButton(page, 'Share').click();
  await captureScreen(page, 'query-editor-share-partial');
  await getButton(page, 'Cancel').click();

  await runEditorSql(page, 'select id, status from orders where false');
  await expect(page.getByText('No rows')).toBeVisible();
  await captureScreen(page, 'query-editor-no-rows');
});

test('Query Editor runs', async ({ page, openApp, standIn, shop }) => {
  await openApp({ path: '/queries/new' });
  await expect(page.getByText('Results appear here')).toBeVisible();
  await captureScreen(page, 'query-editor-new');

  await runEditorSql(page, 'select id,\n  statu\nfrom orders');
  await expect(page.getByText('Line 2')).toBeVisible();
  await captureScreen(page, 'query-editor-error', { includesNarrow: true });

  await runEditorSql(page, "begin;\nupdate orders set status = 'shipped'\nwhere id = 0;");
  await captureScreen(page, 'query-editor-confirmation', { includesNarrow: true });
  await standIn.addFault({ kind: 'hold', bodyIncludes: 'update orders', count: 1 });
  await getButton(page, 'Run anyway').click();
  await captureScreen(page, 'query-editor-running');
  await getButton(page, 'Stop').click();
  await captureScreen(page, 'query-editor-outcome-unknown');

  await runEditorSql(page, "update orders set status = 'shipped'\nwhere id = 0;");
  await getButton(page, 'Run anyway').click();
  await expect(page.getByText('Done')).toBeVisible();
  await captureScreen(page, 'query-editor-done');

  await standIn.setProjectStatus(shop.ref, PROJECT_STATUSES.paused);
  await runEditorSql(page, 'select 1');
  await expect(getButton(page, 'Run')).toBeDisabled();
  await captureScreen(page, 'query-editor-paused');
});
