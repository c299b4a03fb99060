import {z} from 'zod';
import {applicationSchema} from '../records/application';
import {id} from '../records/values';
import {endpoint} from '../wire/endpoint';

export const retryFailedApplication = endpoint({
  method: 'POST',
  path: '/applications/:id/retry',
  summary:
    'Send a failed application of the supervisor’s team to the core again',
  params: z.object({id}),
  reply: applicationSchema,
});
