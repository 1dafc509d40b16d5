import { useState, type ComponentProps } from 'react';
import { IconButton } from '../common/IconButton';

interface RefreshButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  disabled: boolean;
  onRefresh: () => Promise<void>;
}

/** Spins only for the refresh that it started, so that polling does not make the header flicker. */
export function RefreshButton({ variant, disabled, onRefresh }: RefreshButtonProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <IconButton
      icon="refresh"
      label="Refresh"
      variant={variant}
      disabled={disabled}
      isLoading={isRefreshing}
      onPress={startRefresh}
    />
  );
}
