import {sql} from 'kysely';
import {
  changeUser,
  listExpiredInvitations,
  readUserActivity,
  resendInvitation,
} from '@vereda/domain/accounts/wire';
import {DAY_MS, MINUTE_MS} from '@vereda/domain/time/units';
import {changePassword, requestResetCode} from '@vereda/domain/accounts/auth';
import {signInClient} from '../../../dev/apiClient';
import {eventually} from '../../support/eventually';
import {startLender, type Lender} from '../../support/lender';
import {codeMailedTo, mailsTo} from '../../support/mailedCodes';
import {
  invite,
  NEW_PASSWORD,
  outcome,
  tally,
  times,
  tryCode,
  trySignIn,
  tryToken,
} from './support';

let lender: Lender;
let nobody;
beforeAll(async () => {
  lender = await startLender();
  nobody = lender.nobody;
});
afterEach(() => {
  lender.controls.clockOffsetMs = 0;
  jest.restoreAllMocks();
});
afterAll(() => lender.stop());

const codeFor = (email, nth?) => codeMailedTo(lender.mail, email, nth);
const askForReset = (email, language?) =>
  nobody.call(requestResetCode, {body: {email, language}});
const resend = ({id}) =>
  outcome(lender.admin.call(resendInvitation, {params: {id}}));
const change = ({id}, body) =>
  lender.admin.call(changeUser, {params: {id}, body});
const expiredIds = async () =>
  (await lender.admin.call(listExpiredInvitations, {})).userIds;
const breakMail = () =>
  jest
    .spyOn(lender.ports.mailer, 'send')
    .mockRejectedValueOnce(new Error('Down'));

const untilMailIsSent = () =>
  eventually(async () => {
    const {rows} = await sql`
      select from graphile_worker.jobs where task_identifier = 'mailResetCode'
    `.execute(lender.server.services.db);
    return rows.length === 0;
  });

describe('an invitation', () => {
  it('lets its holder choose a password and sign in, however the email is typed', async () => {
    const user = await invite(lender, ' Luz@Lender.Example ');
    expect(user).toMatchObject({email: 'luz@lender.example', invited: true});
    expect(await trySignIn(nobody, user.email, NEW_PASSWORD)).toBe(
      'wrong_credentials',
    );

    expect(
      await tryCode(nobody, 'LUZ@lender.example ', await codeFor(user.email)),
    ).toBe('ok');
    expect(await trySignIn(nobody, user.email, NEW_PASSWORD)).toBe('ok');
    expect(await lender.admin.find('user', user.id)).not.toHaveProperty(
      'invited',
    );
  });

  it('works once, even when it is used many times at once', async () => {
    const {email} = await invite(lender, 'once@lender.example');
    const code = await codeFor(email);
    expect(await tally(times(6, () => tryCode(nobody, email, code)))).toEqual({
      ok: 1,
      invalid_code: 5,
    });
  });

  it('dies after five wrong tries, and the administrator sees that', async () => {
    const {id, email} = await invite(lender, 'guessed@lender.example');
    const activity = () => lender.admin.call(readUserActivity, {params: {id}});
    expect(await activity()).toHaveProperty('codeExpiresAt');
    await tally(times(5, index => tryCode(nobody, email, `0000000${index}`)));
    expect(await tryCode(nobody, email, await codeFor(email))).toBe(
      'invalid_code',
    );
    expect(await activity()).not.toHaveProperty('codeExpiresAt');
    expect(await expiredIds()).toEqual([id]);
  });

  it('expires after seven days, and is sent again in the same language', async () => {
    const user = await invite(lender, 'tarde@lender.example', {language: 'es'});
    lender.controls.clockOffsetMs = 7 * DAY_MS + MINUTE_MS;
    expect(await tryCode(nobody, user.email, await codeFor(user.email))).toBe(
      'invalid_code',
    );
    expect(await expiredIds()).toContain(user.id);

    await resend(user);
    await resend(user);
    expect(await expiredIds()).not.toContain(user.id);
    expect(mailsTo(lender.mail, user.email)[2].subject).toBe(
      'Tu invitación a Vereda',
    );
    expect(
      await tryCode(nobody, user.email, await codeFor(user.email, 2)),
    ).toBe('invalid_code');
    expect(
      await tryCode(nobody, user.email, await codeFor(user.email, 3)),
    ).toBe('ok');
    expect(await resend(user)).toBe('wrong_state');
  });

  it('is not spent on a weak password', async () => {
    const {email} = await invite(lender, 'weak@lender.example');
    const code = await codeFor(email);
    expect(
      await tally(times(9, () => tryCode(nobody, email, code, 'password123'))),
    ).toEqual({weak_password: 9});
    expect(await tryCode(nobody, email, code)).toBe('ok');
  });

  it('changes nothing when the mail fails', async () => {
    breakMail();
    expect(await outcome(invite(lender, 'unsent@lender.example'))).toBe(
      'mail_failed',
    );
    const user = await invite(lender, 'unsent@lender.example');
    breakMail();
    expect(await resend(user)).toBe('mail_failed');
    expect(await tryCode(nobody, user.email, await codeFor(user.email))).toBe(
      'ok',
    );
  });

  it('makes one account of an email, and mails nothing to one that is taken', async () => {
    expect(
      await outcome(invite(lender, lender.agent.email.toUpperCase())),
    ).toBe('email_taken');
    expect(mailsTo(lender.mail, lender.agent.email)).toEqual([]);
    expect(
      await tally(
        times(3, () => outcome(invite(lender, 'twice@lender.example'))),
      ),
    ).toEqual({ok: 1, email_taken: 2});
  });

  it('is void once a mistyped email is corrected, or the user is deactivated', async () => {
    const mistyped = await invite(lender, 'stranger@lender.example');
    const {email} = await change(mistyped, {email: 'right@lender.example'});
    const code = await codeFor(mistyped.email);
    expect(await tryCode(nobody, mistyped.email, code)).toBe('invalid_code');
    expect(await tryCode(nobody, email, code)).toBe('invalid_code');

    await resend(mistyped);
    await change(mistyped, {active: false});
    await change(mistyped, {active: true});
    expect(await tryCode(nobody, email, await codeFor(email))).toBe(
      'invalid_code',
    );
  });
});

describe('a password reset', () => {
  it('replaces the password and ends every sign-in', async () => {
    const user = await lender.addUser('agent');
    await askForReset(user.email, 'es');
    const code = await codeFor(user.email);
    expect(mailsTo(lender.mail, user.email)[0].text).toContain(
      'vence en 30 minutos',
    );
    expect(await tryToken(user)).toBe('ok');
    expect(await tryCode(nobody, lender.agent.email, code)).toBe(
      'invalid_code',
    );

    expect(await tryCode(nobody, user.email, code)).toBe('ok');
    expect(await tryToken(user)).toBe('unauthenticated');
    expect(await trySignIn(nobody, user.email, user.password)).toBe(
      'wrong_credentials',
    );
    expect(await trySignIn(nobody, user.email, NEW_PASSWORD)).toBe('ok');
  });

  it('expires after half an hour', async () => {
    const {email} = await lender.addUser('agent');
    await askForReset(email);
    const code = await codeFor(email);
    lender.controls.clockOffsetMs = 31 * MINUTE_MS;
    expect(await tryCode(nobody, email, code)).toBe('invalid_code');
  });

  it('answers alike for every email, and mails only active accounts', async () => {
    const active = await lender.addUser('agent');
    const former = await change(await lender.addUser('agent'), {active: false});
    const emails = [active.email, former.email, 'unknown@lender.example'];
    for (const email of emails) {
      expect(await tally(times(6, () => outcome(askForReset(email))))).toEqual({
        ok: 4,
        rate_limited: 2,
      });
      expect(
        await tally(times(10, () => tryCode(nobody, email, '00000000'))),
      ).toEqual({invalid_code: 8, rate_limited: 2});
    }
    await untilMailIsSent();
    expect(emails.map(email => mailsTo(lender.mail, email).length)).toEqual([
      4, 0, 0,
    ]);
  });

  it('answers without waiting for the mail server, and tries it again', async () => {
    const {email} = await lender.addUser('agent');
    const send = breakMail();
    expect(await askForReset(email)).toEqual({});
    expect(await tryCode(nobody, email, await codeFor(email))).toBe('ok');
    expect(send).toHaveBeenCalledTimes(2);
  });

  it('lets in someone who had used up their tries at the password', async () => {
    const user = await lender.addUser('agent');
    await tally(times(8, () => trySignIn(nobody, user.email, 'forgotten')));
    await askForReset(user.email);
    await tryCode(nobody, user.email, await codeFor(user.email));
    expect(await trySignIn(nobody, user.email, NEW_PASSWORD)).toBe('ok');
  });
});

describe('changing the password', () => {
  const replace = (user, currentPassword, password = NEW_PASSWORD) =>
    outcome(user.call(changePassword, {body: {currentPassword, password}}));

  it('needs the current one, keeps this sign-in, and voids the others and any code', async () => {
    const user = await lender.addUser('agent');
    const otherPhone = await signInClient(lender, user.email, user.password);
    await askForReset(user.email);
    const code = await codeFor(user.email);
    expect(await replace(user, 'not the password')).toBe('wrong_password');
    expect(await replace(user, user.password, '1234567890')).toBe(
      'weak_password',
    );

    expect(await replace(user, user.password)).toBe('ok');
    expect(await tryToken(user)).toBe('ok');
    expect(await tryToken(otherPhone)).toBe('unauthenticated');
    expect(await tryCode(nobody, user.email, code)).toBe('invalid_code');
    expect(await trySignIn(nobody, user.email, NEW_PASSWORD)).toBe('ok');
  });

  it('gives the holder of a token no more guesses than anyone else', async () => {
    const user = await lender.addUser('agent');
    expect(await tally(times(10, () => replace(user, 'a guess')))).toEqual({
      wrong_password: 8,
      rate_limited: 2,
    });
  });
});
