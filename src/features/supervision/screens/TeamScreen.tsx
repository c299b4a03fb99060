import {useTranslation} from 'react-i18next';
import {useRecords} from '@core/hooks';
import {GroupLabel, Page, Row, Stack} from '@shared/components';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import {MemberCard} from '../components/MemberCard';
import {NeedsAttention} from '../components/NeedsAttention';
import {NoAgents} from '../components/NoAgents';
import {TeamAtAGlance} from '../components/TeamAtAGlance';
import {useRoster} from '../hooks/useRoster';

export function TeamScreen() {
  const {t} = useTranslation('supervision');
  const isTablet = useIsTablet();
  const teams = useRecords('team');
  const {members, attention, now} = useRoster();
  const Columns = isTablet ? Row : Stack;

  return (
    <Page
      wide
      title={t('tabs.team')}
      subtitle={teams.map(({name}) => name).join(', ')}>
      <Columns gap={isTablet ? 'xl' : 'md'} align="stretch">
        <Stack fill={isTablet}>
          {members.length > 1 && <TeamAtAGlance members={members} />}
          <NeedsAttention {...attention} now={now} />
        </Stack>
        <Stack fill={isTablet}>
          <GroupLabel title={`${t('team.agents')} · ${members.length}`} />
          {members.map(member => (
            <MemberCard key={member.agent.id} member={member} now={now} />
          ))}
          {members.length === 0 && <NoAgents />}
        </Stack>
      </Columns>
    </Page>
  );
}
