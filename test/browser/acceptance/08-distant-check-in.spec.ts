import {MINUTE_MS} from '@vereda/domain/time/units';
import {insight, row} from '../supervision/steps';
import {expect, test} from '../support';
import {beginAt, book, kmNorth, onServer, openVisit} from '../visits/day';

test('a check-in 1 km away warns the agent, and the supervisor sees the flag', async ({
  lender,
  openPhone,
  passTime,
}) => {
  beginAt(lender, '10:00');
  const visit = await book(lender, 'Alba Rojas', '10:00');
  await book(lender, 'Berta Cano', '14:00');
  const supervisor = await openPhone(lender.supervisor);
  const agent = await openPhone(lender.agent, {position: kmNorth(1)});

  await openVisit(agent, 'Alba Rojas');
  await agent.press('Check in');
  await agent.see('You are 1 km from the visit');
  await agent.press('Check in anyway');
  await onServer(lender, visit).toMatchObject({status: 'checkedIn'});
  await passTime(MINUTE_MS);

  await supervisor.openTab('Queue');
  await supervisor.press('Appointments');
  await supervisor.press('Flagged, 1');
  await expect(row(supervisor, 'Alba Rojas')).toContainText('1 km away');
  await supervisor.seeNo('Berta Cano');

  await supervisor.openTab('Team');
  await expect(
    insight(supervisor, /Ana Trujillo: Checked in 1\skm away/),
  ).toContainText('Alba Rojas');
  await supervisor.press('Open the visit');
  await supervisor.see('1 km from the pin');
});
