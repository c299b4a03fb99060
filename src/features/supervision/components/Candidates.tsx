import {useTranslation} from 'react-i18next';
import {EmptyState, GroupLabel, Stack} from '@shared/components';
import type {Reassigning} from '../hooks/useReassignment';
import {CandidateRow} from './CandidateRow';
import {GroupHint} from './GroupHint';

export function Candidates({chosen, ranking, agent, chooseAgent}: Reassigning) {
  const {t} = useTranslation('supervision');
  if (chosen.length === 0) {
    return (
      <EmptyState icon="check-square-o" title={t('reassign.chooseVisits')} />
    );
  }
  return (
    <>
      <GroupLabel title={t('reassign.ranking')} />
      <GroupHint>{t('reassign.method')}</GroupHint>
      <Stack role="radiogroup" aria-label={t('reassign.ranking')} gap="sm">
        {ranking.map(({agent: candidate, ...detour}) => (
          <CandidateRow
            key={candidate.id}
            agent={candidate}
            detour={detour}
            isChosen={candidate === agent}
            onChoose={() => chooseAgent(candidate.id)}
          />
        ))}
      </Stack>
    </>
  );
}
