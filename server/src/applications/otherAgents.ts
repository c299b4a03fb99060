import {sql} from 'kysely';

/**
 * For an application joined to its applicant: who else may be lending to that person.
 * They captured the same ID number, or also applied for them around a reassignment.
 */
export const OTHER_AGENTS = sql<{id: string}>`(
  select twin.created_by as id from applicants twin
  where twin.id_hash = applicants.id_hash and twin.created_by <> applicants.created_by
  union all
  select rival.agent_id from applications rival
  where rival.applicant_id = applications.applicant_id
    and rival.agent_id <> applications.agent_id
    and rival.submitted_at - applications.submitted_at between '-30 days' and '30 days'
)`;
