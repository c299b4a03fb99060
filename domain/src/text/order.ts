// Hermes builds a collator for each call of `localeCompare`, so sorting a
// thousand names with it takes a phone seconds.
const collator = new Intl.Collator();

export const byName = (a: {name: string}, b: {name: string}) =>
  collator.compare(a.name, b.name);

export const byLabel = (a: {label: string}, b: {label: string}) =>
  collator.compare(a.label, b.label);
