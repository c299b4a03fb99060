import {randomUUID} from 'node:crypto';
import type {
  Journal,
  JournalEntry,
} from '@vereda/server/coreBanking/adapters/adapter';

export function memoryJournal(): Journal {
  const entries = new Map<string, JournalEntry>();
  const holds = (name: string, {idempotencyKey}: JournalEntry) =>
    entries.get(name)?.idempotencyKey === idempotencyKey;

  return {
    find: async name => entries.get(name),
    async open(name) {
      const entry = entries.get(name) ?? {idempotencyKey: randomUUID()};
      entries.set(name, entry);
      return entry;
    },
    async save(name, entry) {
      if (holds(name, entry)) {
        entries.set(name, entry);
      }
    },
    async close(name, entry) {
      if (holds(name, entry)) {
        entries.delete(name);
      }
    },
  };
}
