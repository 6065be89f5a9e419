import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

type SmtpBehavior = 'accept' | 'reject' | 'hang';

interface ReceivedMessage {
  recipients: string[];
  headers: string;
  body: string;
}

export interface SmtpMock {
  url: string;
  messages: ReceivedMessage[];
  setBehavior(behavior: SmtpBehavior): void;
  /** Returns the sign-in code of the latest message to `email`. */
  getLatestCode(email: string): string;
  close(): Promise<void>;
}

function parseMessage(source: string): Omit<ReceivedMessage, 'recipients'> {
  const separatorIndex = source.indexOf('\r\n\r\n');
  const headers = source.slice(0, separatorIndex);
  const body = source.slice(separatorIndex).trim();
  const isBase64 = headers.includes('Content-Transfer-Encoding: base64');
  return { headers, body: isBase64 ? Buffer.from(body, 'base64').toString() : body };
}

/** Starts an SMTP server on an ephemeral loopback port. */
export async function startSmtpMock(): Promise<SmtpMock> {
  const messages: ReceivedMessage[] = [];
  let currentBehavior: SmtpBehavior = 'accept';
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, session, respond) {
      const source = await readText(stream);
      if (currentBehavior === 'accept') {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        messages.push({ recipients, ...parseMessage(source) });
        respond();
      } else if (currentBehavior === 'reject') {
        respond(new Error(`Mailbox ${session.envelope.rcptTo[0]?.address} is unavailable`));
      }
    },
  });
  // A client that times out within a message resets its socket, which is an `error` event.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    setBehavior(behavior) {
      currentBehavior = behavior;
    },
    getLatestCode(email) {
      const message = messages.findLast(({ recipients }) => recipients.includes(email));
      const code = message?.body.match(/\d{6}/)?.[0];
      if (code === undefined) {
        throw new Error(`No sign-in code was sent to ${email}`);
      }
      return code;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
