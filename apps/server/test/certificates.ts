import { KeyObject, webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, X509CertificateGenerator } from '@peculiar/x509';
import { addYears } from 'date-fns';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

/** Creates a certificate signed by `issuer`, or by itself without one. */
export async function createCertificate(
  name,
  { issuer, isAuthority = false, extensions = [] } = {},
) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: issuer?.certificate.subject ?? `CN=${name}`,
      notBefore: addYears(new Date(), -1),
      notAfter: addYears(new Date(), 10),
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      extensions: [new BasicConstraintsExtension(isAuthority), ...extensions],
    },
    webcrypto,
  );
  const keyPem = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return { certificate, keys, certificatePem: certificate.toString('pem'), keyPem };
}
