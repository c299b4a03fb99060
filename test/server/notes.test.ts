import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@vereda/domain/time/units';
import {startLender} from '../support/lender';
import {anApplicant, anAppointment} from '../support/records';
import {aNote} from './supervision/support';

let lender, ana, beto, supervisor, template;

beforeAll(async () => {
  lender = await startLender();
  ({agent: ana, supervisor} = lender);
  beto = await lender.addUser('agent');
  await lender.connectCore();
  template = await lender.publishForm();
});
afterAll(() => lender.stop());

async function bookVisit() {
  const applicant = await ana.save('applicant', anApplicant(ana));
  return ana.save('appointment', anAppointment(ana, applicant));
}

const reassign = (visit, agent) =>
  supervisor.save('reassignment', {
    id: randomUUID(),
    appointmentId: visit.id,
    agentId: agent.id,
  });

const refusalOf = async (sender, note) =>
  (await sender.send('note', [note]))[0].code;

test('a note reaches the agent and their supervisor, signed by whoever sent it', async () => {
  const visit = await bookVisit();
  const note = await supervisor.save(
    'note',
    aNote(visit, {
      authorId: ana.id,
      authorName: 'Someone else',
      applicantId: randomUUID(),
    }),
  );
  const signed = {
    text: note.text,
    authorId: supervisor.id,
    authorName: supervisor.name,
    applicantId: visit.applicantId,
  };
  expect(await ana.find('note', note.id)).toMatchObject(signed);
  expect(await supervisor.find('note', note.id)).toMatchObject(signed);
  expect(await beto.download('note')).toEqual([]);
  expect(await lender.admin.download('note')).toEqual([]);
});

test('the database holds no readable note', async () => {
  const note = await ana.save('note', aNote(await lender.submit(template)));
  const {sealed, ...columns} = await lender.server.services.db
    .selectFrom('notes')
    .selectAll()
    .where('id', '=', note.id)
    .executeTakeFirstOrThrow();
  expect(JSON.stringify(columns) + sealed).not.toContain(note.text);
});

test('a note sent again is taken once, and nobody can reword or move it', async () => {
  const note = await ana.save('note', aNote(await bookVisit()));
  await ana.save('note', {...note, text: 'Other words'});
  expect(await refusalOf(supervisor, note)).toBe('forbidden');
  expect(
    await refusalOf(ana, {...note, subjectId: (await bookVisit()).id}),
  ).toBe('forbidden');
  expect(await ana.find('note', note.id)).toMatchObject({
    text: note.text,
    subjectId: note.subjectId,
  });
});

test('another agent and another team’s supervisor cannot write one', async () => {
  const {id: teamId} = await lender.addTeam();
  const stranger = await lender.addUser('supervisor', {teamId});
  for (const subject of [await bookVisit(), await lender.submit(template)]) {
    expect(await refusalOf(beto, aNote(subject))).toBe('forbidden');
    expect(await refusalOf(stranger, aNote(subject))).toBe('forbidden');
  }
  expect(await stranger.download('note')).toEqual([]);
});

test('a note waits for its subject, and gives no draft away', async () => {
  const draft = await lender.submit(template, {status: 'draft'});
  expect(await refusalOf(ana, aNote({id: randomUUID()}))).toBe(
    'missing_parent',
  );
  expect(await refusalOf(supervisor, aNote(draft))).toBe('missing_parent');
});

test('an empty note is refused', async () => {
  expect(await refusalOf(ana, aNote(await bookVisit(), {text: ' \n'}))).toBe(
    'invalid_request',
  );
});

test('notes follow a reassigned visit, even one that the former agent sends later', async () => {
  const visit = await bookVisit();
  const before = await ana.save('note', aNote(visit));
  await reassign(visit, beto);
  const after = aNote(visit);
  expect(await refusalOf(ana, after)).toBe('reassigned');

  for (const {id} of [before, after]) {
    expect(await ana.find('note', id)).toBeUndefined();
    expect(await beto.find('note', id)).toMatchObject({authorName: ana.name});
    expect(await supervisor.find('note', id)).toBeDefined();
  }
});

test('a note that races a reassignment ends with the new agent alone', async () => {
  for (let round = 0; round < 8; round++) {
    const visit = await bookVisit();
    const note = aNote(visit);
    await Promise.all([ana.send('note', [note]), reassign(visit, beto)]);
    expect(await ana.find('note', note.id)).toBeUndefined();
    expect(await beto.find('note', note.id)).toBeDefined();
  }
});

test('erasing a person removes the notes about them, and refuses a late one', async () => {
  const visit = await bookVisit();
  const note = await ana.save('note', aNote(visit));
  const {write, subjects, db} = lender.server.services;
  await write(async tx => {
    for (const subject of subjects) {
      await subject.eraseApplicants?.(tx, [visit.applicantId]);
    }
  });
  expect(await supervisor.find('note', note.id)).toBeUndefined();
  expect(await refusalOf(ana, aNote(visit))).toBe('erased');
  expect(
    await db
      .selectFrom('notes')
      .select('id')
      .where('subjectId', '=', visit.id)
      .execute(),
  ).toEqual([]);
});

test('a note leaves phones with its finished subject, and stays with an open one', async () => {
  const application = await lender.submit(template);
  await lender.untilStatus(application, 'approved');
  const finished = await ana.save('note', aNote(application));
  const open = await ana.save('note', aNote(await bookVisit()));

  lender.controls.clockOffsetMs = 91 * DAY_MS;
  await lender.runJob('withdrawFinishedApplications');
  await lender.runJob('withdrawFinishedNotes');
  lender.controls.clockOffsetMs = 0;

  expect(await ana.find('note', finished.id)).toBeUndefined();
  expect(await ana.find('note', open.id)).toBeDefined();
});
