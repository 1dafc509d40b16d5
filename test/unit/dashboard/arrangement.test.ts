import {
  arrangeCards,
  hideCard,
  moveCard,
  setLeadCard,
  showCard,
  type Arrangement,
  type ChartCard,
} from '../../../src/domain/dashboard/arrangement';
import { findDropIndex } from '../../../src/screens/editDashboard/dropPosition';
import { groupIntoRows } from '../../../src/screens/home/cardRows';
import { createChart } from '../charts/createChart';

const CHARTS = [
  createChart([], { id: 'activeConnections', hasHistory: true }),
  createChart([], { id: 'dbSize', hasHistory: true }),
  createChart([], { id: 'tableRows.public.orders', hasHistory: true }),
  createChart([], { id: 'signups', source: 'query' }),
  createChart([], { id: 'revenue', source: 'query', hasHistory: true }),
];
const DEFAULT_ARRANGEMENT = arrangeCards(CHARTS, undefined);

function getIds({ leadCard, cards, hiddenCards }: Arrangement) {
  return { lead: leadCard?.id, cards: cards.map(card => card.id), hidden: hiddenCards.map(card => card.id) };
}

function findCard(id: string) {
  return DEFAULT_ARRANGEMENT.cards.find(card => card.id === id) as ChartCard;
}

test('by default, sampled values precede query results and the tables come last', () => {
  expect(getIds(DEFAULT_ARRANGEMENT)).toEqual({
    lead: 'activeConnections',
    cards: ['dbSize', 'revenue', 'signups', 'largestTables'],
    hidden: [],
  });
});

test('a moved card keeps its new position', () => {
  const order = moveCard(DEFAULT_ARRANGEMENT, findCard('largestTables'), 0);

  expect(getIds(arrangeCards(CHARTS, order)).cards).toEqual([
    'largestTables',
    'dbSize',
    'revenue',
    'signups',
  ]);
});

test('a new lead card swaps positions with the previous one', () => {
  const order = setLeadCard(DEFAULT_ARRANGEMENT, findCard('revenue'));

  expect(getIds(arrangeCards(CHARTS, order))).toMatchObject({
    lead: 'revenue',
    cards: ['dbSize', 'activeConnections', 'signups', 'largestTables'],
  });
});

test('hiding the lead card promotes the next chart', () => {
  const order = hideCard(DEFAULT_ARRANGEMENT, DEFAULT_ARRANGEMENT.leadCard!);

  expect(getIds(arrangeCards(CHARTS, order))).toMatchObject({
    lead: 'dbSize',
    hidden: ['activeConnections'],
  });
});

test('a restored card returns at the end', () => {
  const arrangement = arrangeCards(CHARTS, hideCard(DEFAULT_ARRANGEMENT, findCard('dbSize')));

  const order = showCard(arrangement, findCard('dbSize'));

  expect(getIds(arrangeCards(CHARTS, order)).cards).toEqual([
    'revenue',
    'signups',
    'largestTables',
    'dbSize',
  ]);
});

test('a chart that the stored order does not know follows its default predecessor', () => {
  const order = { cardIds: ['activeConnections', 'largestTables', 'dbSize', 'signups'], hiddenCardIds: [] };

  expect(getIds(arrangeCards(CHARTS, order)).cards).toEqual([
    'largestTables',
    'dbSize',
    'revenue',
    'signups',
  ]);
});

test('the id of a deleted chart is ignored', () => {
  const order = { cardIds: ['deleted', 'dbSize'], hiddenCardIds: ['alsoDeleted'] };

  expect(getIds(arrangeCards(CHARTS, order))).toMatchObject({ lead: 'dbSize', hidden: [] });
});

test('only neighbouring small cards share a row', () => {
  const rows = groupIntoRows(DEFAULT_ARRANGEMENT.cards, 2);

  expect(rows.map(row => row.map(card => card.id))).toEqual([
    ['dbSize', 'revenue'],
    ['signups'],
    ['largestTables'],
  ]);
});

test.each([
  [29, 1],
  [31, 2],
  [-51, 0],
  [9000, 3],
  [-9000, 0],
])('the second row, dragged by %d points, lands at index %d', (offsetY, expectedIndex) => {
  expect(findDropIndex([100, 60, 60, 60], 1, offsetY)).toBe(expectedIndex);
});
