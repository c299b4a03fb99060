import {listLiveAgents} from '@vereda/domain/supervision/wire';
import {MINUTE_MS, SECOND_MS} from '@vereda/domain/time/units';
import {pin, pins} from '../supervision/steps';
import {expect, test} from '../support';
import {beginAt, kmNorth, startRoute} from '../visits/day';

test('a pinging agent’s pin moves, and goes stale and then offline without pings', async ({
  lender,
  openPhone,
  passTime,
}) => {
  beginAt(lender, '10:00');
  const supervisor = await openPhone(lender.supervisor);
  const agent = await openPhone(lender.agent, {position: kmNorth(0)});
  const untilPinged = (km: number) =>
    expect
      .poll(
        async () =>
          (await lender.supervisor.call(listLiveAgents, {})).agents[0].lat ?? 0,
      )
      .toBeCloseTo(kmNorth(km).lat, 4);
  const heightOfPin = async () => (await pins(supervisor).boundingBox()).y;

  await supervisor.see(
    'An agent appears on the map once they start their route',
  );
  await startRoute(agent);
  await untilPinged(0);
  await passTime(30 * SECOND_MS);
  await expect(pin(supervisor, 'Ana Trujillo, Live')).toBeVisible();
  const before = await heightOfPin();

  await agent.moveTo(kmNorth(0.15));
  await passTime(30 * SECOND_MS);
  await untilPinged(0.15);
  await passTime(30 * SECOND_MS);
  await expect.poll(heightOfPin).toBeLessThan(before - 10);
  await expect(pin(supervisor, 'Ana Trujillo, Live')).toBeVisible();

  await agent.goOffline();
  await passTime(2 * MINUTE_MS);
  await expect(pin(supervisor, 'Ana Trujillo, Stale')).toBeVisible();
  await supervisor.press('Stale, 1');

  // The phone ages the pin by itself.
  await supervisor.goOffline();
  await passTime(13 * MINUTE_MS);
  await expect(pins(supervisor)).toHaveCount(0);
  await supervisor.press('Offline, 1');
  await expect(pin(supervisor, 'Ana Trujillo, Offline')).toBeVisible();
  await supervisor.see(/No connection\. Last updated 1\d minutes ago/);
});
