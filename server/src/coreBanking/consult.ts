import {isDeepStrictEqual} from 'node:util';
import type {Services} from '../platform/subject';
import {
  CoreError,
  type AdapterPorts,
  type ApplicationRef,
  type CoreDecision,
  type CoreStep,
} from './adapters/adapter';
import type {Claim} from './claim';
import {openAdapter} from './connections';
import {openCoreApplication} from './coreApplication';
import {OriginalHasAccount, type Destination} from './originals';

/** Does a claim's work with the core. Null means that the core holds no account. */
export async function consultCore(
  services: Services,
  {application, lease, task, product, sentTo, wanted, originals}: Claim,
  fetch: AdapterPorts['fetch'],
  reached: (step: CoreStep) => void,
): Promise<CoreDecision | null> {
  const line = [application, ...originals].map(({id}) => id);

  const adapterAt = ({connectionId}: Destination) =>
    openAdapter(services, connectionId, application.id, fetch);

  const refAt = ({productType}: Destination, id: string): ApplicationRef => ({
    id,
    replaces: line.slice(line.indexOf(id) + 1),
    product: {
      code: product.coreProductCode,
      type: productType,
      autoApproveUpTo: product.autoApproveUpTo,
    },
  });

  const statusAt = async (destination: Destination, id = application.id) =>
    (await adapterAt(destination)).status(refAt(destination, id));

  /** An error may hide a loan that was booked. */
  async function confirmOriginalsHaveNoAccount() {
    for (const original of originals.filter(({isDeclined}) => !isDeclined)) {
      const found = await statusAt(
        original.sentTo ?? sentTo,
        original.id,
      ).catch(error => {
        if (error.code !== 'original_has_account') {
          throw error;
        }
      });
      if (found && found.status !== 'declined') {
        throw new OriginalHasAccount(original.id);
      }
    }
  }

  /** It follows its product to another core only once the first denies having it. */
  async function chooseDestination() {
    if (
      !wanted ||
      isDeepStrictEqual(wanted, sentTo) ||
      (await statusAt(sentTo))
    ) {
      return sentTo;
    }
    await services.db
      .updateTable('coreCases')
      .set(wanted)
      .where('applicationId', '=', application.id)
      .where('lease', '=', lease)
      .execute();
    return wanted;
  }

  if (task === 'ask') {
    return statusAt(sentTo);
  }
  await confirmOriginalsHaveNoAccount();
  const destination = await chooseDestination();
  const adapter = await adapterAt(destination);
  const ref = refAt(destination, application.id);
  try {
    return await adapter.submit(
      await openCoreApplication(services, application, ref),
      reached,
    );
  } catch (error) {
    if (error instanceof CoreError && error.code === 'original_has_account') {
      // One landed since we asked. Learn which, so that it can be finished.
      await confirmOriginalsHaveNoAccount();
    }
    throw error;
  }
}
