import {fromByteArray, toByteArray} from 'base64-js';
import {unwrap} from 'idb';
import {under, type Disk} from './disk';

/** With no bytes, it deletes the path and everything under it. */
interface Write {
  path: string[];
  bytes?: Uint8Array;
}

/** A fifth of what browsers allow localStorage. */
const BACKLOG_CHARACTERS = 1_000_000;

const encode = (batch: Write[]) =>
  JSON.stringify(batch, (key, value) =>
    key === 'bytes' && value ? fromByteArray(value) : value,
  );

const decode = (text: string): Write[] =>
  JSON.parse(text, (key, value) =>
    key === 'bytes' ? toByteArray(value) : value,
  );

/**
 * MMKV's writes are synchronous and durable. IndexedDB has the room but is
 * asynchronous, and localStorage is the reverse. So the writes of each task go
 * to both as one numbered batch, and leave localStorage once IndexedDB has them.
 */
export async function openJournal({database, journal}: Disk) {
  let lastBatch = (await database.get('progress', 'lastBatch')) ?? 0;
  let pending: Write[] = [];

  function apply(number: number, batch: Write[]) {
    const transaction = database.transaction(
      ['values', 'progress'],
      'readwrite',
    );
    const values = unwrap(transaction.objectStore('values'));
    for (const {path, bytes} of batch) {
      if (bytes) {
        values.put({path, bytes});
      } else {
        values.delete(under(...path));
      }
    }
    unwrap(transaction.objectStore('progress')).put(number, 'lastBatch');
    transaction.commit();
    return transaction.done;
  }

  async function flush() {
    const batch = pending;
    const number = ++lastBatch;
    const askToStay = (event: Event) => event.preventDefault();
    pending = [];
    try {
      journal.set(String(number), encode(batch));
    } catch {
      // Past localStorage's quota, the batch is safe only once IndexedDB has it.
      window.addEventListener('beforeunload', askToStay);
    }
    await apply(number, batch);
    journal.remove(String(number));
    window.removeEventListener('beforeunload', askToStay);
  }

  // Replay stops at a gap, so that no write survives without those before it.
  for (let text; (text = journal.get(String(lastBatch + 1)));) {
    await apply(++lastBatch, decode(text));
  }
  journal.clear();

  return (write: Write) => {
    if (pending.push(write) === 1) {
      queueMicrotask(flush);
    }
  };
}

/** Holds a long download back to IndexedDB's pace, so that the journal never fills. */
export async function untilJournalHasRoom({database, journal}: Disk) {
  const backlog = journal
    .keys()
    .reduce((sum, key) => sum + (journal.get(key)?.length ?? 0), 0);
  if (backlog > BACKLOG_CHARACTERS) {
    // A read waits for the writes before it.
    await database.get('progress', 'lastBatch');
  }
}
