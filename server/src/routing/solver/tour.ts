import {START, type Network} from './network';
import type {Score} from './score';

const {max, min} = Math;

export interface Solution extends Score {
  stops: readonly number[];
}

export function evaluate(network: Network, stops: readonly number[]): Solution {
  let lateness = 0;
  let cost = 0;
  let time = network.departs;
  let from = START;
  for (let at = 0; at <= stops.length; at++) {
    const to = at < stops.length ? stops[at]! : network.end;
    time = network.begins(from, to, time);
    lateness += network.lateness(to, time);
    cost += network.cost(from, to);
    from = to;
  }
  return {lateness, cost, stops};
}

/** Completes partial tours, putting each missing stop where it does least harm. */
export class TourBuilder {
  /** With the start and the end. The two arrays below follow its positions. */
  private path: number[] = [];
  private readonly begins: Float64Array;
  /** The latest that each visit can begin without adding lateness anywhere. */
  private readonly latest: Float64Array;

  constructor(private readonly network: Network) {
    this.begins = new Float64Array(network.size).fill(network.departs);
    this.latest = new Float64Array(network.size);
  }

  complete(kept: readonly number[], missing: readonly number[]) {
    const path = [START, ...kept, this.network.end];
    this.path = path;
    let position = 1;
    for (const stop of missing) {
      this.retimeFrom(position);
      position = this.cheapestOnTime(stop) ?? this.leastLate(stop);
      for (let at = path.length; at > position; at--) {
        path[at] = path[at - 1]!;
      }
      path[position] = stop;
    }
    return evaluate(this.network, path.slice(1, -1));
  }

  private retimeFrom(position: number) {
    const {network, path, begins, latest} = this;
    for (let at = position; at < path.length; at++) {
      begins[at] = network.begins(path[at - 1]!, path[at]!, begins[at - 1]!);
    }
    let limit = Infinity;
    for (let at = path.length - 1; at > 0; at--) {
      const place = path[at]!;
      limit = min(limit, max(network.closing(place), begins[at]!));
      latest[at] = limit;
      limit -= network.time(path[at - 1]!, place);
    }
  }

  /** The cheapest position that adds no lateness, if there is one. */
  private cheapestOnTime(stop: number) {
    const {network, path, begins, latest} = this;
    const closes = network.closing(stop);
    let best: number | undefined;
    let leastCost = Infinity;
    for (let at = 1; at < path.length && begins[at - 1]! <= closes; at++) {
      const cost = this.addedCost(stop, at);
      if (cost < leastCost) {
        const time = network.begins(path[at - 1]!, stop, begins[at - 1]!);
        if (
          time <= closes &&
          time + network.time(stop, path[at]!) <= latest[at]!
        ) {
          best = at;
          leastCost = cost;
        }
      }
    }
    return best;
  }

  private leastLate(stop: number) {
    let best = 1;
    let least = Infinity;
    for (let at = this.path.length - 1; at > 0; at--) {
      const lateness = this.addedLateness(stop, at, least);
      if (
        lateness < least ||
        (lateness === least &&
          this.addedCost(stop, at) < this.addedCost(stop, best))
      ) {
        best = at;
        least = lateness;
      }
    }
    return best;
  }

  private addedCost(stop: number, position: number) {
    const {network, path} = this;
    const before = path[position - 1]!;
    const after = path[position]!;
    return (
      network.cost(before, stop) +
      network.cost(stop, after) -
      network.cost(before, after)
    );
  }

  /** Follows the delay down the tour until waiting absorbs it or it passes `limit`. */
  private addedLateness(stop: number, position: number, limit: number) {
    const {network, path, begins} = this;
    let from = stop;
    let time = network.begins(path[position - 1]!, stop, begins[position - 1]!);
    let added = network.lateness(stop, time);
    for (let at = position; at < path.length && added <= limit; at++) {
      const to = path[at]!;
      const planned = begins[at]!;
      time = network.begins(from, to, time);
      if (time <= planned) {
        break;
      }
      added += network.lateness(to, time) - network.lateness(to, planned);
      from = to;
    }
    return added;
  }
}
