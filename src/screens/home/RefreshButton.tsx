import { useState } from 'react';
import { IconButton } from '../../components/common/IconButton';

interface RefreshButtonProps {
  disabled: boolean;
  onRefresh: () => Promise<void>;
}

/** Spins only for the refresh that it started, so that polling does not make the header flicker. */
export function RefreshButton({ disabled, onRefresh }: RefreshButtonProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <IconButton
      icon="refresh"
      label="Refresh"
      disabled={disabled}
      isLoading={isRefreshing}
      onPress={startRefresh}
    />
  );
}
