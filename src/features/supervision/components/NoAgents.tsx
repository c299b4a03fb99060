import {useTranslation} from 'react-i18next';
import {useRecords} from '@core/hooks';
import {EmptyState} from '@shared/components';

export function NoAgents() {
  const {t} = useTranslation('supervision');
  const lack = useRecords('team').length > 0 ? 'noAgents' : 'noTeam';
  return (
    <EmptyState
      icon="users"
      title={t(`team.${lack}`)}
      message={t(`team.${lack}Hint`)}
    />
  );
}
