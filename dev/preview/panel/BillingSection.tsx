import { refreshEntitlement } from '../../../src/domain/billing/entitlement';
import type { PlanId } from '../../../src/services/billing';
import { BILLING_OUTCOMES } from '../../fakes/fakeBilling';
import type { PreviewHandle } from '../previewHandle';
import { ChoiceButtons } from './ChoiceButtons';

export function BillingSection({ handle }: { handle: PreviewHandle }) {
  const { billing } = handle.services;

  async function setOwnedPlan(plan: PlanId | null) {
    billing.setOwnedPlan(plan);
    await refreshEntitlement(await handle.getRuntime());
  }

  return (
    <>
      <section>
        <h2>The store answers</h2>
        <ChoiceButtons options={BILLING_OUTCOMES} onSelect={billing.setOutcome} />
      </section>
      <section>
        <h2>Subscription</h2>
        <button onClick={() => setOwnedPlan('yearly')}>grant</button>
        <button onClick={() => setOwnedPlan(null)}>expire</button>
      </section>
    </>
  );
}
