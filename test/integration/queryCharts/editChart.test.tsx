import { act, screen } from '@testing-library/react-native';

import { listQueryCharts } from '../../../src/domain/queryCharts/listQueryCharts';
import { promoteQuery } from '../../support/queryCharts';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const standIn = setUpStandIn();
let project: TestProject;

beforeAll(async () => {
  project = await standIn.createProject();
});

/** Opens Chart Detail for a number chart of 1250 cents, whose query is then changed to `editedSql`. */
async function openChart(editedSql?: string) {
  let promoted: Awaited<ReturnType<typeof promoteQuery>>;
  const app = await renderApp({
    standIn,
    project,
    async prepare(device) {
      promoted = await promoteQuery(device, 'select 1250 as cents, 3 as sales', { name: 'Revenue' });
      device.runtime.stores.savedQueries.updateRecord(promoted.query.id, {
        sql: editedSql ?? promoted.query.sql,
      });
    },
    path: ({ connection }) => `connections/${connection.id}/charts/${promoted.record.id}`,
  });
  const press = async (name: string, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }));
  const getChart = () => listQueryCharts(app.runtime, app.connection.id)[0];
  return { ...app, press, getChart };
}

test('saving repairs a chart whose column was renamed', async () => {
  const { press, getChart } = await openChart('select 99 as revenue');
  await press('Edit chart');
  await screen.findByRole('radio', { name: 'Value: revenue', checked: true });

  await press('Save changes');

  expect(getChart()).toMatchObject({ value: 99, problem: null });
});

test('picking another column warns that the history restarts', async () => {
  const { press } = await openChart();
  await press('Edit chart');

  await press('Value: sales', 'radio');

  expect(screen.getByText('A different column starts a new history.')).toBeOnTheScreen();
});

test('units can be changed offline', async () => {
  const { press, user, services, getChart } = await openChart();
  await screen.findByRole('button', { name: 'Edit chart' });
  await act(() => services.networkStatus.setOnline(false));
  await press('Edit chart');
  await press('Title, units and colour');

  await user.type(screen.getByLabelText('Divide by'), '100');
  await press('Save changes');

  expect(getChart()?.value).toBe(12.5);
});
