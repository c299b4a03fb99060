import {
  keepsSecret,
  type ConnectionInput,
} from '@vereda/domain/coreBanking/connection';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Services} from '../platform/subject';
import {CoreError} from './adapters/adapter';
import {openAdapter, UNDECIDED} from './connections';

/**
 * A failure may hide a loan, which another core at the new address would book again.
 * Only a core that can no longer be asked is taken to have moved there.
 */
export async function checkNewAddress(
  services: Services,
  connectionId: string,
  wanted: ConnectionInput,
) {
  const inDoubt = await services.db
    .selectFrom('coreConnections')
    .innerJoin('coreCases', 'connectionId', 'coreConnections.id')
    .selectAll('coreConnections')
    .select(['applicationId', 'productType'])
    .where('coreConnections.id', '=', connectionId)
    .where('unansweredAt', 'is not', null)
    .where('applicationId', 'in', UNDECIDED)
    .limit(1)
    .executeTakeFirst();
  if (!inDoubt?.productType || keepsSecret(inDoubt.settings, wanted)) {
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
