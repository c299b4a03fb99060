import {hash} from 'node:crypto';
import type {World} from './World';

const ENTITIES = [
  'applicant',
  'application',
  'appointment',
  'note',
  'reassignment',
];

const byId = records =>
  Object.fromEntries(records.map(record => [record.id, record]));
const digestsOf = files => files.map(file => hash('sha256', file)).sort();

async function expectPhoneToAgree({phone, user}) {
  expect(phone.unsent).toEqual([]);
  for (const entity of ENTITIES) {
    expect(byId(phone.records.all(entity))).toEqual(
      byId(await user.download(entity)),
    );
  }
}

function expectOnlyOwnWork({phone: {records}, user}) {
  const work = [...records.all('application'), ...records.all('appointment')];
  expect(work.filter(({agentId}) => agentId !== user.id)).toEqual([]);
  expect(
    work.filter(({applicantId}) => !records.get('applicant', applicantId)),
  ).toEqual([]);
  const isStranger = ({id, createdBy}) =>
    createdBy !== user.id && !work.some(({applicantId}) => applicantId === id);
  expect(records.all('applicant').filter(isStranger)).toEqual([]);
  expect(
    records.all('note').filter(({subjectId}) => !byId(work)[subjectId]),
  ).toEqual([]);
}

function expectNothingLost({
  agents,
  supervisor,
  applications,
  visits,
  notes,
}: World) {
  const contentOf = ({id, answers, status}) => ({
    id,
    answers,
    isDraft: status === 'draft',
  });
  const held = agents.flatMap(({phone}) => phone.records.all('application'));
  expect(byId(held.map(contentOf))).toEqual(
    byId([...applications.values()].map(contentOf)),
  );

  const {records} = supervisor.phone;
  expect(
    new Map(records.all('appointment').map(({id, agentId}) => [id, agentId])),
  ).toEqual(visits);
  expect(new Set(records.all('note').map(({id}) => id))).toEqual(notes);
}

function expectOneAccountEach({lender: {core}, applications, photos}: World) {
  const firstOf = id =>
    applications.get(id).replaces ? firstOf(applications.get(id).replaces) : id;
  const accounts = core.accounts.filter(({applicationId}) =>
    applications.has(applicationId),
  );
  const submitted = [...applications.values()].filter(
    ({status, replaces}) => status !== 'draft' && !replaces,
  );
  expect(
    accounts.map(({applicationId}) => firstOf(applicationId)).sort(),
  ).toEqual(submitted.map(({id}) => id).sort());

  for (const {applicationId} of accounts) {
    const documents = core.documents.filter(
      document => document.applicationId === applicationId,
    );
    expect(digestsOf(documents.map(({bytes}) => bytes))).toEqual(
      digestsOf(
        applications
          .get(applicationId)
          .attachments.map(({id}) => photos.get(id)),
      ),
    );
  }
}

export async function expectPromisesKept(world: World) {
  for (const person of world.people) {
    await expectPhoneToAgree(person);
  }
  world.agents.forEach(expectOnlyOwnWork);
  expectNothingLost(world);
  expectOneAccountEach(world);
}
