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
import {
  mayBeForgotten,
  refuseWhileInFlight,
  type Destination,
} from './destinations';
import {OriginalHasAccount} from './originals';

const isTaken = (error: unknown) =>
  error instanceof CoreError && error.code === 'original_has_account';

/** Gives the core's decision on a claim, or the other destination at which to take it up. */
export async function consultCore(
  services: Services,
  claim: Claim,
  fetch: AdapterPorts['fetch'],
  reached: (step: CoreStep) => void,
): Promise<CoreDecision | Destination> {
  const {application, product, connections, sentTo, goal, originals} = claim;
  const startedAt = services.clock.now();
  const versions = [application, ...originals].map(({id}) => id);
  const suspects =
    connections.length > 1 && (await mayBeForgotten(services, application))
      ? connections.map(({id}) => ({...sentTo, connectionId: id}))
      : [];

  const connectionAt = ({connectionId}: Destination) =>
    connections.find(({id}) => id === connectionId)!;

  const adapterAt = (place: Destination) =>
    openAdapter(services, connectionAt(place), application.id, fetch);

  const refAt = ({productType}: Destination, id: string): ApplicationRef => ({
    id,
    replaces: versions.slice(versions.indexOf(id) + 1),
    product: {
      code: product.coreProductCode,
      type: productType,
      autoApproveUpTo: product.autoApproveUpTo,
    },
  });

  async function statusAt(place: Destination, id = application.id) {
    try {
      return await adapterAt(place).status(refAt(place, id));
    } catch (error) {
      if (
        error instanceof CoreError &&
        place.connectionId !== goal.connectionId
      ) {
        error.message = `${connectionAt(place).settings.name}: ${error.message}`;
      }
      throw error;
    }
  }

  /** An error may hide a loan that was booked. */
  async function confirmOriginalsHaveNoAccount() {
    for (const original of originals.filter(({isDeclined}) => !isDeclined)) {
      for (const place of [original.sentTo ?? sentTo, ...suspects]) {
        // This copy may itself be the version that has the account.
        const found = await statusAt(place, original.id).catch(error =>
          isTaken(error) ? null : Promise.reject(error),
        );
        if (found && found.status !== 'declined') {
          throw new OriginalHasAccount(original.id);
        }
      }
    }
  }

  async function findHolderBesides(known: Destination) {
    for (const place of [sentTo, ...suspects]) {
      if (!isDeepStrictEqual(place, known) && (await statusAt(place))) {
        return place;
      }
    }
  }

  async function ask() {
    const found = (await statusAt(sentTo)) ?? (await findHolderBesides(sentTo));
    if (!found) {
      throw new CoreError(
        'core_misconfigured',
        'The core holds no account for it',
      );
    }
    return found;
  }

  async function submit() {
    await confirmOriginalsHaveNoAccount();
    const holder = await findHolderBesides(goal);
    if (!holder) {
      refuseWhileInFlight([claim, ...originals], goal, startedAt);
    }
    if (!isDeepStrictEqual(holder ?? goal, sentTo)) {
      return holder ?? goal;
    }
    try {
      const contents = await openCoreApplication(services, claim);
      const ref = refAt(sentTo, application.id);
      return await adapterAt(sentTo).submit({...ref, ...contents}, reached);
    } catch (error) {
      if (isTaken(error)) {
        // One landed since we asked. Learn which, so that it can be finished.
        await confirmOriginalsHaveNoAccount();
      }
      throw error;
    }
  }

  return claim.task === 'ask' ? ask() : submit();
}
