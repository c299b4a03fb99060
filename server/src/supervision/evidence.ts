import {sql} from 'kysely';
import type {OpenCase} from '@vereda/domain/supervision/insights/ageing';
import type {
  FlaggedCheckIn,
  SharedCapture,
} from '@vereda/domain/supervision/insights/doubts';
import {OTHER_AGENTS} from '../applications/otherAgents';
import {anyOf} from '../platform/database/rows';
import type {Reader} from '../platform/transaction';

// Each query repeats its index's condition word for word, or the planner could not use it.
const IS_OPEN_CASE = `status in ('referred', 'error') and replaced_by is null and sealed_form is not null`;
const IS_FLAGGED = `check_in_flags <> '{}' and sealed_details is not null`;

export const migrations = {
  '001-k-supervision': `
    create index on applications (agent_id) where ${IS_OPEN_CASE};
    create index on appointments (agent_id, checked_in_at) where ${IS_FLAGGED};
  `,
};

/** When a supervisor last wrote a note on the row. */
const notedAt = (table: 'applications' | 'appointments') =>
  sql<string | null>`(
    select max(notes.created_at) from notes
    join users author on author.id = notes.author_id and author.role = 'supervisor'
    where notes.subject_id = ${sql.ref(`${table}.id`)}
  )`.as('notedAt');

export const readFlaggedCheckIns = (
  {db}: Reader,
  agentIds: string[],
  since: string,
): Promise<FlaggedCheckIn[]> =>
  db
    .selectFrom('appointments')
    .select([
      'id',
      'agentId',
      'checkedInAt as at',
      'checkInFlags as flags',
      'checkInDistanceM as distanceM',
      notedAt('appointments'),
    ])
    .where('agentId', '=', anyOf(agentIds))
    .where('checkedInAt', '>=', since)
    .where(sql.raw<boolean>(IS_FLAGGED))
    .$narrowType<{at: string}>()
    .execute();

export const readOpenCases = (
  {db}: Reader,
  agentIds: string[],
): Promise<OpenCase[]> =>
  db
    .selectFrom('applications')
    .select([
      'id',
      'agentId',
      'status',
      'updatedAt as at',
      notedAt('applications'),
    ])
    .where('agentId', '=', anyOf(agentIds))
    .where(sql.raw<boolean>(IS_OPEN_CASE))
    // Such a copy needs nothing more: its original went on in its place.
    .where('failure', 'is distinct from', 'original_has_account')
    .execute();

export const readSharedCaptures = (
  {db}: Reader,
  agentIds: string[],
  since: string,
): Promise<SharedCapture[]> =>
  db
    .selectFrom('applications')
    .innerJoin('applicants', 'applicants.id', 'applications.applicantId')
    .crossJoinLateral(OTHER_AGENTS.as('other'))
    .select([
      'applications.id',
      'agentId',
      'submittedAt as at',
      'other.id as otherAgentId',
      sql<string>`encode(applicants.id_hash, 'hex')`.as('person'),
      notedAt('applications'),
    ])
    .where('agentId', '=', anyOf(agentIds))
    .where('submittedAt', '>=', since)
    .whereRef('other.id', '<>', 'agentId')
    .$narrowType<{at: string}>()
    .execute();

export const readTrailDays = (
  {db}: Reader,
  agentIds: string[],
  firstDay: string,
) =>
  db
    .selectFrom('pingDays')
    .select(['agentId', 'day', 'mocked', 'jumps'])
    .where('agentId', '=', anyOf(agentIds))
    .where('day', '>=', firstDay)
    .execute();
