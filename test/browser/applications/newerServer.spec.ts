import {test} from '../support';
import {beginAt, book, openVisit} from '../visits/day';
import {openFromList, seeOutcome} from './steps';

test('statuses from a newer server ask for an update, offer no step, and break no screen', async ({
  lender,
  openPhone,
}) => {
  beginAt(lender, '10:00');
  await lender.untilStatus(
    await lender.submit(await lender.publishForm()),
    'error',
  );
  await book(lender, 'Alba Rojas', '10:30', {status: 'confirmed'});
  await book(lender, 'Berta Cano', '11:30');
  const phone = await openPhone();
  await phone.page.route(/\/(auth\/login|changes|sync)\b/, async route => {
    const reply = await (await route.fetch()).text();
    await route.fulfill({
      body: reply.replace(/"(error|confirmed)"/g, '"onHold"'),
    });
  });
  await phone.signIn(lender.agent);

  await phone.see('Next visit');
  await phone.openTab('Route');
  await phone.see('1 stop');
  await openVisit(phone, 'Alba Rojas');
  await phone.see('Navigate');
  await phone.seeNo(/Check in|onHold/);
  await phone.press('Back');
  await openFromList(phone);
  await seeOutcome(phone, 'Update the app');
  await phone.seeNo(/Retry|Copy to|onHold/);
  await phone.page.unrouteAll({behavior: 'ignoreErrors'});
});
