import {sql} from 'kysely';

const MARK = '/* prepared */';

/**
 * Ends a statement that runs at every sync, so that each connection plans it once.
 * That plan must suit any values and any size of table, and its columns must be
 * named: PostgreSQL refuses a prepared `*` once a migration has added to it.
 */
export const PREPARED = sql.raw(MARK);

/** `anyOf` for a prepared statement. A planner that saw the list would plan afresh for a short one. */
export const anyOfUnseen = (ids: string[]) =>
  sql<string>`any((select ${[...new Set(ids)]}::uuid[])::uuid[])`;

const names = new Map<string, string>();

export function toStatement(text: string, values?: readonly unknown[]) {
  if (text.endsWith(MARK) && !names.has(text)) {
    names.set(text, `vereda_${names.size}`);
  }
  return {name: names.get(text), text, values: values as unknown[]};
}
