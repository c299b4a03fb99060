import {z} from 'zod';
import {
  CoreError,
  originalIdOf,
  type ApplicationRef,
  type CoreDecision,
} from '../adapter';
import {fineractDay, withId, type Fineract} from './api';
import {loanTerms, savingsTerms} from './terms';

const KINDS = {
  loan: {
    entity: 'LOAN',
    path: '/loans',
    resource: 'loans',
    terms: loanTerms,
  },
  savings: {
    entity: 'SAVINGSACCOUNT',
    path: '/savingsaccounts',
    resource: 'savings',
    terms: savingsTerms,
  },
};

const PENDING = 100;
export const WITHDRAWN = 400;
const REJECTED = 500;
/** Approved, and all that only an approved account can become. */
const APPROVED = [200, 300, 303, 304, 600, 601, 602, 700, 800];

const searchSchema = z.array(z.object({entityId: z.int()}));

const accountSchema = withId.extend({
  accountNo: z.string(),
  externalId: z.string().nullish(),
  clientId: z.int(),
  status: z.object({
    id: z.literal([PENDING, WITHDRAWN, REJECTED, ...APPROVED]),
  }),
  principal: z.number().optional(),
  timeline: z.object({
    expectedDisbursementDate: fineractDay.optional(),
    rejectedByUsername: z.string().optional(),
  }),
});
export type Account = z.infer<typeof accountSchema>;

export function outcomeOf({status}: Account): CoreDecision['status'] {
  if (status.id === PENDING) {
    return 'referred';
  }
  return APPROVED.includes(status.id) ? 'approved' : 'declined';
}

export const isOffered = ({product}: ApplicationRef) => product.type in KINDS;

export function kindOf({product}: ApplicationRef) {
  if (product.type !== 'loan' && product.type !== 'savings') {
    throw new CoreError(
      'core_misconfigured',
      'Fineract takes only loan and savings products',
    );
  }
  return KINDS[product.type];
}

/** A copy's starts with its original's, so that one search finds every version. */
export function externalIdOf(application: ApplicationRef) {
  const {id, replaces} = application;
  return replaces.length > 0 ? `${originalIdOf(application)}_${id}` : id;
}

export const belongsTo = ({id}: ApplicationRef, {externalId}: Account) =>
  externalId?.endsWith(id);

/** The accounts whose external id holds any of these ids. */
export async function searchAccounts(
  fineract: Fineract,
  application: ApplicationRef,
  ids: string[],
) {
  const {path, resource} = kindOf(application);
  const accounts: Account[] = [];
  for (const query of ids) {
    const matches = await fineract.get(searchSchema, '/search', {
      query,
      resource,
    });
    for (const {entityId} of matches) {
      accounts.push(await fineract.get(accountSchema, `${path}/${entityId}`));
    }
  }
  return accounts;
}

export async function findAccount(
  fineract: Fineract,
  application: ApplicationRef,
) {
  const exact = await fineract.find(
    accountSchema,
    `${kindOf(application).path}/external-id/${externalIdOf(application)}`,
  );
  if (exact || application.replaces.length === 0) {
    return exact;
  }
  // A restored backup may lack the original that a copy was filed under.
  const accounts = await searchAccounts(fineract, application, [
    application.id,
  ]);
  return accounts.find(account => belongsTo(application, account));
}
