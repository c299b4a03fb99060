/* eslint-disable no-bitwise -- A set of stops is one integer, a bit for each. */
import {START, type Network} from './network';

/** What the stops still to visit must add to a tour, whatever their order. */
export class Bounds {
  /** No tour costs less. */
  readonly floor: number;
  private readonly entryCosts: Float64Array;
  private readonly exitCosts: Float64Array;
  private readonly quickest: Float64Array;

  constructor(private readonly network: Network) {
    // A tour enters and leaves each stop once, so it pays at least the cheapest
    // way in, and the cheapest way out beyond that.
    this.entryCosts = new Float64Array(network.size);
    this.exitCosts = new Float64Array(network.size);
    const sources = [START, ...network.stops];
    const targets = [...network.stops, network.end];
    for (const to of targets) {
      this.entryCosts[to] = Math.min(
        ...sources.map(from => this.excessCost(from, to)),
      );
    }
    for (const from of sources) {
      this.exitCosts[from] = Math.min(
        ...targets.map(to => this.excessCost(from, to)),
      );
    }
    this.floor = [...this.entryCosts, ...this.exitCosts].reduce(
      (a, b) => a + b,
    );
    this.quickest = quickestTimes(network);
  }

  /** What taking a leg adds to the floor. */
  excessCost(from: number, to: number) {
    return from === to
      ? Infinity
      : this.network.cost(from, to) -
          this.entryCosts[to]! -
          this.exitCosts[from]!;
  }

  /** The lateness of the remaining stops, if each could be the very next. */
  leastLatenessAfter(from: number, began: number, remaining: number) {
    const {network, quickest} = this;
    let lateness = 0;
    for (let rest = remaining; rest;) {
      const to = 31 - Math.clz32(rest);
      rest ^= 1 << to;
      lateness += network.lateness(
        to,
        began + quickest[from * network.size + to]!,
      );
    }
    return lateness;
  }
}

/** Floyd–Warshall, since in a matrix a detour may beat the direct way. */
function quickestTimes(network: Network) {
  const {size, end} = network;
  const times = network.times.slice();
  for (let via = 1; via < end; via++) {
    for (let from = 1; from < end; from++) {
      for (let to = 1; to < end; to++) {
        times[from * size + to] = Math.min(
          times[from * size + to]!,
          times[from * size + via]! + times[via * size + to]!,
        );
      }
    }
  }
  return times;
}
