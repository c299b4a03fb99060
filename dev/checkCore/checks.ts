import assert from 'node:assert/strict';
import {connectionInputSchema} from '@vereda/domain/coreBanking/connection';
import {PRODUCT_TYPES} from '@vereda/domain/records/product';
import type {AdapterPorts} from '@vereda/server/coreBanking/adapters/adapter';
import {createAdapter} from '@vereda/server/coreBanking/adapters/index';
import {z} from 'zod';
import {memoryJournal} from '../standIns/core/memoryJournal';
import {copyOf, coreApplication} from './samples';

const targetSchema = z.object({
  connection: connectionInputSchema,
  product: z.object({code: z.string(), type: z.enum(PRODUCT_TYPES)}),
  currency: z.string(),
  fields: z.record(z.string(), z.string()),
});

/**
 * Books invented applications in a core, cutting the link on our own side, and
 * yields a sentence for each check that holds.
 */
export async function* checkCore(
  target: unknown,
  fetch: AdapterPorts['fetch'],
) {
  const {connection, ...terms} = targetSchema.parse(target);
  let callsUntilLoss = 0;
  const adapter = createAdapter(connection, connection.secret ?? '', {
    clock: Date,
    journal: memoryJournal(),
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (--callsUntilLoss === 0) {
        await response.arrayBuffer();
        throw new Error('The reply was lost');
      }
      return response;
    },
  });
  const referral = () =>
    coreApplication({
      ...terms,
      recommendation: {outcome: 'refer', reasons: ['Connection check']},
    });

  const products = await adapter.products();
  assert(
    products.some(({code}) => code === terms.product.code),
    'The core does not list the product',
  );
  yield 'The core lists the product.';

  const first = referral();
  assert.equal(await adapter.status(first), null);
  yield 'It says so when it holds no account.';

  callsUntilLoss = 0;
  const {coreRef, status} = await adapter.submit(first);
  const steps = -callsUntilLoss;
  assert(coreRef && status !== 'declined', 'The core opened no account');
  assert.equal((await adapter.submit(first)).coreRef, coreRef);
  yield 'An application sent twice has one account.';

  for (const call of [adapter.status, adapter.submit]) {
    await assert.rejects(
      call(copyOf(first)),
      {code: 'original_has_account'},
      'A copy must get original_has_account, both when asked about and when sent',
    );
  }
  yield 'A copy of an application that has an account is refused.';

  for (let step = 1; step <= steps; step++) {
    const application = referral();
    callsUntilLoss = step;
    await assert.rejects(adapter.submit(application));
    const left = await adapter.status(application);
    const retried = await adapter.submit(application);
    assert(retried.coreRef, `No account after losing reply ${step}`);
    assert.equal(retried.coreRef, left?.coreRef ?? retried.coreRef);
  }
  yield `A reply lost at each of ${steps} calls is retried to the same account.`;
  yield `The core should hold ${steps + 1} new clients, each with one account and two documents.`;
}
