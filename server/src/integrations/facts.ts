import type {NotNull} from 'kysely';
import type {ApplicationFacts} from '@vereda/domain/integrations/readApi';
import type {Span} from '@vereda/domain/time/calendar';
import type {Reader} from '../platform/transaction';

// What may leave for other systems: columns kept in the clear, and never the applicant.

/** A draft has no time of submission, so no span holds it. */
export const selectApplications = (
  {db}: Reader,
  {from = '-infinity', to = 'infinity'}: Partial<Span> = {},
) =>
  db
    .selectFrom('applications')
    .select([
      'id',
      'status',
      'agentId',
      'productId',
      'templateVersion',
      'coreRef',
      'failure',
      'replaces',
      'replacedBy',
      'amount',
      'term',
      'numbers',
      'choices',
      'submittedAt',
      'updatedAt as statusChangedAt',
    ])
    .where('submittedAt', '>=', from)
    .where('submittedAt', '<', to)
    .$narrowType<
      Record<'submittedAt' | 'numbers' | 'choices', NotNull> &
        Pick<ApplicationFacts, 'status'>
    >();

export const selectVisits = (
  {db}: Reader,
  {from = '-infinity', to = 'infinity'}: Partial<Span> = {},
) =>
  db
    .selectFrom('appointments')
    .select([
      'id',
      'status',
      'agentId',
      'productId',
      'start',
      'durationMin',
      'checkedInAt',
      'checkInDistanceM',
      'checkInFlags',
    ])
    .where('start', '>=', from)
    .where('start', '<', to);

export const selectStaff = ({db}: Reader) =>
  db
    .selectFrom('users')
    .select(eb => [
      'id',
      'name',
      'role',
      'active',
      'teamId',
      eb
        .selectFrom('teams')
        .select('teams.name')
        .whereRef('teams.id', '=', 'users.teamId')
        .as('teamName'),
    ]);

export const selectProducts = ({db}: Reader) =>
  db.selectFrom('products').select(['id', 'record']);
