import type { DashboardCard } from '../../domain/dashboard/arrangement';

/** A query's whole result and the table list need the full width. */
function canShareRow(card: DashboardCard): boolean {
  return card.kind === 'chart' && (card.chart.hasHistory || card.chart.source === 'metric');
}

/** Pairs neighbouring small cards and keeps the user's order. A card without a partner fills its row. */
export function groupIntoRows(cards: DashboardCard[], maxCardsPerRow: number): DashboardCard[][] {
  const rows: DashboardCard[][] = [];
  for (const card of cards) {
    const row = rows.at(-1);
    if (row && row.length < maxCardsPerRow && [...row, card].every(canShareRow)) {
      row.push(card);
    } else {
      rows.push([card]);
    }
  }
  return rows;
}
