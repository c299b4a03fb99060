import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import {Refusal} from '@vereda/domain/wire/errors';
import {saveRows} from '../platform/database/saveRows';
import {ADMINISTRATORS} from '../platform/feed/streams';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {loadProducts} from './products';
import {lockTemplate, toTemplate} from './store';

export async function saveDraft(
  tx: Transaction,
  viewer: Viewer,
  sent: FormTemplate,
) {
  const stored = await lockTemplate(tx, sent.id);
  if (stored) {
    const sawLastSave =
      stored.revision === sent.revision ||
      stored.editorSessionId === viewer.sessionId;
    if (stored.status !== 'draft' || !sawLastSave) {
      return new Refusal('edit_conflict', undefined, toTemplate(stored));
    }
    if (stored.productId !== sent.productId) {
      return new Refusal(
        'invalid_request',
        'productId: A draft cannot move to another product',
      );
    }
  }
  const [product] = await loadProducts(tx, [sent.productId]);
  if (!product) {
    return new Refusal('missing_parent', 'The product has not arrived yet.');
  }
  saveRows(
    tx,
    'formTemplates',
    [
      {
        id: sent.id,
        productId: product.id,
        version: sent.version,
        status: 'draft',
        content: {sections: sent.sections, rules: sent.rules},
        revision: (stored?.revision ?? 0) + 1,
        editorSessionId: viewer.sessionId,
        updatedAt: tx.now,
      },
    ],
    new Set([stored?.id]),
  );
  tx.feed.publish(ADMINISTRATORS, 'formTemplate', sent.id);
}

export async function deleteDraft(
  tx: Transaction,
  id: string,
  seenRevision?: number,
) {
  const stored = await lockTemplate(tx, id);
  if (!stored) {
    return;
  }
  if (stored.status !== 'draft') {
    throw new Refusal('wrong_state', 'A published version cannot be deleted.');
  }
  if (seenRevision !== undefined && seenRevision !== stored.revision) {
    throw new Refusal('edit_conflict');
  }
  await tx.db.deleteFrom('formTemplates').where('id', '=', id).execute();
  tx.feed.withdraw(ADMINISTRATORS, 'formTemplate', id);
}
