import {useTranslation} from 'react-i18next';
import {APPOINTMENT_STATUSES} from '@vereda/domain/records/appointment';
import {useWorkspace} from '@core/hooks';
import {VisitRow, WeekStrip} from '@features/visits';
import {Banner, EmptyState, FilterChips, ListPage} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {useAgenda, type StatusFilter} from '../hooks/useAgenda';

export function AppointmentsScreen({navigation}: ScreenProps<'Appointments'>) {
  const {t} = useTranslation('appointments');
  const {sync} = useWorkspace();
  const agenda = useAgenda();
  const {day, isToday, ofDay, leftOpen} = agenda;

  const having = (status: StatusFilter) =>
    ofDay.filter(visit => status === 'all' || visit.status === status);
  const status = having(agenda.status).length > 0 ? agenda.status : 'all';
  const filters = (['all', ...APPOINTMENT_STATUSES] as const)
    .map(value => ({
      value,
      label:
        value === 'all' ? t('filters.all') : t(`appointmentStatus.${value}`),
      count: having(value).length,
    }))
    .filter(({count}) => count > 0);

  return (
    <ListPage
      title={t('tabs.appointments')}
      toolbar={
        <WeekStrip day={day} onChange={agenda.showDay} visits={agenda.visits} />
      }
      action={{
        label: t('form.newTitle'),
        onPress: () => navigation.navigate('NewAppointment', {day}),
      }}
      before={
        <>
          {isToday && leftOpen && (
            <Banner
              tone="warning"
              message={t('list.leftOpen', {count: leftOpen.count})}
              action={{
                label: t('list.review'),
                onPress: () => agenda.showDay(leftOpen.since),
              }}
            />
          )}
          {ofDay.length > 0 && (
            <FilterChips
              label={t('filters.status')}
              options={filters}
              value={status}
              onChange={agenda.setStatus}
            />
          )}
        </>
      }
      items={having(status)}
      keyOf={visit => visit.id}
      renderItem={visit => <VisitRow visit={visit} />}
      empty={
        <EmptyState
          icon="calendar-o"
          title={t(isToday ? 'list.emptyToday' : 'list.emptyDay')}
          message={t('list.emptyHint')}
        />
      }
      onRefresh={() => sync.syncNow()}
    />
  );
}
