import type {FineractSettings} from '@vereda/domain/coreBanking/connection';
import {STOCK_REASONS} from '@vereda/domain/coreBanking/reasons';
import {z} from 'zod';
import {CoreError, type AdapterPorts, type CoreAdapter} from '../adapter';
import {findAccount, isOffered, kindOf} from './account';
import {EarlyDecision, connectToFineract, withId} from './api';
import {ensureClient, findIdType} from './client';
import {applyRecommendation, readDecision} from './decision';
import {ensureDocuments} from './documents';
import {ensureAccount, findOrRefuseRival, isOpeningHeld} from './opening';

const HEAD_OFFICE = '.';

const productsSchema = z.array(withId.extend({name: z.string()}));
const officesSchema = z.array(withId.extend({hierarchy: z.string()}));

export function createFineractAdapter(
  settings: FineractSettings,
  password: string,
  ports: AdapterPorts,
): CoreAdapter {
  const fineract = connectToFineract(settings, password, ports);

  const submit: CoreAdapter['submit'] = async (application, reached) => {
    let account = await findAccount(fineract, application);
    if (!account && !/^\d+$/.test(application.product.code)) {
      throw new CoreError(
        'core_misconfigured',
        'The product has no core product picked from Fineract’s list',
      );
    }
    const clientId =
      account?.clientId ?? (await ensureClient(fineract, application));
    reached?.('clientReady');

    account ??= await ensureAccount(fineract, application, clientId);
    reached?.('accountCreated');

    const path = `/${kindOf(application).resource}/${account.id}/documents`;
    await ensureDocuments(fineract, path, application.documents);
    reached?.('documentsSent');

    return applyRecommendation(fineract, application, account);
  };

  async function checkOffices() {
    const offices = await fineract.get(officesSchema, '/offices');
    // To a branch user, another branch's clients and loans look absent.
    if (!offices.some(({hierarchy}) => hierarchy === HEAD_OFFICE)) {
      throw new CoreError(
        'core_misconfigured',
        'The Fineract user must belong to the head office',
      );
    }
    if (!offices.some(({id}) => id === settings.officeId)) {
      throw new CoreError(
        'core_misconfigured',
        `Fineract has no office ${settings.officeId}`,
      );
    }
  }

  async function listProducts(type: 'loan' | 'savings') {
    const products = await fineract.get(productsSchema, `/${type}products`);
    return products.map(({id, name}) => ({code: String(id), name, type}));
  }

  return {
    submit: (application, reached) =>
      submit(application, reached).catch(error => {
        if (error instanceof EarlyDecision) {
          return error.decision;
        }
        throw error;
      }),

    async status(application) {
      if (!isOffered(application)) {
        return null;
      }
      let account = await findAccount(fineract, application);
      if (!account && (await isOpeningHeld(fineract, application))) {
        return {status: 'referred', reasons: [STOCK_REASONS.awaitingChecker]};
      }
      // Last, so that a checker who approves in between is not missed.
      account ??= await findOrRefuseRival(fineract, application);
      return account ? readDecision(fineract, application, account) : null;
    },

    async products() {
      await checkOffices();
      await findIdType(fineract);
      return [
        ...(await listProducts('loan')),
        ...(await listProducts('savings')),
      ];
    },
  };
}
