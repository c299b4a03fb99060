import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AUDIT_TOPICS, type AuditTopic} from '@vereda/domain/privacy/auditLog';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useNow, useUserNames} from '@core/hooks';
import {
  Awaiting,
  Banner,
  Button,
  EmptyState,
  FilterChips,
  IconButton,
  ListPage,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {useErrorText} from '@shared/hooks/useErrorText';
import {AuditRow} from '../components/AuditRow';
import {FilterSheet, type Narrowing} from '../components/FilterSheet';
import {useAuditLog} from '../hooks/useAuditLog';
import {useServerNames} from '../hooks/useServerNames';

export function AuditLogScreen() {
  const {t} = useTranslation('audit');
  const format = useFormat();
  const errorText = useErrorText();
  const now = useNow(MINUTE_MS);
  const [topic, setTopic] = useState<AuditTopic | 'all'>('all');
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const [isFiltering, setIsFiltering] = useState(false);
  const log = useAuditLog({
    ...narrowing,
    topic: topic === 'all' ? undefined : topic,
  });
  const serverNames = useServerNames();
  const problem = log.error && errorText(log.error);
  const narrowedTo = [
    useUserNames()(narrowing.userId),
    narrowing.until && t('upTo', {day: format.day(narrowing.until)}),
  ].filter(Boolean);

  return (
    <>
      <ListPage
        wide
        title={t('title')}
        subtitle={narrowedTo.join(' · ')}
        right={
          <IconButton
            icon="filter"
            tone={narrowedTo.length > 0 ? 'info' : undefined}
            label={t('filter.title')}
            onPress={() => setIsFiltering(true)}
          />
        }
        toolbar={
          <FilterChips
            label={t('topic')}
            options={[
              {value: 'all', label: t('words.all')},
              ...AUDIT_TOPICS.map(value => ({
                value,
                label: t(`topics.${value}`),
              })),
            ]}
            value={topic}
            onChange={setTopic}
          />
        }
        items={log.data ?? []}
        keyOf={({seq}) => String(seq)}
        groupOf={({at}) => format.dayLabel(at, now)}
        renderItem={entry => (
          <AuditRow
            entry={entry}
            serverName={serverNames.get(entry.subjectId ?? '')}
          />
        )}
        onRefresh={log.refetch}
        empty={
          <Awaiting query={log}>
            <EmptyState
              icon="history"
              title={t('empty')}
              message={t('emptyHint')}
            />
          </Awaiting>
        }
        after={
          log.hasOlder && (
            <Button
              variant="secondary"
              label={t('older')}
              onPress={log.loadOlder}
            />
          )
        }
        footer={
          log.data && problem && <Banner tone="warning" message={problem} />
        }
      />
      {isFiltering && (
        <FilterSheet
          value={narrowing}
          onClose={chosen => {
            setNarrowing(chosen);
            setIsFiltering(false);
          }}
        />
      )}
    </>
  );
}
