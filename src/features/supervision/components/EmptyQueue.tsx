import {useTranslation} from 'react-i18next';
import {EmptyState} from '@shared/components';
import type {Queue} from '../hooks/useQueue';
import {useAgents} from '../hooks/useTeam';
import {NoAgents} from './NoAgents';

export function EmptyQueue({queue}: {queue: Queue}) {
  const {t} = useTranslation('supervision');
  const hasAgents = useAgents().active.length > 0;
  const {kind} = queue.filter;

  if (!queue.isEmpty) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('states.noMatches')}
        action={{label: t('queue.clear'), onPress: queue.clear}}
      />
    );
  }
  return hasAgents ? (
    <EmptyState
      icon="inbox"
      title={t(`queue.empty.${kind}`)}
      message={t(`queue.emptyHint.${kind}`)}
    />
  ) : (
    <NoAgents />
  );
}
