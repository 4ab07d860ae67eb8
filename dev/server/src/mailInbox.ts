import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { renderHtml, sendWebPage } from '@tarelka/server/http/webPage';
import type { FastifyInstance } from 'fastify';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export const INBOX_PATH = '/dev/inbox';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
  /** The first six-digit number in the text. */
  code: string | undefined;
  longCode: string | undefined;
}

export interface MailInbox {
  smtpUrl: string;
  messages: ReceivedMail[];
  getLatestCode(recipient: string): string | undefined;
  getLatestLongCode(recipient: string): string | undefined;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every message in memory. */
export async function startMailInbox(onMail?: (mail: ReceivedMail) => void): Promise<MailInbox> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, acknowledge) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = '', text = '' }) => {
          const mail = {
            recipient: session.envelope.rcptTo[0]?.address ?? '',
            subject,
            text,
            code: /\b\d{6}\b/.exec(text)?.[0],
            longCode: /\d{4}( \d{4}){3}/.exec(text)?.[0].replaceAll(' ', ''),
          };
          messages.push(mail);
          onMail?.(mail);
          acknowledge();
        }, acknowledge);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    getLatestCode: (recipient) => messages.findLast((mail) => mail.recipient === recipient)?.code,
    getLatestLongCode: (recipient) =>
      messages.findLast((mail) => mail.recipient === recipient)?.longCode,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

export function registerInboxPage(server: FastifyInstance, inbox: MailInbox): void {
  server.get(
    INBOX_PATH,
    { config: { access: 'public' }, schema: { hide: true } },
    (_request, reply) => {
      const cards = inbox.messages
        .toReversed()
        .map(
          (mail) =>
            renderHtml`<div class="card"><p class="secondary">To ${mail.recipient}</p><h2>${mail.subject}</h2><p>${mail.text}</p></div>`,
        );
      return sendWebPage(reply, {
        language: 'en',
        title: 'Inbox',
        head: renderHtml`<meta http-equiv="refresh" content="5">`,
        body: renderHtml`<h1>Development inbox</h1>${cards.length > 0 ? cards : renderHtml`<p>No mail yet. Ask for a code in the app.</p>`}`,
      });
    },
  );
}
