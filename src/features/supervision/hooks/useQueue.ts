import {useMemo, useState} from 'react';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useInstitution, useNow, useRecords} from '@core/hooks';
import {applicantMatcher, useDirectory} from '@features/applicants';
import {useToday} from '@features/visits';
import {
  applicationQueue,
  countTags,
  visitQueue,
  type QueueKind,
  type QueueTag,
} from '../services/queue';
import {useTeamVisits} from './useTeam';

interface QueueFilter {
  kind: QueueKind;
  tag: QueueTag;
  query: string;
  agentId?: string;
  day?: string;
}

export function useQueue() {
  const [filter, setFilter] = useState<QueueFilter>({
    kind: 'application',
    tag: 'all',
    query: '',
  });
  const {kind, tag, agentId, day} = filter;
  const query = filter.query.trim();
  const now = useNow(MINUTE_MS);
  const today = useToday();
  const {timeZone} = useInstitution();
  const applicants = useDirectory();
  const applications = useRecords('application');
  const visits = useTeamVisits();
  const users = useRecords('user');

  const all = useMemo(
    () =>
      kind === 'application'
        ? applicationQueue(applications, timeZone)
        : visitQueue(visits, users, today, timeZone),
    [kind, applications, visits, users, today, timeZone],
  );
  const days = useMemo(() => [...new Set(all.map(item => item.day))], [all]);

  const {items, counts} = useMemo(() => {
    const named = new Set(
      query ? applicants.filter(applicantMatcher(query)).map(({id}) => id) : [],
    );
    const found = all.filter(
      ({record, day: itsDay}) =>
        (!agentId || record.agentId === agentId) &&
        (!day || itsDay === day) &&
        (!query ||
          named.has(record.applicantId) ||
          ('coreRef' in record &&
            record.coreRef?.toLowerCase().includes(query.toLowerCase()))),
    );
    return {
      items: found.filter(({tags}) => tags.includes(tag)),
      counts: countTags(found),
    };
  }, [all, applicants, query, agentId, day, tag]);

  return {
    filter,
    change: (changes: Partial<QueueFilter>) =>
      setFilter(before => ({...before, ...changes})),
    clear: () => setFilter({kind, tag: 'all', query: ''}),
    isEmpty: all.length === 0,
    items,
    counts,
    days,
    now,
  };
}

export type Queue = ReturnType<typeof useQueue>;
