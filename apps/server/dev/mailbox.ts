import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SIGN_IN_CODE_LENGTH } from '@sitelog/protocol';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface ReceivedEmail {
  recipient: string;
  /** The one-time code in the subject, if it has one. */
  code: string | undefined;
  message: ParsedMail;
}

export interface Mailbox {
  smtpUrl: string;
  getEmails(recipient: string): ReceivedEmail[];
  getLatestCode(recipient: string): string | undefined;
  /** Answers every recipient with `reply`, such as `550 5.1.1`, until it is called with null. */
  setRefusalReply(reply: string | null): void;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps what it receives in memory. */
export async function startMailbox(onEmail?: (email: ReceivedEmail) => void): Promise<Mailbox> {
  const emails: ReceivedEmail[] = [];
  let refusalReply: string | null = null;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      if (refusalReply === null) return callback();
      const [replyCode, enhancedCode = ''] = refusalReply.split(' ');
      // Postfix also quotes the address in its reply.
      const error = new Error(`${enhancedCode} <${address}>: recipient refused`.trim());
      callback(Object.assign(error, { responseCode: Number(replyCode) }));
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((message) => {
        const code = message.subject?.match(CODE_PATTERN)?.[0];
        for (const { address } of envelope.rcptTo) {
          const email = { recipient: address, code, message };
          emails.push(email);
          onEmail?.(email);
        }
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.warn(`Mailbox connection failed: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  function getEmails(recipient: string): ReceivedEmail[] {
    return emails.filter((email) => email.recipient === recipient);
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    getEmails,
    getLatestCode: (recipient) => getEmails(recipient).findLast((email) => email.code)?.code,
    setRefusalReply: (reply) => void (refusalReply = reply),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
