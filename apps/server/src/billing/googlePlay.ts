import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';

import { HttpError } from '../http/httpError';
import {
  isProProduct,
  STORE_TIMEOUT_MS,
  type StoreClient,
  type SubscriptionState,
} from './storeClient';

const PURCHASE_TOKEN_PATTERN = /^[!-~]{10,2000}$/;

/** A cancelled subscription runs to the end of its paid period. A revoked one is `EXPIRED`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
/** The API's answers to a token that is malformed, of another app, or unknown. */
const INVALID_TOKEN_STATUSES = [400, 404];
/** The API's answer once a subscription has been expired for 60 days. */
const GONE_STATUS = 410;

const apiErrorSchema = z.object({ status: z.number() });
const pushMessageSchema = z.object({ message: z.object({ data: z.base64() }) });
const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

interface GooglePlayConnection {
  packageName: string;
  api: androidpublisher_v3.Androidpublisher;
  idTokenVerifier: InstanceType<typeof auth.OAuth2>;
  /** The audience and service account of the Pub/Sub push subscription's ID tokens. */
  pushAudience: string;
  pushServiceAccount: string;
}

export function createGooglePlayApis(serviceAccountKey: {
  client_email: string;
  private_key: string;
}): Pick<GooglePlayConnection, 'api' | 'idTokenVerifier'> {
  const credentials = new auth.JWT({
    email: serviceAccountKey.client_email,
    key: serviceAccountKey.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
  });
  return {
    api: androidpublisher({ version: 'v3', auth: credentials }),
    idTokenVerifier: new auth.OAuth2(),
  };
}

const REQUEST_OPTIONS = { timeout: STORE_TIMEOUT_MS, retry: false };

/** The cause is left out, because its message can hold the URL with the purchase token. */
function createUnavailableError(cause: unknown): HttpError {
  const status = apiErrorSchema.safeParse(cause).data?.status;
  const outcome = status ? `status ${status}` : 'no answer';
  return new HttpError('service_unavailable', `Google Play Developer API gave ${outcome}`);
}

async function fetchPurchase(
  { api, packageName }: GooglePlayConnection,
  token: string,
): Promise<androidpublisher_v3.Schema$SubscriptionPurchaseV2 | null> {
  try {
    return (await api.purchases.subscriptionsv2.get({ packageName, token }, REQUEST_OPTIONS)).data;
  } catch (error) {
    const status = apiErrorSchema.safeParse(error).data?.status ?? 0;
    if (status === GONE_STATUS) return null;
    if (!INVALID_TOKEN_STATUSES.includes(status)) throw createUnavailableError(error);
    throw new HttpError('receipt_invalid', 'Google Play does not know purchaseToken for this app');
  }
}

async function fetchState(
  connection: GooglePlayConnection,
  token: string,
): Promise<SubscriptionState> {
  const purchase = await fetchPurchase(connection, token);
  if (!purchase) return { entitledUntil: null };

  // A deferred change of plan has two items, of which the coming one has no expiry yet.
  const proItems = purchase.lineItems?.filter((item) => isProProduct(item.productId)) ?? [];
  const productId = proItems[0]?.productId;
  if (!productId) throw new HttpError('receipt_invalid', 'the purchase is not of a Pro product');
  const endTimesMs = proItems.flatMap(({ expiryTime }) =>
    expiryTime ? Date.parse(expiryTime) : [],
  );
  const isEntitled =
    ENTITLED_STATES.includes(purchase.subscriptionState ?? '') && endTimesMs.length > 0;

  // Google refunds a purchase that stays unacknowledged for three days, and the app may be closed.
  const acknowledge = async (): Promise<void> => {
    const parameters = { packageName: connection.packageName, subscriptionId: productId, token };
    try {
      await connection.api.purchases.subscriptions.acknowledge(parameters, REQUEST_OPTIONS);
    } catch (error) {
      throw createUnavailableError(error);
    }
  };
  const isAcknowledged = purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING';

  return {
    entitledUntil: isEntitled ? new Date(Math.max(...endTimesMs)) : null,
    buyerId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
    replacedSubscriptionId: purchase.linkedPurchaseToken ?? undefined,
    acknowledge: isEntitled && !isAcknowledged ? acknowledge : undefined,
  };
}

async function isFromPushSubscription(
  { idTokenVerifier, pushAudience, pushServiceAccount }: GooglePlayConnection,
  authorization = '',
): Promise<boolean> {
  const idToken = authorization.replace(/^Bearer /i, '');
  const claims = await idTokenVerifier.verifyIdToken({ idToken, audience: pushAudience }).then(
    (ticket) => ticket.getPayload(),
    // Pub/Sub repeats a refused message, so an outage of Google's key server loses nothing.
    () => undefined,
  );
  return claims?.email === pushServiceAccount && claims.email_verified === true;
}

function parseNotification(body: unknown): z.infer<typeof notificationSchema> {
  try {
    const json = Buffer.from(pushMessageSchema.parse(body).message.data, 'base64').toString();
    return notificationSchema.parse(JSON.parse(json));
  } catch {
    throw new HttpError('invalid_request', 'message.data is not a developer notification');
  }
}

/** A subscription's id is its purchase token. */
export function createGooglePlayClient(connection: GooglePlayConnection): StoreClient {
  return {
    async readReceipt(purchaseToken) {
      if (PURCHASE_TOKEN_PATTERN.test(purchaseToken)) return purchaseToken;
      throw new HttpError('receipt_invalid', 'purchaseToken is not a Google Play token');
    },

    async readNotification({ body, authorization }) {
      if (!(await isFromPushSubscription(connection, authorization))) {
        throw new HttpError('forbidden', 'the ID token is not from the Pub/Sub push subscription');
      }
      const notification = parseNotification(body);
      if (notification.packageName !== connection.packageName) return null;
      const purchase =
        notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
      return purchase?.purchaseToken ?? null;
    },

    fetchSubscription: (token) => fetchState(connection, token),
  };
}
