import { act, screen } from '@testing-library/react-native';
import { connectProject } from '../../../dev/scenarios/connectProject';
import { activateConnection } from '../../../src/domain/connections/connections';
import { findButton } from '../../support/findButton';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';

const standIn = setUpStandIn();
let project;
beforeAll(async () => {
  project = await standIn.createProject({
    sql: `create table owners (id int primary key, name text); insert into owners values (1, 'Kennel');
      create table pets (id int primary key, owner_id int references owners); insert into pets values (5, 1)`,
  });
});

function openPath(path: string) {
  return renderApp({ standIn, project, path });
}

/** Per screen: a fragment of the request that loads it, the steps that open it, and a text of its content. */
const SCREENS = [
  { subject: 'schemas', sql: 'relationCount', content: 'public', open: () => openPath('tables') },
  {
    subject: 'tables',
    sql: 'partitionOf',
    content: 'pets',
    async open() {
      const app = await openPath('tables');
      await app.user.press(await findButton(/^public, /));
      return app;
    },
  },
  {
    subject: 'this table',
    sql: 'key_owners',
    content: '1–1 of 1',
    open: () => openPath('tables/public/pets'),
  },
  { subject: 'rows', sql: 'limit 50', content: '1–1 of 1', open: () => openPath('tables/public/pets') },
  {
    subject: 'this record',
    sql: 'limit 1 offset 0',
    content: 'public.owners · id 1',
    async open() {
      const app = await openPath('tables/public/pets');
      await app.user.press(await screen.findByLabelText('owner_id, row 1: 1'));
      return app;
    },
  },
  {
    subject: 'the structure',
    sql: 'pg_get_indexdef',
    content: 'Indexes',
    async open() {
      const app = await openPath('tables/public/pets');
      await app.user.press(await findButton('Table options'));
      await app.user.press(await findButton('Structure'));
      return app;
    },
  },
];

test.each(SCREENS)(
  'a failure to load $subject is shown and can be retried',
  async ({ subject, sql, content, open }) => {
    await standIn.addFault({ kind: 'malformedJson', bodyIncludes: sql, count: 1 });
    const { user } = await open();
    await screen.findByText(`Could not load ${subject}`);

    await user.press(await findButton('Try again'));

    expect(await screen.findByText(content)).toBeOnTheScreen();
  },
);

test.each([
  [{ kind: 'unauthorized' }, 'Token rejected — update it'],
  [
    { kind: 'missingPermission', permission: 'database_read' },
    'This token needs the “Database: Read” permission.',
  ],
  [{ kind: 'rateLimited', retryAfterSeconds: 600 }, 'Too many requests'],
  [{ kind: 'serverError' }, 'Supabase had a problem (error 502). Try again in a moment.'],
  [{ kind: 'droppedConnection' }, 'Supabase could not be reached.'],
])('the fault %j on a page request is named', async (fault, expectedText) => {
  await standIn.addFault({ ...fault, bodyIncludes: 'limit 50' });

  await openPath('tables/public/pets');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failed refresh keeps the rows', async () => {
  const { user } = await openPath('tables/public/pets');
  await screen.findByLabelText('id, row 1: 5');
  await standIn.addFault({ kind: 'malformedJson' });

  await user.press(await findButton('Table options'));
  await user.press(await findButton('Refresh'));

  expect(await screen.findByText('Could not refresh')).toBeOnTheScreen();
  expect(screen.getByLabelText('id, row 1: 5')).toBeOnTheScreen();
});

test('a table that was opened offline loads on reconnection', async () => {
  const { services } = await renderApp({
    standIn,
    project,
    path: 'tables/public/pets',
    prepare: device => device.services.networkStatus.setOnline(false),
  });
  await screen.findByText('This loads when you are back online.');

  await act(async () => services.networkStatus.setOnline(true));

  expect(await screen.findByLabelText('id, row 1: 5')).toBeOnTheScreen();
});

test('switching the connection during a page request stores no page for the other project', async () => {
  const otherProject = await standIn.createProject();
  await standIn.addFault({ kind: 'hold', bodyIncludes: 'limit 50' });
  const { runtime } = await openPath('tables/public/pets');
  await findButton('Sort');

  await act(async () => {
    const other = await connectProject(runtime, { projectName: otherProject.name, label: 'Other' });
    activateConnection(runtime, other.id);
  });
  await act(() => standIn.clearFaults());

  expect(screen.queryByText('pets')).toBeNull();
  expect(runtime.stores.cachedPages.listRecords()).toEqual([]);
});
