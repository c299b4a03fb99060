import {RESET_MINUTES, type MailLanguage} from '@vereda/domain/accounts/codes';
import {MINUTE_MS} from '@vereda/domain/time/units';
import type {
  changePassword,
  redeemCode,
  requestResetCode,
} from '@vereda/domain/accounts/auth';
import type {InputOf} from '@vereda/domain/wire/endpoint';
import {Refusal} from '@vereda/domain/wire/errors';
import {audit} from '../platform/audit';
import type {Services} from '../platform/subject';
import type {Jobs, Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {issueReceipts} from '../privacy/receipts';
import {dropCode, isCode, keepCode, newCode} from './codes';
import {mailCode} from './letters';
import {hashChosenPassword, isPassword} from './passwords';
import {publishUser} from './membership';
import {endSessions} from './sessions';
import {
  findByEmail,
  lockByEmail,
  lockUser,
  readUser,
  type UserRow,
} from './store';
import {
  countingFailures,
  countTry,
  forgiveTries,
  refuseEarly,
  takeTurn,
} from './throttle';

declare module '../platform/transaction' {
  interface Jobs {
    mailResetCode: {userId?: string; language?: MailLanguage; askedAt: string};
  }
}

const RESET_MS = RESET_MINUTES * MINUTE_MS;

/** Leaves the mail to a job, even for an unknown email, so that timing reveals no account. */
export const askForReset = (
  {write}: Services,
  {email, language}: InputOf<typeof requestResetCode>['body'],
  source: string,
) =>
  write(async tx => {
    const attempt = {kind: 'resetMail', email, source} as const;
    await takeTurn(tx, attempt);
    await countTry(tx, attempt);
    const user = await findByEmail(tx, email);
    tx.enqueue('mailResetCode', {userId: user?.id, language, askedAt: tx.now});
    return {};
  });

export async function mailResetCode(
  services: Services,
  {userId, language, askedAt}: Jobs['mailResetCode'],
) {
  const user = userId && (await readUser(services, userId));
  const isStale = services.clock.now() - Date.parse(askedAt) > RESET_MS;
  if (user && user.active && user.passwordHash && !isStale) {
    const code = newCode();
    await services.write(tx => keepCode(tx, user, code, RESET_MS));
    await mailCode(
      services,
      'reset',
      {...user, language: language ?? user.language},
      code,
    );
  }
}

export async function setPassword(
  tx: Transaction,
  user: UserRow,
  passwordHash: string,
  keptSessionId?: string,
) {
  await tx.db
    .updateTable('users')
    .set({passwordHash})
    .where('id', '=', user.id)
    .execute();
  await dropCode(tx, user.id);
  await endSessions(tx, user.id, keptSessionId);
  if (user.passwordHash) {
    await issueReceipts(tx, {'changed:password': [user.id]});
  }
}

export async function setPasswordByCode(
  services: Services,
  {email, code, password}: InputOf<typeof redeemCode>['body'],
  source: string,
) {
  const attempt = {kind: 'code', email, source} as const;
  await refuseEarly(services, attempt);
  const passwordHash = await hashChosenPassword(password, email);
  return countingFailures(services, attempt, async tx => {
    const user = await lockByEmail(tx, email);
    if (!(await isCode(tx, email, code)) || !user?.active) {
      return new Refusal('invalid_code');
    }
    await setPassword(tx, user, passwordHash);
    await forgiveTries(tx, {...attempt, kind: 'password'});
    await audit(
      tx,
      user.id,
      user.passwordHash ? 'passwordReset' : 'invitationAccepted',
    );
    publishUser(tx, user.id);
    return {};
  });
}

export async function replacePassword(
  services: Services,
  {id, sessionId}: Viewer,
  {currentPassword, password}: InputOf<typeof changePassword>['body'],
) {
  const {email, passwordHash: checkedHash} = await readUser(services, id);
  const attempt = {kind: 'password', email, source: sessionId} as const;
  await refuseEarly(services, attempt);
  const passwordHash = await hashChosenPassword(password, email);
  const isRight = await isPassword(currentPassword, checkedHash);
  return countingFailures(services, attempt, async tx => {
    const user = await lockUser(tx, id);
    if (!isRight || user.passwordHash !== checkedHash) {
      return new Refusal('wrong_password');
    }
    await setPassword(tx, user, passwordHash, sessionId);
    await audit(tx, id, 'passwordChanged');
    return {};
  });
}
