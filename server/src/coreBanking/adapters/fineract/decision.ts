import {STOCK_REASONS} from '@vereda/domain/coreBanking/reasons';
import Big from 'big.js';
import {z} from 'zod';
import type {ApplicationRef, CoreApplication, CoreDecision} from '../adapter';
import {
  WITHDRAWN,
  findAccount,
  kindOf,
  outcomeOf,
  type Account,
} from './account';
import {EarlyDecision, FORMATS, type Fineract} from './api';
import {coreToday, firstOpenDay} from './terms';
import {writeOnce} from './writeOnce';

const MAX_NOTE_LENGTH = 1000;

/** Newest first. */
const notesSchema = z.array(
  z.object({
    note: z.string().nullish(),
    createdByUsername: z.string().nullish(),
  }),
);

/** Fineract keeps a rejection's reason only as a note by whoever rejected it. */
async function whyDeclined(
  fineract: Fineract,
  application: ApplicationRef,
  {id, status, timeline: {rejectedByUsername}}: Account,
) {
  if (status.id === WITHDRAWN) {
    return STOCK_REASONS.withdrawn;
  }
  if (rejectedByUsername === fineract.settings.username) {
    return STOCK_REASONS.rejected;
  }
  const path = `/${kindOf(application).resource}/${id}/notes`;
  const reason = (await fineract.get(notesSchema, path)).find(
    ({createdByUsername}) => createdByUsername === rejectedByUsername,
  );
  return reason?.note?.slice(0, MAX_NOTE_LENGTH) || STOCK_REASONS.rejected;
}

export async function readDecision(
  fineract: Fineract,
  application: ApplicationRef,
  account: Account,
): Promise<CoreDecision> {
  const status = outcomeOf(account);
  const decision = {status, coreRef: account.accountNo};
  switch (status) {
    case 'approved':
      return {...decision, reasons: []};
    case 'referred':
      return {...decision, reasons: [STOCK_REASONS.awaitingOfficer]};
    case 'declined':
      return {
        ...decision,
        reasons: [await whyDeclined(fineract, application, account)],
      };
  }
}

/** The core's own principal is what counts, since an officer may have changed it. */
function isWithinCeiling({product}: ApplicationRef, {principal}: Account) {
  if (product.autoApproveUpTo === undefined) {
    return false;
  }
  return (
    product.type === 'savings' ||
    (principal !== undefined && Big(principal).lte(product.autoApproveUpTo))
  );
}

async function decide(
  fineract: Fineract,
  application: CoreApplication,
  account: Account,
  command: 'approve' | 'reject',
) {
  const today = await coreToday(fineract, account.clientId);
  const expected = account.timeline.expectedDisbursementDate;
  // Approval may not follow the expected disbursement, as it would on a late retry.
  const moved = expected && expected < today ? firstOpenDay(today) : undefined;
  const marker = `Vereda ${application.id}`;
  const note = [marker, ...application.recommendation.reasons]
    .join('\n')
    .slice(0, MAX_NOTE_LENGTH);
  const dates = () =>
    command === 'approve'
      ? {approvedOnDate: today, expectedDisbursementDate: moved?.day()}
      : {rejectedOnDate: today};

  return writeOnce(fineract, {
    name: `decision:${application.id}`,
    entity: kindOf(application).entity,
    marker,
    async find() {
      const now = await findAccount(fineract, application);
      return now && outcomeOf(now) !== 'referred' ? now : undefined;
    },
    request: async () => ({
      path: `${kindOf(application).path}/${account.id}`,
      query: {command},
      json: {...FORMATS, ...dates(), note},
    }),
    amend: moved?.movesAfter,
  });
}

/** Fineract scores nothing itself: what we may not decide waits for an officer. */
export async function applyRecommendation(
  fineract: Fineract,
  application: CoreApplication,
  account: Account,
): Promise<CoreDecision> {
  const {outcome, reasons} = application.recommendation;
  const referral = (...more: string[]): CoreDecision => ({
    status: 'referred',
    coreRef: account.accountNo,
    reasons: [...reasons, ...more],
  });

  let decided = account;
  if (outcomeOf(account) === 'referred') {
    if (outcome === 'refer') {
      return referral();
    }
    if (outcome === 'approve' && !isWithinCeiling(application, account)) {
      return application.product.autoApproveUpTo
        ? referral(STOCK_REASONS.aboveCeiling)
        : referral(STOCK_REASONS.awaitingOfficer);
    }
    try {
      const command = outcome === 'approve' ? 'approve' : 'reject';
      decided = await decide(fineract, application, account, command);
    } catch (error) {
      // Whatever a checker makes of our command, the account itself still waits.
      if (error instanceof EarlyDecision) {
        return referral(STOCK_REASONS.awaitingChecker);
      }
      throw error;
    }
  }

  const decision = await readDecision(fineract, application, decided);
  return decision.status === 'declined' && outcome === 'decline'
    ? {...decision, reasons}
    : decision;
}
