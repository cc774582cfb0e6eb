import {
  BACKUP_RETENTION_DAYS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@sitelog/protocol';

export const en = {
  locale: 'en-GB',
  title: 'Delete your account',
  scope:
    'This deletes your account with all its projects, entries, recordings, photos and reports.',
  irreversible: 'It can’t be undone, so save any reports you need first.',
  emailLabel: 'The email you sign in with',
  sendCode: 'Email me a code',
  subscriptionTitle: 'A Pro subscription carries on',
  subscriptionMessage:
    'Deleting your account doesn’t stop the payments. Cancel it in the App Store or Google Play.',
  retention: `Your recordings, photos and reports leave our servers within minutes, and our backups within ${BACKUP_RETENTION_DAYS} days.`,
  codeTitle: 'Enter your code',
  sentTo: `We sent a code to this address. It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`,
  codeLabel: 'Code from the email',
  confirm: 'Delete account and data',
  newCode: 'Get a new code',
  deletedTitle: 'Your account is deleted',
  phones: 'Your phones sign out and erase their copies the next time SiteLog connects.',
  noAccountTitle: 'Nothing to delete',
  noAccount: 'There is no SiteLog account for this address.',
  otherEmail: 'Try another email address',
  errors: {
    emailInvalid: 'Check the address. It should look like name@company.com.',
    codeIncomplete: `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`,
    codeInvalid: 'That code is wrong or has expired. Check the latest email, or get a new code.',
    rateLimited: 'Too many tries for now. Wait a while, then try again.',
    unknown: 'Something went wrong on our side. Try again in a few minutes.',
  },
};

/** Every sentence of the pages. They are plain text, which the pages escape. */
export type DeletionTexts = typeof en;
