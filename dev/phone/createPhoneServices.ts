import { DevSettings } from 'react-native';
import type { Services } from '../../src/services';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { BILLING_OUTCOMES, createFakeBilling } from '../fakes/fakeBilling';
import { createStandInClient } from '../standIn/client';
import settings from './settings.json';

/** The native services, with fake billing and, unless `settings.standInUrl` is null, the stand-in's base URLs. */
export function createPhoneServices(): Services {
  const nativeServices = createNativeServices();
  const billing = createFakeBilling();
  DevSettings.addMenuItem('Billing: subscribe', () => billing.setOwnedPlan('yearly'));
  DevSettings.addMenuItem('Billing: expire', () => billing.setOwnedPlan(null));
  for (const outcome of BILLING_OUTCOMES) {
    DevSettings.addMenuItem(`Billing outcome: ${outcome}`, () => billing.setOutcome(outcome));
  }
  const standInEndpoints = settings.standInUrl ? createStandInClient(settings.standInUrl).endpoints : {};
  return { ...nativeServices, billing, endpoints: { ...nativeServices.endpoints, ...standInEndpoints } };
}
