import {z} from 'zod';
import {formTemplateSchema} from '../records/formTemplate';
import {id} from '../records/values';
import {endpoint} from './endpoint';

export const publishTemplate = endpoint({
  method: 'POST',
  path: '/templates/:id/publish',
  summary: 'Publish a draft as its product’s next version',
  params: z.object({id}),
  reply: formTemplateSchema,
});
