const MOST_REMOVED = 10;

const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;

/** Breaks tours up at random, from a fixed seed: the same day gets the same plan. */
export class Ruin {
  // A linear congruential generator. The array wraps its state at 32 bits.
  private readonly state = new Uint32Array(1);

  /** Takes some stops out, and at times reverses a stretch of the rest. */
  partOf(stops: readonly number[]) {
    const kept = stops.slice();
    const missing: number[] = [];
    const count = 1 + this.below(Math.min(MOST_REMOVED, stops.length));
    const runLength = 1 + this.below(count);
    let at = 0;
    for (let n = 0; n < count; n++) {
      at = n % runLength === 0 ? this.below(kept.length) : at % kept.length;
      missing.push(removeAt(kept, at));
    }
    if (this.below(2) === 0) {
      reverse(kept, this.below(kept.length), this.below(kept.length));
    }
    return {kept, missing: this.shuffle(missing)};
  }

  shuffle(stops: number[]) {
    for (let at = 1; at < stops.length; at++) {
      swap(stops, at, this.below(at + 1));
    }
    return stops;
  }

  private below(limit: number) {
    const {state} = this;
    state[0] = Math.imul(state[0]!, MULTIPLIER) + INCREMENT;
    return Math.floor((state[0] / 2 ** 32) * limit);
  }
}

function removeAt(stops: number[], position: number) {
  for (let at = position + 1; at < stops.length; at++) {
    swap(stops, at - 1, at);
  }
  return stops.pop()!;
}

function reverse(stops: number[], first: number, last: number) {
  for (let a = first, b = last; a < b; a++, b--) {
    swap(stops, a, b);
  }
}

function swap(stops: number[], a: number, b: number) {
  const held = stops[a]!;
  stops[a] = stops[b]!;
  stops[b] = held;
}
