import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FRESHNESSES,
  type Freshness,
} from '@vereda/domain/supervision/freshness';
import {OutOfDate, SyncBadge, SyncNotices} from '@features/sync';
import {Chip, ChipRow, GroupLabel, LoadingState} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {AttentionLink} from '../components/AttentionLink';
import {GroupHint} from '../components/GroupHint';
import {MapPage} from '../components/MapPage';
import {MemberCard} from '../components/MemberCard';
import {NoAgents} from '../components/NoAgents';
import {useAgentMarker} from '../hooks/useAgentMarker';
import {useRoster, type Member} from '../hooks/useRoster';
import {FRESHNESS_LOOKS} from '../services/looks';

export function LiveMapScreen({navigation}: ScreenProps<'LiveMap'>) {
  const {t} = useTranslation('supervision');
  const {members, live, attention, now} = useRoster();
  const markerOf = useAgentMarker();
  const [only, setOnly] = useState<Freshness>();

  const thatAre = (freshness?: Freshness) =>
    members.filter(({position}) => position?.freshness === freshness);
  const placed = only ? thatAre(only) : FRESHNESSES.flatMap(thatAre);
  const unplaced = only ? [] : thatAre(undefined);
  const [mostUrgent] = attention.insights;
  // The last is drawn on top: the most urgent, and then the freshest.
  const markers = [...placed]
    .reverse()
    .sort((a, b) => a.urgency - b.urgency)
    .flatMap(markerOf)
    .map(marker => ({
      ...marker,
      onPress: () => navigation.navigate('AgentDay', {agentId: marker.id}),
    }));
  const frame = {key: only ?? String(markers.length), points: markers};
  const renderCard = (member: Member) => (
    <MemberCard key={member.agent.id} member={member} now={now} />
  );

  return (
    <MapPage
      title={t('tabs.liveMap')}
      right={<SyncBadge />}
      map={{label: t('map.label'), markers, frame}}>
      {unplaced.length < members.length && (
        <ChipRow role="group" aria-label={t('map.filter')}>
          {FRESHNESSES.map(freshness => (
            <Chip
              key={freshness}
              tone={FRESHNESS_LOOKS[freshness].tone}
              multiple
              label={t(`freshness.${freshness}`)}
              count={thatAre(freshness).length}
              selected={freshness === only}
              onPress={() =>
                setOnly(freshness === only ? undefined : freshness)
              }
            />
          ))}
        </ChipRow>
      )}
      <OutOfDate query={live} missing={t('outOfDate.positions')} />
      <SyncNotices />
      {mostUrgent && !only && (
        <AttentionLink
          mostUrgent={mostUrgent}
          count={attention.insights.length}
          now={now}
        />
      )}
      {placed.map(renderCard)}
      {live.data && unplaced.length > 0 && (
        <>
          <GroupLabel title={t('map.noPosition')} />
          <GroupHint>{t('map.noPositionHint')}</GroupHint>
        </>
      )}
      {live.isLoading ? <LoadingState /> : unplaced.map(renderCard)}
      {only && placed.length === 0 && (
        <GroupHint>{t(`map.nobody.${only}`)}</GroupHint>
      )}
      {members.length === 0 && <NoAgents />}
    </MapPage>
  );
}
