import type {FormTemplate} from '../records/formTemplate';

/** A product's published and retired versions, the newest first. */
export const versionsOf = (
  templates: readonly FormTemplate[],
  productId: string,
) =>
  templates
    .filter(each => each.productId === productId && each.status !== 'draft')
    .sort((a, b) => b.version - a.version);

/** The version that a new application starts on. */
export const currentVersion = (
  templates: readonly FormTemplate[],
  productId: string,
) =>
  versionsOf(templates, productId).find(({status}) => status === 'published');
