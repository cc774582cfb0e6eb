import nodemailer from 'nodemailer';
import { z } from 'zod';

import { isLoopbackUrl } from '../config/loopback';

/** Well below the phone's request timeout, so that a hanging mail server gets a clear answer. */
const SMTP_TIMEOUT_MS = 15_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html?: string;
  replyTo?: string;
  messageId?: string;
  priority?: 'high' | 'normal';
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

/** `smtps:` connects with TLS. `smtp:` requires STARTTLS, unless the server is on loopback. */
export function createMailer(smtpUrl: string, fromAddress: string): Mailer {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const transport = nodemailer.createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: port ? Number(port) : undefined,
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !isLoopbackUrl(smtpUrl),
    ignoreTLS: isLoopbackUrl(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ from: { name: 'SiteLog', address: fromAddress }, ...email });
    },
  };
}

/**
 * The enhanced status codes of a bad mailbox, domain or syntax (RFC 3463). The reply code alone is
 * not enough: a server that refuses to relay, or refuses the sender, also answers 550 or 553 here.
 */
const recipientRefusalSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -]5\.1\.[123]\b/),
});

export function isRecipientRefused(error: unknown): boolean {
  return recipientRefusalSchema.safeParse(error).success;
}
