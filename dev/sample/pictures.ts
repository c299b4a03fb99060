import {join} from 'node:path';
import sharp from 'sharp';
import {createDice} from './dice';

const PHOTO_WIDTH = 960;
const SIGNATURES = 8;

const photograph = (scene: string) =>
  sharp(join(__dirname, `../pictures/${scene}.svg`))
    .resize(PHOTO_WIDTH)
    .jpeg({quality: 60})
    .toBuffer();

/** Two slanting words of loops and humps, and a flourish under them. */
function sign(seed: number) {
  const {between, chance} = createDice(`signature ${seed}`);
  const loop = (height: number) =>
    `c38 -8 26 ${-height} 12 ${-height}s-14 ${height} 12 ${height}`;
  const hump = () => `q8 0 13 ${-between(16, 26)}q-3 22 9 21`;
  const word = () =>
    loop(between(80, 105)) +
    Array.from({length: between(4, 7)}, () =>
      chance(0.3) ? loop(between(-50, 70, 40)) : hump(),
    ).join('');
  const ink = `M130 150${word()}m30 0${word()}q60 20 -60 42t-250 ${between(0, 20)}`;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="280">
        <path d="${ink}" transform="skewX(-14) rotate(-3)" fill="none" stroke="#111827"
          stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
      </svg>`,
    ),
  )
    .png()
    .toBuffer();
}

export async function drawPictures() {
  const [idCard, shop, farm, house, signatures] = await Promise.all([
    photograph('idCard'),
    photograph('shop'),
    photograph('farm'),
    photograph('house'),
    Promise.all(Array.from({length: SIGNATURES}, (_, seed) => sign(seed))),
  ]);
  return {idCard, shop, farm, house, signatures};
}

export type Pictures = Awaited<ReturnType<typeof drawPictures>>;
