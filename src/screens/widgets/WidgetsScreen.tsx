import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/IconButton';
import { Screen, ScreenScrollView } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ConnectionBanner } from '../../components/connections/ConnectionBanner';
import { useActiveConnection } from '../../hooks/useConnections';
import { useIsFeatureLocked, useRequireEntitlement } from '../../hooks/useEntitlement';
import { useWidgets } from '../../hooks/useWidgets';
import { WidgetListItem } from './WidgetListItem';
import { WidgetMenu } from './WidgetMenu';
import { WidgetNotices } from './WidgetNotices';
import { WidgetsIntroduction } from './WidgetsIntroduction';

export function WidgetsScreen() {
  const navigation = useNavigation();
  const connection = useActiveConnection();
  const widgets = useWidgets(connection.id);
  const isLocked = useIsFeatureLocked('widgets');
  const requireEntitlement = useRequireEntitlement();
  const [menu, setMenu] = useState({ widgetId: '', isOpen: false });
  const menuWidget = widgets.find(({ config }) => config.id === menu.widgetId);

  async function openSetup(widgetId?: string) {
    if (await requireEntitlement('widgets')) {
      navigation.navigate('WidgetSetup', { widgetId });
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title="Widgets"
        subtitle={connection.label}
        actions={widgets.length > 0 && <IconButton icon="plus" label="New widget" onPress={openSetup} />}
      />
      <ScreenScrollView>
        <ConnectionBanner />
        {widgets.length === 0 ? (
          <WidgetsIntroduction connection={connection} onCreate={openSetup} />
        ) : (
          <>
            {isLocked ? (
              <Banner
                icon="lock-outline"
                tone="accent"
                title="Widgets need Rowlight Pro"
                message="They are kept, and come back when you subscribe."
                action={{ label: 'See plans', onPress: () => requireEntitlement('widgets') }}
              />
            ) : (
              <WidgetNotices />
            )}
            {widgets.map(widget => (
              <WidgetListItem
                key={widget.config.id}
                widget={widget}
                onEdit={() => openSetup(widget.config.id)}
                onOpenMenu={() => setMenu({ widgetId: widget.config.id, isOpen: true })}
              />
            ))}
            <AppText variant="caption" color="secondaryText">
              Widgets refresh at most every 15 minutes, when your phone allows it. Each refresh also adds to
              your 24-hour and 7-day charts.
            </AppText>
          </>
        )}
      </ScreenScrollView>
      {menuWidget && (
        <WidgetMenu
          widget={menuWidget}
          isOpen={menu.isOpen}
          onClose={() => setMenu(current => ({ ...current, isOpen: false }))}
          onEdit={() => openSetup(menuWidget.config.id)}
        />
      )}
    </Screen>
  );
}
