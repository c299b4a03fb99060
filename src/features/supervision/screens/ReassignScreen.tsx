import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {useIsOnline, useRecord} from '@core/hooks';
import {
  Banner,
  Button,
  Card,
  Columns,
  EmptyState,
  GroupLabel,
  Page,
  Stack,
  useToast,
} from '@shared/components';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import {useMeasure} from '@shared/hooks/useMeasure';
import type {ScreenProps} from '@shared/types/navigation';
import {Candidates} from '../components/Candidates';
import {VisitChoice} from '../components/VisitChoice';
import {useReassignment} from '../hooks/useReassignment';

export function ReassignScreen({route, navigation}: ScreenProps<'Reassign'>) {
  const {t} = useTranslation('supervision');
  const toast = useToast();
  const isOnline = useIsOnline();
  const reassigning = useReassignment(route.params.appointmentIds);
  const {visits, chosen, toggle, ranking, agent, reassign, nowMs} = reassigning;
  const from = useRecord('user', visits[0]?.agentId);
  const isTablet = useIsTablet();
  const scroller = useRef<ScrollView>(null);
  const [visitList, measureVisits] = useMeasure();
  const page = {
    title: t('steps.reassign'),
    subtitle: from && t('reassign.from', {name: from.name}),
  };

  // On a phone, a long day puts them below the fold.
  const showAgents = () =>
    scroller.current?.scrollTo({y: isTablet ? 0 : visitList.height});

  function confirm() {
    const done = reassign();
    if (done) {
      toast(
        t(isOnline ? 'reassign.sending' : 'reassign.queued', {
          count: done.count,
          name: done.name,
        }),
        'info',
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
      wide
      scrollRef={scroller}
      footer={
        agent && chosen.length > 0 ? (
          <Button
            label={t('reassign.to', {name: agent.name})}
            onPress={confirm}
          />
        ) : (
          <Button
            variant="secondary"
            disabled={chosen.length === 0}
            label={t(
              chosen.length > 0
                ? 'reassign.chooseAgent'
                : 'reassign.chooseVisits',
            )}
            onPress={showAgents}
          />
        )
      }>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="chain-broken"
          message={t('reassign.offline')}
        />
      )}
      <Columns>
        <Stack onLayout={measureVisits}>
          <GroupLabel title={t('reassign.visits', {count: visits.length})} />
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
        </Stack>
        <Candidates {...reassigning} />
      </Columns>
    </Page>
  );
}
