import type {Connectivity, Network} from '@core/device/system';
import {PROXY_PATH, SERVER_URL} from '../addresses';
import type {Disk} from './disk';
import {untilJournalHasRoom} from './journal';

/** The proxy's address for one of our server's, or undefined for any other. */
export const throughProxy = (url: string) =>
  url.startsWith(`${SERVER_URL}/`)
    ? PROXY_PATH + url.slice(SERVER_URL.length)
    : undefined;

export const createNetwork = (
  connectivity: Connectivity,
  disk: Disk,
): Network => ({
  serverUrl: SERVER_URL,
  async send({method, url, headers, body, signal}) {
    const address = throughProxy(url);
    const failure = new TypeError('Network request failed');
    if (!address) {
      throw failure;
    }
    // Losing the signal also cuts a request that is under way.
    const link = new AbortController();
    const stopWatching = connectivity.watch(
      isOnline => isOnline || link.abort(failure),
    );
    try {
      await untilJournalHasRoom(disk);
      const reply = await fetch(address, {
        method,
        headers,
        body: body?.slice(),
        signal: AbortSignal.any([signal, link.signal]),
        cache: 'no-store',
      });
      return {
        status: reply.status,
        redirected: reply.redirected,
        body: new Uint8Array(await reply.arrayBuffer()),
      };
    } finally {
      stopWatching();
    }
  },
});
