/** Never overlaps runs. Calls that come during one share a single run after it. */
export function oneAtATime(run: () => Promise<void>) {
  let current: Promise<void> | undefined;
  let next: Promise<void> | undefined;

  function start(): Promise<void> {
    next = undefined;
    current = run().finally(() => {
      current = undefined;
    });
    return current;
  }

  return () =>
    next ?? (current ? (next = current.then(start, start)) : start());
}
