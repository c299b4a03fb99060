import type {TimeWindow} from '@vereda/domain/routes/window';

type Matrix = readonly (readonly number[])[];

/**
 * Place 0 is the origin, left when its window opens. Where there is no origin,
 * its row is all zeros, so that a tour may begin at any stop.
 */
export interface Problem {
  cost: Matrix;
  /** The visit at the row's place, plus the way to the column's. */
  time: Matrix;
  windows: readonly [TimeWindow, ...TimeWindow[]];
  /** Whether the tour ends at the origin, by the time that its window closes. */
  returns: boolean;
}

const ALWAYS: TimeWindow = {opens: -Infinity, closes: Infinity};

export const START = 0;

/**
 * A problem laid out for speed. Every tour runs from `START` through all the
 * stops to `end`, which an open tour reaches at no cost.
 */
export class Network {
  readonly stops: readonly number[];
  readonly end: number;
  readonly size: number;
  readonly departs: number;
  private readonly costs: Float64Array;
  readonly times: Float64Array;
  private readonly opens: Float64Array;
  private readonly closes: Float64Array;

  constructor({cost, time, windows, returns}: Problem) {
    const [origin, ...visits] = windows;
    const places = [...windows, returns ? origin : ALWAYS];
    this.stops = visits.map((_, n) => n + 1);
    this.end = windows.length;
    this.size = places.length;
    this.departs = origin.opens;
    this.costs = this.flatten(cost, returns);
    this.times = this.flatten(time, returns);
    this.opens = Float64Array.from(places, window => window.opens);
    this.closes = Float64Array.from(places, window => window.closes);
  }

  cost(from: number, to: number) {
    return this.costs[from * this.size + to]!;
  }

  time(from: number, to: number) {
    return this.times[from * this.size + to]!;
  }

  closing(place: number) {
    return this.closes[place]!;
  }

  /** When the visit at `to` begins, if the one at `from` began at `began`. */
  begins(from: number, to: number, began: number) {
    const arrives = began + this.time(from, to);
    const opens = this.opens[to]!;
    return arrives < opens ? opens : arrives;
  }

  lateness(place: number, begins: number) {
    const closes = this.closing(place);
    return begins > closes ? begins - closes : 0;
  }

  private flatten(matrix: Matrix, returns: boolean) {
    const flat = new Float64Array(this.size ** 2);
    matrix.forEach((row, from) => {
      flat.set(row, from * this.size);
      flat[from * this.size + this.end] = returns ? row[START]! : 0;
    });
    return flat;
  }
}
