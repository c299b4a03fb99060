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

export const findAccount = (fineract: Fineract, application: ApplicationRef) =>
  fineract.find(
    accountSchema,
    `${kindOf(application).path}/external-id/${externalIdOf(application)}`,
  );

const searchSchema = z.array(z.object({entityId: z.int()}));

/** Also finds the account of a copy that a restored backup knows nothing of. */
export async function findOpenVersion(
  fineract: Fineract,
  application: ApplicationRef,
) {
  const {path, resource} = kindOf(application);
  const matches = await fineract.get(searchSchema, '/search', {
    query: `${originalIdOf(application)}%`,
    resource,
    exactMatch: 'true',
  });
  for (const {entityId} of matches) {
    const account = await fineract.get(accountSchema, `${path}/${entityId}`);
    if (outcomeOf(account) !== 'declined') {
      return account;
    }
  }
  return undefined;
}
