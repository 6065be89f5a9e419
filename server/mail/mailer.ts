import { setTimeout } from 'node:timers/promises';

import type { Language } from '@miska/core/language';
import { createTransport } from 'nodemailer';

import { ApiError } from '../http/api-error';
import { createSignInMessage } from './sign-in-message';

/** Shorter than the app's 20 s, so that the app receives `mail_failed`. */
const DEFAULT_TIMEOUT_MS = 12_000;

export interface Mailer {
  sendSignInCode(delivery: { email: string; code: string; language: Language }): Promise<void>;
}

interface SmtpConfig {
  url: string;
  from: string;
  timeoutMs?: number;
}

async function rejectAfter(timeoutMs: number): Promise<never> {
  await setTimeout(timeoutMs, undefined, { ref: false });
  throw new ApiError('mail_failed', { message: `The SMTP exchange exceeded ${timeoutMs} ms.` });
}

export function createSmtpMailer({
  url,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpConfig): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendSignInCode({ email, code, language }) {
      const message = { from, to: email, ...createSignInMessage(code, language) };
      // nodemailer's timeouts close a stalled socket, but each covers only one step of the exchange.
      await Promise.race([transport.sendMail(message), rejectAfter(timeoutMs)]);
    },
  };
}
