import type {ProductType} from '@vereda/domain/records/product';
import {
  lockApplication,
  markReplaced,
  type ApplicationRow,
} from '../applications/progress';
import type {Transaction} from '../platform/transaction';
import {CoreError} from './adapters/adapter';
import {caseOf} from './cases';

/** Where in a core an application's account would be. */
export interface Destination {
  connectionId: string;
  productType: ProductType;
}

export interface Original {
  id: string;
  isDeclined: boolean;
  sentTo?: Destination;
}

export class OriginalHasAccount extends CoreError {
  constructor(readonly originalId: string) {
    super(
      'original_has_account',
      'The application that it replaces is still open',
    );
  }
}

export function destinationOf(stored?: {
  [Key in keyof Destination]: Destination[Key] | null;
}): Destination | undefined {
  const {connectionId, productType} = stored ?? {};
  return connectionId && productType ? {connectionId, productType} : undefined;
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
      sentTo: destinationOf(await caseOf(tx, id).executeTakeFirst()),
    });
    line.add(id);
    id = own?.replaces ?? null;
  }
  return originals;
}
