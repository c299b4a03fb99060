import {hash} from 'node:crypto';

/** A UUID that depends only on its name. */
export const idFor = (name: string) =>
  hash('sha256', name).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  );

/** The same seed gives the same throws, so a later run can resume what one began. */
export function createDice(seed: string) {
  let throws = 0;
  const id = () => idFor(`${seed}/${throws++}`);
  const fraction = () => parseInt(id().slice(0, 8), 16) / 2 ** 32;
  const between = (min: number, max: number, step = 1) =>
    min + step * Math.floor(fraction() * ((max - min) / step + 1));
  return {
    id,
    between,
    chance: (odds: number) => fraction() < odds,
    pick: <Item>(items: readonly Item[]) =>
      items[between(0, items.length - 1)] as Item,
  };
}

export type Dice = ReturnType<typeof createDice>;
