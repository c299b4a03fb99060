import type {Point} from '@vereda/domain/records/values';

const USUAL_WIDTH_PX = 32;

/** Gathers the pins that would hide each other. A pile starts with its top pin, the latest given. */
export function pileUp<Pin extends Point & {widthPx?: number}>(
  pins: readonly Pin[],
  degreesPerPixel: number,
) {
  function covers(top: Pin, {lat, lng}: Pin) {
    const reach = (top.widthPx ?? USUAL_WIDTH_PX) * degreesPerPixel;
    // A map stretches latitude more the further it is from the equator.
    return (
      Math.abs(top.lng - lng) < reach &&
      Math.abs(top.lat - lat) < reach * Math.cos((lat * Math.PI) / 180)
    );
  }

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
