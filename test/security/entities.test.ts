import {randomUUID} from 'node:crypto';
import {INSTITUTION_ID} from '@vereda/domain/records/institution';
import {optimizeRoute} from '@vereda/domain/routes/wire';
import {ENTITY_NAMES} from '@vereda/domain/sync/entities';
import {sendPings} from '@vereda/domain/tracking/wire';
import {changeInstitution} from '@vereda/domain/institution/wire';
import {pullChanges, pushItems} from '@vereda/domain/wire/sync';
import {
  anApplicant,
  anApplication,
  anAppointment,
  aProduct,
  TOWN,
} from '../support/records';
import {gatherCast, INSIDERS, STAFF, type Cast} from './support/cast';
import {rowsOf} from './support/database';
import {aDraftForm, aMetric, now} from './support/fixtures';
import {markedAnswers, MARKS} from './support/marks';
import {aRequest} from './support/requests';

let cast: Cast;

beforeAll(async () => {
  cast = await gatherCast();
  await cast.admin.call(changeInstitution, {body: {pingRetentionDays: 60}});
});
afterAll(() => cast.stop());

const ADMIN = ['admin'];
const OWNER = ['owner'];

const ownersApplication = (status: string) => () =>
  anApplication(cast.owner, cast.applicant, cast.form, {
    status,
    answers: markedAnswers(),
  });

const ownersVisit = () =>
  anAppointment(cast.owner, cast.applicant, {address: MARKS.visitAddress});

/** For a record of the owner's, or of the institution: who receives, writes and deletes it. */
const RULES = [
  {
    entity: 'institution',
    readers: STAFF,
    make: () => cast.admin.find('institution', INSTITUTION_ID),
  },
  {
    entity: 'team',
    readers: [...INSIDERS, 'otherAgent', 'admin'],
    make: () => cast.lender.team,
  },
  {
    entity: 'user',
    readers: [...INSIDERS, 'admin'],
    make: () => cast.admin.find('user', cast.owner.id),
  },
  {entity: 'product', readers: STAFF, writers: ADMIN, make: () => aProduct()},
  {
    entity: 'formTemplate',
    kind: 'draft ',
    readers: ADMIN,
    writers: ADMIN,
    make: aDraftForm,
  },
  {
    entity: 'formTemplate',
    kind: 'published ',
    readers: STAFF,
    make: () => cast.form,
  },
  {
    entity: 'metricDefinition',
    readers: STAFF,
    writers: ADMIN,
    deleters: ADMIN,
    make: aMetric,
  },
  {
    entity: 'applicant',
    readers: INSIDERS,
    writers: INSIDERS,
    make: () => anApplicant(cast.owner, {fullName: MARKS.name}),
  },
  {
    entity: 'application',
    kind: 'draft ',
    readers: OWNER,
    writers: OWNER,
    deleters: OWNER,
    make: ownersApplication('draft'),
  },
  {
    entity: 'application',
    kind: 'submitted ',
    readers: INSIDERS,
    writers: OWNER,
    make: ownersApplication('queued'),
  },
  {
    entity: 'appointment',
    readers: INSIDERS,
    writers: INSIDERS,
    make: ownersVisit,
  },
  {
    entity: 'reassignment',
    readers: [],
    writers: ['supervisor'],
    make: async () => ({
      id: randomUUID(),
      appointmentId: (await cast.owner.save('appointment', ownersVisit())).id,
      agentId: cast.owner.id,
    }),
  },
  {
    entity: 'note',
    readers: INSIDERS,
    writers: OWNER,
    make: () => ({
      id: randomUUID(),
      subjectType: 'application',
      subjectId: cast.application.id,
      text: MARKS.note,
      createdAt: now(),
    }),
  },
  {
    entity: 'shift',
    readers: INSIDERS,
    writers: OWNER,
    make: () => ({id: randomUUID(), agentId: cast.owner.id, startedAt: now()}),
  },
  {
    entity: 'deletionRequest',
    readers: ['owner', 'admin'],
    writers: OWNER,
    make: () => aRequest(cast.owner, 'applicant', cast.applicant),
  },
].map(rule => ({
  writers: [],
  deleters: [],
  ...rule,
  title: (rule.kind ?? '') + rule.entity,
}));

const allBut = callers => STAFF.filter(caller => !callers.includes(caller));

async function expectRefused(caller, entity, record, op = 'upsert') {
  const [result] = await cast[caller].send(entity, [record], op);
  expect(`${caller} gets ${result.status} to ${op} ${entity}`).toMatch(
    /gets 4/,
  );
  expect(cast.leaksTo(caller, JSON.stringify(result))).toEqual([]);
  return result;
}

test('every entity that syncs has a rule', () => {
  expect(new Set(RULES.map(({entity}) => entity))).toEqual(
    new Set(ENTITY_NAMES),
  );
});

test.each(RULES)(
  'the $title reaches only its readers, and its id is of no use to others',
  async ({entity, readers, writers, deleters, make}) => {
    const record = await make(cast);
    for (const writer of writers) {
      await cast[writer].save(entity, {...record, updatedAt: now()});
    }

    for (const caller of STAFF) {
      const isHeld = Boolean(await cast[caller].find(entity, record.id));
      expect([caller, isHeld]).toEqual([caller, readers.includes(caller)]);
    }
    await cast.expectNoChange(async () => {
      // A newer edit would overwrite it, and an older one be answered with it.
      for (const updatedAt of [now(), '2001-01-01T00:00:00.000Z']) {
        for (const caller of allBut(writers)) {
          const {data} = await expectRefused(caller, entity, {
            ...record,
            updatedAt,
          });
          expect(readers.includes(caller) || !data).toBe(true);
        }
      }
      for (const caller of allBut(deleters)) {
        await expectRefused(caller, entity, record, 'delete');
      }
    });
    for (const deleter of deleters) {
      await cast[deleter].send(entity, [record], 'delete');
      expect(await cast[deleter].find(entity, record.id)).toBeUndefined();
    }
  },
);

test.each(['otherAgent', 'otherSupervisor'])(
  '%s cannot reach the owner’s records by naming them in new ones',
  async caller => {
    const {applicant, application, photo, visit, form, owner} = cast;
    const stranger = cast[caller];
    const own = await stranger.save('applicant', anApplicant(stranger));
    const id = randomUUID();
    const note = {id, text: 'Hello', createdAt: now(), applicantId: own.id};

    await cast.expectNoChange(async () => {
      for (const [entity, record] of [
        ['application', anApplication(stranger, applicant, form)],
        [
          'application',
          anApplication(stranger, own, form, {id: application.id}),
        ],
        [
          'application',
          anApplication(stranger, own, form, {replaces: application.id}),
        ],
        [
          'application',
          anApplication(stranger, own, form, {
            id,
            answers: {amount: '2500', card: photo.id},
            attachments: [{...photo, applicationId: id}],
          }),
        ],
        ['appointment', anAppointment(stranger, applicant)],
        ['appointment', anAppointment(stranger, own, {id: visit.id})],
        ['reassignment', {id, appointmentId: visit.id, agentId: stranger.id}],
        [
          'note',
          {...note, subjectType: 'application', subjectId: application.id},
        ],
        ['note', {...note, subjectType: 'appointment', subjectId: visit.id}],
        ['deletionRequest', aRequest(stranger, 'applicant', applicant)],
        ['deletionRequest', aRequest(stranger, 'user', owner)],
      ]) {
        await expectRefused(caller, entity, record);
      }
    });
  },
);

test('another’s item id or cursor gives a caller only what is their own', async () => {
  const {owner, otherAgent} = cast;
  const id = randomUUID();
  const push = (user, data, since) =>
    user.call(pushItems, {
      body: {
        items: [
          {id, entity: 'applicant', entityId: data.id, op: 'upsert', data},
        ],
        since,
      },
    });
  const {cursor} = await owner.call(pullChanges, {query: {limit: 1}});
  const owners = anApplicant(owner, {fullName: MARKS.name});
  const claimed = anApplicant(owner);
  await push(owner, owners, cursor);

  const reply = await push(otherAgent, claimed, cursor);

  expect(cast.leaksTo('otherAgent', JSON.stringify(reply))).toEqual([]);
  expect(await otherAgent.find('applicant', claimed.id)).toBeDefined();
  expect(await owner.find('applicant', claimed.id)).toBeUndefined();
  expect(await owner.find('applicant', owners.id)).toMatchObject(owners);
});

test('the ids of another agent’s visit, shift and ping move none of them', async () => {
  const {lender, owner, otherAgent} = cast;
  const visit = await owner.save('appointment', ownersVisit());
  const [shift] = await owner.download('shift');
  const ownersPings = () =>
    rowsOf(lender, `select * from pings where agent_id = '${owner.id}'`);
  const [ping] = await ownersPings();
  const at = now();

  await cast.expectNoChange(() =>
    otherAgent.call(optimizeRoute, {body: {departAt: at, stops: [visit]}}),
  );
  await otherAgent.call(sendPings, {
    body: {
      shifts: [
        {...shift, endedAt: at},
        {...shift, id: randomUUID()},
      ],
      pings: [{id: ping.id, agentId: owner.id, ...TOWN, accuracyM: 5, at}],
    },
  });

  expect(await owner.find('shift', shift.id)).toEqual(shift);
  expect(await ownersPings()).toEqual([ping]);
});
