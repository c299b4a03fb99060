import {changeInstitution} from '@vereda/domain/institution/wire';
import {audit} from '../platform/audit';
import type {Subject} from '../platform/subject';
import {readInstitution, saveInstitution} from './settings';
import {migrations} from './tables';

export const institution: Subject = {
  migrations,
  entities: {
    institution: {load: async reader => [await readInstitution(reader)]},
  },
  routes(api, {write}) {
    api.route(changeInstitution, ['admin'], ({viewer, body}) =>
      write(async tx => {
        await audit(tx, viewer.id, 'institutionChanged');
        return saveInstitution(tx, body);
      }),
    );
  },
};
