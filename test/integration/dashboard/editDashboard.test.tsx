import { act, fireEvent, screen } from '@testing-library/react-native';
import { connectProject } from '../../../dev/scenarios/connectProject';
import { launchApp, renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

const STANDARD_ORDER = [
  'Active connections',
  'Database size',
  'Cache hit ratio',
  'Slow queries',
  'API requests',
];
const standIn = setUpStandIn();
let project: TestProject;

beforeAll(async () => {
  project = await standIn.createProject();
});

async function openEditDashboard() {
  const app = await renderApp({ standIn, project });
  await app.user.press(await screen.findByRole('button', { name: 'Arrange cards' }));
  await screen.findByRole('heading', { name: 'Edit dashboard' });
  const pressButton = async (name: string) => app.user.press(await screen.findByRole('button', { name }));
  return { ...app, pressButton };
}

function performAction(cardTitle: string, actionName: string) {
  const row = screen.getByRole('button', { name: cardTitle });
  return fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** A card on Home is labelled with its title, a colon and its value. */
async function findHomeCardTitles(): Promise<string[]> {
  const cards = await screen.findAllByRole('button', {
    name: new RegExp(`^(${STANDARD_ORDER.join('|')}): `),
  });
  return cards.map(card => card.props.accessibilityLabel.split(':')[0]);
}

test('a screen reader can move a card', async () => {
  const { pressButton } = await openEditDashboard();

  await performAction('Slow queries', 'Move up');
  await pressButton('Back');

  expect(await findHomeCardTitles()).toEqual([
    'Active connections',
    'Database size',
    'Slow queries',
    'Cache hit ratio',
    'API requests',
  ]);
});

test('the chosen lead card is still first after a restart', async () => {
  const { services } = await openEditDashboard();
  await performAction('Slow queries', 'Make lead card');

  await launchApp(services);

  expect((await findHomeCardTitles())[0]).toBe('Slow queries');
});

test('a hidden card leaves Home', async () => {
  const { pressButton } = await openEditDashboard();

  await pressButton('Database size');
  await pressButton('Hide');
  await pressButton('Back');

  expect(await findHomeCardTitles()).not.toContain('Database size');
});

test('a hidden card can be restored', async () => {
  const { pressButton } = await openEditDashboard();
  await performAction('Database size', 'Hide');

  await pressButton('Show Database size');
  await pressButton('Back');

  expect(await findHomeCardTitles()).toContain('Database size');
});

test('Home says so when every card is hidden', async () => {
  const { pressButton } = await openEditDashboard();

  for (const cardTitle of [...STANDARD_ORDER, 'Largest tables']) {
    await performAction(cardTitle, 'Hide');
  }
  await pressButton('Back');

  expect(await screen.findByText('Every card is hidden')).toBeOnTheScreen();
});

test('Reset layout restores the standard order', async () => {
  const { pressButton } = await openEditDashboard();
  await performAction('Active connections', 'Hide');

  await pressButton('Reset layout');
  await pressButton('Reset');
  await pressButton('Back');

  expect(await findHomeCardTitles()).toEqual(STANDARD_ORDER);
});

test('each connection has its own layout', async () => {
  const otherProject = await standIn.createProject();
  const { runtime } = await openEditDashboard();
  await performAction('Database size', 'Hide');

  await act(() => connectProject(runtime, { projectName: otherProject.name }));

  expect(await findHomeCardTitles()).toEqual(STANDARD_ORDER);
});
