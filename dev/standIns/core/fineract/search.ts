import type {Call} from '../faultyServer';
import type {Ledger} from './ledger';
import {ok} from './protocol';

/** Even an "exact" search is an SQL `like`. */
export function search(ledger: Ledger, {url: {searchParams}}: Call) {
  const like = (searchParams.get('query') ?? '')
    .replace(/[^\w%]/g, '\\$&')
    .replaceAll('_', '.')
    .replaceAll('%', '.*');
  const isExact = searchParams.get('exactMatch') === 'true';
  const matches = (text = '') =>
    new RegExp(isExact ? `^${like}$` : like).test(text);
  const resource = searchParams.get('resource');

  return ok(
    resource === 'clientIdentifiers'
      ? ledger.identifiers
          .filter(({documentKey}) => matches(documentKey))
          .map(({documentKey, clientId}) => ({
            entityId: 0,
            entityName: documentKey,
            parentId: clientId,
          }))
      : ledger.accounts
          .filter(
            ({kind, externalId}) => kind === resource && matches(externalId),
          )
          .map(({id}) => ({entityId: id})),
  );
}
