import { afterAll, expect, it, vi } from 'vitest';

import { startMailbox } from '../../dev/mailbox';
import { createMailer } from './mailer';

// The mailbox offers no STARTTLS, and stands here for a server on another machine.
vi.mock('../config/loopback', () => ({ isLoopbackUrl: () => false }));

const mailbox = await startMailbox();
afterAll(() => mailbox.close());

it('sends nothing to a remote server that does not offer STARTTLS', async () => {
  const mailer = createMailer(mailbox.smtpUrl, 'no-reply@sitelog.example');

  const sending = mailer.sendEmail({ to: 'foreman@example.com', subject: 'Code', text: '123456' });

  await expect(sending).rejects.toMatchObject({ code: 'ETLS' });
});
