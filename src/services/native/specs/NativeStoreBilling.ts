import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** StoreKit 2 or Play Billing. Each result is JSON of the named type in storeResponses.ts. */
export interface Spec extends TurboModule {
  /** Resolves with StoreProduct[]. The store omits the `productIds` that it does not sell. */
  getProducts(productIds: Array<string>): Promise<string>;
  /** Shows the store's payment sheet and resolves with a StorePurchase. */
  purchase(productId: string): Promise<string>;
  /** Resolves with the StoreSubscription[] that the store lists as current. */
  getSubscriptions(): Promise<string>;
  /** Updates the device's copy of the account's purchases. May ask the user to sign in. */
  syncPurchases(): Promise<void>;
  showManageSubscriptions(): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('StoreBilling');
