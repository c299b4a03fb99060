import {
  CoreError,
  originalIdOf,
  type ApplicationRef,
  type CoreApplication,
} from '../adapter';
import {
  belongsTo,
  externalIdOf,
  findAccount,
  kindOf,
  outcomeOf,
  searchAccounts,
} from './account';
import type {Fineract} from './api';
import {rivalIsHeld, searchHeldCommands} from './heldCommands';
import {writeOnce} from './writeOnce';

/**
 * A copy writes under its original's name, and so under the same key. Fineract
 * compares no bodies, so it performs only one of two that are on their way.
 */
const openingOf = (application: ApplicationRef) => ({
  name: `account:${originalIdOf(application)}`,
  entity: kindOf(application).entity,
  marker: `"${externalIdOf(application)}"`,
  rivalMarker: `"${originalIdOf(application)}`,
});

/** Whether the account's opening is waiting in maker-checker. */
export async function isOpeningHeld(
  fineract: Fineract,
  application: ApplicationRef,
) {
  const held = await searchHeldCommands(fineract, openingOf(application));
  if (held && !held.ours) {
    throw rivalIsHeld(held.id);
  }
  return Boolean(held);
}

/**
 * The application's open account, if any. Fails if another version has one, even
 * a copy that a restored backup knows nothing of.
 */
export async function findOrRefuseRival(
  fineract: Fineract,
  application: ApplicationRef,
) {
  const versions = [application.id, ...application.replaces];
  const accounts = await searchAccounts(fineract, application, versions);
  const open = accounts.find(account => outcomeOf(account) !== 'declined');
  if (open && !belongsTo(application, open)) {
    throw new CoreError(
      'original_has_account',
      `Another version of it is in the core as ${open.accountNo}`,
    );
  }
  return open;
}

export function ensureAccount(
  fineract: Fineract,
  application: CoreApplication,
  clientId: number,
) {
  const {path, terms} = kindOf(application);
  return writeOnce(fineract, {
    ...openingOf(application),
    find: async () =>
      (await findAccount(fineract, application)) ??
      findOrRefuseRival(fineract, application),
    request: async () => ({
      path,
      json: {
        ...(await terms(fineract, application, clientId)),
        externalId: externalIdOf(application),
      },
    }),
  });
}
