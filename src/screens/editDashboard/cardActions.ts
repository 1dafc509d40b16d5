import type { SheetAction } from '../../components/common/ActionSheet';
import {
  hideCard,
  moveCard,
  setLeadCard,
  type Arrangement,
  type CardOrder,
  type DashboardCard,
} from '../../domain/dashboard/arrangement';

/** Saves `order` and reads `announcement` to a screen reader. */
export type ApplyCardOrder = (order: CardOrder, announcement: string) => void;

/** Returns what can be done with a visible card. Its menu and its accessibility actions offer the same list. */
export function listCardActions(
  arrangement: Arrangement,
  card: DashboardCard,
  apply: ApplyCardOrder,
): SheetAction[] {
  const { cards, leadCard } = arrangement;
  const index = cards.findIndex(({ id }) => id === card.id);
  const isLead = card.id === leadCard?.id;
  const moveTo = (toIndex: number) =>
    apply(moveCard(arrangement, card, toIndex), `${card.title}, position ${toIndex + 1} of ${cards.length}`);

  const actions: SheetAction[] = [];
  if (!isLead && card.kind === 'chart') {
    actions.push({
      label: 'Make lead card',
      icon: 'star-outline',
      onPress: () => apply(setLeadCard(arrangement, card), `${card.title} is the lead card`),
    });
  }
  if (!isLead && index > 0) {
    actions.push({ label: 'Move up', icon: 'arrow-up', tone: 'blue', onPress: () => moveTo(index - 1) });
  }
  if (!isLead && index < cards.length - 1) {
    actions.push({ label: 'Move down', icon: 'arrow-down', tone: 'blue', onPress: () => moveTo(index + 1) });
  }
  actions.push({
    label: 'Hide',
    description: isLead ? 'The next chart becomes the lead card' : undefined,
    icon: 'eye-off-outline',
    tone: 'secondaryText',
    onPress: () => apply(hideCard(arrangement, card), `${card.title} hidden`),
  });
  return actions;
}
