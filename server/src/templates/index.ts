import {publishTemplate} from '@vereda/domain/wire/templates';
import {oneByOne} from '../platform/oneByOne';
import type {Subject} from '../platform/subject';
import {deleteDraft, saveDraft} from './drafts';
import {loadProducts, saveProduct} from './products';
import {publish} from './publish';
import {loadTemplates} from './store';
import {migrations} from './tables';

export const templates: Subject = {
  migrations,
  entities: {
    product: {load: loadProducts, upsert: oneByOne(saveProduct)},
    formTemplate: {
      load: loadTemplates,
      upsert: oneByOne(saveDraft),
      delete: oneByOne(deleteDraft),
    },
  },
  routes(api, {write}) {
    api.route(publishTemplate, ['admin'], ({viewer, params}) =>
      write(tx => publish(tx, viewer, params.id)),
    );
  },
};
