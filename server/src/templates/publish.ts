import {connectionFor} from '@vereda/domain/coreBanking/connection';
import {templateProblems} from '@vereda/domain/forms/templateProblems';
import {Refusal} from '@vereda/domain/wire/errors';
import {loadConnections} from '../coreBanking/connections';
import {audit} from '../platform/audit';
import {EVERYONE} from '../platform/feed/streams';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {problemMessage} from './problemMessage';
import {lockTemplate, toTemplate} from './store';

/** Makes two drafts of one product take their version numbers in turn. */
const lockProductOf = ({db}: Transaction, templateId: string) =>
  db
    .selectFrom('products')
    .select('record')
    .where(
      'id',
      '=',
      db
        .selectFrom('formTemplates')
        .select('productId')
        .where('id', '=', templateId),
    )
    .forNoKeyUpdate()
    .executeTakeFirst();

export async function publish(
  tx: Transaction,
  viewer: Viewer,
  id: string,
  seenRevision?: number,
) {
  const product = (await lockProductOf(tx, id))?.record;
  const stored = await lockTemplate(tx, id);
  if (!product || !stored) {
    throw new Refusal('not_found');
  }
  if (seenRevision !== undefined && seenRevision !== stored.revision) {
    throw new Refusal('edit_conflict');
  }
  if (stored.status !== 'draft') {
    return toTemplate(stored);
  }
  const kind = connectionFor(product, await loadConnections(tx))?.settings.kind;
  const problems = templateProblems(
    toTemplate(stored),
    kind && {kind, productType: product.type},
  );
  if (problems.length > 0) {
    throw new Refusal(
      'invalid_template',
      problems.map(problemMessage).join(' '),
    );
  }
  const published = await tx.db
    .updateTable('formTemplates')
    .set(eb => ({
      status: 'published',
      publishedAt: tx.now,
      updatedAt: tx.now,
      version: eb
        .selectFrom('formTemplates')
        .select(({fn}) => eb(fn.countAll<number>(), '+', 1).as('next'))
        .where('productId', '=', stored.productId)
        .where('status', '<>', 'draft'),
    }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await audit(tx, viewer.id, 'templatePublished', id);
  tx.feed.publish(EVERYONE, 'formTemplate', id);
  return toTemplate(published);
}
