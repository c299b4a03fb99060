import {sql, type Expression} from 'kysely';
import type {Tables} from '../platform/database/connect';
import {anyOf, byId} from '../platform/database/rows';
import {streamsOf} from '../platform/feed/streams';
import type {Reader, Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';

// Nothing proves that work was made before its agent heard of a reassignment. So it is
// always taken, and brings back only a copy: the applicant as they were when they left.

type Row = Tables['applicants'];
type Named = Pick<Row, 'id' | 'createdBy'>;
export type Copy = Pick<Row, 'id' | 'updatedAt'> & {sealed: Buffer};

const workNaming = (applicantId: unknown) => sql`(
  select agent_id from appointments where applicant_id = ${applicantId}
  union all select agent_id from applications where applicant_id = ${applicantId}
) as work`;

/** The latest copy of each applicant whose present details the viewer may not see. */
export async function readCopies(
  {db}: Reader,
  viewer: Viewer,
  applicants: Named[],
) {
  const streams = streamsOf(viewer);
  const others = applicants.filter(
    ({createdBy}) => !streams.includes(createdBy),
  );
  if (others.length === 0) {
    return byId<Copy>([]);
  }
  const {rows} = await sql<Copy>`
    select id, updated_at, sealed from applicant_copies held
    where id = ${anyOf(others.map(({id}) => id))} and user_id = ${anyOf(streams)}
      and not exists (
        select from ${workNaming(sql`held.id`)}
        where agent_id = ${anyOf(streams)}
          and agent_id not in (select user_id from applicant_copies where id = held.id)
      )
    order by updated_at
  `.execute(db);
  return byId(rows);
}

/** No new work can name the applicant while they change hands. */
export const lockToChangeHands = (
  {db}: Transaction,
  id: Expression<{applicantId: string}>,
) =>
  db
    .selectFrom('applicants')
    .select(['id', 'createdBy'])
    .where('id', '=', sql<string>`${id}`)
    .forNoKeyUpdate()
    .executeTakeFirst();

/** Gives an agent as much of a locked applicant as the viewer sees. */
export async function handOverApplicant(
  tx: Transaction,
  viewer: Viewer,
  userId: string,
  {id, createdBy}: Named,
) {
  if (userId === createdBy) {
    return;
  }
  tx.feed.publish(userId, 'applicant', id);
  if (userId === viewer.id) {
    return;
  }
  const copy = (await readCopies(tx, viewer, [{id, createdBy}])).get(id);
  tx.send(
    copy
      ? tx.db
          .insertInto('applicantCopies')
          .values({...copy, userId})
          .onConflict(conflict => conflict.doNothing())
      : tx.db.deleteFrom('applicantCopies').where(eb => eb.and({id, userId})),
  );
}

/** Takes a locked applicant off someone's phones, unless their other work names them. */
export async function takeBackApplicant(
  tx: Transaction,
  userId: string,
  {id, createdBy}: Named,
) {
  if (userId === createdBy) {
    return;
  }
  const {rows: work} = await sql`
    select from ${workNaming(id)} where agent_id = ${userId}
  `.execute(tx.db);
  if (work.length > 0) {
    return;
  }
  tx.feed.withdraw(userId, 'applicant', id);
  tx.send(sql`
    insert into applicant_copies (id, user_id, updated_at, sealed)
    select id, ${userId}, updated_at, sealed from applicants where id = ${id}
    on conflict do nothing`);
}

export const saveCopy = (tx: Transaction, viewer: Viewer, copy: Copy) =>
  tx.send(
    tx.db
      .updateTable('applicantCopies')
      .set(copy)
      .where('id', '=', copy.id)
      .where('userId', '=', anyOf(streamsOf(viewer))),
  );
