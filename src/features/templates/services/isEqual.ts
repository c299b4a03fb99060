const withKeysSorted = (_: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;

/** Compares as JSON, since a round trip reorders keys and drops the undefined ones. */
export const isEqual = (a: unknown, b: unknown) =>
  JSON.stringify(a, withKeysSorted) === JSON.stringify(b, withKeysSorted);
