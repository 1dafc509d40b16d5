import { screen } from '@testing-library/react-native';
import { saveEntitlement } from '../../../src/domain/billing/entitlement';
import { createSavedQuery } from '../../../src/domain/queries/savedQueries';
import { darkColors, lightColors } from '../../../src/theme/colors';
import { HOUR_MS } from '../../../src/utils/duration';
import type { TestRuntime } from '../../support/createTestRuntime';
import { launchApp, renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';
import { listStoredEntries } from '../../support/storedData';

const standIn = setUpStandIn();
let project: TestProject;
beforeAll(async () => {
  project = await standIn.createProject({
    sql: `create table notes (id int primary key, body text); insert into notes values (1, 'cached cell')`,
  });
});

async function openSettings(prepare?: (device: TestRuntime) => unknown) {
  const app = await renderApp({ standIn, project, prepare });
  await app.user.press(await screen.findByRole('tab', { name: 'Settings' }));
  return app;
}

test.each([
  ['Light', lightColors.text],
  ['Dark', darkColors.text],
])('the %s appearance survives a restart', async (name, expectedColor) => {
  const { user, services } = await openSettings();

  await user.press(screen.getByRole('radio', { name }));
  await launchApp(services);

  expect(await screen.findByRole('heading', { name: 'Acme Store' })).toHaveStyle({ color: expectedColor });
});

test('the cache size includes downloads', async () => {
  await openSettings(({ services, connection }) =>
    services.files.writeTextFile(
      { connectionId: connection.id, fileName: 'a.txt' },
      'x'.repeat(2 * 1024 * 1024),
    ),
  );

  expect(await screen.findByText('2 MB')).toBeOnTheScreen();
});

describe('Clear cache', () => {
  async function clearUsedCache() {
    const app = await renderApp({
      standIn,
      project,
      path: 'tables/public/notes',
      prepare: async ({ runtime, services, connection }) => {
        createSavedQuery(runtime, connection.id, { name: 'Kept', sql: 'select 1' });
        runtime.sampleStore.appendSamples(connection.id, [
          { seriesId: 'kept', takenAt: Date.now(), value: 1 },
        ]);
        await services.files.writeTextFile({ connectionId: connection.id, fileName: 'a.txt' }, 'x');
      },
    });
    await screen.findByText('cached cell');
    await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
    await app.user.press(screen.getByRole('button', { name: /Clear cache/ }));
    await app.user.press(screen.getByRole('button', { name: 'Clear' }));
    await screen.findByText('Cache cleared');
    return { ...app, storedText: listStoredEntries(app.services).join('\n') };
  }

  test('removes cached pages and downloads', async () => {
    const { services, storedText } = await clearUsedCache();

    expect(storedText).not.toContain('cached cell');
    expect(services.files.listFileNames()).toEqual([]);
  });

  test('keeps connections, queries and samples', async () => {
    const { connection, storedText } = await clearUsedCache();

    expect(storedText).toContain('"label":"Acme Store"');
    expect(storedText).toContain('"name":"Kept"');
    expect(storedText).toContain(`samples/${connection.id}/kept`);
  });
});

test('a subscription that the store has not confirmed for over 72 h is explained', async () => {
  await openSettings(({ runtime, services }) => {
    services.billing.setOutcome('refused');
    saveEntitlement(runtime, {
      active: true,
      plan: 'yearly',
      expiresAt: null,
      checkedAt: Date.now() - 73 * HOUR_MS,
    });
  });

  expect(screen.getByText(/^The store has not confirmed your subscription/)).toBeOnTheScreen();
});

test('a licence opens with its text', async () => {
  const { user } = await openSettings();

  await user.press(screen.getByRole('button', { name: /Licences/ }));
  await user.press(await screen.findByRole('button', { name: /Poppins/ }));

  expect(await screen.findByText(/The Poppins Project Authors/)).toBeOnTheScreen();
});
