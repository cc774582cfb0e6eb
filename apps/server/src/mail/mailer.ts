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

/** The replies for a mailbox that does not exist or is misspelt (RFC 5321, section 4.2.3). */
const recipientRefusalSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([501, 550, 553]),
});

export function isRecipientRefused(error: unknown): boolean {
  return recipientRefusalSchema.safeParse(error).success;
}
