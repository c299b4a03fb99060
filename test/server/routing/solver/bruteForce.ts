function* ordersOf(items, first = []) {
  if (items.length === 0) {
    yield first;
  }
  for (const item of items) {
    yield* ordersOf(
      items.filter(other => other !== item),
      [...first, item],
    );
  }
}

export const compare = (a, b) => a.lateness - b.lateness || a.cost - b.cost;

/** The best `{lateness, cost}` that any order of the items scores. */
export function bruteForce(items, scoreOf) {
  let best = scoreOf(items);
  for (const order of ordersOf(items)) {
    const score = scoreOf(order);
    best = compare(score, best) < 0 ? score : best;
  }
  return best;
}
