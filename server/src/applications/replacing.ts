import {sql} from 'kysely';
import type {Application} from '@vereda/domain/records/application';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import type {Standing} from './tables';

interface Locked {
  agentId: string;
  stored: Map<string, Standing>;
  /** The ids that a submitted copy names. */
  replaced: Set<string | null>;
}

export const originalOf = ({status, replaces}: Application) =>
  status === 'queued' ? replaces : undefined;

/** Only one of an application and its copies may ever be on its way to the core. */
export function checkReplacing(
  sent: Application,
  {stored, replaced, agentId}: Locked,
) {
  const originalId = originalOf(sent);
  if (
    (sent.status === 'queued' && replaced.has(sent.id)) ||
    (originalId && replaced.has(originalId))
  ) {
    return new Refusal('already_replaced');
  }
  if (originalId === sent.id) {
    return new Refusal(
      'invalid_request',
      'replaces: Names the application itself',
    );
  }
  const original = originalId && stored.get(originalId);
  if (original && original.agentId !== agentId) {
    return new Refusal('forbidden');
  }
  // A repeat of this request may have just replaced it. Storing the copy then finds that out.
  if (original && (original.replacedBy ?? sent.id) !== sent.id) {
    return new Refusal('already_replaced');
  }
  if (original && !['draft', 'declined', 'error'].includes(original.status)) {
    return new Refusal(
      'wrong_state',
      'The application that this one replaces is still open.',
    );
  }
}

/** A copy of a draft replaces what that draft would have, so that all of one line are rivals. */
export async function pastDrafts(
  tx: Transaction,
  viewer: Viewer,
  copy: Application,
) {
  const {rows} = await sql<{id: string}>`
    with recursive drafts as not materialized (
      select id, replaces from applications
      where agent_id = ${viewer.id} and status = 'draft' and replaces is not null
    ), line as (
      select ${copy.replaces}::uuid as id
      union select replaces from line join drafts using (id)
    )
    select id from line where not exists (select from drafts where drafts.id = line.id)
  `.execute(tx.db);
  return {...copy, replaces: rows[0]?.id ?? copy.replaces};
}
