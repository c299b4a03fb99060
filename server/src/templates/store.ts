import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import type {Tables} from '../platform/database/connect';
import {anyOf} from '../platform/database/rows';
import type {Reader, Transaction} from '../platform/transaction';

export const toTemplate = (row: Tables['formTemplates']): FormTemplate => ({
  id: row.id,
  productId: row.productId,
  version: row.version,
  status: row.status,
  ...row.content,
  revision: row.revision,
  publishedAt: row.publishedAt ?? undefined,
  updatedAt: row.updatedAt,
});

export async function loadTemplates({db}: Reader, ids: string[]) {
  const rows = await db
    .selectFrom('formTemplates')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .execute();
  return rows.map(toTemplate);
}

/** Versions that agents may fill in, retired or not. Their content never changes. */
export async function loadPublishedVersions(tx: Transaction, ids: string[]) {
  const versions = new Map<string, FormTemplate | undefined>();
  for (const id of new Set(ids)) {
    const load = async () =>
      (await loadTemplates(tx, [id])).find(({status}) => status !== 'draft');
    versions.set(id, await tx.remember(`formTemplate/${id}`, load));
  }
  return versions;
}

export const lockTemplate = (tx: Transaction, id: string) =>
  tx.db
    .selectFrom('formTemplates')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
