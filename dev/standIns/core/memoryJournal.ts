import type {
  Journal,
  JournalEntry,
} from '@vereda/server/coreBanking/adapters/adapter';

export function memoryJournal(): Journal {
  const entries = new Map<string, JournalEntry>();
  const holds = (name: string, {spentKeys}: JournalEntry) =>
    entries.get(name)?.spentKeys === spentKeys;

  return {
    async open(name) {
      const entry = entries.get(name) ?? {spentKeys: 0};
      entries.set(name, entry);
      return entry;
    },
    async save(name, seen, entry) {
      if (holds(name, seen)) {
        entries.set(name, entry);
      }
    },
    async close(name, seen) {
      if (holds(name, seen)) {
        entries.delete(name);
      }
    },
  };
}
