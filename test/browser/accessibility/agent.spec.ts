import {
  consentAndStart,
  fillWithDocuments,
  WITH_DOCUMENTS,
} from '../applications/steps';
import {test} from '../support';
import {beginAt, book, kmNorth} from '../visits/day';
import {audit, tour} from './tour';

test('axe finds nothing on any screen of an agent’s day', async ({
  lender,
  openPhone,
}) => {
  beginAt(lender, '10:00');
  await lender.publishForm({sections: WITH_DOCUMENTS});
  await book(lender, 'Alba Rojas', '10:30', kmNorth(1));
  const phone = await openPhone();
  await tour(phone, [['Sign in', 'Enter your password']]);

  await phone.signIn(lender.agent);
  await audit(phone, 'Next visit');
  await tour(phone, [
    [/^My figures/, 'Conversion rate'],
    ['Back'],
    ['Start route', 'every 2 minutes'],
    ['Agree and start', '1 stop'],
    ['Appointments', 'Scheduled'],
    ['New visit', 'Duration'],
    [/^Start time/, 'Minutes'],
    ['Done'],
    ['Back'],
  ]);

  await phone.goOffline();
  await tour(phone, [
    [/^Alba Rojas.*Scheduled/, 'Mark no-show'],
    ['Check in'],
    ['Check in anyway', /^Complete$/],
    ['Start application', 'read this aloud'],
  ]);
  await consentAndStart(phone);
  await tour(phone, [['Next', 'Enter an amount']]);
  await fillWithDocuments(phone);
  await audit(phone, 'Sign again');
  await tour(phone, [
    ['Next', 'Go over the answers'],
    ['Submit', 'Safe on this phone'],
    [/^Alba Rojas ID/, 'Consent given'],
    ['Back'],
    ['Back'],
    ['Back'],
    ['Applications', 'Queued'],
    ['Settings', 'Language'],
    [/^Sync status/, 'Only on this phone'],
    ['Back'],
    ['Sign out', 'You have unsent work'],
    ['Close'],
    ['Lock now', 'Vereda is locked'],
  ]);
});
