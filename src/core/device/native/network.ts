import type {Network} from '../system';

const WORTH_COMPRESSING = 1024;

// The phone's HTTP client may spell a query differently from how it was asked.
const withoutQuery = (url: string) => url.split('?')[0];

export function createNetwork(serverUrl: string, system: string): Network {
  return {
    serverUrl,
    async send({url, ...request}) {
      const headers = new Headers(request.headers);
      // React Native ignores fetch's `cache`, and would keep replies on disk.
      headers.set('Cache-Control', 'no-store');
      // Android refuses to send a body that has no type.
      if (request.body !== undefined && !headers.has('Content-Type')) {
        headers.set('Content-Type', 'application/octet-stream');
      }
      // This header makes React Native compress a text body itself. On iOS it lowers
      // the name and then looks it up in capitals, so the body might go out plain.
      if (
        system === 'android' &&
        typeof request.body === 'string' &&
        request.body.length > WORTH_COMPRESSING
      ) {
        headers.set('Content-Encoding', 'gzip');
      }
      const reply = await fetch(url, {
        ...request,
        headers,
        credentials: 'omit',
      });
      return {
        status: reply.status,
        // React Native always follows redirects, and never sets `redirected`.
        redirected: withoutQuery(reply.url) !== withoutQuery(url),
        body: new Uint8Array(await reply.arrayBuffer()),
      };
    },
  };
}
