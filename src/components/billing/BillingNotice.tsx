import type { ComponentProps } from 'react';
import type { BillingResult } from '../../domain/billing/purchases';
import { Banner } from '../common/Banner';

const NOTICES: Partial<Record<BillingResult, ComponentProps<typeof Banner>>> = {
  pending: {
    tone: 'blue',
    icon: 'clock-outline',
    title: 'Waiting for approval',
    message: 'Rowlight Pro unlocks once the store confirms the payment.',
  },
  nothingToRestore: {
    tone: 'blue',
    icon: 'information-outline',
    title: 'No subscription to restore',
    message: 'Check that this phone uses the store account that you subscribed with.',
  },
  refused: {
    tone: 'danger',
    title: 'The store could not complete this',
    message: 'Check your connection and your store account, then try again.',
  },
  timedOut: {
    tone: 'warning',
    icon: 'clock-alert-outline',
    title: 'The store has not answered',
    message: 'If you have paid, Rowlight Pro unlocks as soon as the store confirms it.',
  },
};

/** Explains a purchase or restore that did not unlock. A cancelled purchase needs no explanation. */
export function BillingNotice({ result }: { result: BillingResult | undefined }) {
  const notice = result && NOTICES[result];
  return notice ? <Banner {...notice} /> : null;
}
