import {hash} from 'node:crypto';
import {isDecided} from '@vereda/domain/applications/status';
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

/** Nothing is stored in the clear, and no file outlasts its use. */
function expectCleanStorage({phone}) {
  expect(phone.rawStorage().includes('Cuéllar')).toBe(false);
  const needed = phone.records
    .all('application')
    .filter(({status}) => !isDecided(status))
    .flatMap(({attachments}) => attachments.map(({id}) => id));
  const folder = phone.disk.folders.get(phone.workspace.vault.id);
  const files = [...(folder?.keys() ?? [])];
  expect(needed).toEqual(expect.arrayContaining(files));
}

/** Holds at every step: no pull or reply takes a phone back to before its own last save. */
export function expectSavesShown(world: World, {phone, user}) {
  const saved = [...world.applications.values()].filter(
    ({id, agentId}) => agentId === user.id && !world.isErased(id),
  );
  expect(
    saved.map(({id}) => phone.records.get('application', id)?.answers),
  ).toEqual(saved.map(({answers}) => answers));
}

function expectNothingLost(world: World) {
  const {agents, supervisor, applications, visits, notes, isErased} = world;
  const unerased = ledger =>
    new Map([...ledger].filter(([id]) => !isErased(id)));
  const contentOf = ({id, answers, status}) => ({
    id,
    answers,
    isDraft: status === 'draft',
  });
  const held = agents.flatMap(({phone}) => phone.records.all('application'));
  expect(byId(held.map(contentOf))).toEqual(
    byId([...unerased(applications).values()].map(contentOf)),
  );

  const {records} = supervisor.phone;
  expect(
    new Map(records.all('appointment').map(({id, agentId}) => [id, agentId])),
  ).toEqual(unerased(visits));
  expect(
    new Map(records.all('applicant').map(({id, phone}) => [id, phone])),
  ).toEqual(unerased(world.numbers));
  expect(new Set(records.all('note').map(({id}) => id))).toEqual(
    new Set([...notes].filter(id => !isErased(id))),
  );
  const hasLostConfirmation = ({id, status}) =>
    world.confirmed.has(id) && !world.moved.has(id) && status !== 'confirmed';
  expect(records.all('appointment').filter(hasLostConfirmation)).toEqual([]);
}

function expectOneAccountEach({
  lender: {core},
  applications,
  photos,
  isErased,
}: World) {
  const firstOf = id =>
    applications.get(id).replaces ? firstOf(applications.get(id).replaces) : id;
  const booked = core.accounts.filter(({applicationId}) =>
    applications.has(applicationId),
  );
  expect(
    new Set(booked.map(({applicationId}) => firstOf(applicationId))).size,
  ).toBe(booked.length);

  const accounts = booked.filter(({applicationId}) => !isErased(applicationId));
  const submitted = [...applications.values()].filter(
    ({id, status, replaces}) =>
      status !== 'draft' && !replaces && !isErased(id),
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
  for (const person of world.holders) {
    await expectPhoneToAgree(person);
    expectCleanStorage(person);
  }
  world.agents.forEach(expectOnlyOwnWork);
  expectNothingLost(world);
  expectOneAccountEach(world);
}
