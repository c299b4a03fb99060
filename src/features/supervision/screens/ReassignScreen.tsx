import {useTranslation} from 'react-i18next';
import {useIsOnline, useRecord} from '@core/hooks';
import {
  AppText,
  Banner,
  Button,
  Card,
  EmptyState,
  GroupLabel,
  Page,
  Stack,
  useToast,
} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {CandidateRow} from '../components/CandidateRow';
import {VisitChoice} from '../components/VisitChoice';
import {useReassignment} from '../hooks/useReassignment';

export function ReassignScreen({route, navigation}: ScreenProps<'Reassign'>) {
  const {t} = useTranslation('supervision');
  const toast = useToast();
  const isOnline = useIsOnline();
  const {visits, chosen, toggle, ranking, agent, chooseAgent, reassign, nowMs} =
    useReassignment(route.params.appointmentIds);
  const from = useRecord('user', visits[0]?.agentId);
  const page = {
    title: t('steps.reassign'),
    subtitle: from && t('reassign.from', {name: from.name}),
  };

  function confirm() {
    const done = reassign();
    if (done) {
      toast(
        t(isOnline ? 'reassign.done' : 'reassign.queued', {
          count: done.count,
          name: done.name,
        }),
      );
    }
    if (done?.isFinished) {
      navigation.goBack();
    }
  }

  if (ranking.length === 0) {
    const obstacle = visits.length === 0 ? 'nothing' : 'nobody';
    return (
      <Page {...page}>
        <EmptyState
          icon="exchange"
          title={t(`reassign.${obstacle}`)}
          message={t(`reassign.${obstacle}Hint`)}
        />
      </Page>
    );
  }
  return (
    <Page
      {...page}
      footer={
        <Button
          disabled={!agent || chosen.length === 0}
          label={
            agent
              ? t('reassign.to', {name: agent.name})
              : t('reassign.chooseAgent')
          }
          onPress={confirm}
        />
      }>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="chain-broken"
          message={t('reassign.offline')}
        />
      )}
      <Card gap="xxs">
        {visits.map(visit => (
          <VisitChoice
            key={visit.id}
            visit={visit}
            now={nowMs}
            isChosen={chosen.includes(visit)}
            onToggle={
              visits.length > 1 || chosen.length === 0
                ? () => toggle(visit.id)
                : undefined
            }
          />
        ))}
      </Card>
      {chosen.length === 0 ? (
        <AppText tone="secondary" align="center">
          {t('reassign.chooseVisits')}
        </AppText>
      ) : (
        <>
          <GroupLabel title={t('reassign.ranking')} />
          <Stack role="radiogroup" aria-label={t('reassign.ranking')} gap="sm">
            {ranking.map(({agent: {id, name}, ...detour}) => (
              <CandidateRow
                key={id}
                name={name}
                detour={detour}
                isChosen={id === agent?.id}
                onChoose={() => chooseAgent(id)}
              />
            ))}
          </Stack>
          <AppText variant="meta" tone="secondary">
            {t('reassign.method')}
          </AppText>
        </>
      )}
    </Page>
  );
}
