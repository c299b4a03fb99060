export interface Score {
  /** Summed over every place. */
  lateness: number;
  cost: number;
}

/** Negative when `a` is better: less late, or as late and cheaper. */
export const compareScores = (a: Score, b: Score) =>
  a.lateness - b.lateness || a.cost - b.cost;

/** A tie goes to the first. */
export const better = <S extends Score>(a: S, b: S) =>
  compareScores(b, a) < 0 ? b : a;
