import type {Product} from '@vereda/domain/records/product';
import {Refusal} from '@vereda/domain/wire/errors';
import {audit} from '../platform/audit';
import {anyOf, byId, saveRows} from '../platform/database/rows';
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
  const stored = locked.get(id)?.record;
  if (stored?.updatedAt && stored.updatedAt > updatedAt) {
    return new Refusal('superseded', undefined, stored);
  }
  await saveRows(
    tx.db,
    'products',
    [{id, record: {...product, updatedAt}}],
    locked,
  );
  await audit(tx, viewer.id, 'productChanged', id);
  tx.feed.publish(EVERYONE, 'product', id);
}
