import { useRequireEntitlement } from '../../hooks/useEntitlement';
import type { Feature } from '../../types/feature';
import { EmptyState } from '../common/EmptyState';

const TITLES: Record<Feature, string> = {
  addConnection: 'More projects need Rowlight Pro',
  switchConnection: 'More projects need Rowlight Pro',
  charts: 'Charts need Rowlight Pro',
  widgets: 'Widgets need Rowlight Pro',
  runQuery: 'Running queries needs Rowlight Pro',
  storagePreview: 'File previews need Rowlight Pro',
};

/** Stands in for content that needs a subscription, and leads to the Paywall. */
export function LockedState({ feature }: { feature: Feature }) {
  const requireEntitlement = useRequireEntitlement();
  return (
    <EmptyState
      icon="lock-outline"
      title={TITLES[feature]}
      message="Subscribe to unlock this. Anything you have already set up is kept."
      action={{ label: 'See plans', onPress: () => requireEntitlement(feature) }}
    />
  );
}
