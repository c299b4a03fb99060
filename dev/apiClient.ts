import {hash, randomUUID} from 'node:crypto';
import type {Attachment} from '@vereda/domain/records/application';
import type {User} from '@vereda/domain/records/user';
import type {Entity, RecordOf} from '@vereda/domain/sync/entities';
import {ATTACHMENTS_PATH, pieceHeaders} from '@vereda/domain/wire/attachments';
import {signIn} from '@vereda/domain/accounts/auth';
import {
  pathOf,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from '@vereda/domain/wire/endpoint';
import {errorReplySchema, Refusal} from '@vereda/domain/wire/errors';
import {
  pullChanges,
  pushItems,
  type Page,
  type SyncItem,
} from '@vereda/domain/wire/sync';

export interface ServerAddress {
  url: string;
  fetch: typeof fetch;
}

export type Work = {[E in Entity]?: {id: string}[]};

export const itemsOf = (work: Work, op: SyncItem['op'] = 'upsert') =>
  Object.entries(work).flatMap(([entity, records]) =>
    records.map((data): SyncItem => ({
      id: randomUUID(),
      entity: entity as Entity,
      entityId: data.id,
      op,
      data,
    })),
  );

/** Calls the API over HTTPS as a script would, for sample data, tests and benchmarks. */
export class ApiClient {
  constructor(
    readonly server: ServerAddress,
    readonly token?: string,
  ) {}

  /** Gives the reply whatever its status. Bytes go as they are, anything else as JSON. */
  request(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ) {
    const isBytes = body instanceof Uint8Array;
    return this.server.fetch(this.server.url + path, {
      method,
      body: isBytes ? new Uint8Array(body) : JSON.stringify(body),
      headers: {
        ...(this.token && {authorization: `Bearer ${this.token}`}),
        ...(body !== undefined && {
          'content-type': isBytes
            ? 'application/octet-stream'
            : 'application/json',
        }),
        ...headers,
      },
    });
  }

  /** Throws the server's refusal. */
  async call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
  ): Promise<ReplyOf<E>> {
    const {body} = input as {body?: unknown};
    return readReply(
      await this.request(endpoint.method, pathOf(endpoint, input), body),
    );
  }

  /** Gives each item's result, refused or not. */
  async send(entity: Entity, records: {id: string}[], op?: SyncItem['op']) {
    const items = itemsOf({[entity]: records}, op);
    return (await this.call(pushItems, {body: {items}})).results;
  }

  /** Throws unless the server takes the record. */
  async save<Saved extends {id: string}>(entity: Entity, record: Saved) {
    const [result] = await this.send(entity, [record]);
    if (result?.code) {
      throw new Refusal(result.code, result.message, result.data);
    }
    return record;
  }

  async upload({id, applicationId}: Attachment, file: Uint8Array) {
    const headers = pieceHeaders({
      id,
      applicationId,
      offset: 0,
      size: file.length,
      sha256: hash('sha256', file),
    });
    await readReply(
      await this.request('POST', ATTACHMENTS_PATH, file, headers),
    );
  }

  /** What a phone would hold of one entity after a fresh download. */
  async download<E extends Entity>(entity: E) {
    const held = new Map<string, unknown>();
    let page: Page | undefined;
    do {
      page = await this.call(pullChanges, {query: {since: page?.cursor}});
      page.changes
        .filter(change => change.entity === entity)
        .forEach(({entityId, data}) => held.set(entityId, data));
    } while (page.more);
    return [...held.values()].filter(Boolean) as RecordOf<E>[];
  }

  async find<E extends Entity>(entity: E, id: string) {
    return (await this.download(entity)).find(record => record.id === id);
  }
}

async function readReply(response: Response) {
  const body = await response.json();
  if (!response.ok) {
    const {code, message} = errorReplySchema.parse(body);
    throw new Refusal(code, message);
  }
  return body;
}

export type SignedInClient = ApiClient & User & {password: string};

export async function signInClient(
  server: ServerAddress,
  email: string,
  password: string,
): Promise<SignedInClient> {
  const {token, user} = await new ApiClient(server).call(signIn, {
    body: {email, password},
  });
  return Object.assign(new ApiClient(server, token), user, {password});
}
