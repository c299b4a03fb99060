import type {TFunction} from 'i18next';
import type {FormLayout} from '@vereda/domain/forms/fields';

export function stepTitle(
  t: TFunction<'forms'>,
  {sections}: FormLayout,
  step: number,
) {
  const section = sections[step];
  return section
    ? section.title.trim() || t('steps.untitled', {position: step + 1})
    : t('steps.review');
}
