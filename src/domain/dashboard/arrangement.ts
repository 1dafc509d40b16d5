import type { DashboardLayout } from '../../store/records/dashboardLayouts';
import type { Chart } from '../../types/chart';
import { parseTableChartId } from '../metrics/metricIds';

export interface ChartCard {
  kind: 'chart';
  id: string;
  title: string;
  chart: Chart;
}

interface TablesCard {
  kind: 'tables';
  id: 'largestTables';
  title: string;
  charts: Chart[];
}

export type DashboardCard = ChartCard | TablesCard;

export interface Arrangement {
  /** Null when every chart is hidden. */
  leadCard: ChartCard | null;
  /** The visible cards below the lead card. */
  cards: DashboardCard[];
  hiddenCards: DashboardCard[];
}

export type CardOrder = Pick<DashboardLayout, 'cardIds' | 'hiddenCardIds'>;

/** Sampled values come first, since they pair up into rows; then charts of whole results; then the tables. */
function createCardsInDefaultOrder(charts: Chart[]): DashboardCard[] {
  const tableCharts = charts.filter(chart => parseTableChartId(chart.id) !== null);
  const chartCards = charts
    .filter(chart => !tableCharts.includes(chart))
    .map((chart): ChartCard => ({ kind: 'chart', id: chart.id, title: chart.title, chart }));
  return [
    ...chartCards.filter(card => card.chart.hasHistory),
    ...chartCards.filter(card => !card.chart.hasHistory),
    { kind: 'tables', id: 'largestTables', title: 'Largest tables', charts: tableCharts },
  ];
}

/** A card that `cardIds` does not know follows the card that precedes it by default. */
function sortCards(defaultCards: DashboardCard[], cardIds: string[]): DashboardCard[] {
  const sortedCards = cardIds.flatMap(cardId => defaultCards.filter(card => card.id === cardId));
  // A new card never displaces the lead card.
  let insertionIndex = Math.min(1, sortedCards.length);
  for (const card of defaultCards) {
    if (!sortedCards.includes(card)) {
      sortedCards.splice(insertionIndex, 0, card);
    }
    insertionIndex = sortedCards.indexOf(card) + 1;
  }
  return sortedCards;
}

export function arrangeCards(charts: Chart[], order: CardOrder | undefined): Arrangement {
  const { cardIds = [], hiddenCardIds = [] } = order ?? {};
  const defaultCards = createCardsInDefaultOrder(charts);
  const isHidden = (card: DashboardCard) => hiddenCardIds.includes(card.id);
  const visibleCards = sortCards(
    defaultCards.filter(card => !isHidden(card)),
    cardIds,
  );
  const leadCard = visibleCards.find(card => card.kind === 'chart') ?? null;
  return {
    leadCard,
    cards: visibleCards.filter(card => card !== leadCard),
    hiddenCards: defaultCards.filter(isHidden),
  };
}

function getCardOrder({ leadCard, cards, hiddenCards }: Arrangement): CardOrder {
  return {
    cardIds: (leadCard ? [leadCard, ...cards] : cards).map(card => card.id),
    hiddenCardIds: hiddenCards.map(card => card.id),
  };
}

/** `toIndex` is an index of `arrangement.cards`. */
export function moveCard(arrangement: Arrangement, card: DashboardCard, toIndex: number): CardOrder {
  const cards = arrangement.cards.filter(({ id }) => id !== card.id);
  cards.splice(toIndex, 0, card);
  return getCardOrder({ ...arrangement, cards });
}

/** The previous lead card takes the position of `card`. */
export function setLeadCard(arrangement: Arrangement, card: ChartCard): CardOrder {
  const cards = arrangement.cards.map(other =>
    other.id === card.id ? arrangement.leadCard ?? other : other,
  );
  return getCardOrder({ ...arrangement, leadCard: card, cards });
}

export function hideCard(arrangement: Arrangement, card: DashboardCard): CardOrder {
  const { cardIds, hiddenCardIds } = getCardOrder(arrangement);
  return { cardIds: cardIds.filter(id => id !== card.id), hiddenCardIds: [...hiddenCardIds, card.id] };
}

/** The card returns at the end. */
export function showCard(arrangement: Arrangement, card: DashboardCard): CardOrder {
  const { cardIds, hiddenCardIds } = getCardOrder(arrangement);
  return { cardIds: [...cardIds, card.id], hiddenCardIds: hiddenCardIds.filter(id => id !== card.id) };
}
