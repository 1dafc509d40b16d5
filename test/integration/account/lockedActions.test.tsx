import { screen } from '@testing-library/react-native';
import { connectProject } from '../../../dev/scenarios/connectProject';
import { activateConnection } from '../../../src/domain/connections/connections';
import { createSavedQuery } from '../../../src/domain/queries/savedQueries';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const SAVED_SQL = `select 'query ' || 'result' as answer`;

const standIn = setUpStandIn();
let project: TestProject;
beforeAll(async () => {
  project = await standIn.createProject({ name: 'shop', sql: 'create table notes (id int primary key)' });
  await project.createBucket({
    name: 'files',
    objects: [{ key: 'note.txt', content: 'file text', contentType: 'text/plain' }],
  });
  await standIn.createProject({ name: 'blog' });
});

interface LockedAction {
  name: string;
  path?: string;
  /** The buttons that lead to the action, in order. */
  buttons: (string | RegExp)[];
  expectedReason: string;
  /** Text that appears once the action has resumed. */
  expectedText: string;
}

const LOCKED_ACTIONS: LockedAction[] = [
  {
    name: 'adding a project',
    buttons: [/^Switch project/, 'Add project'],
    expectedReason: 'add another project',
    expectedText: 'Connect a project',
  },
  {
    name: 'opening a chart',
    buttons: [/^Database size/],
    expectedReason: 'open and make charts',
    expectedText: '24h',
  },
  {
    name: 'adding a chart',
    buttons: ['Add chart'],
    expectedReason: 'open and make charts',
    expectedText: 'Add chart',
  },
  {
    name: 'charting a table',
    path: 'tables/public/notes',
    buttons: ['Chart this table'],
    expectedReason: 'open and make charts',
    expectedText: 'Add chart',
  },
  {
    name: 'opening widgets from Home',
    buttons: ['Dashboard options', 'Widgets'],
    expectedReason: 'use widgets',
    expectedText: 'New widget',
  },
  {
    name: 'opening widgets from Settings',
    path: 'settings',
    buttons: [/Widgets/],
    expectedReason: 'use widgets',
    expectedText: 'New widget',
  },
  {
    name: 'running a saved query',
    path: 'queries',
    buttons: ['Run Answer'],
    expectedReason: 'run this query',
    expectedText: 'query result',
  },
  {
    name: 'running from the editor',
    path: 'queries',
    buttons: [/Answer.*Not run/, 'Run'],
    expectedReason: 'run this query',
    expectedText: 'query result',
  },
  {
    name: 'previewing a file',
    path: 'storage',
    buttons: [/^files,/, /^note\.txt,/],
    expectedReason: 'open this file',
    expectedText: 'file text',
  },
];

async function attemptAction({ path, buttons }: Pick<LockedAction, 'path' | 'buttons'>) {
  await renderApp({
    standIn,
    project,
    path,
    isSubscribed: false,
    prepare: ({ runtime, connection }) =>
      createSavedQuery(runtime, connection.id, { name: 'Answer', sql: SAVED_SQL }),
  });
  for (const name of buttons) {
    await pressControl(name);
  }
}

test.each(LOCKED_ACTIONS)('$name opens the Paywall, and a purchase resumes it', async action => {
  await attemptAction(action);
  expect(await screen.findByText(`Subscribe to ${action.expectedReason}.`)).toBeOnTheScreen();
  await screen.findByText('$39.99');

  await pressControl('Subscribe');

  expect(await screen.findByText(action.expectedText)).toBeOnTheScreen();
});

test('closing the Paywall does not run the query', async () => {
  await attemptAction({ path: 'queries', buttons: ['Run Answer', 'Close'] });

  await screen.findByRole('button', { name: 'Run Answer' });
  expect(standIn.getSqlRequests().filter(({ body }) => body.query.includes(SAVED_SQL))).toEqual([]);
});

test('switching project opens the Paywall, and a purchase resumes it', async () => {
  await renderApp({
    standIn,
    project,
    isSubscribed: false,
    prepare: async ({ runtime, connection }) => {
      await connectProject(runtime, { projectName: 'blog', label: 'Blog' });
      activateConnection(runtime, connection.id);
    },
  });
  await pressControl(/^Switch project/);
  await pressControl('Blog, Healthy, locked', 'radio');
  await screen.findByText('$39.99');

  await pressControl('Subscribe');

  expect(await screen.findByRole('heading', { name: 'Blog' })).toBeOnTheScreen();
});

test('a link to a chart does not bypass the lock', async () => {
  await renderApp({
    standIn,
    project,
    isSubscribed: false,
    path: ({ connection }) => `connections/${connection.id}/charts/dbSize`,
  });

  expect(await screen.findByText('Charts need Rowlight Pro')).toBeOnTheScreen();
});
