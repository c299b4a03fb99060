import {isIP} from 'node:net';
import type {SecureContextOptions} from 'node:tls';
import {Agent, request} from 'undici';
import type {Delivery} from '@vereda/domain/integrations/webhooks';
import {SECOND_MS} from '@vereda/domain/time/units';

declare module '../../platform/subject' {
  interface Ports {
    postWebhook: ReturnType<typeof createWebhookPoster>;
  }
}

interface Post {
  url: string;
  /** Where to connect. The URL's host is checked against the certificate, and never looked up. */
  addresses: string[];
  headers: Record<string, string>;
  body: string;
}

export type Receipt = Pick<Delivery, 'httpStatus' | 'failure'>;

const TLS_FAULT = /CERT|SSL|TLS|SIGNATURE|EPROTO/;

function failureOf(httpStatus: number) {
  if (httpStatus < 300) {
    return null;
  }
  return httpStatus < 400 ? 'redirected' : 'rejected';
}

export const createWebhookPoster =
  (tls?: Pick<SecureContextOptions, 'ca'>, timeoutMs = 15 * SECOND_MS) =>
  async ({url, addresses, headers, body}: Post): Promise<Receipt> => {
    const vetted = addresses.map(address => ({address, family: isIP(address)}));
    const signal = AbortSignal.timeout(timeoutMs);
    const dispatcher = new Agent({
      autoSelectFamily: true,
      connect: {
        ...tls,
        lookup: (_host, _options, done) => setImmediate(done, null, vetted),
      },
    });
    try {
      const {statusCode} = await request(url, {
        method: 'POST',
        headers,
        body,
        signal,
        dispatcher,
      });
      return {httpStatus: statusCode, failure: failureOf(statusCode)};
    } catch (error) {
      const fault = TLS_FAULT.test(Object(error).code) ? 'tls' : 'unreachable';
      return {httpStatus: null, failure: signal.aborted ? 'timeout' : fault};
    } finally {
      // The reply's body is never read: it could be endless, or hold anything.
      await dispatcher.destroy();
    }
  };
