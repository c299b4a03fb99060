import {z} from 'zod';
import {formTemplateSchema} from '../records/formTemplate';
import {id, optional} from '../records/values';
import {endpoint} from '../wire/endpoint';

const params = z.object({id});

export const publishTemplate = endpoint({
  method: 'POST',
  path: '/templates/:id/publish',
  summary: 'Publish a draft as its product’s next version',
  params,
  /** Given a revision, it refuses a draft that has been saved since. */
  body: z.object({revision: optional(z.int32().min(0))}).nullish(),
  reply: formTemplateSchema,
});

export const removeDraft = endpoint({
  method: 'DELETE',
  path: '/templates/:id',
  summary: 'Delete a draft',
  params,
  /** Given a revision, it refuses a draft that has been saved since. */
  query: z.object({revision: optional(z.coerce.number().int().min(0))}),
  reply: z.object({}),
});

export const retireTemplate = endpoint({
  method: 'POST',
  path: '/templates/:id/retire',
  summary: 'Stop new applications from starting on a published version',
  params,
  reply: formTemplateSchema,
});
