import type {ExportOrder} from '@vereda/domain/integrations/exports';
import {dayOf} from '@vereda/domain/time/calendar';
import {readInstitution} from '../../institution/settings';
import {byId} from '../../platform/database/rows';
import type {Services} from '../../platform/subject';
import {toTemplate} from '../../templates/store';
import {selectProducts, selectStaff} from '../facts';
import {WORDS} from './words';

/** An order, with all that it takes to put names to its ids. */
export async function readContext(services: Services, order: ExportOrder) {
  const [institution, staff, products, templates] = await Promise.all([
    readInstitution(services),
    selectStaff(services).orderBy('name').execute(),
    selectProducts(services).execute(),
    services.db
      .selectFrom('formTemplates')
      .selectAll()
      .orderBy('publishedAt')
      .execute(),
  ]);
  return {
    ...order,
    reader: services,
    institution,
    today: dayOf(services.clock.now(), institution.timeZone),
    words: WORDS[order.language],
    staff: byId(staff),
    products: byId(products.map(({record}) => record)),
    templates: templates.map(toTemplate),
  };
}

export type ExportContext = Awaited<ReturnType<typeof readContext>>;
