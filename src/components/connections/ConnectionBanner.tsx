import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { StyleProp, ViewStyle } from 'react-native';
import { useConnectionProblem, useRateLimitedUntil } from '../../hooks/useConnectionProblem';
import { useProjectProbe } from '../../hooks/useConnectionRecovery';
import { useActiveConnection } from '../../hooks/useConnections';
import { Banner } from '../common/Banner';
import { PausedBanner } from './PausedBanner';

const OFFLINE_TITLE = 'Offline — showing cached data';

interface ConnectionBannerProps {
  /** True while the screen sends requests on a timer of its own, which then notice a recovery. */
  isScreenPolling?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Says what keeps the active connection from loading data. Renders nothing while it works. */
export function ConnectionBanner({ isScreenPolling = false, style }: ConnectionBannerProps) {
  const navigation = useNavigation();
  const connection = useActiveConnection();
  const problem = useConnectionProblem();
  const rateLimitedUntil = useRateLimitedUntil();
  useProjectProbe(!isScreenPolling);

  switch (problem) {
    case null:
      return null;
    case 'offline':
      return <Banner icon="wifi-off" title={OFFLINE_TITLE} style={style} />;
    case 'unreachable':
      return (
        <Banner
          icon="cloud-off-outline"
          title={OFFLINE_TITLE}
          message="Your phone is online, but the project is not answering."
          style={style}
        />
      );
    case 'unauthorized':
      return (
        <Banner
          icon="key-alert-outline"
          tone="danger"
          title="Token rejected — update it"
          action={{
            label: 'Update',
            onPress: () => navigation.navigate('UpdateToken', { connectionId: connection.id }),
          }}
          style={style}
        />
      );
    case 'paused':
      return <PausedBanner connection={connection} style={style} />;
    case 'starting':
      return (
        <Banner
          icon="progress-clock"
          tone="blue"
          title="Project is starting"
          message="This takes a few minutes. Data loads as soon as it is ready."
          style={style}
        />
      );
    case 'removed':
      return (
        <Banner
          icon="database-remove-outline"
          tone="danger"
          title="Project not found"
          message="It was removed from Supabase, or this token can no longer see it."
          style={style}
        />
      );
    case 'rateLimited':
      return (
        <Banner
          icon="timer-sand"
          title="Too many requests"
          message={`Supabase asked Rowlight to wait until ${dayjs(rateLimitedUntil).format('HH:mm:ss')}.`}
          style={style}
        />
      );
  }
}
