import type {FormContent} from '@vereda/domain/forms/fields';
import {currentVersion, versionsOf} from '@vereda/domain/forms/versions';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';

export const contentOf = ({sections, rules}: FormContent): FormContent => ({
  sections,
  rules,
});

export const draftsOf = (
  templates: readonly FormTemplate[],
  productId: string,
) =>
  templates
    .filter(each => each.productId === productId && each.status === 'draft')
    .sort(
      (a, b) => Date.parse(b.updatedAt ?? '') - Date.parse(a.updatedAt ?? ''),
    );

export const nextVersion = (
  templates: readonly FormTemplate[],
  productId: string,
) => (versionsOf(templates, productId)[0]?.version ?? 0) + 1;

export function standingOf(
  {id, productId, status}: FormTemplate,
  templates: readonly FormTemplate[],
) {
  if (status === 'retired') {
    return status;
  }
  return currentVersion(templates, productId)?.id === id
    ? 'current'
    : 'earlier';
}
