import {randomUUID} from 'node:crypto';
import {createApiKey} from '@vereda/domain/integrations/apiKeys';
import {WEBHOOK_TOPICS} from '@vereda/domain/integrations/events';
import {
  createWebhook,
  listDeliveries,
} from '@vereda/domain/integrations/webhooks';
import {sql} from 'kysely';
import {ApiClient} from '../../../dev/apiClient';
import {eventually} from '../../support/eventually';
import {anApplicant, anAppointment} from '../../support/records';

export async function addWebhook({admin}, settings, id = randomUUID()) {
  const params = {id};
  const {secret} = await admin.call(createWebhook, {
    params,
    body: {name: 'Warehouse', topics: WEBHOOK_TOPICS, ...settings},
  });
  const log = async (show = 'all') =>
    (await admin.call(listDeliveries, {params, query: {show}})).deliveries;
  return {
    id,
    secret,
    log,
    call: (endpoint, body?) => admin.call(endpoint, {params, body}),
    until: holds => eventually(async () => (await log()).find(holds)),
  };
}

export async function addKey(lender, admin = lender.admin, id = randomUUID()) {
  const {key} = await admin.call(createApiKey, {
    params: {id},
    body: {name: 'Dashboards'},
  });
  return Object.assign(new ApiClient(lender, key), {id});
}

export async function saveVisit(agent, changes = {}) {
  const applicant = await agent.save('applicant', anApplicant(agent));
  return agent.save('appointment', anAppointment(agent, applicant, changes));
}

export const cancelVisit = ({agent}) =>
  saveVisit(agent, {status: 'cancelled', cancelReason: 'Rosa is in hospital'});

/** A table as a leaked dump would show it, with its bytes read as text. */
export async function dumpOf({server}, table) {
  const {rows} = await sql`select * from ${sql.table(table)}`.execute(
    server.services.db,
  );
  return rows.flatMap(Object.values).join(' ');
}

export const auditOf = ({server}, actorId) =>
  server.services.db
    .selectFrom('auditLog')
    .select(['action', 'subjectId'])
    .where('actorId', '=', actorId)
    .orderBy('seq')
    .execute();
