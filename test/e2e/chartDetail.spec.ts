import { expect, test } from '../support/browser';
import { getChartPosition, goToChart, goToQueryChart } from '../support/chartDetailPage';
import { ORDERS_SQL, startLockChain, startQuery } from '../support/lockChain';
import { startTouch } from '../support/touch';

const FRUIT_SQL = "select * from (values ('apples', 30), ('pears', -10), ('plums', 20)) fruit (x, y)";

test.describe('scrubbing', () => {
  test.beforeEach(async ({ openApp, standIn }) => openApp({ project: await standIn.createProject() }));

  test('a hold shows the value under the finger', async ({ page }) => {
    await goToQueryChart(page, 'Fruit', FRUIT_SQL, {});

    await startTouch(page, await getChartPosition(page, 0.45));

    await expect(page.getByTestId('scrub-tooltip')).toHaveText('−10pears');
    await expect(page.getByTestId('scrub-overlay')).toHaveCSS('opacity', '1');
  });

  test('a sideways drag moves the tooltip from value to value', async ({ page }) => {
    await goToQueryChart(page, 'Fruit', FRUIT_SQL, {});
    const touch = await startTouch(page, await getChartPosition(page, 0.1));

    await touch.moveTo(await getChartPosition(page, 0.8));

    await expect(page.getByTestId('scrub-tooltip')).toHaveText('20plums');
  });

  test('lifting the finger hides the tooltip', async ({ page }) => {
    await goToQueryChart(page, 'Fruit', FRUIT_SQL, {});
    const touch = await startTouch(page, await getChartPosition(page, 0.45));
    await expect(page.getByTestId('scrub-overlay')).toHaveCSS('opacity', '1');

    await touch.release();

    await expect(page.getByTestId('scrub-overlay')).toHaveCSS('opacity', '0');
  });

  test('the tooltip stays on screen at both edges', async ({ page }) => {
    await goToQueryChart(
      page,
      'Squares',
      'select x, x * x * 1000000::int8 as y from generate_series(1, 50) x',
      { kind: 'line' },
    );
    const tooltip = page.getByTestId('scrub-tooltip');
    const touch = await startTouch(page, await getChartPosition(page, 0.5));

    await touch.moveTo(await getChartPosition(page, 0));
    await expect(tooltip).toHaveText('1,000,0001');
    await expect(tooltip).toBeInViewport({ ratio: 1 });

    await touch.moveTo(await getChartPosition(page, 1));
    await expect(tooltip).toHaveText('2,500,000,00050');
    await expect(tooltip).toBeInViewport({ ratio: 1 });
  });

  test('a vertical drag on the chart scrolls the screen', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 480 });
    await goToQueryChart(page, 'Fruit', FRUIT_SQL, {});
    const start = await getChartPosition(page, 0.5);
    const touch = await startTouch(page, start);

    await touch.moveTo({ x: start.x, y: start.y - 150 });

    await expect.poll(async () => (await getChartPosition(page, 0.5)).y).toBeLessThan(start.y - 80);
    await expect(page.getByTestId('scrub-overlay')).toHaveCSS('opacity', '0');
  });

  test('one spike among 20,160 samples is read at its true value', async ({ page }) => {
    await page.evaluate(async () => {
      const { sampleStore, stores } = await window.rowlightPreview!.getRuntime();
      const samples = Array.from({ length: 20_160 }, (_, index) => ({
        seriesId: 'slowQueries',
        takenAt: Date.now() - (20_160 - index) * 30_000,
        value: index === 10_080 ? 977 : index % 5,
      }));
      const connectionId = stores.connections.listRecords()[0]!.id;
      sampleStore.removeSeries(connectionId, 'slowQueries');
      sampleStore.appendSamples(connectionId, samples);
    });
    await goToChart(page, 'slowQueries');
    await page.getByRole('radio', { name: '7d' }).tap();
    await expect(page.getByLabel('Max: 977')).toBeVisible();
    const canvas = (await page.locator('canvas').boundingBox())!;

    await startTouch(page, { x: canvas.x + canvas.width / 2, y: canvas.y + 150 });

    await expect(page.getByTestId('scrub-tooltip')).toContainText('977');
  });
});

test.describe('a lock incident', () => {
  test('ending the root blocker lets the waiting queries finish', async ({ page, openApp, standIn }) => {
    const project = await standIn.createProject({ sql: ORDERS_SQL });
    const { migrationOutcome, apiOutcome } = await startLockChain(project);
    await openApp({ project });

    await page.getByRole('button', { name: /^Active connections/ }).tap();
    await expect(page.getByRole('button', { name: /Blocking|Blocked/ })).toHaveText([
      /reports · idle in transaction.*Blocking 2/,
      /migrations · waiting .* for reports/,
      /api · waiting .* for migrations/,
    ]);
    await page.getByRole('button', { name: 'End session of reports' }).tap();
    await page.getByRole('alertdialog').getByRole('button', { name: 'End session' }).tap();

    await expect(page.getByText('Session ended')).toBeVisible();
    await expect(page.getByText('Blocking 2')).toBeHidden();
    expect(await Promise.all([migrationOutcome, apiOutcome])).toEqual(['done', 'done']);
  });

  test('a query that holds an exclusive lock on the largest table is shown and cancelled', async ({
    page,
    openApp,
    standIn,
  }) => {
    const project = await standIn.createProject({ sql: ORDERS_SQL });
    const lockSql = 'LOCK TABLE orders IN ACCESS EXCLUSIVE MODE; SELECT pg_sleep(600)';
    await startQuery(project, await project.connect('migrations'), lockSql);
    const { outcome } = await startQuery(project, await project.connect('api'), 'SELECT * FROM orders');
    await openApp({ project });

    await page.getByRole('button', { name: /^Active connections: \d/ }).tap();
    await expect(page.getByText('Blocking 1')).toBeVisible();
    await page.getByRole('button', { name: 'Cancel query of migrations' }).tap();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel query' }).tap();

    await expect(page.getByText('Query cancelled')).toBeVisible();
    expect(await outcome).toBe('done');
  });
});

test('a table’s chart leads to its rows', async ({ page, openApp, standIn }) => {
  await openApp({ project: await standIn.createProject({ sql: ORDERS_SQL }) });
  await page.getByRole('button', { name: /^orders/ }).tap();

  await page.getByRole('button', { name: 'Browse rows' }).tap();

  await expect(page.getByRole('button', { name: 'Next page' })).toBeVisible();
});
