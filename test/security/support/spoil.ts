// These two stand for JSON that JSON.stringify cannot write.
const DEEP = 'deeply nested';
const ENDLESS = 'past every double';
const DEPTH = 20_000;

const BAD_VALUES = {
  absent: undefined,
  null: null,
  true: true,
  list: [[]],
  object: {toString: 1, valueOf: 1},
  deep: DEEP,
  zero: 0,
  negative: -1,
  tiny: 5e-324,
  pastInt32: 2 ** 31,
  largestInteger: Number.MAX_SAFE_INTEGER,
  huge: 1e308,
  endless: ENDLESS,
  empty: '',
  nul: 'a\0b',
  halfEmoji: '\ud83d',
  quotes: `'"\\%{}`,
  inherited: 'constructor',
  long: 'x'.repeat(5000),
  longestDecimal: '999999999999999999.99',
  unknownId: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
  noSuchDay: '2027-02-30',
  firstDay: '0000-01-01',
  lastDay: '2999-12-31',
  beforeTime: '0000-01-01T00:00:00+23:59',
  earliest: '1900-01-01T00:00:00Z',
  latest: '2999-12-31T23:59:59.999Z',
  afterTime: '9999-12-31T23:59:59-23:59',
};

export const toJson = (value: unknown) =>
  JSON.stringify(value)
    ?.replaceAll(`"${DEEP}"`, '['.repeat(DEPTH) + ']'.repeat(DEPTH))
    .replaceAll(`"${ENDLESS}"`, '1e999');

const pathsIn = (value): string[][] =>
  value && typeof value === 'object' && !Buffer.isBuffer(value)
    ? Object.keys(value)
        .filter(key => value[key] !== undefined)
        .flatMap(key =>
          [[], ...pathsIn(value[key])].map(rest => [key, ...rest]),
        )
    : [];

const withValue = (whole, [key, ...rest]: string[], value) =>
  Object.assign(Array.isArray(whole) ? [] : {}, whole, {
    [key]: rest.length > 0 ? withValue(whole[key], rest, value) : value,
  });

/** Every way to put one bad value in one place of anything shaped like this. */
export const spoilings = (sound: object) =>
  pathsIn(sound).flatMap(path =>
    Object.entries(BAD_VALUES).map(([kind, value]) => ({
      place: path.join('.'),
      name: `${path.join('.')}: ${kind}`,
      spoil: whole => withValue(whole, path, value),
    })),
  );
