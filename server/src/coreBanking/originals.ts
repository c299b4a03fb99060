import {
  lockApplication,
  markReplaced,
  type ApplicationRow,
} from '../applications/progress';
import type {Transaction} from '../platform/transaction';
import {CoreError} from './adapters/adapter';
import {lockCase} from './cases';
import {sendingOf, type Sending} from './destinations';

export interface Original extends Sending {
  id: string;
  isDeclined: boolean;
}

export class OriginalHasAccount extends CoreError {
  constructor(readonly originalId: string) {
    super(
      'original_has_account',
      'The application that it replaces is still open',
    );
  }
}

/**
 * Everything that a copy corrects, the first original last, with each one's
 * Retry ended. The server may never have taken one that it refused.
 */
export async function lockOriginals(
  tx: Transaction,
  copy: ApplicationRow,
): Promise<Original[] | OriginalHasAccount> {
  const originals: Original[] = [];
  const line = new Set([copy.id]);
  for (let id = copy.replaces; id && !line.has(id);) {
    const row = await lockApplication(tx, id);
    const own = row?.agentId === copy.agentId ? row : undefined;
    if (own && own.status !== 'draft') {
      const isClosed = own.status === 'error' || own.status === 'declined';
      if (!isClosed || !line.has(own.replacedBy ?? copy.id)) {
        return new OriginalHasAccount(id);
      }
      if (!own.replacedBy) {
        await markReplaced(tx, own, copy.id);
      }
    }
    originals.push({
      id,
      isDeclined: own?.status === 'declined',
      ...sendingOf(await lockCase(tx, id)),
    });
    line.add(id);
    id = own?.replaces ?? null;
  }
  return originals;
}
