import { screen, waitFor } from '@testing-library/react-native';
import { connectProject } from '../../../dev/scenarios/connectProject';
import { getActiveConnection } from '../../../src/domain/connections/connections';
import { createChartLink } from '../../../src/domain/links';
import { removeQueryChart } from '../../../src/domain/queryCharts/removeQueryChart';
import { findButton } from '../../support/findButton';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import { openLink } from '../../support/systemEvents';
import { addTicketWidget, getDocument, TICKETS_SQL } from './support';

const standIn = setUpStandIn();
let project;
let otherProject;

beforeAll(async () => {
  project = await standIn.createProject({ sql: TICKETS_SQL });
  otherProject = await standIn.createProject();
});

const renderWidgets = options => renderApp({ standIn, project, path: 'widgets', ...options });
const listTitles = app => getDocument(app).widgets.map(({ title }) => title);
const connectOtherProject = ({ runtime }) =>
  connectProject(runtime, { projectName: otherProject.name, label: 'Blog' });

test('saving a widget publishes it and explains how to place it', async () => {
  const app = await renderWidgets();

  await app.user.press(await findButton('New widget'));
  await app.user.press(await screen.findByRole('radio', { name: 'Database size' }));
  await app.user.press(await findButton('Save widget'));

  expect(await screen.findByText('How to place it')).toBeOnTheScreen();
  expect(listTitles(app)).toEqual(['Database size']);
});

test('where the launcher allows it, Add to home screen requests the chosen size', async () => {
  const { user, services } = await renderWidgets({
    prepare: device => device.services.widgetStore.state.setState({ isPinSupported: true }),
  });

  await user.press(await findButton('New widget'));
  await user.press(await screen.findByRole('radio', { name: 'Small' }));
  await user.press(await findButton('Save widget'));
  await user.press(await findButton('Add to home screen'));

  expect(services.widgetStore.state.getState().pinRequests).toEqual([
    { widgetId: getDocument({ services }).widgets[0].id, size: 'small' },
  ]);
});

test('an edited widget keeps the id that placed widgets know', async () => {
  const app = await renderWidgets({ prepare: addTicketWidget });
  const [{ id }] = getDocument(app).widgets;

  await app.user.press(await findButton('Edit Open tickets'));
  await app.user.press(await screen.findByRole('radio', { name: 'Database size' }));
  await app.user.press(await findButton('Save widget'));

  await waitFor(() => expect(getDocument(app).widgets).toMatchObject([{ id, title: 'Database size' }]));
});

test('deleting a widget takes it out of the document', async () => {
  const app = await renderWidgets({ prepare: addTicketWidget });

  await app.user.press(await findButton('More for Open tickets'));
  await app.user.press(await findButton('Delete widget'));
  await app.user.press(await findButton('Delete'));

  await waitFor(() => expect(listTitles(app)).toEqual([]));
});

test('the list shows Reconfigure for a widget whose chart was removed', async () => {
  await renderWidgets({
    prepare: async device => removeQueryChart(device.runtime, (await addTicketWidget(device)).sourceId),
  });

  expect(await screen.findByText('Reconfigure')).toBeOnTheScreen();
});

test('the list says when background refresh is off', async () => {
  await renderWidgets({
    prepare: async device => {
      await addTicketWidget(device);
      device.services.backgroundScheduler.state.setState({ isAvailable: false });
    },
  });

  expect(await screen.findByText('Background refresh is off')).toBeOnTheScreen();
});

test('for a free user, New widget opens the Paywall', async () => {
  const { user } = await renderWidgets({ isSubscribed: false });

  await user.press(await findButton('New widget'));

  expect(await findButton('Subscribe')).toBeOnTheScreen();
});

test('a widget’s link switches to its connection from a cold start', async () => {
  const { runtime, connection } = await renderWidgets({
    prepare: connectOtherProject,
    path: device => `connections/${device.connection.id}/charts/dbSize`,
  });

  expect(await screen.findByRole('heading', { name: 'Database size' })).toBeOnTheScreen();
  expect(getActiveConnection(runtime).id).toBe(connection.id);
});

test('a widget’s link switches to its connection while the app is open', async () => {
  const { runtime, connection } = await renderWidgets({ prepare: connectOtherProject });
  await findButton('New widget');

  await openLink(createChartLink(connection.id, 'dbSize'));

  expect(await screen.findByRole('heading', { name: 'Database size' })).toBeOnTheScreen();
  expect(getActiveConnection(runtime).id).toBe(connection.id);
});

test('a link does not let a free user switch connection', async () => {
  const { runtime, connection } = await renderWidgets({ prepare: connectOtherProject, isSubscribed: false });
  await findButton('New widget');

  await openLink(createChartLink(connection.id, 'dbSize'));

  expect(getActiveConnection(runtime).label).toBe('Blog');
});

test('a link’s query string does not reach the screen', async () => {
  const { runtime } = await renderWidgets({ prepare: addTicketWidget });
  await findButton('New widget');
  const [query] = runtime.stores.savedQueries.listRecords();

  await openLink(`rowlight://queries/new?queryId=${query.id}&shouldRun=true`);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});
