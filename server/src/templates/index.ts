import {
  publishTemplate,
  removeDraft,
  retireTemplate,
} from '@vereda/domain/forms/wire';
import {oneByOne} from '../platform/oneByOne';
import type {Subject} from '../platform/subject';
import {deleteDraft, saveDraft} from './drafts';
import {loadProducts, saveProduct} from './products';
import {publish} from './publish';
import {retire} from './retire';
import {loadTemplates} from './store';
import {migrations} from './tables';

export const templates: Subject = {
  migrations,
  entities: {
    product: {load: loadProducts, upsert: oneByOne(saveProduct)},
    formTemplate: {load: loadTemplates, upsert: oneByOne(saveDraft)},
  },
  routes(api, {write}) {
    api.route(publishTemplate, ['admin'], ({viewer, params, body}) =>
      write(tx => publish(tx, viewer, params.id, body?.revision)),
    );
    api.route(removeDraft, ['admin'], async ({params, query}) => {
      await write(tx => deleteDraft(tx, params.id, query.revision));
      return {};
    });
    api.route(retireTemplate, ['admin'], ({viewer, params}) =>
      write(tx => retire(tx, viewer, params.id)),
    );
  },
};
