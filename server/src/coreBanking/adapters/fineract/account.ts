import {z} from 'zod';
import {
  CoreError,
  type ApplicationRef,
  type CoreApplication,
  type CoreDecision,
} from '../adapter';
import {fineractDay, withId, type Fineract} from './api';
import {readHeldCommand, searchHeldCommands} from './heldCommands';
import {loanTerms, savingsTerms} from './terms';
import {writeOnce} from './writeOnce';

const KINDS = {
  loan: {
    entity: 'LOAN',
    path: '/loans',
    filesPath: '/loans',
    terms: loanTerms,
  },
  savings: {
    entity: 'SAVINGSACCOUNT',
    path: '/savingsaccounts',
    filesPath: '/savings',
    terms: savingsTerms,
  },
};

const PENDING = 100;
export const WITHDRAWN = 400;
const REJECTED = 500;
/** Approved, and all that only an approved account can become. */
const APPROVED = [200, 300, 303, 304, 600, 601, 602, 700, 800];

const createdSchema = z.object({resourceId: z.int()});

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

export const findAccount = (fineract: Fineract, application: ApplicationRef) =>
  fineract.find(
    accountSchema,
    `${kindOf(application).path}/external-id/${application.id}`,
  );

/**
 * A copy writes under its original's name, and so under the same key. Fineract
 * compares no bodies, so it performs only one of the two.
 */
const creationOf = (application: ApplicationRef) => ({
  name: `account:${application.replaces.at(-1) ?? application.id}`,
  entity: kindOf(application).entity,
  marker: application.id,
});

/** Whether the account's creation is waiting in maker-checker. */
export async function isAccountHeld(
  fineract: Fineract,
  application: ApplicationRef,
) {
  const creation = creationOf(application);
  const entry = await fineract.journal.find(creation.name);
  if (!entry?.heldAs) {
    return Boolean(entry && (await searchHeldCommands(fineract, creation)));
  }
  const {ours, waiting} = await readHeldCommand(fineract, entry, creation);
  return ours && waiting;
}

function refuseIfOpen(account: Account | undefined) {
  if (account && outcomeOf(account) !== 'declined') {
    throw new CoreError(
      'original_has_account',
      `Another version of it is in the core as ${account.accountNo}`,
    );
  }
}

async function refuseIfOriginalIsOpen(
  fineract: Fineract,
  application: ApplicationRef,
) {
  for (const id of application.replaces) {
    refuseIfOpen(await findAccount(fineract, {...application, id}));
  }
  return undefined;
}

export function ensureAccount(
  fineract: Fineract,
  application: CoreApplication,
  clientId: number,
) {
  const {path, terms} = kindOf(application);
  return writeOnce(fineract, {
    ...creationOf(application),
    find: async () =>
      (await findAccount(fineract, application)) ??
      refuseIfOriginalIsOpen(fineract, application),
    request: async () => ({
      path,
      json: await terms(fineract, application, clientId),
    }),
    async checkReplay({json}) {
      const id = createdSchema.safeParse(json).data?.resourceId;
      const made = id && (await fineract.find(accountSchema, `${path}/${id}`));
      if (made && made.externalId !== application.id) {
        refuseIfOpen(made);
      }
    },
  });
}
