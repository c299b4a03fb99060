/* eslint-disable no-bitwise -- A set of stops is one integer, a bit for each. */
import {Bounds} from './bounds';
import {START, type Network} from './network';
import {better, compareScores, type Score} from './score';
import type {Work} from './slices';
import {evaluate, type Solution} from './tour';

/** The first stops of a tour. No tour that begins so can beat its score. */
interface Prefix extends Score {
  last: number;
  before: Prefix | undefined;
  remaining: number;
  begins: number;
  latenessSoFar: number;
}

/** For two prefixes that cover the same stops and end at the same one. */
const dominates = (a: Prefix, b: Prefix) =>
  a.begins <= b.begins &&
  (a.latenessSoFar - b.latenessSoFar || a.cost - b.cost) <= 0;

const stopsOf = ({before, last}: Prefix): number[] =>
  before ? [...stopsOf(before), last] : [];

/** The most promising prefixes of one length. */
class Layer {
  /** Best first. */
  readonly prefixes: Prefix[] = [];
  overflowed = false;
  private readonly rivals = new Map<number, Prefix[]>();

  constructor(
    private readonly network: Network,
    private readonly bounds: Bounds,
    private readonly width: number,
    private toBeat: Score,
  ) {}

  addExtensionsOf(before: Prefix) {
    const {network, bounds} = this;
    for (let last = 1; last < network.end; last++) {
      const remaining = before.remaining & ~(1 << last);
      if (remaining === before.remaining) {
        continue;
      }
      const cost = before.cost + bounds.excessCost(before.last, last);
      if (!this.admits(before.lateness, cost)) {
        continue;
      }
      const begins = network.begins(before.last, last, before.begins);
      const latenessSoFar =
        before.latenessSoFar + network.lateness(last, begins);
      const lateness =
        latenessSoFar + bounds.leastLatenessAfter(last, begins, remaining);
      if (this.admits(lateness, cost)) {
        this.add({
          lateness,
          cost,
          last,
          before,
          remaining,
          begins,
          latenessSoFar,
        });
      }
    }
  }

  private admits(lateness: number, cost: number) {
    return compareScores({lateness, cost}, this.toBeat) < 0;
  }

  private add(prefix: Prefix) {
    const {prefixes} = this;
    const key = prefix.remaining * this.network.size + prefix.last;
    const rivals = this.rivals.get(key) ?? [];
    if (rivals.some(rival => dominates(rival, prefix))) {
      return;
    }
    const standing = [prefix];
    for (const rival of rivals) {
      if (!dominates(prefix, rival)) {
        standing.push(rival);
      } else if (prefixes.includes(rival)) {
        prefixes.splice(prefixes.indexOf(rival), 1);
      }
    }
    this.rivals.set(key, standing);
    prefixes.splice(this.rankOf(prefix), 0, prefix);
    if (prefixes.length > this.width) {
      this.toBeat = prefixes.pop()!;
      this.overflowed = true;
    }
  }

  private rankOf(prefix: Prefix) {
    let low = 0;
    let high = this.prefixes.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compareScores(prefix, this.prefixes[middle]!) < 0) {
        high = middle;
      } else {
        low = middle + 1;
      }
    }
    return low;
  }
}

/**
 * Dynamic programming over sets of visited stops, keeping the `width` most
 * promising prefixes of each length. If it never had to drop one, the answer
 * is proven best.
 */
export function* beamSearch(
  network: Network,
  incumbent: Solution,
  width: number,
): Work<{best: Solution; proven: boolean}> {
  const bounds = new Bounds(network);
  let proven = true;
  let beam: Prefix[] = [
    {
      lateness: 0,
      cost: bounds.floor,
      last: START,
      before: undefined,
      remaining: network.stops.reduce((set, stop) => set | (1 << stop), 0),
      begins: network.departs,
      latenessSoFar: 0,
    },
  ];
  for (let length = 1; length <= network.stops.length; length++) {
    const layer = new Layer(network, bounds, width, incumbent);
    beam.forEach(prefix => layer.addExtensionsOf(prefix));
    beam = layer.prefixes;
    proven &&= !layer.overflowed;
    yield;
  }
  const tours = beam.map(prefix => evaluate(network, stopsOf(prefix)));
  return {best: tours.reduce(better, incumbent), proven};
}
