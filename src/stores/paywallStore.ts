import { createStore, type StoreApi } from 'zustand';

interface PaywallState {
  /** Continues the action that opened the Paywall, once Premium is active. */
  onUnlocked: (() => void) | null;
}

export type PaywallStore = StoreApi<PaywallState>;

export function createPaywallStore(): PaywallStore {
  return createStore<PaywallState>(() => ({ onUnlocked: null }));
}
