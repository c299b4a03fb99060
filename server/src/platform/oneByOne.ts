import type {Refusal} from '@vereda/domain/wire/errors';
import type {Apply, Refusals} from './subject';
import type {Transaction} from './transaction';
import type {Viewer} from './viewer';

/** For entities that come a few at a time. `apply` returns its refusal, if it has one. */
export const oneByOne =
  <Input extends {id: string}>(
    apply: (
      tx: Transaction,
      viewer: Viewer,
      input: Input,
    ) => Promise<Refusal | void>,
  ): Apply<Input> =>
  async (tx, viewer, inputs) => {
    const refusals: Refusals = new Map();
    for (const input of inputs) {
      const refusal = await apply(tx, viewer, input);
      if (refusal) {
        refusals.set(input.id, refusal);
      }
    }
    return refusals;
  };
