import { act, screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/duration';
import { getChartPath, openChart, openQueryChart } from '../../support/chartDetail';
import { layOutChart } from '../../support/interactiveChart';
import { launchApp, renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';

const standIn = setUpStandIn();
let project;
beforeAll(async () => {
  project = await standIn.createProject();
});

/** Opens the slow query chart offline, so that it has only the given `[ageMs, value]` samples. */
function openWithSamples(...samples) {
  return openChart('slowQueries', {
    standIn,
    project,
    prepare: ({ runtime, connection, services }) => {
      services.networkStatus.setOnline(false);
      runtime.sampleStore.appendSamples(
        connection.id,
        samples.map(([ageMs, value]) => ({ seriesId: 'slowQueries', takenAt: Date.now() - ageMs, value })),
      );
    },
  });
}

describe('ranges', () => {
  test('a chart with older samples opens on 24h', async () => {
    await openWithSamples([5 * HOUR_MS, 9], [MINUTE_MS, 2]);

    expect(await screen.findByRole('radio', { name: '24h' })).toBeChecked();
  });

  test('a chart with only recent samples opens on 1h', async () => {
    await openWithSamples([MINUTE_MS, 2]);

    expect(await screen.findByRole('radio', { name: '1h' })).toBeChecked();
  });

  test('the statistics follow the range', async () => {
    const { user } = await openWithSamples([3 * DAY_MS, 40], [5 * HOUR_MS, 9], [MINUTE_MS, 2]);
    expect(await screen.findByLabelText('Max: 9')).toBeOnTheScreen();

    await user.press(screen.getByRole('radio', { name: '7d' }));

    expect(screen.getByLabelText('Max: 40')).toBeOnTheScreen();
  });

  test('a range without samples says so', async () => {
    const { user } = await openWithSamples([5 * HOUR_MS, 9]);

    await user.press(await screen.findByRole('radio', { name: '1h' }));

    expect(screen.getByText('No samples in the last hour')).toBeOnTheScreen();
  });

  test('a sparse range explains sampling and offers a widget', async () => {
    await openWithSamples([MINUTE_MS, 2]);

    expect(await screen.findByText('Few samples in this range')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set up a widget' })).toBeOnTheScreen();
  });

  test('background samples every 15 minutes are not sparse', async () => {
    await openWithSamples([46 * MINUTE_MS, 1], [31 * MINUTE_MS, 1], [16 * MINUTE_MS, 1], [MINUTE_MS, 1]);
    await layOutChart();

    expect(screen.queryByText('Few samples in this range')).toBeNull();
  });
});

test('a new sample updates the open chart', async () => {
  const { runtime, connection } = await openWithSamples([MINUTE_MS, 2]);
  await layOutChart();

  await act(() =>
    runtime.sampleStore.appendSamples(connection.id, [
      { seriesId: 'slowQueries', takenAt: Date.now(), value: 7 },
    ]),
  );

  expect(screen.getByLabelText('Change: +5')).toBeOnTheScreen();
});

test('the choice of bars survives a restart', async () => {
  const { user, services, connection } = await openWithSamples([MINUTE_MS, 2]);
  await user.press(await screen.findByRole('button', { name: 'Show as bars' }));

  await launchApp(services, getChartPath(connection.id, 'slowQueries'));

  expect(await screen.findByRole('img', { name: /^Bar chart/ })).toBeOnTheScreen();
});

test('offline, the cached chart shows under the banner and Refresh is disabled', async () => {
  await openWithSamples([MINUTE_MS, 2]);

  expect(await layOutChart()).toBeOnTheScreen();
  expect(screen.getByText('Offline — showing cached data')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Refresh' })).toBeDisabled();
});

describe('deep links', () => {
  test('a free user sees the lock, and no insight is requested', async () => {
    await openChart('activeConnections', { standIn, project, isSubscribed: false });

    expect(await screen.findByText('Charts need Rowlight Pro')).toBeOnTheScreen();
    expect(standIn.getSqlRequests().filter(({ body }) => body.query.includes('pg_blocking_pids'))).toEqual(
      [],
    );
  });

  test.each(['deleted-chart', 'constructor', 'tableRows.public.missing'])(
    'the unknown chart id %s is explained',
    async chartId => {
      await openChart(chartId, { standIn, project });

      expect(await screen.findByText('Chart not found')).toBeOnTheScreen();
    },
  );

  test('an unknown connection leads back to Home', async () => {
    const { user } = await renderApp({
      standIn,
      project,
      path: getChartPath('deleted-connection', 'dbSize'),
    });

    await user.press(await screen.findByRole('button', { name: 'Go to Home' }));

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('query charts', () => {
  const SALES_SQL = 'select * from (values (1, 30), (2, 10)) sales (x, y)';

  test('a screen reader hears a summary in place of the plot', async () => {
    await openQueryChart('bar', SALES_SQL, { standIn, project });

    expect(await layOutChart()).toHaveAccessibleName(
      'Bar chart. Sales: 10 at 2. Down 20. Lowest 10, highest 30.',
    );
  });

  test('a bar chart has no range control', async () => {
    await openQueryChart('bar', SALES_SQL, { standIn, project });
    await layOutChart();

    expect(screen.queryByRole('radio', { name: '24h' })).toBeNull();
  });

  test('a number chart has the ranges', async () => {
    await openQueryChart('number', 'select 5 as y', { standIn, project });

    expect(await screen.findByRole('radio', { name: '24h' })).toBeOnTheScreen();
  });

  test('an empty result has an empty state', async () => {
    await openQueryChart('line', `${SALES_SQL} where false`, { standIn, project });

    expect(await screen.findByText('Nothing to chart yet')).toBeOnTheScreen();
  });

  test('a truncated result has the badge', async () => {
    await openQueryChart('bar', 'select x, x as y from generate_series(1, 1001) x', { standIn, project });

    expect(await screen.findByText('truncated')).toBeOnTheScreen();
  });

  test('Open query shows the chart’s SQL in the editor', async () => {
    const { user } = await openQueryChart('bar', SALES_SQL, { standIn, project });

    await user.press(await screen.findByRole('button', { name: 'Open query' }));

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sales');
  });

  test('removing the chart returns to Home and keeps its query', async () => {
    const { user, runtime } = await openQueryChart('bar', SALES_SQL, { standIn, project });

    await user.press(await screen.findByRole('button', { name: 'Remove chart' }));
    await user.press(screen.getByRole('button', { name: 'Remove' }));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(runtime.stores.queryCharts.listRecords()).toEqual([]);
    expect(runtime.stores.savedQueries.listRecords()).toHaveLength(1);
  });
});
