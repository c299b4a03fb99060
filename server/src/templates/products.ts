import type {Product} from '@vereda/domain/records/product';
import {isOlderEdit} from '@vereda/domain/sync/edits';
import {Refusal} from '@vereda/domain/wire/errors';
import {audit} from '../platform/audit';
import type {Tables} from '../platform/database/connect';
import {anyOf, byId} from '../platform/database/rows';
import {saveRows} from '../platform/database/saveRows';
import {EVERYONE} from '../platform/feed/streams';
import type {Reader, Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';

export async function loadProducts({db}: Reader, ids: string[]) {
  const rows = await db
    .selectFrom('products')
    .select('record')
    .where('id', '=', anyOf(ids))
    .execute();
  return rows.map(row => row.record);
}

/** The app always says which revision it edited. Without one, the latest edit wins. */
function refuseStale(
  {record, editorSessionId}: Tables['products'],
  viewer: Viewer,
  sent: Product,
) {
  if (sent.revision === undefined) {
    return (
      isOlderEdit(sent, record) && new Refusal('superseded', undefined, record)
    );
  }
  // Only a restored backup leaves a phone ahead of the server.
  return (
    sent.revision < (record.revision ?? 0) &&
    editorSessionId !== viewer.sessionId &&
    new Refusal('edit_conflict', undefined, record)
  );
}

export async function saveProduct(
  tx: Transaction,
  viewer: Viewer,
  product: Product,
) {
  const {id, updatedAt = tx.now} = product;
  const locked = byId(
    await tx.db
      .selectFrom('products')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .execute(),
  );
  const stored = locked.get(id);
  const refusal =
    stored && refuseStale(stored, viewer, {...product, updatedAt});
  if (refusal) {
    return refusal;
  }
  const revision =
    Math.max(stored?.record.revision ?? 0, product.revision ?? 0) + 1;
  saveRows(
    tx,
    'products',
    [
      {
        id,
        record: {...product, revision, updatedAt},
        editorSessionId: viewer.sessionId,
      },
    ],
    locked,
  );
  await audit(tx, viewer.id, 'productChanged', id);
  tx.feed.publish(EVERYONE, 'product', id);
}
