/** The first letters of a name's first and last words. */
export function initialsOf(name: string) {
  const [first = '', ...others] = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap(word => word.match(/\p{L}/u) ?? []);
  return (first + (others.pop() ?? '')).toUpperCase();
}
