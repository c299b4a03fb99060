import {once} from 'node:events';
import type {IncomingHttpHeaders, ServerResponse} from 'node:http';
import {createServer} from 'node:https';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';

export interface Tls {
  key: string | Buffer;
  cert: string | Buffer;
}

export interface Call {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface Reply {
  status: number;
  /** Text is sent as it is, anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/**
 * - `500` fails before doing the work, and `500AfterWork` after it.
 * - `lostReply` does the work and drops the connection.
 * - `hang` does the work and never answers.
 * - `late` drops the connection and does the work at `deliverLate()`.
 * - A reply is sent in place of doing the work, as a proxy would.
 */
export type Fault =
  '500' | '500AfterWork' | 'lostReply' | 'hang' | 'late' | Reply;

interface Trap {
  springs(line: string): boolean;
  fault: Fault;
  sprung(): void;
}

export const SERVER_ERROR: Reply = {
  status: 500,
  body: {code: 'internal', message: 'The ledger is not available.'},
};

function send(response: ServerResponse, {status, body = {}, headers}: Reply) {
  response
    .writeHead(status, {'content-type': 'application/json', ...headers})
    .end(typeof body === 'string' ? body : JSON.stringify(body));
}

/** An HTTPS server on a free loopback port that fails where it is told to. */
export async function startFaultyServer(
  tls: Tls,
  work: (call: Call) => Reply | Promise<Reply>,
) {
  const calls: string[] = [];
  const late: Call[] = [];
  const traps = new Set<Trap>();

  async function answer(call: Call, response: ServerResponse, fault?: Fault) {
    if (fault === '500' || typeof fault === 'object') {
      return send(response, fault === '500' ? SERVER_ERROR : fault);
    }
    if (fault === 'late') {
      late.push(call);
      return response.destroy();
    }
    const reply = await work(call);
    if (fault === 'lostReply') {
      response.destroy();
    } else if (fault !== 'hang') {
      send(response, fault ? SERVER_ERROR : reply);
    }
  }

  const server = createServer(tls, async (request, response) => {
    try {
      const {method = 'GET', headers} = request;
      const url = new URL(request.url ?? '/', 'https://localhost');
      const call = {method, url, headers, body: await buffer(request)};
      const line = `${method} ${url.pathname}${url.search}`;
      calls.push(line);
      const trap = [...traps].find(({springs}) => springs(line));
      if (trap) {
        traps.delete(trap);
      }
      await answer(call, response, trap?.fault);
      trap?.sprung();
    } catch (error) {
      send(response, {status: 500, body: {Exception: String(error)}});
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** "METHOD /path?query" for every call so far. */
    calls,

    /**
     * Fails one call: the nth from now, or the next whose line matches.
     * Resolves once it has happened.
     */
    failAt(step: number | RegExp, fault: Fault) {
      const before = calls.length;
      const springs = (line: string) =>
        typeof step === 'number'
          ? calls.length === before + step
          : step.test(line);
      return new Promise<void>(sprung => traps.add({springs, fault, sprung}));
    },

    async deliverLate() {
      for (const call of late.splice(0)) {
        await work(call);
      }
    },

    /** Ends the calls that hang. */
    dropConnections: () => server.closeAllConnections(),

    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
