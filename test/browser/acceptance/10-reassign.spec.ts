import {MINUTE_MS} from '@vereda/domain/time/units';
import {reassignTo, row, seeSynced, writeNote} from '../supervision/steps';
import {expect, test} from '../support';
import {beginAt, book, openVisit} from '../visits/day';

test('a reassigned visit leaves one agent and reaches the other, with its notes', async ({
  lender,
  openPhone,
  passTime,
}) => {
  beginAt(lender, '09:00');
  await book(lender, 'Alba Rojas', '11:00');
  const ana = await openPhone(lender.agent);
  const beto = await openPhone(
    await lender.addUser('agent', {name: 'Beto Calderón'}),
  );
  const supervisor = await openPhone(lender.supervisor);
  await ana.openTab('Appointments');
  await beto.openTab('Appointments');
  await ana.see('Alba Rojas');
  await beto.seeNo('Alba Rojas');

  await supervisor.openTab('Queue');
  await supervisor.press('Appointments');
  await row(supervisor, 'Alba Rojas').click();
  await supervisor.press('Add a note');
  await writeNote(supervisor, 'Ask for her at the shop.');
  await supervisor.press('Reassign');
  await reassignTo(supervisor, 'Beto Calderón');
  await supervisor.see('Sending the visit to Beto Calderón');
  await supervisor.see('Reassigned from Ana Trujillo to Beto Calderón');
  await supervisor.press('Back');
  await expect(row(supervisor, 'Alba Rojas')).toContainText('Beto Calderón');
  await seeSynced(supervisor);

  await passTime(MINUTE_MS);
  await ana.seeNo('Alba Rojas');
  await openVisit(beto, 'Alba Rojas');
  await beto.see('Ask for her at the shop.');
});
