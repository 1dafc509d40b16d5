import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';

const standIn = setUpStandIn();
let project;
beforeAll(async () => {
  project = await standIn.createProject();
});

test('a launch with a saved connection opens the tabs', async () => {
  await renderApp({ standIn, project });

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
