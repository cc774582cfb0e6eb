import { sign } from 'node:crypto';

/** Signs with ES256 or RS256, whichever suits `key`. `header.alg` must name the same. */
export function signJwt(header, payload, key) {
  const content = [header, payload]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' });
  return `${content}.${signature.toString('base64url')}`;
}
