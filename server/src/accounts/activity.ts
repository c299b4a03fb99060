import type {UserActivity} from '@vereda/domain/accounts/wire';
import {isFinal} from '@vereda/domain/applications/status';
import {APPLICATION_STATUSES} from '@vereda/domain/records/application';
import {toInstant} from '@vereda/domain/time/units';
import type {Services} from '../platform/subject';
import {stillWorks} from './codes';
import {countOpenVisits} from './openVisits';
import {readUser} from './store';

/** Counts alone: an administrator sees no applicant. */
export async function activityOf(
  services: Services,
  userId: string,
): Promise<UserActivity> {
  const {db, clock} = services;
  const {lastSyncAt} = await readUser(services, userId);
  const count = db.fn.countAll<number>();
  const [code, applications, visits] = await Promise.all([
    db
      .selectFrom('mailedCodes')
      .select('expiresAt')
      .where('userId', '=', userId)
      .where(stillWorks(toInstant(clock.now())))
      .executeTakeFirst(),
    db
      .selectFrom('applications')
      .select([
        count.filterWhere('status', '=', 'draft').as('drafts'),
        count.filterWhere('status', '<>', 'draft').as('undecided'),
      ])
      .where('agentId', '=', userId)
      .where('status', 'not in', APPLICATION_STATUSES.filter(isFinal))
      .where('replacedBy', 'is', null)
      .where('sealedForm', 'is not', null)
      .executeTakeFirstOrThrow(),
    countOpenVisits(services, [userId]),
  ]);
  return {
    lastSyncAt: lastSyncAt ?? undefined,
    codeExpiresAt: code?.expiresAt,
    openWork: {...applications, visits},
  };
}
