import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  APPLICATION_STATUSES,
  type ApplicationStatus,
} from '@vereda/domain/records/application';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useNow, useRecords, useWorkspace} from '@core/hooks';
import {ApplicationRow, filedAt} from '@features/applicants';
import {
  EmptyState,
  FilterChips,
  ListPage,
  NoMatches,
  SearchField,
} from '@shared/components';
import {useFormat} from '@shared/format';
import type {ScreenProps} from '@shared/types/navigation';
import {DeleteDraftButton} from '../components/DeleteDraftButton';
import {useApplicationSearch} from '../hooks/useApplicationSearch';

type Filter = ApplicationStatus | 'all';

export function ApplicationsScreen({navigation}: ScreenProps<'Applications'>) {
  const {t} = useTranslation('applications');
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const {sync} = useWorkspace();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const hasAny = useRecords('application').length > 0;
  const found = useApplicationSearch(query);

  const foundBy = (value: Filter) =>
    value === 'all' ? found : found.filter(({status}) => status === value);
  const filters = (['all', ...APPLICATION_STATUSES] as const)
    .map(value => ({
      value,
      label: t(value === 'all' ? 'filters.all' : `applicationStatus.${value}`),
      count: foundBy(value).length,
    }))
    .filter(
      ({value, count}) => count > 0 || value === filter || value === 'all',
    );

  return (
    <ListPage
      paired
      title={t('tabs.applications')}
      toolbar={
        hasAny && (
          <>
            <SearchField
              label={t('filters.search')}
              value={query}
              onChangeText={setQuery}
            />
            <FilterChips
              label={t('filters.status')}
              options={filters}
              value={filter}
              onChange={setFilter}
            />
          </>
        )
      }
      action={{
        icon: 'plus',
        label: t('start.title'),
        onPress: () => navigation.navigate('NewApplication'),
      }}
      items={foundBy(filter)}
      keyOf={({id}) => id}
      groupOf={application => format.dayLabel(filedAt(application), now)}
      renderItem={application => (
        <ApplicationRow
          application={application}
          actions={
            application.status === 'draft' && (
              <DeleteDraftButton draft={application} />
            )
          }
        />
      )}
      onRefresh={() => sync.syncNow()}
      empty={
        hasAny ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="file-text-o"
            title={t('list.empty')}
            message={t('list.emptyHint')}
          />
        )
      }
    />
  );
}
