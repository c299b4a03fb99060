import {randomUUID} from 'node:crypto';
import {judgeArrival} from '@vereda/domain/applications/arrival';
import {ENTITIES, parentsFirst} from '@vereda/domain/sync/entities';
import {PIECE_HEADERS} from '@vereda/domain/wire/attachments';
import {Refusal, type ErrorCode} from '@vereda/domain/wire/errors';

function refusal(errorCode: ErrorCode, data?) {
  const {status, code, message} = new Refusal(errorCode);
  return {status, code, message, data};
}

/** The sync routes for one agent, in memory. It can be told to return 500, time out or refuse. */
export function createMemoryServer() {
  const user = {
    id: randomUUID(),
    email: 'ana@lender.example',
    name: 'Ana',
    role: 'agent',
    active: true,
    createdAt: new Date().toISOString(),
  };
  const [token, password] = [randomUUID(), randomUUID()];
  const changes = [];
  const files = new Map<string, number>();
  const find = id => changes.findLast(({entityId}) => entityId === id)?.data;

  const pageSince = since => ({
    changes: [
      ...new Map(
        changes.slice(Number(since)).map(change => [change.entityId, change]),
      ).values(),
    ],
    cursor: String(changes.length),
    more: false,
    serverTime: new Date().toISOString(),
  });

  function apply({entity, entityId, op, data: sent}) {
    const {data, error} = ENTITIES[entity].schema.safeParse(sent);
    if (op === 'upsert' && error) {
      return refusal('invalid_request');
    }
    if (data?.applicantId && !find(data.applicantId)) {
      return refusal('missing_parent');
    }
    if (data && entity === 'application') {
      const arrival = judgeArrival(data, find(entityId));
      if (arrival === 'already_submitted' || arrival === 'superseded') {
        return refusal(arrival, find(entityId));
      }
      data.status = data.status === 'queued' ? 'submitted' : 'draft';
    }
    changes.push({
      entity,
      entityId,
      op,
      data: op === 'upsert' ? data : undefined,
    });
    return {status: 200};
  }

  function takePiece(headers, bytes) {
    const id = headers[PIECE_HEADERS.id];
    const held = files.get(id) ?? 0;
    const received =
      Number(headers[PIECE_HEADERS.offset]) === held
        ? held + bytes.length
        : held;
    files.set(id, received);
    if (received === Number(headers[PIECE_HEADERS.size])) {
      const data = find(headers[PIECE_HEADERS.applicationId]);
      data.attachments.find(attachment => attachment.id === id).remoteKey = id;
      changes.push({
        entity: 'application',
        entityId: data.id,
        op: 'upsert',
        data,
      });
    }
    return {received};
  }

  function answer({pathname, searchParams}: URL, {headers, body}) {
    if (pathname === '/auth/login') {
      return JSON.parse(body).password === password
        ? {token, user, team: null, ...pageSince(0)}
        : refusal('wrong_credentials');
    }
    if (headers.authorization !== `Bearer ${token}`) {
      return refusal('unauthenticated');
    }
    if (pathname === '/sync') {
      const {items, since} = JSON.parse(body);
      const results = items
        .sort(parentsFirst)
        .map(item => ({id: item.id, ...apply(item)}));
      return {results, ...(since !== undefined && pageSince(since))};
    }
    return pathname === '/attachments'
      ? takePiece(headers, body)
      : pageSince(searchParams.get('since'));
  }

  const server = {
    url: 'https://vereda.example',
    agent: {...user, password},
    /** What every call is refused with. "internal" is a 500. */
    fault: undefined as ErrorCode | undefined,
    /** While set, no call from a test phone is ever answered. */
    isSilent: false,
    async fetch(url, request) {
      const reply = server.fault
        ? refusal(server.fault)
        : answer(new URL(url), request);
      return Response.json(reply, {status: reply.status ?? 200});
    },
  };
  return server;
}
