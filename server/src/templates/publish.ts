import {templateProblems} from '@vereda/domain/forms/templateProblems';
import {Refusal} from '@vereda/domain/wire/errors';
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
    .select('id')
    .where(
      'id',
      '=',
      db
        .selectFrom('formTemplates')
        .select('productId')
        .where('id', '=', templateId),
    )
    .forNoKeyUpdate()
    .execute();

export async function publish(
  tx: Transaction,
  viewer: Viewer,
  id: string,
  seenRevision?: number,
) {
  await lockProductOf(tx, id);
  const stored = await lockTemplate(tx, id);
  if (!stored) {
    throw new Refusal('not_found');
  }
  if (seenRevision !== undefined && seenRevision !== stored.revision) {
    throw new Refusal('edit_conflict');
  }
  if (stored.status !== 'draft') {
    return toTemplate(stored);
  }
  const problems = templateProblems(toTemplate(stored));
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
