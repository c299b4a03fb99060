import {randomUUID} from 'node:crypto';
import {listConnections} from '@vereda/domain/coreBanking/wire';
import {orderExport} from '@vereda/domain/integrations/exports';
import {
  AGENTS,
  ANYONE,
  INSIDERS,
  STAFF,
  SUPERVISORS,
  type Cast,
} from './support/cast';
import * as make from './support/fixtures';

/** A sound request, about the owner's records wherever the route names any. */
export interface Probe {
  id?: string;
  query?: Record<string, string>;
  body?: unknown;
  headers?: Record<string, string>;
  /** What those who are let in get, where that is no success. */
  answer?: number;
}

type Rule = [allowed: string[], probe?: (cast: Cast) => Probe | Promise<Probe>];

const ADMIN = ['admin'];
const API_KEY = ['apiKey'];

const withBody = (find, body) => async cast => ({
  id: (await find(cast)).id,
  body,
});

const theConnection = async ({admin, lender}: Cast) => ({
  id: (await admin.call(listConnections, {})).connections[0].id,
  body: lender.core.connection,
});

/** Who may call each route. Everyone else must be refused. A new route needs a line here. */
export const ROUTE_RULES: Record<string, Rule> = {
  'GET /health': [ANYONE],
  'HEAD /health': [ANYONE],
  'GET /openapi.json': [ANYONE],

  'POST /auth/login': [
    ANYONE,
    ({otherAgent: {email, password}}) => ({body: {email, password}}),
  ],
  'POST /auth/reset': [ANYONE, () => ({body: make.aColleague()})],
  'POST /auth/redeem': [
    ANYONE,
    ({owner: {email, password}}) => ({
      body: {email, password, code: '12345678'},
      answer: 400,
    }),
  ],
  'GET /auth/session': [STAFF],
  'POST /auth/logout': [STAFF],
  'PUT /auth/password': [
    STAFF,
    ({owner: {password}}) => ({body: {currentPassword: password, password}}),
  ],

  // What each may send and receive by these two is in entities.test.ts.
  'GET /changes': [STAFF],
  'POST /sync': [STAFF, () => ({body: {items: [], since: ''}})],

  'POST /attachments': [['owner'], make.awaitedUpload],
  'GET /attachments/:id': [INSIDERS, ({photo}) => photo],
  'POST /pings': [AGENTS, () => ({body: {pings: []}})],
  'POST /route/optimize': [
    AGENTS,
    () => ({body: {departAt: make.now(), stops: []}}),
  ],

  'GET /agents/live': [SUPERVISORS],
  'GET /insights': [SUPERVISORS],
  'GET /agents/:id/trail': [
    ['supervisor'],
    ({owner: {id}}) => ({id, query: {day: make.today()}}),
  ],
  'POST /applications/:id/retry': [['supervisor'], make.failedApplication],

  'GET /metrics': [
    [...INSIDERS, 'admin'],
    ({owner}) => ({query: {agentId: owner.id}}),
  ],
  'GET /metrics/:id/ranking': [
    [...SUPERVISORS, 'admin'],
    async ({admin}) => (await admin.download('metricDefinition'))[0],
  ],
  'POST /metrics/preview': [ADMIN, () => ({body: make.aMetric()})],

  'POST /users': [ADMIN, () => ({body: make.aColleague()})],
  'PATCH /users/:id': [ADMIN, withBody(({owner}) => owner, {role: 'agent'})],
  'GET /users/:id/activity': [ADMIN, ({owner: {id}}) => ({id})],
  'POST /users/:id/invitation': [ADMIN, make.invitedUser],
  'GET /invitations/expired': [ADMIN],
  'POST /users/:id/sign-out': [ADMIN, make.invitedUser],
  'PUT /teams/:id': [
    ADMIN,
    () => ({id: randomUUID(), body: {name: 'Coast', supervisorIds: []}}),
  ],
  'DELETE /teams/:id': [ADMIN, ({lender}) => lender.addTeam('Plains')],

  'PATCH /institution': [ADMIN, () => ({body: {pingRetentionDays: 60}})],
  'POST /templates/:id/publish': [
    ADMIN,
    async cast => cast.admin.save('formTemplate', await make.aDraftForm(cast)),
  ],
  'DELETE /templates/:id': [
    ADMIN,
    async cast => cast.admin.save('formTemplate', await make.aDraftForm(cast)),
  ],
  'POST /templates/:id/retire': [ADMIN, ({lender}) => lender.publishForm()],

  'GET /core/connections': [ADMIN],
  'PUT /core/connections/:id': [ADMIN, theConnection],
  'POST /core/connections/:id/test': [ADMIN, theConnection],
  'DELETE /core/connections/:id': [
    ADMIN,
    cast => make.put(cast, '/core/connections', cast.lender.core.connection),
  ],
  'GET /core/failures': [ADMIN],
  'POST /core/failures/retry': [ADMIN],

  'GET /audit': [ADMIN],
  'POST /applicants/lookup': [
    ADMIN,
    ({applicant: {idNumber}}) => ({body: {idNumber}}),
  ],
  'GET /deletion-requests/:id/holdings': [ADMIN, make.openRequest],
  'PATCH /deletion-requests/:id': [
    ADMIN,
    withBody(make.openRequest, {status: 'done'}),
  ],

  'GET /webhooks': [ADMIN],
  'PUT /webhooks/:id': [
    ADMIN,
    cast => ({id: randomUUID(), body: make.aWebhook(cast)}),
  ],
  'PATCH /webhooks/:id': [ADMIN, withBody(make.savedWebhook, {paused: true})],
  'DELETE /webhooks/:id': [ADMIN, make.savedWebhook],
  'POST /webhooks/:id/secret': [ADMIN, make.savedWebhook],
  'POST /webhooks/:id/test': [ADMIN, make.savedWebhook],
  'GET /webhooks/:id/deliveries': [ADMIN, make.savedWebhook],
  'POST /webhooks/:id/resend': [ADMIN, withBody(make.savedWebhook, {})],

  'GET /api-keys': [ADMIN],
  'PUT /api-keys/:id': [ADMIN, () => ({id: randomUUID(), body: {name: 'BI'}})],
  'DELETE /api-keys/:id': [
    ADMIN,
    cast => make.put(cast, '/api-keys', {name: 'Old'}),
  ],
  'GET /v1/applications': [API_KEY],
  'GET /v1/applications/:id': [API_KEY, ({application: {id}}) => ({id})],
  'GET /v1/appointments': [API_KEY],
  'GET /v1/appointments/:id': [API_KEY, ({visit: {id}}) => ({id})],
  'GET /v1/products': [API_KEY],
  'GET /v1/users': [API_KEY],

  'POST /exports': [ADMIN, () => ({body: make.anExport()})],
  'GET /exports/:token': [
    ANYONE,
    async ({admin}) => {
      const {path} = await admin.call(orderExport, {body: make.anExport()});
      return {id: path.split('/').at(-1)};
    },
  ],
};

/** The only replies that show anything of the owner's to someone outside their team's work. */
export const DISCLOSURES: Record<string, string[]> = {
  'POST /applicants/lookup': ['name', 'idNumber'],
  'GET /deletion-requests/:id/holdings': ['name', 'idNumber'],
  // The link is its own credential, and works once.
  'GET /exports/:token': ['ownerId', 'ownerName'],
};
