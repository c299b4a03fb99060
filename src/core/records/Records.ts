import {createStore} from 'zustand/vanilla';
import {nextEdit, type EditStamps} from '@vereda/domain/sync/edits';
import type {Entity, RecordOf} from '@vereda/domain/sync/entities';
import {toInstant} from '@vereda/domain/time/units';
import type {Vault} from '../vault/Vault';
import type {Entry, QueueItem} from './entry';

const PREFIX = 'record/';
const UNSEALED_AT_ONCE = 200;
const nameOf = (entity: Entity, id: string) => `${PREFIX}${entity}/${id}`;

interface Collection {
  entries: Map<string, Entry>;
  /** Built when asked for, so that a save costs the same however many there are. */
  list?: unknown[];
}

export type QueuedEntry = Entry & {item: QueueItem};

/** Every record on the phone, and the queue. A write reaches the vault first, or throws. */
export class Records {
  /** Counts changes of any kind, and the edits among them that should go out at once. */
  readonly changes = createStore(() => ({all: 0, urgent: 0}));

  private readonly collections = new Map<Entity, Collection>();
  private readonly queued = new Map<string, QueuedEntry>();
  private queueList?: QueuedEntry[];
  private openBatches = 0;

  constructor(
    private readonly vault: Vault,
    private readonly clock: {now(): number},
    private readonly newId: () => string,
  ) {}

  /** Comes first. It pauses now and then, so that a password can be typed meanwhile. */
  async load() {
    const names = this.vault.names(PREFIX);
    for (let first = 0; first < names.length; first += UNSEALED_AT_ONCE) {
      if (first > 0) {
        await new Promise<void>(resume => setTimeout(resume));
      }
      for (const name of names.slice(first, first + UNSEALED_AT_ONCE)) {
        const entry = this.vault.get<Entry>(name);
        if (entry) {
          this.hold(entry.entity, entry.id, entry);
        }
      }
    }
  }

  get<E extends Entity>(entity: E, id: string) {
    return this.entry(entity, id)?.record as RecordOf<E> | undefined;
  }

  /** The same array until one of these records changes. */
  all<E extends Entity>(entity: E) {
    const collection = this.collection(entity);
    collection.list ??= this.entries(entity).flatMap(
      ({record}) => record ?? [],
    );
    return collection.list as readonly RecordOf<E>[];
  }

  queue(): readonly QueuedEntry[] {
    return (this.queueList ??= [...this.queued.values()]);
  }

  /** Stamps, stores and queues an edit. `canWait` leaves it for the next regular sync. */
  save<E extends Entity>(
    entity: E,
    edited: RecordOf<E>,
    {canWait = false} = {},
  ): RecordOf<E> {
    const record = {
      ...edited,
      ...this.stampsAfter(
        (this.get(entity, edited.id) ?? {
          edit: (edited as EditStamps).edit,
        }) as EditStamps,
      ),
    };
    this.enqueue(entity, edited.id, record);
    if (!canWait) {
      this.changes.setState(({urgent}) => ({urgent: urgent + 1}));
    }
    return record;
  }

  remove(entity: Entity, id: string) {
    this.enqueue(entity, id, undefined);
    this.changes.setState(({urgent}) => ({urgent: urgent + 1}));
  }

  /** Gives up an unsent edit, for the server's version if there is one. */
  discard(entity: Entity, id: string) {
    const {item, theirs} = this.entry(entity, id) ?? {};
    if (item) {
      this.adopt(entity, id, theirs);
    }
  }

  /** Queues a record as it stands, or its deletion. */
  enqueue(entity: Entity, id: string, record: Entry['record']) {
    const before = this.entry(entity, id);
    this.put({
      ...before,
      entity,
      id,
      record,
      theirs: before?.item ? before.theirs : before?.record,
      item: {
        id: this.newId(),
        entity,
        entityId: id,
        op: record ? 'upsert' : 'delete',
        attempts: 0,
      },
    });
  }

  /** Takes the server's version, or its absence, in place of whatever is held. */
  adopt(entity: Entity, id: string, record: Entry['record']) {
    if (record) {
      this.put({entity, id, record});
    } else if (this.entry(entity, id)) {
      this.vault.remove(nameOf(entity, id));
      this.hold(entity, id, undefined);
    }
  }

  entry(entity: Entity, id: string) {
    return this.collection(entity).entries.get(id);
  }

  entries(entity: Entity) {
    return [...this.collection(entity).entries.values()];
  }

  put(entry: Entry) {
    this.vault.set(nameOf(entry.entity, entry.id), entry);
    this.hold(entry.entity, entry.id, entry);
  }

  /** Tells subscribers once, after many writes. */
  batch(write: () => void) {
    this.openBatches += 1;
    try {
      write();
    } finally {
      this.openBatches -= 1;
      this.announce();
    }
  }

  // An edit comes after the version that it was made on, whatever the clock says.
  private stampsAfter({updatedAt, edit}: EditStamps = {}): EditStamps {
    return {
      updatedAt: toInstant(
        Math.max(this.clock.now(), updatedAt ? Date.parse(updatedAt) + 1 : 0),
      ),
      edit: nextEdit(this.vault.id, edit),
    };
  }

  private collection(entity: Entity) {
    const collection: Collection = this.collections.get(entity) ?? {
      entries: new Map(),
    };
    this.collections.set(entity, collection);
    return collection;
  }

  private hold(entity: Entity, id: string, entry: Entry | undefined) {
    const collection = this.collection(entity);
    if (entry?.record !== collection.entries.get(id)?.record) {
      collection.list = undefined;
    }
    if (entry) {
      collection.entries.set(id, entry);
    } else {
      collection.entries.delete(id);
    }

    const name = nameOf(entity, id);
    if (entry?.item) {
      this.queued.set(name, {...entry, item: entry.item});
    }
    if (entry?.item || this.queued.delete(name)) {
      this.queueList = undefined;
    }
    this.announce();
  }

  private announce() {
    if (this.openBatches === 0) {
      this.changes.setState(({all}) => ({all: all + 1}));
    }
  }
}
