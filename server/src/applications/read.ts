import {sql} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type {
  Application,
  CoreFailure,
} from '@vereda/domain/records/application';
import {anyOf} from '../platform/database/rows';
import type {Reader} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {OTHER_AGENTS} from './otherAgents';
import {sealedForm, sealedReasons} from './tables';

const FAILURE_MESSAGES: Record<CoreFailure, string> = {
  core_unavailable: 'The core banking system failed or did not answer.',
  core_rejected: 'The core banking system refused the application’s details.',
  core_misconfigured:
    'The connection to the core banking system is set up wrongly.',
  core_not_connected:
    'This product has no connection to a core banking system.',
  original_has_account:
    'The application that this one replaces has an open account.',
};

const isCapturedTwice = sql<boolean>`exists ${OTHER_AGENTS}`;

/** Checks no scope. Only a supervisor learns that another agent holds the ID number. */
export async function loadApplications(
  {db, keyring}: Reader,
  ids: string[],
  viewer?: Viewer,
): Promise<Application[]> {
  const rows = await db
    .selectFrom('applications')
    .innerJoin('applicants', 'applicants.id', 'applications.applicantId')
    .selectAll('applications')
    .select(eb => [
      'wrappedKey',
      jsonArrayFrom(
        eb
          .selectFrom('attachments')
          .select(['attachments.id', 'kind', 'bytes', 'received'])
          .whereRef('applicationId', '=', 'applications.id')
          .orderBy('attachments.id'),
      ).as('attachments'),
    ])
    .$if(viewer?.role === 'supervisor', query =>
      query.select(isCapturedTwice.as('duplicateId')),
    )
    .where('applications.id', '=', anyOf(ids))
    .execute();

  return rows.map(row => {
    const key =
      row.wrappedKey && keyring.unwrap(row.wrappedKey, row.applicantId);
    return {
      id: row.id,
      applicantId: row.applicantId,
      productId: row.productId,
      templateId: row.templateId,
      templateVersion: row.templateVersion,
      agentId: row.agentId,
      status: row.status,
      ...(key && row.sealedForm
        ? sealedForm.open(key, row.id, row.sealedForm)
        : {answers: {...row.numbers, ...row.choices}, erased: true}),
      attachments: row.attachments.map(({id, kind, bytes, received}) => ({
        id,
        applicationId: row.id,
        kind,
        bytes,
        remoteKey: received === bytes ? id : undefined,
      })),
      attempt: row.attempt,
      replaces: row.replaces ?? undefined,
      replacedBy: row.replacedBy ?? undefined,
      coreRef: row.coreRef ?? undefined,
      decisionReasons:
        key && row.sealedReasons
          ? sealedReasons.open(key, row.id, row.sealedReasons)
          : [],
      failure: row.failure
        ? {code: row.failure, message: FAILURE_MESSAGES[row.failure]}
        : undefined,
      timeline: row.timeline,
      duplicateId: row.duplicateId || undefined,
      createdAt: row.createdAt,
      submittedAt: row.submittedAt ?? undefined,
      syncedAt: row.syncedAt,
      updatedAt: row.updatedAt,
      edit: row.edit ?? undefined,
    };
  });
}
