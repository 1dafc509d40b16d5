import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ActionSheet } from '../../components/common/ActionSheet';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { IconButton } from '../../components/common/IconButton';
import { LeadCard } from '../../components/common/LeadCard';
import { ListGroup } from '../../components/common/ListGroup';
import { Screen, ScreenScrollView } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionLabel } from '../../components/common/SectionLabel';
import { moveCard, showCard, type DashboardCard } from '../../domain/dashboard/arrangement';
import { useActiveConnection } from '../../hooks/useConnections';
import { useDashboardLayout } from '../../hooks/useDashboardLayout';
import { CardRow } from './CardRow';
import { listCardActions, type ApplyCardOrder } from './cardActions';
import { SortableList } from './SortableList';

export function EditDashboardScreen() {
  const connection = useActiveConnection();
  const { arrangement, isCustomised, saveCardOrder, resetLayout } = useDashboardLayout(connection.id);
  const { leadCard, cards, hiddenCards } = arrangement;
  const confirm = useConfirm();
  const [menuCard, setMenuCard] = useState<DashboardCard | null>(null);

  const applyCardOrder: ApplyCardOrder = (order, announcement) => {
    saveCardOrder(order);
    AccessibilityInfo.announceForAccessibility(announcement);
  };
  const getActions = (card: DashboardCard) => listCardActions(arrangement, card, applyCardOrder);
  const restoreCard = (card: DashboardCard) =>
    applyCardOrder(showCard(arrangement, card), `${card.title} shown`);

  async function confirmAndReset() {
    const isConfirmed = await confirm({
      title: 'Reset the layout?',
      message: 'Every card is shown again, in the standard order. No chart is deleted.',
      confirmLabel: 'Reset',
    });
    if (isConfirmed) {
      resetLayout();
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Edit dashboard" subtitle={connection.label} />
      <ScreenScrollView>
        <AppText color="secondaryText">Drag a card to move it, or tap it for options.</AppText>
        {leadCard && (
          <>
            <SectionLabel>Lead card</SectionLabel>
            <LeadCard isPadded={false}>
              <CardRow card={leadCard} actions={getActions(leadCard)} onPress={() => setMenuCard(leadCard)} />
            </LeadCard>
          </>
        )}
        {cards.length > 0 && (
          <>
            <SectionLabel>Cards</SectionLabel>
            <SortableList
              items={cards}
              onMove={(card, toIndex) => saveCardOrder(moveCard(arrangement, card, toIndex))}
              renderItem={(card, handle) => (
                <CardRow
                  card={card}
                  actions={getActions(card)}
                  onPress={() => setMenuCard(card)}
                  control={handle}
                />
              )}
            />
          </>
        )}
        {hiddenCards.length > 0 && (
          <>
            <SectionLabel>Hidden</SectionLabel>
            <ListGroup>
              {hiddenCards.map(card => (
                <CardRow
                  key={card.id}
                  card={card}
                  control={
                    <IconButton
                      icon="plus"
                      color="accent"
                      variant="raised"
                      label={`Show ${card.title}`}
                      onPress={() => restoreCard(card)}
                    />
                  }
                />
              ))}
            </ListGroup>
          </>
        )}
        {isCustomised && <Button variant="text" isCompact label="Reset layout" onPress={confirmAndReset} />}
      </ScreenScrollView>
      <ActionSheet
        title={menuCard?.title ?? ''}
        isOpen={menuCard !== null}
        onClose={() => setMenuCard(null)}
        actions={menuCard ? getActions(menuCard) : []}
      />
    </Screen>
  );
}
