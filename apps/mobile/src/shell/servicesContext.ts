import type { Account, AccountManager, AccountState } from '@sitelog/core';
import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';

import type { Services } from '../services';

export const ServicesContext = createContext<Services | null>(null);
export const AccountManagerContext = createContext<AccountManager | null>(null);
export const AccountContext = createContext<Account | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useAccountManager(): AccountManager {
  return useRequiredContext(AccountManagerContext, 'AccountManagerContext');
}

export function useAccountState(): AccountState {
  return useStore(useAccountManager().state);
}

/** Returns the signed-in account, in the routes of the `(account)` group. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
