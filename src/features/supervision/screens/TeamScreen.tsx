import {useTranslation} from 'react-i18next';
import {useRecords} from '@core/hooks';
import {Columns, GroupLabel, Page} from '@shared/components';
import {MemberCard} from '../components/MemberCard';
import {NeedsAttention} from '../components/NeedsAttention';
import {NoAgents} from '../components/NoAgents';
import {TeamAtAGlance} from '../components/TeamAtAGlance';
import {useRoster} from '../hooks/useRoster';

export function TeamScreen() {
  const {t} = useTranslation('supervision');
  const teams = useRecords('team');
  const {members, attention, now} = useRoster();

  return (
    <Page
      wide
      title={t('tabs.team')}
      subtitle={teams.map(({name}) => name).join(', ')}>
      {members.length > 1 && <TeamAtAGlance members={members} />}
      {members.length + attention.insights.length === 0 ? (
        <NoAgents />
      ) : (
        <Columns>
          <NeedsAttention {...attention} now={now} />
          <>
            <GroupLabel title={`${t('team.agents')} · ${members.length}`} />
            {members.map(member => (
              <MemberCard key={member.agent.id} member={member} now={now} />
            ))}
          </>
        </Columns>
      )}
    </Page>
  );
}
