import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PROJECT_STATUSES } from '../../../dev/standIn/types';
import { findButton } from '../../support/findButton';
import { launchApp } from '../../support/renderApp';
import {
  changeText,
  getSqlText,
  openQuery,
  pressButton,
  runEditorSql,
  setUpQueryScreens,
} from './screenSupport';

const { standIn, renderQueries, renderEditor, getUserSqlRequests } = setUpQueryScreens();
const QUERY_PATH = '/database/query';
const SESSIONS = { name: 'Sessions', sql: 'select id from sessions' };

async function startHeldRun(sql: string) {
  await standIn.addFault({ kind: 'hold', bodyIncludes: sql, count: 1 });
  await runEditorSql(sql);
}

const waitUntilSent = () => waitFor(() => expect(getUserSqlRequests()).toHaveLength(1));

describe('saving', () => {
  test.each([
    ['', 'select 1', 'Enter a name'],
    ['a'.repeat(61), 'select 1', 'Use 60 characters or fewer'],
    ['Blank', ' ', 'Write some SQL first'],
  ])('the name %j with the SQL %j is refused with "%s"', async (name, sql, message) => {
    const { listQueries } = await renderEditor();
    await changeText('Name', name);
    await changeText('SQL', sql);

    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(listQueries()).toEqual([]);
  });

  test('SQL over 20,000 characters is kept whole and is not run', async () => {
    await renderEditor();

    await runEditorSql(`select '${'x'.repeat(20_000)}'`);

    expect(await screen.findByText('The SQL can have up to 20,000 characters')).toBeOnTheScreen();
    expect(getSqlText()).toHaveLength(20_009);
    expect(getUserSqlRequests()).toEqual([]);
  });

  test('saving twice keeps one query', async () => {
    const { listQueries } = await renderEditor();
    await changeText('Name', ' Sessions ');
    await changeText('SQL', 'select 1');

    await pressButton('Save');
    await pressButton('Save');

    expect(listQueries()).toMatchObject([{ name: 'Sessions', sql: 'select 1' }]);
  });

  test('a run before the first save becomes the last run', async () => {
    const { listQueries } = await renderEditor();
    await runEditorSql(SESSIONS.sql);
    await screen.findByText(/^3 rows/);
    await changeText('Name', 'Sessions');

    await pressButton('Save');

    await waitFor(() => expect(listQueries()).toMatchObject([{ lastRowCount: 3 }]));
  });
});

describe('drafts', () => {
  test('a draft survives a restart', async () => {
    const { services } = await renderEditor();
    await changeText('SQL', 'select 42');

    await launchApp(services, 'queries/new');

    expect(await screen.findByLabelText('SQL')).toHaveDisplayValue('select 42');
  });

  test('an edit of a saved query survives going back and leaves the saved SQL alone', async () => {
    const { listQueries } = await renderQueries({ savedQueries: [SESSIONS] });
    await openQuery('Sessions');
    await changeText('SQL', 'select 42');

    await pressButton('Back');
    await openQuery('Sessions');

    expect(getSqlText()).toBe('select 42');
    expect(listQueries()).toMatchObject([SESSIONS]);
  });

  test('Run in the list runs the saved SQL, not the draft', async () => {
    await renderQueries({ savedQueries: [SESSIONS] });
    await openQuery('Sessions');
    await changeText('SQL', 'select 42');
    await pressButton('Back');

    await pressButton('Run Sessions');

    expect(await screen.findByText(/^3 rows/)).toBeOnTheScreen();
    expect(screen.getByText('from before your edits')).toBeOnTheScreen();
  });
});

describe('typing', () => {
  test('a typed smart quote becomes a straight one', async () => {
    await renderEditor();
    await changeText('SQL', 'select ');

    await changeText('SQL', 'select ‘');

    expect(getSqlText()).toBe("select '");
  });

  test('a key of the row is inserted at the caret', async () => {
    await renderEditor();
    await changeText('SQL', 'count()');
    await fireEvent(screen.getByLabelText('SQL'), 'focus');
    await fireEvent(screen.getByLabelText('SQL'), 'selectionChange', {
      nativeEvent: { selection: { start: 6, end: 6 } },
    });

    await pressButton('Insert *');

    expect(getSqlText()).toBe('count(*)');
  });
});

describe('running', () => {
  test('a free user gets the Paywall, and closing it keeps the SQL and sends nothing', async () => {
    await renderEditor({ isSubscribed: false });
    await runEditorSql('select 42');

    await pressButton('Close');

    expect(getSqlText()).toBe('select 42');
    expect(getUserSqlRequests()).toEqual([]);
  });

  test('a purchase resumes the run', async () => {
    await renderEditor({ isSubscribed: false });
    await runEditorSql(SESSIONS.sql);
    await screen.findAllByText(/39\.99/);

    await pressButton('Subscribe');

    expect(await screen.findByText(/^3 rows/)).toBeOnTheScreen();
  });

  test('going offline disables Run', async () => {
    const { services } = await renderEditor();

    await act(async () => services.networkStatus.setOnline(false));

    expect(await findButton('Run')).toBeDisabled();
  });

  test('a fast run replaces a slow one, which can no longer answer', async () => {
    await renderEditor();
    await startHeldRun('select 1 as slow');
    await waitUntilSent();

    await runEditorSql(SESSIONS.sql);
    await screen.findByText(/^3 rows/);
    await act(() => standIn.releaseHeldRequests());

    expect(screen.getByText(/^3 rows/)).toBeOnTheScreen();
  });

  test('stopping a write reports its outcome as unknown', async () => {
    await renderEditor();
    await startHeldRun('delete from sessions where false');
    await pressButton('Run anyway');
    await waitUntilSent();

    await pressButton('Stop');

    expect(await screen.findByText('Outcome unknown')).toBeOnTheScreen();
  });

  test('a write that ends after its screen has closed shows in the list', async () => {
    await renderQueries({ savedQueries: [{ name: 'Purge', sql: 'delete from sessions where false' }] });
    await standIn.addFault({ kind: 'hold', bodyIncludes: 'delete from', count: 1 });
    await pressButton('Run Purge');
    await pressButton('Run anyway');
    await waitUntilSent();
    await pressButton('Back');

    await standIn.releaseHeldRequests();

    expect(await screen.findByText(/^Done · /)).toBeOnTheScreen();
  });

  test('a SQL error shows its message, hint and line', async () => {
    await renderEditor();

    await runEditorSql('select\nidd from sessions');

    expect(await screen.findByText('column "idd" does not exist')).toBeOnTheScreen();
    expect(screen.getByText('Perhaps you meant to reference the column "sessions.id".')).toBeOnTheScreen();
    expect(screen.getByText('Line 2')).toBeOnTheScreen();
  });

  test.each([
    [{ kind: 'unauthorized' }, 'Token rejected — update it'],
    [
      { kind: 'missingPermission', permission: 'database_read' },
      'This token needs the “Database: Read” permission.',
    ],
    [{ kind: 'rateLimited' }, /^Supabase is limiting requests/],
    [{ kind: 'serverError' }, /^Supabase had a problem/],
    [{ kind: 'malformedJson' }, 'Supabase sent an answer that Rowlight could not read.'],
    [{ kind: 'droppedConnection' }, 'Supabase could not be reached.'],
    [{ kind: 'response', status: 408, body: {} }, 'Timed out'],
  ] as const)('the fault %j ends the run with a message', async (fault, message) => {
    await renderEditor();
    await standIn.addFault({ ...fault, pathIncludes: QUERY_PATH, bodyIncludes: 'select 42' });

    await runEditorSql('select 42');

    expect(await screen.findAllByText(message)).not.toEqual([]);
    await waitFor(() => expect(screen.queryByText(/^Running/)).not.toBeOnTheScreen());
  });

  test('a project that turns out to be paused disables Run', async () => {
    const { project } = await renderEditor();
    await changeText('SQL', 'select 42');
    await standIn.setProjectStatus(project.ref, PROJECT_STATUSES.paused);

    await pressButton('Run');

    await waitFor(() => expect(screen.getByLabelText('Run')).toBeDisabled());
  });
});

describe('results', () => {
  test('Share hands the result to the share sheet as CSV', async () => {
    const { services } = await renderQueries({ savedQueries: [SESSIONS] });
    await pressButton('Run Sessions');

    await pressButton('Share');

    await waitFor(() =>
      expect(services.files.sharedItems).toMatchObject([{ fileName: 'Sessions.csv', mimeType: 'text/csv' }]),
    );
    expect(await services.files.sharedItems[0]!.blob.text()).toBe('id\r\n1\r\n2\r\n3');
  });

  test('sharing a truncated result says so first and in the file name', async () => {
    const { services } = await renderEditor();
    await runEditorSql('select generate_series(1, 1001)');
    await pressButton('Share');
    await screen.findByText('It has only the first 1,000 rows.');

    await pressButton('Share anyway');

    await waitFor(() =>
      expect(services.files.sharedItems).toMatchObject([{ fileName: 'Query (partial).csv' }]),
    );
  });

  test('a tapped cell can be copied exactly', async () => {
    const { services } = await renderEditor();
    await runEditorSql('select 9007199254740993 as id');
    await fireEvent.press(await screen.findByLabelText('id, row 1: 9007199254740993'));

    await pressButton('Copy');

    expect(await services.clipboard.getText()).toBe('9007199254740993');
  });

  test('Chart saves a new query and opens the promote sheet', async () => {
    const { listQueries } = await renderEditor();
    await changeText('Name', 'Sessions');
    await runEditorSql(SESSIONS.sql);

    await pressButton('Chart');

    expect(await findButton('Add to dashboard')).toBeOnTheScreen();
    expect(listQueries()).toMatchObject([SESSIONS]);
  });
});
