import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { PRO_PRODUCT_IDS } from '@sitelog/protocol';
import { addDays } from 'date-fns';
import Fastify from 'fastify';

import { createGooglePlayClient } from '../src/billing/googlePlay';
import { signJwt } from './jwt';

const PACKAGE_NAME = 'com.example.sitelog';
const ACCESS_TOKEN = 'test-access-token';
const PUSH_AUDIENCE = 'sitelog-notifications';
const PUSH_SERVICE_ACCOUNT = 'push@project.example';
const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases';

export function generateSigningKeys() {
  return generateKeyPairSync('rsa', { modulusLength: 2048 });
}

/** The real client and Google's libraries, against a Play API and a key server on loopback. */
export async function startGooglePlayMock() {
  const keys = generateSigningKeys();
  const purchases = new Map();
  const mock = { failureStatus: null };

  function findPurchase({ headers, params }, token) {
    const fail = (statusCode) => {
      throw Object.assign(new Error('Play API error'), { statusCode });
    };
    if (mock.failureStatus) fail(mock.failureStatus);
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) fail(401);
    const purchase = purchases.get(token);
    if (purchase?.packageName !== params.packageName) fail(400);
    return purchase;
  }

  const app = Fastify();
  app.get('/keys', () => ({ key: keys.publicKey.export({ type: 'spki', format: 'pem' }) }));
  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request) => {
    return findPurchase(request, request.params.token).resource;
  });
  app.post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`, (request) => {
    const { resource } = findPurchase(request, request.params.action.replace(/:acknowledge$/, ''));
    resource.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return {};
  });
  const rootUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  const credentials = new auth.OAuth2();
  credentials.setCredentials({ access_token: ACCESS_TOKEN });
  const client = createGooglePlayClient({
    packageName: PACKAGE_NAME,
    api: androidpublisher({ version: 'v3', auth: credentials, rootUrl }),
    idTokenVerifier: new auth.OAuth2({
      endpoints: { oauth2FederatedSignonPemCertsUrl: `${rootUrl}/keys` },
    }),
    pushAudience: PUSH_AUDIENCE,
    pushServiceAccount: PUSH_SERVICE_ACCOUNT,
  });

  function createPurchase({
    packageName = PACKAGE_NAME,
    productId = PRO_PRODUCT_IDS.monthly,
    expiryTime = addDays(new Date(), 30).toISOString(),
    ...resourceFields
  } = {}) {
    const receipt = { store: 'google', purchaseToken: `token.${randomUUID()}` };
    const resource = {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [{ productId, expiryTime }],
      ...resourceFields,
    };
    const purchase = { packageName, resource, receipt };
    purchases.set(receipt.purchaseToken, purchase);
    return purchase;
  }

  function createPushBody(notificationFields) {
    const notification = { version: '1.0', packageName: PACKAGE_NAME, ...notificationFields };
    return { message: { data: Buffer.from(JSON.stringify(notification)).toString('base64') } };
  }

  function createPushHeaders(claims = {}, privateKey = keys.privateKey) {
    const issuedAtSec = Math.floor(Date.now() / 1000);
    const payload = {
      iss: 'https://accounts.google.com',
      aud: PUSH_AUDIENCE,
      email: PUSH_SERVICE_ACCOUNT,
      email_verified: true,
      iat: issuedAtSec,
      exp: issuedAtSec + 3600,
      ...claims,
    };
    return {
      authorization: `Bearer ${signJwt({ alg: 'RS256', kid: 'key' }, payload, privateKey)}`,
    };
  }

  const close = () => app.close();
  return Object.assign(mock, { client, createPurchase, createPushBody, createPushHeaders, close });
}
