import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

// Codegen reads this file alone, so it cannot import the app's types.

export type NativeProduct = {
  displayPrice: string;
  amount: number;
  currency: string;
};

export type NativePurchase = {
  productId: string;
  isPending: boolean;
};

export type NativePurchaseStatus =
  'purchased' | 'pending' | 'cancelled' | 'alreadyOwned';

/** Google Play Billing on Android, StoreKit 2 on iOS. Every method rejects on a store error. */
export interface Spec extends TurboModule {
  getProduct(productId: string): Promise<NativeProduct>;
  /** Shows the store's payment sheet, and acknowledges or finishes a completed purchase. */
  purchaseProduct(productId: string): Promise<NativePurchaseStatus>;
  /** Returns the purchases that are neither expired nor refunded. It never prompts. */
  getPurchases(): Promise<NativePurchase[]>;
  /** Refreshes the store's cache. Resolves to false when the user cancels its sign-in prompt. */
  syncPurchases(): Promise<boolean>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export const NativeBilling =
  TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
