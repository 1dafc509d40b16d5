import type { Page } from '@playwright/test';

import type { ChartSettings } from '../../src/store/records/queryCharts';

/** Restarts the open app on a chart's deep link. */
export async function goToChart(page: Page, chartId: string): Promise<void> {
  const connectionId = await page.evaluate(
    async () => (await window.rowlightPreview!.getRuntime()).stores.connections.listRecords()[0]!.id,
  );
  await page.goto(`/connections/${connectionId}/charts/${chartId}`);
  await page.getByRole('button', { name: 'Back' }).waitFor({ timeout: 90_000 });
}

/** Saves `sql` as a chart of its columns x and y, and opens it. */
export async function goToQueryChart(
  page: Page,
  name: string,
  sql: string,
  settings: Partial<ChartSettings>,
) {
  const chartId = await page.evaluate(
    async input => {
      const { stores } = await window.rowlightPreview!.getRuntime();
      const record = {
        id: crypto.randomUUID(),
        connectionId: stores.connections.listRecords()[0]!.id,
        createdAt: Date.now(),
      };
      const lastRun = { lastRunAt: null, lastDurationMs: null, lastRowCount: null, lastError: null };
      stores.savedQueries.saveRecord({
        ...record,
        ...lastRun,
        name: input.name,
        sql: input.sql,
        isFavorite: false,
        updatedAt: 0,
      });
      const defaults = {
        kind: 'bar',
        xColumn: 'x',
        yColumn: 'y',
        title: '',
        prefix: '',
        suffix: '',
        divisor: 1,
        color: 'blue',
      } as const;
      stores.queryCharts.saveRecord({ ...record, ...defaults, ...input.settings, savedQueryId: record.id });
      return record.id;
    },
    { name, sql, settings },
  );
  await goToChart(page, chartId);
}

/** Waits until the chart is drawn, and returns the position at a fraction of its width. */
export async function getChartPosition(page: Page, widthFraction: number) {
  const chart = page.getByRole('img', { name: /^(Line|Bar) chart/ });
  await chart.locator('canvas').waitFor();
  const box = (await chart.boundingBox())!;
  return { x: box.x + box.width * widthFraction, y: box.y + box.height * 0.7 };
}
