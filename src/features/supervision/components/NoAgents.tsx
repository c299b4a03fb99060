import {useTranslation} from 'react-i18next';
import {EmptyState} from '@shared/components';

export function NoAgents() {
  const {t} = useTranslation('supervision');
  return (
    <EmptyState
      icon="users"
      title={t('team.noAgents')}
      message={t('team.noAgentsHint')}
    />
  );
}
