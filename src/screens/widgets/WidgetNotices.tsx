import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/common/Banner';
import { publishWidgets } from '../../domain/widgets/publishWidgets';
import { useRuntime } from '../../hooks/useRuntime';
import { useIsBackgroundRefreshOff } from '../../hooks/useWidgets';

/** Says what keeps the home screen from following the app. */
export function WidgetNotices() {
  const runtime = useRuntime();
  const hasPublishFailed = useStore(runtime.session, state => state.hasWidgetPublishFailed);
  const isBackgroundRefreshOff = useIsBackgroundRefreshOff();

  return (
    <>
      {hasPublishFailed && (
        <Banner
          tone="danger"
          title="The home screen could not be updated"
          action={{ label: 'Retry', onPress: () => publishWidgets(runtime) }}
        />
      )}
      {isBackgroundRefreshOff && (
        <Banner
          icon="sync-off"
          title="Background refresh is off"
          message="Widgets update only while Rowlight is open."
          action={{ label: 'Settings', onPress: () => Linking.openSettings() }}
        />
      )}
    </>
  );
}
