/** Reasons that Vereda words for a core that gives none. The app translates them. */
export const STOCK_REASONS = {
  awaitingOfficer: 'An officer at the branch will decide.',
  aboveCeiling: 'The amount is above the limit for automatic approval.',
  awaitingChecker: 'A second officer has to confirm it at the branch.',
  clientNotActive: 'The applicant’s record at the branch is not active.',
  identityConflict: 'The branch has to check who holds this ID number.',
  amountOutsideLimits: 'The amount is outside the product’s limits.',
  termOutsideLimits: 'The term is outside the product’s limits.',
  rejected: 'An officer at the branch declined it.',
  withdrawn: 'The applicant withdrew it.',
} as const;
export type StockReason = keyof typeof STOCK_REASONS;

export const stockReasonOf = (reason: string) =>
  (Object.keys(STOCK_REASONS) as StockReason[]).find(
    key => STOCK_REASONS[key] === reason,
  );
