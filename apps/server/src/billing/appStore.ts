import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type StatusResponse,
} from '@apple/app-store-server-library';
import pTimeout from 'p-timeout';
import { z } from 'zod';

import { HttpError } from '../http/httpError';
import {
  isProProduct,
  STORE_TIMEOUT_MS,
  type StoreClient,
  type SubscriptionState,
} from './storeClient';

const notificationSchema = z.object({ signedPayload: z.string() });

interface AppStoreSettings {
  bundleId: string;
  appAppleId: number;
  rootCertificate: Buffer;
  issuerId: string;
  keyId: string;
  privateKey: string;
}

interface AppStoreEnvironment {
  name: Environment;
  verifier: SignedDataVerifier;
  api: AppStoreServerAPIClient;
}

/**
 * App Review and TestFlight buy in the sandbox against the production server. The Xcode and local
 * environments must never be added: the library skips the signature check for them.
 */
export function createAppStoreEnvironments(settings: AppStoreSettings): AppStoreEnvironment[] {
  const { bundleId, appAppleId, rootCertificate, issuerId, keyId, privateKey } = settings;
  const checksRevocation = true;
  return [Environment.PRODUCTION, Environment.SANDBOX].map((name) => ({
    name,
    verifier: new SignedDataVerifier(
      [rootCertificate],
      checksRevocation,
      name,
      bundleId,
      appAppleId,
    ),
    api: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, name),
  }));
}

/** Returns the payload with the environment whose verifier accepts it, or null when none does. */
async function decodeSignedData<Payload>(
  environments: AppStoreEnvironment[],
  decode: (verifier: SignedDataVerifier) => Promise<Payload>,
): Promise<{ environment: AppStoreEnvironment; payload: Payload } | null> {
  for (const environment of environments) {
    try {
      return { environment, payload: await decode(environment.verifier) };
    } catch (cause) {
      if (!(cause instanceof VerificationException)) throw cause;
      if (cause.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
        throw new HttpError('service_unavailable', 'the OCSP server of Apple did not answer', {
          cause,
        });
      }
    }
  }
  return null;
}

async function fetchStatuses(
  { api }: AppStoreEnvironment,
  originalTransactionId: string,
): Promise<StatusResponse> {
  try {
    const request = api.getAllSubscriptionStatuses(originalTransactionId);
    return await pTimeout(request, { milliseconds: STORE_TIMEOUT_MS });
  } catch (cause) {
    // Apple signed this id, so even a 404 means only that its API has not caught up yet.
    const outcome = cause instanceof APIException ? `status ${cause.httpStatusCode}` : 'no answer';
    throw new HttpError('service_unavailable', `App Store Server API gave ${outcome}`, { cause });
  }
}

async function fetchState(
  environment: AppStoreEnvironment,
  originalTransactionId: string,
): Promise<SubscriptionState> {
  const { data: groups = [] } = await fetchStatuses(environment, originalTransactionId);
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((item) => item.originalTransactionId === originalTransactionId);
  if (!latest?.signedTransactionInfo) return { entitledUntil: null };

  const { verifier } = environment;
  const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  if (!isProProduct(transaction.productId)) return { entitledUntil: null };

  let endTimeMs = latest.status === Status.ACTIVE ? transaction.expiresDate : undefined;
  if (latest.status === Status.BILLING_GRACE_PERIOD && latest.signedRenewalInfo) {
    const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
    endTimeMs = renewal.gracePeriodExpiresDate;
  }
  return {
    entitledUntil: endTimeMs === undefined ? null : new Date(endTimeMs),
    buyerId: transaction.appAccountToken,
  };
}

/** A subscription's id is `<environment>:<originalTransactionId>`, which renewals keep. */
export function createAppStoreClient(environments: AppStoreEnvironment[]): StoreClient {
  async function findSubscriptionId(signedTransaction: string): Promise<string | null> {
    const decoded = await decodeSignedData(environments, (verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    if (!decoded || !isProProduct(decoded.payload.productId)) return null;
    return `${decoded.environment.name}:${decoded.payload.originalTransactionId}`;
  }

  return {
    async readReceipt(purchaseToken) {
      const subscriptionId = await findSubscriptionId(purchaseToken);
      if (subscriptionId) return subscriptionId;
      throw new HttpError(
        'receipt_invalid',
        'purchaseToken is not a signed Pro purchase of this app',
      );
    },

    async readNotification({ body }) {
      const signedPayload = notificationSchema.safeParse(body).data?.signedPayload ?? '';
      const decoded = await decodeSignedData(environments, (verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      if (!decoded)
        throw new HttpError('forbidden', 'signedPayload is not from Apple for this app');
      const signedTransaction = decoded.payload.data?.signedTransactionInfo;
      return signedTransaction ? findSubscriptionId(signedTransaction) : null;
    },

    fetchSubscription(subscriptionId) {
      const [environmentName, originalTransactionId] = subscriptionId.split(':');
      const environment = environments.find(({ name }) => name === environmentName);
      if (!environment || !originalTransactionId) {
        throw new Error(`subscriptionId ${subscriptionId} is not <environment>:<transaction id>`);
      }
      return fetchState(environment, originalTransactionId);
    },
  };
}
