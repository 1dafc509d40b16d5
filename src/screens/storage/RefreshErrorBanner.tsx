import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { describeError } from '../../networking/describeError';
import { useCanBrowse } from './useCanBrowse';

interface RefreshErrorBannerProps {
  title: string;
  error: unknown;
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Reports a failed request beside content that stays on screen, unless ConnectionBanner already explains it. */
export function RefreshErrorBanner({ title, error, onRetry, style }: RefreshErrorBannerProps) {
  const canBrowse = useCanBrowse();
  if (!error || !canBrowse) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      title={title}
      message={describeError(error)}
      action={{ label: 'Try again', onPress: onRetry }}
      style={style}
    />
  );
}
