import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {
  orderExport,
  type ExportOrder,
} from '@vereda/domain/integrations/exports';
import {foldText} from '@vereda/domain/text/search';
import {MINUTE_MS} from '@vereda/domain/time/units';
import type {Api} from '../../platform/http/Api';
import type {Services} from '../../platform/subject';
import {readContext} from './context';
import {toCsv} from './csv';
import {applicationsTable, visitsTable} from './fieldWork';
import {issueLink, spendLink} from './links';
import {metricsTable} from './metrics';
import {checkFitsWorkbook, toXlsx} from './xlsx';

const TABLES = {
  applications: applicationsTable,
  visits: visitsTable,
  metrics: metricsTable,
};

const FORMATS = {
  csv: {write: toCsv, type: 'text/csv; charset=utf-8'},
  xlsx: {
    write: toXlsx,
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
};

async function prepare(services: Services, order: ExportOrder) {
  const context = await readContext(services, order);
  const table = await TABLES[order.kind](context);
  if (order.format === 'xlsx') {
    checkFitsWorkbook(table);
  }
  return {...context, table};
}

export function exportRoutes(api: Api, services: Services) {
  api.route(orderExport, ['admin'], async ({viewer, body}) => {
    // Too large a workbook is refused here, where the app can explain it.
    if (body.format === 'xlsx') {
      await prepare(services, body);
    }
    const {token, expiresAt} = await services.write(tx =>
      issueLink(tx, viewer, body),
    );
    return {path: `${orderExport.path}/${token}`, expiresAt};
  });

  api.fastify.withTypeProvider<ZodTypeProvider>().route({
    method: 'GET',
    url: `${orderExport.path}/:token`,
    config: {access: 'public'},
    schema: {
      summary: 'Download an export. The link is its own credential',
      params: z.object({token: z.string()}),
      produces: Object.values(FORMATS).map(({type}) => type),
    },
    async handler({params}, reply) {
      const order = await services.write(tx => spendLink(tx, params.token));
      const {table, words, institution} = await prepare(services, order);
      const {kind, from, to, format} = order;
      const {write, type} = FORMATS[format];
      const title = words.kinds[kind];
      const file = await write(table, institution.numberFormat, title);
      const name = `${foldText(title)}_${from}_${to}.${format}`;
      // Or a download that has stalled would keep the server from stopping.
      reply.raw.setTimeout(MINUTE_MS, () => reply.raw.destroy());
      return reply
        .type(type)
        .header('content-disposition', `attachment; filename="${name}"`)
        .send(file);
    },
  });
}
