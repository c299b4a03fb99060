import {DAY_MS, MINUTE_MS, SECOND_MS} from '@vereda/domain/time/units';
import {MAX_PAGE_SIZE} from '@vereda/domain/wire/sync';
import {endSessions} from '@vereda/server/accounts/sessions';
import {signInClient} from '../../dev/apiClient';
import {erase} from '../security/support/requests';
import type {World} from './World';

const lose = () => Promise.reject(new Error('Lost on the way'));

/** A link that drops, delays and repeats requests and replies. */
export function stormyLink(world: World) {
  const later = go =>
    new Promise((resolve, reject) =>
      world.held.push(() => go().then(resolve, reject)),
    );
  const fates = [
    [8, deliver => deliver()],
    [1, lose],
    [2, deliver => deliver().then(lose)],
    [2, later],
    [3, deliver => deliver().then(reply => later(async () => reply))],
    [1, deliver => Promise.race([deliver(), deliver()])],
    [2, deliver => Promise.race([deliver(), later(deliver)])],
    [
      1,
      async () => ({
        status: world.pick([200, 403]),
        body: Buffer.from('<html>Top up</html>'),
      }),
    ],
    [
      1,
      async () => ({
        status: 403,
        redirected: true,
        body: Buffer.from('{"code": "user_deactivated", "message": ""}'),
      }),
    ],
  ];
  return (request, deliver) => {
    if (!world.isStormy || request.url.endsWith('/auth/login')) {
      return deliver();
    }
    shrinkPage(request, world.pick([3, 10, MAX_PAGE_SIZE]));
    return world.pickWeighted(fates)(deliver);
  };
}

/** Makes a download take several calls, so that faults can fall between them. */
function shrinkPage(request, limit: number) {
  request.url = request.url.replace(/limit=\d+/, `limit=${limit}`);
  if (request.url.endsWith('/sync')) {
    request.body = JSON.stringify({...JSON.parse(request.body), limit});
  }
}

function damageCursor(_world: World, {phone}) {
  const sealed = phone.disk.stores
    .get(phone.workspace.vault.id)
    .get('download');
  sealed?.fill(0);
  phone.kill();
}

async function revokeTokens({lender, holders}: World, {user}) {
  await lender.server.services.write(tx => endSessions(tx, user.id));
  const client = await signInClient(lender, user.email, user.password);
  holders
    .filter(holder => holder.user === user)
    .forEach(holder => (holder.user = client));
}

async function eraseApplicant(world: World, {phone}) {
  const sent = world.pick(
    phone.records.entries('applicant').filter(({item}) => !item),
  );
  if (sent && !world.erased.has(sent.id)) {
    await erase(world.lender.admin, 'applicant', sent);
    world.erased.add(sent.id);
  }
}

function killSoon(world: World, {phone}) {
  let writesLeft = world.below(6);
  phone.beforeWrite = () => writesLeft-- === 0 && phone.kill();
}

function skewClock(world: World, {phone}) {
  phone.clockErrorMs = world.pick([
    0,
    7 * MINUTE_MS,
    -7 * MINUTE_MS,
    365 * DAY_MS,
    400 * DAY_MS - Date.now(),
  ]);
}

function failNextCoreCall(world: World) {
  void world.lender.core.failAt(
    /./,
    world.pick(['500', '500AfterWork', 'lostReply']),
  );
}

const releaseHeld = (world: World) =>
  world.held.splice(world.below(world.held.length), 1)[0]?.();

export const FAULTS = [
  [30, releaseHeld],
  [30, (world, {phone}) => phone.wait(world.pick([SECOND_MS, 25 * SECOND_MS]))],
  [25, (world, {phone}) => phone.setSignal(world.below(4) > 0)],
  [12, killSoon],
  [10, (world, {phone}) => (phone.isDiskFull = world.below(3) === 0)],
  [6, skewClock],
  [10, failNextCoreCall],
  [3, damageCursor],
  [2, revokeTokens],
  [3, eraseApplicant],
  [
    1,
    (world, {phone}) => world.lender.restartServer(() => phone.wait(MINUTE_MS)),
  ],
];
