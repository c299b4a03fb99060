import {randomUUID} from 'node:crypto';
import {PIECE_BYTES} from '@vereda/domain/wire/attachments';
import {standingOf} from '@features/applicants/services/standing';
import {reassignVisits} from '@features/supervision/services/reassignment';
import {
  aJpeg,
  anApplicant,
  anApplication,
  anAppointment,
} from '../support/records';
import type {World} from './World';

/** A save counts only if the app lived to show it as saved. */
function save(world: World, phone, entity, record, remember = _saved => {}) {
  const saved = phone.records.save(entity, record);
  world.applicantOf.set(saved.id, saved.applicantId ?? saved.id);
  if (phone.isRunning) {
    remember(saved);
  }
  return saved;
}

const saveApplication = (world: World, phone, application) =>
  save(world, phone, 'application', application, saved =>
    world.applications.set(saved.id, saved),
  );

const saveApplicant = (world: World, phone, applicant) =>
  save(world, phone, 'applicant', applicant, saved =>
    world.numbers.set(saved.id, saved.phone),
  );

function someApplicant(world: World, {phone, user}) {
  const known =
    world.below(3) === 0 && world.pick(phone.records.all('applicant'));
  return known || saveApplicant(world, phone, anApplicant(user));
}

/** An action on one of the phone's records, if it has one that fits. */
const onSome = (entity, fits, act) => (world: World, person) => {
  const record = world.pick(
    person.phone.records
      .all(entity)
      .filter(candidate => fits(candidate, person.phone)),
  );
  return record && act(world, person, record);
};
const onDraft = act =>
  onSome('application', ({status}) => status === 'draft', act);
const onVisit = act => onSome('appointment', () => true, act);

export const isRetryable = (application, phone) =>
  standingOf(phone.records, application).mayRetry;

export const retry = (world: World, {phone}, failed) =>
  saveApplication(world, phone, {
    ...failed,
    status: 'queued',
    attempt: failed.attempt + 1,
  });

const editApplicant = onSome(
  'applicant',
  ({createdBy}, phone) => createdBy === phone.workspace.user().id,
  (world, {phone}, applicant) =>
    saveApplicant(world, phone, {
      ...applicant,
      phone: String(world.below(1e9)),
    }),
);

const startDraft = (world: World, person) =>
  saveApplication(
    world,
    person.phone,
    anApplication(person.user, someApplicant(world, person), world.template, {
      status: 'draft',
    }),
  );

const editDraft = onDraft((world, {phone}, draft) =>
  saveApplication(world, phone, {
    ...draft,
    answers: {...draft.answers, amount: String(100 + world.below(9000))},
  }),
);

const takePhoto = onDraft(async (world, {phone}, {id}) => {
  const file = aJpeg(100 + world.below(3 * PIECE_BYTES));
  const photo = await phone.workspace.attachments.add(id, 'photo', file);
  world.photos.set(photo.id, file);
  const key = world.pick(['front', 'back']);
  const draft = phone.records.get('application', id);
  if (draft) {
    saveApplication(world, phone, {
      ...draft,
      answers: {...draft.answers, [key]: photo.id},
      attachments: [
        ...draft.attachments.filter(
          earlier => earlier.id !== draft.answers[key],
        ),
        photo,
      ],
    });
  }
});

const submit = onDraft((world, {phone}, draft) =>
  saveApplication(world, phone, {...draft, status: 'queued'}),
);

const deleteDraft = onDraft((world, {phone}, {id}) => {
  phone.records.remove('application', id);
  if (phone.isRunning) {
    world.applications.delete(id);
  }
});

const submitCopy = onSome(
  'application',
  (application, phone) => standingOf(phone.records, application).mayCopy,
  (world, {phone, user}, failed) =>
    saveApplication(
      world,
      phone,
      anApplication(user, {id: failed.applicantId}, world.template, {
        replaces: failed.id,
      }),
    ),
);

function scheduleVisit(world: World, person) {
  const agent = person === world.supervisor ? world.pick(world.agents) : person;
  const visit = anAppointment(agent.user, someApplicant(world, person));
  save(world, person.phone, 'appointment', visit, () =>
    world.visits.set(visit.id, visit.agentId),
  );
}

const confirmVisit = onVisit((world, {phone}, visit) =>
  save(world, phone, 'appointment', {...visit, status: 'confirmed'}, () =>
    world.confirmed.add(visit.id),
  ),
);

const reassignVisit = onVisit((world, {phone}, {id}) => {
  const agentId = world.pick(world.agents).user.id;
  world.moved.add(id);
  reassignVisits(phone.workspace, [id], agentId);
  if (phone.isRunning) {
    world.visits.set(id, agentId);
  }
});

const noteOn = subjectType =>
  onSome(
    subjectType,
    () => true,
    (world, {phone}, {id: subjectId, applicantId}) => {
      const note = {
        id: randomUUID(),
        subjectType,
        subjectId,
        applicantId,
        text: 'Call first',
        createdAt: phone.workspace.clock.stamp(),
      };
      save(world, phone, 'note', note, () => world.notes.add(note.id));
    },
  );

export const WORK = {
  agent: [
    [4, startDraft],
    [5, editDraft],
    [3, takePhoto],
    [3, submit],
    [1, deleteDraft],
    [1, onSome('application', isRetryable, retry)],
    [1, submitCopy],
    [1, scheduleVisit],
    [2, confirmVisit],
    [1, editApplicant],
  ],
  supervisor: [
    [1, scheduleVisit],
    [2, reassignVisit],
    [1, editApplicant],
    [1, noteOn('appointment')],
    [1, noteOn('application')],
  ],
};
