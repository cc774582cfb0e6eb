import type {
  Billing,
  BillingAccount,
  BillingPackage,
  CreateId,
  PurchaseOutcome,
  ReportError,
} from '@sitelog/core';
import type { Entitlement } from '@sitelog/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

const PACKAGES: BillingPackage[] = [
  { period: 'monthly', localizedPrice: '£9.99', price: 9.99, currency: 'GBP' },
  { period: 'annual', localizedPrice: '£79.99', price: 79.99, currency: 'GBP' },
];

/** Plain JSON, so that a caller can persist it. */
export interface PurchaseSandboxState {
  /** How each purchase ends. */
  outcome: PurchaseOutcome | 'failed';
  /** When false, every call to the store rejects. */
  isAvailable: boolean;
  purchaseTokens: string[];
  pendingPurchaseTokens: string[];
}

/** The user's account at the store. It outlives the app's installation and its accounts. */
export type PurchaseSandbox = StoreApi<PurchaseSandboxState>;

export function createPurchaseSandbox(state: Partial<PurchaseSandboxState> = {}): PurchaseSandbox {
  return createStore<PurchaseSandboxState>(() => ({
    outcome: 'purchased',
    isAvailable: true,
    purchaseTokens: [],
    pendingPurchaseTokens: [],
    ...state,
  }));
}

/** Completes the pending purchases, as a late payment does. A running app verifies them at once. */
export function approvePendingPurchases(sandbox: PurchaseSandbox): void {
  sandbox.setState(({ purchaseTokens, pendingPurchaseTokens }) => ({
    purchaseTokens: [...purchaseTokens, ...pendingPurchaseTokens],
    pendingPurchaseTokens: [],
  }));
}

interface FakeBillingDependencies {
  sandbox: PurchaseSandbox;
  account: BillingAccount;
  createId: CreateId;
  reportError: ReportError;
}

/** Buys in the sandbox, and verifies with the dev server, which accepts `fake:` tokens. */
export function createFakeBilling(dependencies: FakeBillingDependencies): Billing {
  const { sandbox, account, createId, reportError } = dependencies;

  function readSandbox(): PurchaseSandboxState {
    const state = sandbox.getState();
    if (!state.isAvailable) throw new Error('purchase sandbox is unavailable');
    return state;
  }

  async function restore(): Promise<Entitlement> {
    const purchaseToken = readSandbox().purchaseTokens.at(-1);
    if (purchaseToken === undefined) return account.getCachedEntitlement();
    return account.verifyReceipt({ store: 'apple', purchaseToken });
  }

  function getEntitlement(): Promise<Entitlement> {
    return restore().catch(() => account.getCachedEntitlement());
  }

  const unsubscribe = sandbox.subscribe((state, previousState) => {
    if (state.pendingPurchaseTokens.length < previousState.pendingPurchaseTokens.length) {
      getEntitlement().catch(reportError);
    }
  });

  return {
    getEntitlement,
    restore,
    close: async () => unsubscribe(),

    async listPackages() {
      readSandbox();
      return PACKAGES;
    },

    async purchase({ period }) {
      const { outcome, purchaseTokens, pendingPurchaseTokens } = readSandbox();
      const purchaseToken = `fake:${period}:${createId()}`;
      if (outcome === 'failed') throw new Error('purchase sandbox declined the payment');
      if (outcome === 'pending') {
        sandbox.setState({ pendingPurchaseTokens: [...pendingPurchaseTokens, purchaseToken] });
      }
      if (outcome === 'purchased') {
        sandbox.setState({ purchaseTokens: [...purchaseTokens, purchaseToken] });
        await account.verifyReceipt({ store: 'apple', purchaseToken });
      }
      return outcome;
    },
  };
}
