import {templateProblems} from '@vereda/domain/forms/templateProblems';
import {Refusal} from '@vereda/domain/wire/errors';
import {audit} from '../platform/audit';
import {EVERYONE} from '../platform/feed/streams';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {lockTemplate, toTemplate} from './store';

export async function publish(tx: Transaction, viewer: Viewer, id: string) {
  const stored = await lockTemplate(tx, id);
  if (!stored) {
    throw new Refusal('not_found');
  }
  if (stored.status !== 'draft') {
    return toTemplate(stored);
  }
  const problems = templateProblems(toTemplate(stored));
  if (problems.length > 0) {
    throw new Refusal('invalid_template', JSON.stringify(problems));
  }
  const published = await tx.db
    .updateTable('formTemplates')
    .set(eb => ({
      status: 'published',
      publishedAt: tx.now,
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
