import {beamSearch} from './beam';
import {Network, type Problem} from './network';
import {Rebuilder} from './rebuild';
import {better} from './score';
import {runInSlices, type Work} from './slices';
import {evaluate, type Solution} from './tour';

// The beam keeps a set of stops in the bits of one integer.
const MAX_STOPS = 30;
const ALWAYS_EXACT_STOPS = 8;
const BEAM_WIDTH = 200;
const OPENING_STAGES = 6;

/** One for 9 stops, and 22 for 25: dead ends multiply as a day grows. */
const restartsFor = (stops: number) => Math.ceil((stops / 9) ** 3);

/**
 * A quick tour gives the beam something to beat. Small days and days with tight
 * windows end there, proven best. Wide windows leave too many orders to prove,
 * so the search goes on from the beam's tour and from fresh ones.
 */
function* search(network: Network): Work<Solution> {
  const count = network.stops.length;
  const asGiven = evaluate(network, network.stops);
  if (count < 2) {
    return asGiven;
  }
  const rebuilder = new Rebuilder(network);
  const opening = yield* rebuilder.improve(asGiven, OPENING_STAGES);
  const width = count <= ALWAYS_EXACT_STOPS ? Infinity : BEAM_WIDTH;
  const beam = yield* beamSearch(network, opening, width);
  if (beam.proven) {
    return beam.best;
  }
  let best = yield* rebuilder.improve(beam.best, count);
  for (let restart = 0; restart < restartsFor(count); restart++) {
    best = better(best, yield* rebuilder.improve(rebuilder.freshTour(), count));
  }
  return yield* rebuilder.improve(best, count);
}

/**
 * The order of the stops, as their places in the matrix: least lateness first,
 * then least cost. It is the order given unless another is better.
 */
export async function solve(problem: Problem) {
  if (problem.windows.length - 1 > MAX_STOPS) {
    throw new RangeError(`The solver takes at most ${MAX_STOPS} stops.`);
  }
  const {stops} = await runInSlices(search(new Network(problem)));
  return stops;
}
