import {randomBytes} from 'node:crypto';
import {Webhook} from 'standardwebhooks';
import {OLD_SECRET_HOURS} from '@vereda/domain/integrations/webhooks';
import {HOUR_MS, SECOND_MS, toInstant} from '@vereda/domain/time/units';
import type {Reader} from '../../platform/transaction';

interface Target {
  url: string;
  secret: string;
  /** Replaced secrets that still sign, so that the receiver can change over with no gap. */
  retiring: {secret: string; until: string}[];
}

const MAX_RETIRING = 3;

export const newSecret = () => `whsec_${randomBytes(32).toString('base64')}`;

export function withNewSecret(target: Target, now: string): Target {
  const until = toInstant(Date.parse(now) + OLD_SECRET_HOURS * HOUR_MS);
  const retiring = [{secret: target.secret, until}, ...target.retiring];
  return {
    url: target.url,
    secret: newSecret(),
    retiring: retiring.slice(0, MAX_RETIRING),
  };
}

export const wrapTarget = ({keyring}: Reader, id: string, target: Target) =>
  keyring.wrap(Buffer.from(JSON.stringify(target)), id);

export const unwrapTarget = (
  {keyring}: Reader,
  row: {id: string; wrappedTarget: Buffer},
): Target => JSON.parse(keyring.unwrap(row.wrappedTarget, row.id).toString());

/** The headers of Standard Webhooks. */
export function signedHeaders(
  {secret, retiring}: Target,
  {id, body}: {id: string; body: string},
  nowMs: number,
) {
  const signers = [
    {secret},
    ...retiring.filter(({until}) => Date.parse(until) > nowMs),
  ];
  return {
    'content-type': 'application/json',
    'user-agent': 'Vereda',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(nowMs / SECOND_MS)),
    'webhook-signature': signers
      .map(signer => new Webhook(signer.secret).sign(id, new Date(nowMs), body))
      .join(' '),
  };
}
