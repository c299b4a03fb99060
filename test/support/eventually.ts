import {setTimeout as sleep} from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Waits for background work: gives the first truthy result of `look`. */
export async function eventually(look) {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    const found = await look();
    if (found) {
      return found;
    }
    await sleep(20);
  }
  throw new Error(`Gave up waiting for ${look}`);
}
