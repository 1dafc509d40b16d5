import { act, screen, userEvent } from '@testing-library/react-native';
import { inspect } from 'node:util';
import { TEST_TOKENS } from '../../../dev/standIn/tokens';
import type { Fault } from '../../../dev/standIn/types';
import { getChart } from '../../../src/domain/charts/charts';
import { listConnections } from '../../../src/domain/connections/connections';
import { saveWidget } from '../../../src/domain/widgets/widgets';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import { listStoredEntries } from '../../support/storedData';
import { openLink } from '../../support/systemEvents';

const FULL_RUN_TIMEOUT_MS = 240_000;
const CONSOLE_METHODS = ['log', 'info', 'warn', 'error', 'debug'] as const;
const FAILURES: [Fault, RegExp][] = [
  [{ kind: 'serverError' }, /Supabase had a problem/],
  [{ kind: 'malformedJson' }, /could not read/],
  [{ kind: 'droppedConnection' }, /could not be reached/],
  [{ kind: 'missingPermission' }, /This token needs/],
  [{ kind: 'unauthorized' }, /Token rejected/],
];

const standIn = setUpStandIn();

function dumpValue(value: unknown): string {
  return inspect(value, { depth: 12, maxArrayLength: null, maxStringLength: null, showHidden: true });
}

async function addShop() {
  await pressControl('Add project');
  await userEvent.paste(await screen.findByLabelText('Label'), 'Production');
  await userEvent.paste(screen.getByLabelText('Access token'), TEST_TOKENS.valid);
  await pressControl('Continue');
  await pressControl(/^shop,/);
  await screen.findByText('Database size');
}

async function browseTableAndFile() {
  await openLink('rowlight://tables/public/notes');
  await screen.findByText('cell text');
  await pressControl('Storage', 'tab');
  await pressControl(/^files,/);
  await pressControl(/^note\.txt,/);
  await screen.findByText('file text');
}

/** Saves and runs a query, then runs it into each failure. Resolves with what was on screen each time. */
async function runQueryIntoFailures(): Promise<string[]> {
  await openLink('rowlight://queries/new');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Notes');
  await userEvent.paste(screen.getByLabelText('SQL'), 'select body from notes');
  await pressControl('Save');
  await pressControl('Run');
  await screen.findByText('cell text');
  const screens = [];
  for (const [fault, expectedText] of FAILURES) {
    await standIn.addFault({
      ...fault,
      pathIncludes: 'database/query',
      bodyIncludes: 'from notes',
      count: 1,
    });
    await pressControl('Run');
    await screen.findAllByText(expectedText);
    screens.push(
      dumpValue(
        screen.queryAllByText(/./).map(text => text.children.filter(child => typeof child === 'string')),
      ),
    );
  }
  return screens;
}

test(
  'after a full run, the token and the service key are only in the keystore',
  async () => {
    const consoleSpies = CONSOLE_METHODS.map(method => jest.spyOn(console, method));
    const project = await standIn.createProject({
      name: 'shop',
      sql: `create table notes (id int primary key, body text); insert into notes values (1, 'cell text')`,
    });
    await project.createBucket({
      name: 'files',
      objects: [{ key: 'note.txt', content: 'file text', contentType: 'text/plain' }],
    });
    const { runtime, services } = await renderApp({ standIn });

    await addShop();
    const connection = listConnections(runtime)[0]!;
    await act(async () =>
      saveWidget(runtime, { chart: getChart(runtime, connection.id, 'dbSize')!, size: 'small' }),
    );
    await act(services.backgroundScheduler.runTask);
    await browseTableAndFile();
    const errorScreens = await runQueryIntoFailures();
    await standIn.addFault({ kind: 'droppedConnection' });
    await act(() => runtime.queryClient.refetchQueries());

    const secrets = await Promise.all(
      [connection.tokenKey, connection.serviceKeyKey].map(services.secretStore.getSecret),
    );
    const textByLocation = {
      storedData: listStoredEntries(services).join('\n'),
      widgets: dumpValue(services.widgetStore.state.getState()),
      queryCache: dumpValue(
        runtime.queryClient
          .getQueryCache()
          .getAll()
          .map(({ queryKey, state }) => ({ queryKey, state })),
      ),
      mutationCache: dumpValue(
        runtime.queryClient
          .getMutationCache()
          .getAll()
          .map(({ state }) => state),
      ),
      requests: dumpValue(standIn.getRequests()),
      logs: dumpValue(consoleSpies.map(spy => spy.mock.calls)),
      errorScreens: errorScreens.join('\n'),
    };
    const leakLocations = Object.entries(textByLocation)
      .filter(([, text]) => secrets.some(secret => text.includes(secret!)))
      .map(([location]) => location);

    expect(secrets).toEqual([TEST_TOKENS.valid, expect.stringMatching(/^sb_secret_/)]);
    expect(textByLocation).toMatchObject({
      storedData: expect.stringContaining('cell text'),
      widgets: expect.stringContaining('Database size'),
      queryCache: expect.stringContaining('PlatformError'),
      errorScreens: expect.stringContaining('Token rejected'),
    });
    expect(leakLocations).toEqual([]);
  },
  FULL_RUN_TIMEOUT_MS,
);
