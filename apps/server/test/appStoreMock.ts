import { randomInt, randomUUID } from 'node:crypto';

import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { Extension } from '@peculiar/x509';
import { PRO_PRODUCT_IDS } from '@sitelog/protocol';

import { createAppStoreClient } from '../src/billing/appStore';
import { createCertificate } from './certificates';
import { signJwt } from './jwt';

const BUNDLE_ID = 'com.example.sitelog';
const APP_APPLE_ID = 1234567890;
const MONTH_MS = 30 * 24 * 60 * 60_000;

/** Creates a chain with the marker extensions that Apple's library demands. */
export async function createAppleSigner() {
  const createMarker = (oid) => [new Extension(oid, false, new Uint8Array([5, 0]))];
  const root = await createCertificate('Test Root', { isAuthority: true });
  const intermediate = await createCertificate('Test Intermediate', {
    issuer: root,
    isAuthority: true,
    extensions: createMarker('1.2.840.113635.100.6.2.1'),
  });
  const leaf = await createCertificate('Test Leaf', {
    issuer: intermediate,
    extensions: createMarker('1.2.840.113635.100.6.11.1'),
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    root,
    signPayload: (payload) =>
      signJwt({ alg: 'ES256', x5c }, { ...payload, signedDate: Date.now() }, leaf.keyPem),
  };
}

/** The real client and library, with a self-made root and the API's HTTP call answered in memory. */
export async function createAppStoreMock() {
  const signer = await createAppleSigner();
  const purchases = [];
  const mock = { isAvailable: true };

  function createStatusItem({ status, transaction, gracePeriodExpiresDate }) {
    const { originalTransactionId, environment } = transaction;
    return {
      status,
      originalTransactionId,
      signedTransactionInfo: signer.signPayload(transaction),
      signedRenewalInfo: signer.signPayload({
        originalTransactionId,
        environment,
        gracePeriodExpiresDate,
      }),
    };
  }

  function createEnvironment(name) {
    class ApiClient extends AppStoreServerAPIClient {
      async makeFetchRequest(path) {
        if (!mock.isAvailable) return Response.json({ errorCode: 5000001 }, { status: 500 });
        const purchase = purchases.find(
          ({ transaction }) =>
            transaction.environment === name &&
            path === `/inApps/v1/subscriptions/${transaction.originalTransactionId}`,
        );
        if (!purchase) return Response.json({ errorCode: 4040010 }, { status: 404 });
        return Response.json({ data: [{ lastTransactions: [createStatusItem(purchase)] }] });
      }
    }
    const roots = [Buffer.from(signer.root.certificatePem)];
    return {
      name,
      verifier: new SignedDataVerifier(roots, false, name, BUNDLE_ID, APP_APPLE_ID),
      api: new ApiClient(signer.root.keyPem, 'KEYID', randomUUID(), BUNDLE_ID, name),
    };
  }

  function createPurchase(transactionFields = {}) {
    const transaction = {
      originalTransactionId: String(randomInt(1e12)),
      bundleId: BUNDLE_ID,
      environment: Environment.PRODUCTION,
      productId: PRO_PRODUCT_IDS.monthly,
      expiresDate: Date.now() + MONTH_MS,
      ...transactionFields,
    };
    const receipt = { store: 'apple', purchaseToken: signer.signPayload(transaction) };
    const purchase = { status: Status.ACTIVE, transaction, receipt };
    purchases.push(purchase);
    return purchase;
  }

  function createNotification({ transaction }, notificationType, { signPayload } = signer) {
    const { bundleId, environment } = transaction;
    const signedTransactionInfo = signPayload(transaction);
    const data = { bundleId, environment, appAppleId: APP_APPLE_ID, signedTransactionInfo };
    return { signedPayload: signPayload({ notificationType, version: '2.0', data }) };
  }

  const client = createAppStoreClient(
    [Environment.PRODUCTION, Environment.SANDBOX].map(createEnvironment),
  );
  return Object.assign(mock, { client, createPurchase, createNotification });
}
