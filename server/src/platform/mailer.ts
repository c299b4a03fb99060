import type {ConnectionOptions} from 'node:tls';
import {createTransport} from 'nodemailer';
import type {Settings} from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 10_000;

/** Mail carries sign-in codes, so it never leaves without TLS. */
export function createSmtpMailer(
  {smtpUrl, mailFrom}: Pick<Settings, 'smtpUrl' | 'mailFrom'>,
  tls?: ConnectionOptions,
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: true,
    tls,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({...mail, from: mailFrom});
    },
  };
}
