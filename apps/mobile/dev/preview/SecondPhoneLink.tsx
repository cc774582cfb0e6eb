import type { ReactElement } from 'react';

import { readSignedInEmail, useSignedInEmail } from './signedInEmail';

/** Returns, once, the address that a link from the other phone asks this one to sign in to. */
export function takeInvitedEmail(): string | null {
  const email = new URLSearchParams(location.search).get('email');
  history.replaceState(null, '', '/');
  return email === readSignedInEmail() ? null : email;
}

/** The two names of loopback are separate origins, so each has its own storage. */
export function SecondPhoneLink(): ReactElement {
  const email = useSignedInEmail();
  const url = new URL(location.origin);
  url.hostname = url.hostname === 'localhost' ? '127.0.0.1' : 'localhost';
  if (email) url.searchParams.set('email', email);
  return (
    <a href={url.href} target="_blank" rel="noreferrer">
      {email ? 'Open a second phone on this account' : 'Open a second phone'}
    </a>
  );
}
