import { screen } from '@testing-library/react-native';
import { ENCRYPTION_KEY_NAME } from '../../../src/store/openKeyValueStore';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';

const standIn = setUpStandIn();
let project;
beforeAll(async () => {
  project = await standIn.createProject();
});

const lockKeystore = ({ services }) => services.secretStore.setLocked(true);
const removeEncryptionKey = ({ services }) => services.secretStore.removeSecret(ENCRYPTION_KEY_NAME);

test('a launch with a saved connection opens Home', async () => {
  await renderApp({ standIn, project });

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('after a failed keystore read, Retry opens the same data', async () => {
  const { user, services } = await renderApp({ standIn, project, prepare: lockKeystore });
  await screen.findByText('Rowlight could not open its data');
  services.secretStore.setLocked(false);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Acme Store')).toBeOnTheScreen();
});

test('a lost encryption key is not replaced without the user', async () => {
  const { services } = await renderApp({ standIn, project, prepare: removeEncryptionKey });

  await screen.findByText('Rowlight could not open its data');

  expect(await services.secretStore.getSecret(ENCRYPTION_KEY_NAME)).toBeNull();
});

test('after a lost encryption key, the user can start again', async () => {
  const { user } = await renderApp({ standIn, project, prepare: removeEncryptionKey });

  await user.press(await screen.findByRole('button', { name: 'Start again' }));
  await user.press(screen.getByRole('button', { name: 'Erase' }));

  expect(await screen.findByRole('button', { name: 'Add project' })).toBeOnTheScreen();
});

test('a corrupt record is reported while the rest opens', async () => {
  await renderApp({
    standIn,
    project,
    prepare: ({ runtime, connection }) =>
      runtime.keyValueStore.setString(`savedQueries/${connection.id}/q1`, '{'),
  });

  expect(await screen.findByText('1 saved item could not be opened')).toBeOnTheScreen();
  expect(screen.getByText('Acme Store')).toBeOnTheScreen();
});
