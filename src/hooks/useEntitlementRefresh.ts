import { useEffect } from 'react';
import { refreshEntitlement } from '../domain/billing/entitlement';
import { MINUTE_MS } from '../utils/duration';
import { useIsForeground } from './useIsForeground';
import { useRuntime } from './useRuntime';

/** The stores announce no expiry, so the entitlement is read again while the app stays open. */
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export function useEntitlementRefresh(): void {
  const runtime = useRuntime();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    void refreshEntitlement(runtime);
    const timer = setInterval(() => refreshEntitlement(runtime), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [runtime, isForeground]);
}
