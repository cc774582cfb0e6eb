import {
  updatePreferences,
  type Account,
  type AccountManager,
  type Preferences,
} from '@sitelog/core';

import type { Services } from '../../src/services';
import { fetchSignInCode } from '../browser/devApi';
import { DEMO_PROJECT } from './demoProject';
import type { ProjectDescription } from './descriptions';
import { seedProject, type SeededProject } from './seedProject';

export interface SetupRequest {
  /** Signs in first. Without it, the signed-in account is used. */
  email?: string;
  isPro?: boolean;
  preferences?: Partial<Preferences>;
  projects?: (ProjectDescription | 'demo')[];
  /** Waits until the rows and files are on the server. */
  isSynced?: boolean;
}

async function signIn(manager: AccountManager, email: string): Promise<Account> {
  await manager.signOut();
  await manager.requestCode(email, 'en');
  const account = await manager.signIn(email, await fetchSignInCode(email), 'en');
  await account.sync.syncNow();
  return account;
}

function getSignedInAccount(manager: AccountManager): Account {
  const state = manager.state.getState();
  if (state.status === 'signedOut') throw new Error('email is required while signed out');
  return state.account;
}

async function purchasePro({ billing }: Account): Promise<void> {
  const [billingPackage] = await billing.listPackages();
  if (billingPackage) await billing.purchase(billingPackage);
}

/** Prepares the account through core, as the app's screens would. */
export async function setUpAccount(
  services: Services,
  manager: AccountManager,
  { email, isPro, preferences, projects = [], isSynced }: SetupRequest,
): Promise<SeededProject[]> {
  const account = email ? await signIn(manager, email) : getSignedInAccount(manager);
  if (isPro) await purchasePro(account);
  if (preferences) await updatePreferences(account.store, preferences);
  const seededProjects: SeededProject[] = [];
  for (const project of projects) {
    const description = project === 'demo' ? DEMO_PROJECT : project;
    seededProjects.push(await seedProject(services, account, description));
  }
  if (isSynced) await account.sync.syncNow();
  return seededProjects;
}
