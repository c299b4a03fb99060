import type {Network} from './network';
import {Ruin} from './ruin';
import {better, type Score} from './score';
import type {Work} from './slices';
import {TourBuilder, type Solution} from './tour';

const ROUNDS_PER_STAGE = 8;
const FIRST_TOLERANCE = 0.04;

const isWithin = (tolerance: number, score: Score, current: Score) =>
  score.lateness === current.lateness
    ? score.cost <= current.cost * (1 + tolerance)
    : score.lateness <= current.lateness * (1 + tolerance);

/** Ruin and recreate: takes part of a tour out and puts it back, over and over. */
export class Rebuilder {
  private readonly ruin = new Ruin();
  private readonly builder: TourBuilder;

  constructor(private readonly network: Network) {
    this.builder = new TourBuilder(network);
  }

  /** A different tour at each call. */
  freshTour() {
    return this.builder.complete(
      [],
      this.ruin.shuffle([...this.network.stops]),
    );
  }

  /**
   * Early stages go on from slightly worse tours too, to get out of dead ends.
   * Each stage tolerates less, and the best tour seen is the answer.
   */
  *improve(tour: Solution, stages: number): Work<Solution> {
    const walk = {best: tour, current: tour};
    for (let stage = 1; stage <= stages; stage++) {
      this.advance(walk, FIRST_TOLERANCE * (1 - stage / stages));
      yield;
    }
    return walk.best;
  }

  private advance(
    walk: {best: Solution; current: Solution},
    tolerance: number,
  ) {
    for (let round = 0; round < ROUNDS_PER_STAGE; round++) {
      const {kept, missing} = this.ruin.partOf(walk.current.stops);
      const candidate = this.builder.complete(kept, missing);
      if (isWithin(tolerance, candidate, walk.current)) {
        walk.current = candidate;
        walk.best = better(walk.best, candidate);
      }
    }
  }
}
