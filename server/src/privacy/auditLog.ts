import {TOPIC_OF, type readAuditLog} from '@vereda/domain/privacy/auditLog';
import {spanOf} from '@vereda/domain/time/calendar';
import type {InputOf, ReplyOf} from '@vereda/domain/wire/endpoint';
import {readInstitution} from '../institution/settings';
import type {Reader} from '../platform/transaction';

const PAGE_SIZE = 100;

export async function readAuditPage(
  reader: Reader,
  {topic, userId, until, before}: InputOf<typeof readAuditLog>['query'],
): Promise<ReplyOf<typeof readAuditLog>> {
  let query = reader.db.selectFrom('auditLog').selectAll();
  if (topic) {
    const actions = Object.entries(TOPIC_OF).flatMap(([action, itsTopic]) =>
      itsTopic === topic ? action : [],
    );
    query = query.where('action', 'in', actions);
  }
  if (userId) {
    query = query.where(eb => eb.or({actorId: userId, subjectId: userId}));
  }
  if (until) {
    const {timeZone} = await readInstitution(reader);
    query = query.where('at', '<', spanOf(until, 'day', timeZone).to);
  }
  if (before) {
    query = query.where('seq', '<', before);
  }
  const rows = await query
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const entries = rows.slice(0, PAGE_SIZE).map(row => ({
    ...row,
    actorId: row.actorId ?? undefined,
    subjectId: row.subjectId ?? undefined,
  }));
  return {
    entries,
    next: rows.length > PAGE_SIZE ? entries.at(-1)?.seq : undefined,
  };
}
