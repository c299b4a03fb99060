import {readAuditLog} from '@vereda/domain/privacy/auditLog';
import {
  lookUpApplicant,
  reviewDeletionRequest,
} from '@vereda/domain/privacy/wire';
import {aRequest, close, erase} from '../../security/support/requests';
import {startLender, type Lender} from '../../support/lender';
import {anApplicant, anApplication, anAppointment} from '../../support/records';

let lender: Lender;

beforeAll(async () => {
  lender = await startLender();
  await lender.connectCore();
});
afterAll(() => lender.stop());

const REJECTION = {status: 'rejected', rejectionReason: 'The loan is open'};

const newApplicant = (changes?) =>
  lender.agent.save('applicant', anApplicant(lender.agent, changes));

const ask = (user, applicant, changes?) =>
  user.save('deletionRequest', aRequest(user, 'applicant', applicant, changes));

const seenBy = (user, {id}) => user.find('deletionRequest', id);

test('a phone can only open a request, in its own user’s name', async () => {
  const {agent, admin, supervisor} = lender;
  const applicant = await newApplicant();
  const request = await ask(agent, applicant, {
    status: 'done',
    userId: supervisor.id,
  });

  expect(await seenBy(admin, request)).toMatchObject({
    status: 'open',
    userId: agent.id,
  });
  expect(await agent.find('applicant', applicant.id)).toBeDefined();
});

test('a request waits for its applicant', async () => {
  await expect(
    ask(lender.agent, anApplicant(lender.agent)),
  ).rejects.toMatchObject({code: 'missing_parent'});
});

test('a rejection needs a reason, reaches the requester, and is final', async () => {
  const {agent, admin} = lender;
  const request = await ask(agent, await newApplicant());
  await expect(
    close(admin, request, {...REJECTION, rejectionReason: '  '}),
  ).rejects.toMatchObject({code: 'invalid_request'});

  await close(admin, request, REJECTION);
  await agent.save('deletionRequest', request);

  expect(await seenBy(agent, request)).toMatchObject(REJECTION);
  await expect(close(admin, request)).rejects.toMatchObject({
    code: 'wrong_state',
  });
});

test('one erasure settles the person’s other requests, earlier and later', async () => {
  const {agent, admin, supervisor} = lender;
  const applicant = await newApplicant();
  const rejected = await close(admin, await ask(agent, applicant), REJECTION);
  const twin = await newApplicant({idNumber: applicant.idNumber});
  const open = await ask(supervisor, twin);

  const done = await erase(admin, 'applicant', applicant);
  const late = await ask(agent, applicant);

  expect(await close(admin, done)).toEqual(done);
  expect(await seenBy(agent, rejected)).not.toHaveProperty('rejectionReason');
  expect(await seenBy(supervisor, open)).toMatchObject({status: 'done'});
  expect(await seenBy(agent, late)).toMatchObject({status: 'done'});
});

test('a look-up takes the whole ID number however it is typed, and every try is audited', async () => {
  const {agent, admin} = lender;
  const applicant = await newApplicant({idNumber: 'AB-1.075'});
  await newApplicant({idNumber: 'ab1075', fullName: 'Rosa Cuellar'});
  const application = anApplication(
    agent,
    applicant,
    await lender.publishForm(),
  );
  await agent.save('application', application);
  await agent.save('appointment', anAppointment(agent, applicant));
  const {coreRef} = await lender.untilStatus(application, 'approved');
  const lookUp = idNumber => admin.call(lookUpApplicant, {body: {idNumber}});

  const {holdings} = await lookUp(' ab 1075 ');
  expect(holdings).toMatchObject({
    names: expect.arrayContaining([applicant.fullName, 'Rosa Cuellar']),
    applications: 1,
    undecided: 0,
    visits: 1,
    coreRefs: [coreRef],
  });
  expect(await lookUp('AB107')).toEqual({});
  await expect(lookUp(' .-')).rejects.toMatchObject({status: 400});
  const {entries} = await admin.call(readAuditLog, {
    query: {topic: 'dataAccess'},
  });
  expect(entries.map(({actorId, subjectId}) => [actorId, subjectId])).toEqual([
    [admin.id, undefined],
    [admin.id, holdings.applicantIds[0]],
  ]);
});

test('an administrator sees whom a request is about only while it is open', async () => {
  const {agent, admin} = lender;
  const applicant = await newApplicant();
  await newApplicant({
    id: '00000000-0000-4000-8000-0000000000aa',
    idNumber: applicant.idNumber,
    fullName: 'Another',
  });
  const {id} = await ask(agent, applicant);
  const review = () => admin.call(reviewDeletionRequest, {params: {id}});

  expect(await review()).toMatchObject({
    names: [applicant.fullName, 'Another'],
  });
  await close(admin, {id}, REJECTION);
  await expect(review()).rejects.toMatchObject({code: 'wrong_state'});
});
