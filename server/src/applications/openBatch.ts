import {sql} from 'kysely';
import type {Application} from '@vereda/domain/records/application';
import {lockApplicants} from '../applicants/store';
import {readLines} from '../coreBanking/lineUp';
import {readInstitution} from '../institution/settings';
import {byId} from '../platform/database/rows';
import {anyOfUnseen, PREPARED} from '../platform/database/statements';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {loadPublishedVersions} from '../templates/store';
import {openAttachmentList} from './attachmentList';
import {findDeletedDrafts} from './remove';
import {originalOf} from './replacing';
import type {Standing} from './tables';

/** Those sent, the ones that they replace, and the submitted copies of either. */
async function lockStored(tx: Transaction, sent: Application[]) {
  const ids = [
    ...sent.map(({id}) => id),
    ...sent.flatMap(application => originalOf(application) ?? []),
  ];
  const {rows} = await sql<Standing>`
    select id, agent_id, applicant_id, status, attempt, replaces, replaced_by, updated_at, edit
    from applications
    where id = any(${ids}::uuid[] || array(
      select id from applications where replaces = ${anyOfUnseen(ids)} and status <> 'draft'
    ))
    order by id for update ${PREPARED}`.execute(tx.db);
  return rows;
}

/** Locks and reads all that decides what becomes of a set of applications. */
export async function openBatch(
  tx: Transaction,
  viewer: Viewer,
  sent: Application[],
) {
  // One round trip. They run in this order, which locks applicants first.
  const [institution, templates, applicantOf, rows, deleted, lines] =
    await Promise.all([
      readInstitution(tx),
      loadPublishedVersions(
        tx,
        sent.map(({templateId}) => templateId),
      ),
      lockApplicants(
        tx,
        viewer,
        sent.map(({applicantId}) => applicantId),
      ),
      lockStored(tx, sent),
      findDeletedDrafts(tx, viewer, sent),
      readLines(tx, sent),
    ]);
  return {
    agentId: viewer.id,
    now: tx.now,
    institution,
    templates,
    applicantOf,
    deleted,
    lines,
    stored: byId(rows),
    replaced: new Set(
      rows.filter(row => row.status !== 'draft').map(row => row.replaces),
    ),
    attachments: await openAttachmentList(
      tx,
      sent,
      rows.map(({id}) => id),
    ),
  };
}

export type Batch = Awaited<ReturnType<typeof openBatch>>;
