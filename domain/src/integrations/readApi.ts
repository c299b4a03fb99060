import {z} from 'zod';
import {isAccepted} from '../applications/status';
import {APPLICATION_STATUSES, CORE_FAILURES} from '../records/application';
import {APPOINTMENT_STATUSES, CHECK_IN_FLAGS} from '../records/appointment';
import {productSchema} from '../records/product';
import {ROLES} from '../records/user';
import {decimal, id, instant} from '../records/values';
import {endpoint} from '../wire/endpoint';

// These schemas are all that a key can read. None may name or point to an applicant.

export const OPENAPI_PATH = '/openapi.json';

const acceptedStatus = z.enum(APPLICATION_STATUSES.filter(isAccepted));

const applicationFacts = z.object({
  id,
  status: acceptedStatus,
  agentId: id,
  productId: id,
  templateVersion: z.int(),
  coreRef: z.string().nullable().describe('Null once the applicant is erased'),
  failure: z.enum(CORE_FAILURES).nullable(),
  replaces: id.nullable(),
  replacedBy: id.nullable(),
  amount: decimal.nullable(),
  term: z.number().nullable().describe('In months'),
  numbers: z.record(z.string(), decimal).describe('Figures, by field key'),
  choices: z.record(z.string(), z.string()).describe('Figures, by field key'),
  submittedAt: instant.describe('When the agent pressed Submit'),
  statusChangedAt: instant.describe('By the server’s clock'),
});
export type ApplicationFacts = z.infer<typeof applicationFacts>;

const visitFacts = z.object({
  id,
  status: z.enum(APPOINTMENT_STATUSES),
  agentId: id,
  productId: id.nullable(),
  start: instant,
  durationMin: z.int(),
  checkedInAt: instant.nullable(),
  checkInDistanceM: z.int().nullable(),
  checkInFlags: z.array(z.enum(CHECK_IN_FLAGS)),
});
export type VisitFacts = z.infer<typeof visitFacts>;

const pagingSchema = z.strictObject({
  after: id.optional().describe('The `next` of the page before'),
  limit: z.coerce.number().int().min(1).max(1000).default(200),
});
export type Paging = z.infer<typeof pagingSchema>;

const fieldWorkQuery = pagingSchema.extend({
  from: instant.optional().describe('Submitted or starting at or after'),
  to: instant.optional().describe('Submitted or starting before'),
  agentId: id.optional(),
  productId: id.optional(),
});

const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({
    items: z.array(item),
    next: id.nullable().describe('Null on the last page'),
  });

export const readApplications = endpoint({
  method: 'GET',
  path: '/v1/applications',
  summary: 'Page through submitted applications',
  query: fieldWorkQuery.extend({
    status: acceptedStatus.optional(),
    changedSince: instant.optional().describe('By `statusChangedAt`'),
  }),
  reply: pageOf(applicationFacts),
});

export const readApplication = endpoint({
  method: 'GET',
  path: '/v1/applications/:id',
  summary: 'Read one submitted application',
  params: z.object({id}),
  reply: applicationFacts,
});

export const readVisits = endpoint({
  method: 'GET',
  path: '/v1/appointments',
  summary: 'Page through visits',
  query: fieldWorkQuery.extend({status: visitFacts.shape.status.optional()}),
  reply: pageOf(visitFacts),
});

export const readVisit = endpoint({
  method: 'GET',
  path: '/v1/appointments/:id',
  summary: 'Read one visit',
  params: z.object({id}),
  reply: visitFacts,
});

export const readUsers = endpoint({
  method: 'GET',
  path: '/v1/users',
  summary: 'Page through the staff, to put a name and a team to an agentId',
  query: pagingSchema,
  reply: pageOf(
    z.object({
      id,
      name: z.string(),
      role: z.enum(ROLES),
      active: z.boolean(),
      teamId: id.nullable(),
      teamName: z.string().nullable(),
    }),
  ),
});

export const readProducts = endpoint({
  method: 'GET',
  path: '/v1/products',
  summary: 'Page through the products',
  query: pagingSchema,
  reply: pageOf(
    productSchema.pick({
      id: true,
      name: true,
      type: true,
      coreProductCode: true,
      active: true,
    }),
  ),
});
