// The mark's shapes on a 64 by 64 square, shared by the logo and the app icons.

export const HILL =
  'M0 36C12 27 24 23 36 23C46 23 56 26 64 31V49A15 15 0 0 1 49 64H15A15 15 0 0 1 0 49Z';
export const FOOTPATH =
  'M15 64C22 56 34 53 34 48C34 43 21 42 21 35C21 29 30 26 35 23H38C34 27 28 30 28 34C28 39 48 38 48 48C48 55 42 59 39 64Z';
export const SUN = {cx: 47, cy: 14, r: 5};
