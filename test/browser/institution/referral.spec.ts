import {MINUTE_MS} from '@vereda/domain/time/units';
import {startFineract} from '../../../dev/standIns/core/fineract';
import {
  WITH_DOCUMENTS,
  fillWithDocuments,
  reviewAndSubmit,
  seeOutcome,
  startApplication,
} from '../applications/steps';
import {expect, test} from '../support';

let fineract;
test.afterEach(() => fineract.close());

test('a referred application that Fineract later approves shows as approved on the agent’s phone', async ({
  lender,
  openPhone,
  passTime,
}) => {
  fineract = await startFineract({tls: lender.certificate});
  await lender.connectCore(fineract.connection);
  await lender.publishForm({
    sections: WITH_DOCUMENTS,
    product: {coreProductCode: '1'},
  });
  const phone = await openPhone(lender.agent);
  await startApplication(phone);
  await fillWithDocuments(phone);
  await reviewAndSubmit(phone);
  await seeOutcome(phone, 'Referred');
  const [{accountNo, externalId}] = fineract.accounts;
  expect(fineract.documents).toHaveLength(2);

  fineract.decide(externalId, 'approve');
  await passTime(MINUTE_MS);
  await lender.runJob('sweepCoreCases');
  await lender.untilStatus({id: externalId}, 'approved');
  await passTime(MINUTE_MS);

  await seeOutcome(phone, 'Approved');
  await phone.see(accountNo);
});
