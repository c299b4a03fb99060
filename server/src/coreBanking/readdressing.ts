import {
  keepsSecret,
  type ConnectionSettings,
} from '@vereda/domain/coreBanking/connection';
import {Refusal} from '@vereda/domain/wire/errors';
import {sql} from 'kysely';
import type {Services} from '../platform/subject';
import {CoreError} from './adapters/adapter';
import {openAdapter, UNDECIDED} from './connections';

/** It may be submitted again after a write that got no answer, awaits a checker or made its account. */
const MAY_HIDE_ACCOUNT = sql<boolean>`core_ref is null and (
  unanswered_at is not null or status = 'referred' or timeline @> '[{"step": "accountCreated"}]'
)`;

const tenantOf = (settings: ConnectionSettings) =>
  'tenant' in settings && settings.tenant;

const isSameCore = (stored: ConnectionSettings, wanted: ConnectionSettings) =>
  keepsSecret(stored, wanted) && tenantOf(stored) === tenantOf(wanted);

/**
 * A failure may hide a loan, which another core at the new address would book again.
 * Only a core that can no longer be asked is taken to have moved there.
 */
export async function checkNewAddress(
  services: Services,
  connectionId: string,
  wanted: ConnectionSettings,
) {
  const inDoubt = await services.db
    .selectFrom('coreConnections')
    .innerJoin('coreCases', 'connectionId', 'coreConnections.id')
    .innerJoin('applications', 'applications.id', 'applicationId')
    .selectAll('coreConnections')
    .select(['applicationId', 'productType'])
    .where('coreConnections.id', '=', connectionId)
    .where(MAY_HIDE_ACCOUNT)
    .where('applicationId', 'in', UNDECIDED)
    .limit(1)
    .executeTakeFirst();
  if (!inDoubt?.productType || isSameCore(inDoubt.settings, wanted)) {
    return;
  }
  const {applicationId: id, productType: type} = inDoubt;
  try {
    await openAdapter(services, inDoubt, id, services.fetch).status({
      id,
      replaces: [],
      product: {code: '', type},
    });
  } catch (error) {
    if (error instanceof CoreError && error.code !== 'original_has_account') {
      return;
    }
  }
  throw new Refusal('core_still_answers');
}
