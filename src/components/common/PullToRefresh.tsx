import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme/theme';

interface PullToRefreshProps extends Pick<RefreshControlProps, 'children' | 'style'> {
  /** The indicator spins until the returned promise settles. */
  onRefresh: () => unknown;
  disabled?: boolean;
}

/** The `refreshControl` of a scroll view or list. On Android the scroll view passes itself as `children`. */
export function PullToRefresh({ onRefresh, disabled = false, ...injectedProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      enabled={!disabled}
      onRefresh={disabled ? undefined : runRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raisedSurface}
      {...injectedProps}
    />
  );
}
