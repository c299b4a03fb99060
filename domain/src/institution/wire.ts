import {institutionSchema} from '../records/institution';
import {endpoint} from '../wire/endpoint';

export const changeInstitution = endpoint({
  method: 'PATCH',
  path: '/institution',
  summary: 'Change the institution’s settings',
  body: institutionSchema.omit({id: true, unchosen: true}).partial(),
  reply: institutionSchema,
});
