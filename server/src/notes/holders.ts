import {anyOf} from '../platform/database/rows';
import {withdrawAll} from '../platform/feed/withdrawAll';
import type {Services} from '../platform/subject';
import type {Transaction} from '../platform/transaction';

const idsOf = (rows: {id: string}[]) => rows.map(({id}) => id);

/** Sends the notes of a locked visit after it, to its new agent. */
export async function moveNotes(
  tx: Transaction,
  appointmentId: string,
  fromAgentId: string,
  toAgentId: string,
) {
  const notes = await tx.db
    .selectFrom('notes')
    .select('id')
    .where('subjectType', '=', 'appointment')
    .where('subjectId', '=', appointmentId)
    .orderBy('id')
    .forUpdate()
    .execute();
  for (const {id} of notes) {
    tx.feed.withdraw(fromAgentId, 'note', id);
    tx.feed.publish(toAgentId, 'note', id);
  }
}

/** Takes notes off the phones that their subject has left. */
export const withdrawFinishedNotes = ({write}: Services) =>
  withdrawAll(write, 'note', held =>
    held
      .innerJoin('notes', 'notes.id', 'feed.entityId')
      .where(({not, exists, selectFrom}) =>
        not(
          exists(
            selectFrom('feed as subject')
              .select('subject.seq')
              .whereRef('subject.entityId', '=', 'notes.subjectId')
              .whereRef('subject.entity', '=', 'notes.subjectType')
              .whereRef('subject.stream', '=', 'feed.stream')
              .where('subject.state', '=', 'shared'),
          ),
        ),
      ),
  );

export async function eraseNotes(tx: Transaction, applicantIds: string[]) {
  const erased = await tx.db
    .deleteFrom('notes')
    .where('applicantId', '=', anyOf(applicantIds))
    .returning('id')
    .execute();
  await tx.feed.tellHolders('note', idsOf(erased), 'erased');
}

/** Phones hold the author's name with each note, so they get the notes again without it. */
export async function resendNotesBy(tx: Transaction, authorId: string) {
  const written = await tx.db
    .selectFrom('notes')
    .select('id')
    .where('authorId', '=', authorId)
    .orderBy('id')
    .forUpdate()
    .execute();
  await tx.feed.tellHolders('note', idsOf(written));
}
