import { act, screen } from '@testing-library/react-native';
import { getProjectRef } from '../../../dev/standIn/projects';
import { TEST_TOKENS } from '../../../dev/standIn/tokens';
import { PROJECT_STATUSES, type Fault } from '../../../dev/standIn/types';
import { listConnections } from '../../../src/domain/connections/connections';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';
import { listConnectionSecretKeys } from '../../support/storedData';

const standIn = setUpStandIn();
let shop: TestProject;
let blog: TestProject;
beforeAll(async () => {
  shop = await standIn.createProject({ name: 'shop' });
  blog = await standIn.createProject({ name: 'blog' });
});

async function openForm({ project }: { project?: TestProject } = {}) {
  const app = await renderApp({ standIn, project });
  if (project) {
    await pressControl(/^Switch project/);
  }
  await pressControl('Add project');
  await app.user.paste(await screen.findByLabelText('Label'), 'Production');

  async function submitToken(token: string) {
    await app.user.paste(screen.getByLabelText('Access token'), token);
    await pressControl('Continue');
  }
  return { ...app, submitToken };
}

test('a token pasted with a trailing newline is stored trimmed', async () => {
  const { services, runtime } = await openForm();
  services.clipboard.setText(`${TEST_TOKENS.valid}\n`);

  await pressControl('Paste');
  await pressControl('Continue');
  await pressControl(/^shop,/);
  await screen.findByRole('heading', { name: 'Production' });

  const [connection] = listConnections(runtime);
  expect(await services.secretStore.getSecret(connection!.tokenKey)).toBe(TEST_TOKENS.valid);
});

test('a project key pasted as the token gets a hint and is not sent', async () => {
  const { submitToken } = await openForm();

  await submitToken('sb_secret_example');

  expect(await screen.findByText(/^This is a project API key/)).toBeOnTheScreen();
  expect(standIn.getRequests()).toEqual([]);
});

test.each<[string, Fault]>([
  ['Token rejected', { kind: 'unauthorized' }],
  ['Supabase is limiting requests', { kind: 'rateLimited', retryAfterSeconds: 30 }],
  ['Supabase had a problem (error 502)', { kind: 'serverError' }],
  ['Supabase sent an answer that Rowlight could not read', { kind: 'malformedJson' }],
  ['Supabase could not be reached', { kind: 'droppedConnection' }],
])('the inline error "%s" keeps the form', async (message, fault) => {
  const { submitToken } = await openForm();
  await standIn.addFault(fault);

  await submitToken(TEST_TOKENS.valid);

  expect(await screen.findByText(message, { exact: false })).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Production');
  expect(screen.getByLabelText('Access token')).toHaveDisplayValue(TEST_TOKENS.valid);
});

test('nothing is sent while offline', async () => {
  const { submitToken, services } = await openForm();
  await act(async () => services.networkStatus.setOnline(false));

  await submitToken(TEST_TOKENS.valid);

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(standIn.getRequests()).toEqual([]);
});

test('a failed request for the service key saves nothing', async () => {
  const { submitToken, runtime, services } = await openForm();
  await standIn.addFault({ kind: 'serverError', pathIncludes: 'api-keys' });

  await submitToken(TEST_TOKENS.valid);
  await pressControl(/^shop,/);

  expect(await screen.findByText(/^Supabase had a problem/)).toBeOnTheScreen();
  expect(listConnections(runtime)).toEqual([]);
  expect(listConnectionSecretKeys(services)).toEqual([]);
});

test('a failed keystore write saves nothing', async () => {
  const { submitToken, runtime, services } = await openForm();
  services.secretStore.setLocked(true);

  await submitToken(TEST_TOKENS.valid);
  await pressControl(/^shop,/);

  expect(await screen.findByText('The token could not be saved')).toBeOnTheScreen();
  expect(listConnections(runtime)).toEqual([]);
});

test('a token that may not reveal the service key is saved without it', async () => {
  const { submitToken, runtime, services } = await openForm();

  await submitToken(TEST_TOKENS.noKeySecrets);
  await pressControl(/^shop,/);

  expect(await screen.findByText(/^Added without Storage/)).toBeOnTheScreen();
  expect(listConnectionSecretKeys(services)).toEqual([listConnections(runtime)[0]!.tokenKey]);
});

describe('a token that may not list projects', () => {
  async function submitProjectRef(text: string) {
    const app = await openForm();
    await app.submitToken(TEST_TOKENS.noProjectList);
    await app.user.paste(await screen.findByLabelText('Project URL or ref'), text);
    await pressControl('Connect');
    return app;
  }

  test('connects by the project URL', async () => {
    const { runtime } = await submitProjectRef(`https://${shop.ref}.supabase.co`);

    await screen.findByRole('heading', { name: 'Production' });
    expect(listConnections(runtime)).toMatchObject([{ projectRef: shop.ref, projectName: 'shop' }]);
  });

  test('connects although it may not read the project’s details either', async () => {
    await standIn.addFault({
      kind: 'missingPermission',
      permission: 'project_admin_read',
      pathIncludes: shop.ref,
      count: 1,
    });
    const { runtime } = await submitProjectRef(shop.ref);

    await screen.findByRole('heading', { name: 'Production' });
    expect(listConnections(runtime)).toMatchObject([{ projectRef: shop.ref, projectName: shop.ref }]);
  });

  test('is told when the ref is unknown', async () => {
    await submitProjectRef(getProjectRef('unknown'));

    expect(await screen.findByText('Project not found')).toBeOnTheScreen();
  });
});

test('the picker shows a project’s status', async () => {
  const { submitToken } = await openForm();
  await standIn.setProjectStatus(blog.ref, PROJECT_STATUSES.paused);

  await submitToken(TEST_TOKENS.valid);

  expect(await screen.findByRole('button', { name: /^blog, .+, Paused$/ })).toBeOnTheScreen();
});

test('a long project list can be searched', async () => {
  const { submitToken, user } = await openForm();
  const body = [...'abcdefgh'].map(name => ({
    ref: name.repeat(20),
    name: `app-${name}`,
    region: 'eu',
    status: 'ACTIVE_HEALTHY',
  }));
  await standIn.addFault({ kind: 'response', status: 200, body });

  await submitToken(TEST_TOKENS.valid);
  await user.paste(await screen.findByLabelText('Search projects'), 'APP-G');

  expect(screen.getByRole('button', { name: /^app-/ })).toHaveAccessibleName('app-g, eu, Healthy');
});

test('a project that is already added cannot be picked', async () => {
  const { submitToken } = await openForm({ project: shop });

  await submitToken(TEST_TOKENS.valid);

  expect(await screen.findByRole('button', { name: /^shop, .+, Already added$/ })).toBeDisabled();
});

test('typing the ref of a project that is already added is refused', async () => {
  const { submitToken, user } = await openForm({ project: shop });

  await submitToken(TEST_TOKENS.noProjectList);
  await user.paste(await screen.findByLabelText('Project URL or ref'), shop.ref);
  await pressControl('Connect');

  expect(await screen.findByText('This project is already added')).toBeOnTheScreen();
});

test('going back from the picker keeps the form', async () => {
  const { submitToken } = await openForm();
  await submitToken(TEST_TOKENS.valid);
  await screen.findByText('Choose a project');

  await pressControl('Back');

  expect(await screen.findByLabelText('Access token')).toHaveDisplayValue(TEST_TOKENS.valid);
});

test('leaving with a typed token asks first', async () => {
  const { user } = await openForm();
  await user.paste(screen.getByLabelText('Access token'), TEST_TOKENS.valid);

  await pressControl('Back');
  await pressControl('Discard');

  expect(await screen.findByRole('button', { name: 'Add project' })).toBeOnTheScreen();
});
