import {MINUTE_MS} from '@vereda/domain/time/units';
import {test} from '../support';
import {beginAt, book, onServer, openVisit} from '../visits/day';

test('a no-show at 10:05 for a visit at 10:00 is blocked with a message', async ({
  lender,
  openPhone,
  passTime,
}) => {
  beginAt(lender, '10:05');
  const visit = await book(lender, 'Alba Rojas', '10:00');
  const phone = await openPhone(lender.agent);
  await openVisit(phone, 'Alba Rojas');

  await phone.press('Mark no-show');
  await phone.see('It is too early for a no-show');
  await phone.see('You can mark it from 10:15 AM.');
  await phone.press('Close');
  await phone.see('Scheduled');

  await passTime(11 * MINUTE_MS);
  await phone.press('Mark no-show');
  await phone.see('Mark this visit as a no-show?');
  await phone.press('Mark no-show');
  await onServer(lender, visit).toMatchObject({status: 'noShow'});
});
