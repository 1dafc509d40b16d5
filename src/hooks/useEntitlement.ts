import {
  NavigationContainerRefContext,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { isFeatureLocked } from '../domain/billing/entitlement';
import type { Feature } from '../types/feature';
import { useRuntime, useRuntimeSelector } from './useRuntime';

type RootNavigation = NavigationContainerRef<ParamListBase>;

function isPaywallOpen(navigation: RootNavigation): boolean {
  return navigation.getRootState()?.routes.some(route => route.name === 'Paywall') ?? false;
}

function waitUntilPaywallCloses(navigation: RootNavigation): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = navigation.addListener('state', () => {
      if (!isPaywallOpen(navigation)) {
        unsubscribe();
        resolve();
      }
    });
  });
}

export function useIsFeatureLocked(feature: Feature): boolean {
  return useRuntimeSelector(runtime => isFeatureLocked(runtime, feature));
}

/**
 * Returns a function that resolves with whether `feature` may be used. For a locked feature it opens the Paywall
 * and resolves when that closes, so a purchase resumes the action.
 */
export function useRequireEntitlement(): (feature: Feature) => Promise<boolean> {
  const runtime = useRuntime();
  const navigation = useContext(NavigationContainerRefContext);
  if (!navigation) {
    throw new Error('useRequireEntitlement was called outside NavigationContainer');
  }
  return useCallback(
    async feature => {
      if (!isFeatureLocked(runtime, feature)) {
        return true;
      }
      // A double tap must not resume the action twice.
      if (isPaywallOpen(navigation)) {
        return false;
      }
      navigation.navigate('Paywall', { feature });
      await waitUntilPaywallCloses(navigation);
      return !isFeatureLocked(runtime, feature);
    },
    [runtime, navigation],
  );
}
