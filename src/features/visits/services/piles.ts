import type {Point} from '@vereda/domain/records/values';

const NEAREST_APART_PX = 32;

/** Gathers the pins that would hide each other. A pile starts with its top pin, the latest given. */
export function pileUp<Pin extends Point>(
  pins: readonly Pin[],
  degreesPerPixel: number,
) {
  const reach = NEAREST_APART_PX * degreesPerPixel;
  // A map stretches latitude more the further it is from the equator.
  const covers = (top: Pin, {lat, lng}: Pin) =>
    Math.abs(top.lng - lng) < reach &&
    Math.abs(top.lat - lat) < reach * Math.cos((lat * Math.PI) / 180);

  const piles: [Pin, ...Pin[]][] = [];
  for (const pin of [...pins].reverse()) {
    const pile = piles.find(([top]) => covers(top, pin));
    if (pile) {
      pile.push(pin);
    } else {
      piles.push([pin]);
    }
  }
  return piles.reverse();
}
