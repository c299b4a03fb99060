export interface Share {
  part: number;
  whole: number;
}

function logChoose(n: number, k: number) {
  let sum = 0;
  for (let step = 1; step <= Math.min(k, n - k); step++) {
    sum += Math.log((n + 1 - step) / step);
  }
  return sum;
}

/** The hypergeometric tail at and below `own.part`, which must not be above its mean. */
function logLowerTail(own: Share, others: Share) {
  const hits = own.part + others.part;
  const misses = own.whole + others.whole - hits;
  let term = 1;
  let sum = 1;
  for (let part = own.part; part > 0 && term > 0; part--) {
    term *=
      (part * (misses - own.whole + part)) /
      ((hits - part + 1) * (own.whole - part + 1));
    sum += term;
  }
  return (
    logChoose(hits, own.part) +
    logChoose(misses, own.whole - own.part) -
    logChoose(hits + misses, own.whole) +
    Math.log(sum)
  );
}

const missesOf = ({part, whole}: Share) => ({part: whole - part, whole});

/**
 * Fisher's exact test, made two-sided by doubling the tail. It gives the p-value's
 * logarithm, which still tells two of them apart where they would both round to 0.
 */
export function logPValue(own: Share, others: Share) {
  const tail =
    own.part * others.whole <= others.part * own.whole
      ? logLowerTail(own, others)
      : logLowerTail(missesOf(own), missesOf(others));
  return Math.min(0, tail + Math.LN2);
}
