import { useMutation, useQuery } from '@tanstack/react-query';
import { loadPlans, purchasePlan, restorePurchases } from '../domain/billing/purchases';
import type { PlanId } from '../services/billing';
import { useRuntime } from './useRuntime';

const PLANS_QUERY_KEY = ['billing', 'plans'];

export function usePlans() {
  const runtime = useRuntime();
  return useQuery({ queryKey: PLANS_QUERY_KEY, queryFn: () => loadPlans(runtime) });
}

/** One mutation for both requests, so that only one runs at a time and only the latest result shows. */
export function useBillingRequest() {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (request: PlanId | 'restore') =>
      request === 'restore' ? restorePurchases(runtime) : purchasePlan(runtime, request),
  });
}
