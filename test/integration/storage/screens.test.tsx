import { act, screen, waitFor } from '@testing-library/react-native';
import { TEST_TOKENS } from '../../../dev/standIn/tokens';
import { PROJECT_STATUSES, type Fault } from '../../../dev/standIn/types';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const standIn = setUpStandIn();
let project: TestProject;

beforeAll(async () => {
  project = await standIn.createProject();
  await project.createBucket({
    name: 'files',
    objects: [
      { key: 'notes.txt', content: 'first line' },
      { key: 'Price list.csv', content: 'name;price\nMug;13,99\n' },
      { key: 'docs/2026/report.txt', content: 'report' },
    ],
  });
});

async function openStorage(options: Partial<Parameters<typeof renderApp>[0]> = {}) {
  const app = await renderApp({ standIn, project, path: 'storage', ...options });
  async function openEntries(...names: string[]) {
    for (const name of names) {
      await app.user.press(await screen.findByRole('button', { name: new RegExp(`^${name},`) }));
    }
  }
  const pressButton = async (name: string) => app.user.press(await screen.findByRole('button', { name }));
  return { ...app, openEntries, pressButton };
}

test('the breadcrumb returns to an ancestor folder', async () => {
  const { openEntries, pressButton } = await openStorage();
  await openEntries('files', 'docs', '2026');
  await screen.findByText('report.txt');

  await pressButton('files');

  expect(await screen.findByText('notes.txt')).toBeVisible();
});

test('search matches any part of a name, ignoring case', async () => {
  const { user, openEntries, pressButton } = await openStorage();
  await openEntries('files');
  await screen.findByText('notes.txt');

  await pressButton('Search');
  await user.paste(screen.getByLabelText('Search this folder'), 'LIST');

  expect(screen.getAllByText(/\.(txt|csv)$/).map(text => text.props.children)).toEqual(['Price list.csv']);
});

test('a CSV file opens in the grid', async () => {
  const { openEntries } = await openStorage();

  await openEntries('files', 'Price list.csv');

  expect(await screen.findByRole('button', { name: 'price, row 1: 13,99' })).toBeVisible();
});

test('a free user who taps a file gets the Paywall, and the file is not requested', async () => {
  const { openEntries } = await openStorage({ isSubscribed: false });

  await openEntries('files', 'notes.txt');

  expect(await screen.findByRole('button', { name: /Restore/ })).toBeVisible();
  expect(standIn.getRequests().filter(({ path }) => path.includes('notes.txt'))).toEqual([]);
});

test('Share passes the whole file with its name and type to the share sheet', async () => {
  const { services, openEntries, pressButton } = await openStorage();
  await openEntries('files', 'notes.txt');

  await pressButton('Share');

  await waitFor(() =>
    expect(services.files.sharedItems).toMatchObject([{ fileName: 'notes.txt', mimeType: 'text/plain' }]),
  );
  expect(await services.files.sharedItems[0].blob.text()).toBe('first line');
});

test('cancelling a download shares nothing and leaves no file', async () => {
  const { services, openEntries, pressButton } = await openStorage();
  await openEntries('files', 'notes.txt');
  await screen.findByText('first line');
  await standIn.addFault({ kind: 'hold', pathIncludes: 'notes.txt' });

  await pressButton('Share');
  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Downloading')).toBeNull());
  expect([services.files.sharedItems, services.files.listFileNames()]).toEqual([[], []]);
});

test('offline, the loaded listing stays and its rows are disabled', async () => {
  const { services, openEntries } = await openStorage();
  await openEntries('files');
  await screen.findByText('notes.txt');

  await act(() => services.networkStatus.setOnline(false));

  expect(screen.getByRole('button', { name: /^notes\.txt,/ })).toBeDisabled();
});

test('a failed refresh keeps the buckets on screen', async () => {
  const { pressButton } = await openStorage();
  await screen.findByText('files');
  await standIn.addFault({ kind: 'malformedJson', pathIncludes: '/storage/' });

  await pressButton('Refresh');

  expect(await screen.findByText('Could not refresh')).toBeVisible();
  expect(screen.getByText('files')).toBeVisible();
});

test('a token that may not reveal the key is told which permission to grant', async () => {
  await openStorage({
    token: TEST_TOKENS.noKeySecrets,
    prepare: ({ services, connection }) => services.secretStore.removeSecret(connection.serviceKeyKey),
  });

  expect(await screen.findByText(/needs the “API Key Secrets: Read” permission/)).toBeVisible();
});

test('a paused project shows the paused banner', async () => {
  await openStorage({ prepare: () => standIn.setProjectStatus(project.ref, PROJECT_STATUSES.paused) });

  expect(await screen.findByText('Project paused')).toBeVisible();
});

describe.each([
  ['the bucket list', '/v1/bucket', [], 'files'],
  ['a folder', '/list-v2/', ['files'], 'notes.txt'],
  ['a preview', 'notes.txt', ['files', 'notes.txt'], 'first line'],
])('%s', (_name, pathIncludes, entryNames, expectedText) => {
  test.each([
    ['unauthorized', /rejected this project’s API key/],
    ['forbidden', /does not have the necessary privileges/],
    ['rateLimited', /limiting requests/],
    ['serverError', /error 502/],
    ['droppedConnection', /could not be reached/],
  ] as const)('explains the fault %s and loads on Try again', async (kind, expectedMessage) => {
    const prepare = () => standIn.addFault({ kind, pathIncludes } as Fault);
    const { openEntries, pressButton } = await openStorage({ prepare });
    await openEntries(...entryNames);
    await screen.findByText(expectedMessage);

    await standIn.clearFaults();
    await pressButton('Try again');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});
