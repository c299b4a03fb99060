import {sql} from 'kysely';
import type {Note} from '@vereda/domain/records/note';
import {Refusal} from '@vereda/domain/wire/errors';
import {lockApplicants} from '../applicants/store';
import {anyOf} from '../platform/database/rows';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {sealedText} from './tables';

const TABLES = {application: 'applications', appointment: 'appointments'};

/** Whom a submitted application or a visit is about, and whether it ever reached the viewer. */
async function findSubject(tx: Transaction, viewer: Viewer, note: Note) {
  const {rows} = await sql<{applicantId: string; wasHeld: boolean}>`
    select applicant_id, agent_id = ${anyOf(viewer.agentIds)} or exists (
      select from feed
      where entity_id = subject.id and entity = ${note.subjectType}
        and stream = ${anyOf(viewer.agentIds)}
    ) as was_held
    from ${sql.table(TABLES[note.subjectType])} subject
    where id = ${note.subjectId} and status <> 'draft'
  `.execute(tx.db);
  return rows[0];
}

/** Holds off a reassignment, which would not see this note to move it. */
async function lockHolder(tx: Transaction, note: Note) {
  const {rows} = await sql<{agentId: string}>`
    select agent_id from ${sql.table(TABLES[note.subjectType])}
    where id = ${note.subjectId} for share
  `.execute(tx.db);
  return rows[0]?.agentId;
}

/** A note never changes: sent again, it is only published again. */
export async function saveNote(tx: Transaction, viewer: Viewer, note: Note) {
  const {id, subjectType, subjectId, createdAt} = note;
  const notArrived = new Refusal(
    'missing_parent',
    'What the note is about has not arrived yet.',
  );
  const subject = await findSubject(tx, viewer, note);
  if (!subject?.wasHeld) {
    return subject ? new Refusal('forbidden') : notArrived;
  }
  const {applicantId} = subject;
  const applicantOf = await lockApplicants(tx, viewer, [applicantId]);
  const applicant = applicantOf(applicantId);
  if (applicant instanceof Refusal) {
    return applicant;
  }
  const holderId = await lockHolder(tx, note);
  if (!holderId) {
    return notArrived;
  }

  const stored = await tx.db
    .selectFrom('notes')
    .select(['authorId', 'subjectType', 'subjectId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!stored) {
    await tx.db
      .insertInto('notes')
      .values({
        id,
        subjectType,
        subjectId,
        applicantId,
        authorId: viewer.id,
        createdAt,
        sealed: sealedText.seal(applicant.key, id, note.text),
      })
      .execute();
  } else if (
    stored.authorId !== viewer.id ||
    stored.subjectType !== subjectType ||
    stored.subjectId !== subjectId
  ) {
    return new Refusal('forbidden');
  }
  tx.feed.publish(holderId, 'note', id);

  // What a former agent wrote offline goes to the new one, and leaves their own phone.
  if (!viewer.agentIds.includes(holderId)) {
    return new Refusal('reassigned');
  }
}
