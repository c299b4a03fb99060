import {useTranslation} from 'react-i18next';
import type {DeletionSubject} from '@vereda/domain/records/deletionRequest';
import {SettingsGroup, SettingsRow} from '@shared/components';

export function Effects({subjectType}: Pick<DeletionSubject, 'subjectType'>) {
  const {t} = useTranslation('privacy');
  const rows = [
    {effect: 'erased', icon: 'eraser', tone: 'warning'},
    {effect: 'kept', icon: 'bar-chart', tone: 'success'},
    {
      effect: 'beyond',
      icon: subjectType === 'user' ? 'sign-out' : 'bank',
      tone: 'neutral',
    },
  ] as const;

  return (
    <SettingsGroup title={t('effects.title')}>
      {rows.map(({effect, ...look}) => (
        <SettingsRow
          key={effect}
          {...look}
          label={t(`effects.${subjectType}.${effect}`)}
          help={t(`effects.${subjectType}.${effect}Hint`)}
        />
      ))}
    </SettingsGroup>
  );
}
