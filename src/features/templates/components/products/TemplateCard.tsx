import {useTranslation} from 'react-i18next';
import {useEntry, useRecords} from '@core/hooks';
import {ListCard, Pill} from '@shared/components';
import {useFormat} from '@shared/format';
import {fieldsOf} from '@vereda/domain/forms/fields';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import {standingOf} from '../../services/drafts';
import {UnsentPill} from './UnsentPill';

export function TemplateCard({
  template,
  onPress,
}: {
  template: FormTemplate;
  onPress: () => void;
}) {
  const {t} = useTranslation('templates');
  const format = useFormat();
  const templates = useRecords('formTemplate');
  const unsent = useEntry('formTemplate', template.id)?.item;
  const {status, version, publishedAt, updatedAt} = template;
  const size = t('fieldCount', {count: fieldsOf(template).length});
  const meta = (when?: string) => [size, when].filter(Boolean).join(' · ');

  if (status === 'draft') {
    return (
      <ListCard
        icon="pencil"
        tone="warning"
        title={t('draft.name')}
        meta={meta(updatedAt && format.dateTime(updatedAt))}
        pill={unsent && <UnsentPill delivery={unsent} />}
        onPress={onPress}
      />
    );
  }
  const standing = standingOf(template, templates);
  const tone = standing === 'current' ? 'success' : 'neutral';
  return (
    <ListCard
      icon={standing === 'retired' ? 'archive' : 'file-text-o'}
      tone={tone}
      title={t('version.name', {version})}
      meta={meta(publishedAt && format.day(publishedAt))}
      pill={<Pill tone={tone} label={t(`version.${standing}`)} />}
      onPress={onPress}
    />
  );
}
