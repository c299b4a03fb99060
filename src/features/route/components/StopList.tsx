import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {MAX_ROUTE_STOPS} from '@vereda/domain/routes/wire';
import {
  GapNotice,
  LocationWarning,
  StopPin,
  VisitRow,
  type DayRoute,
} from '@features/visits';
import {AppText, Banner, EmptyState, GroupLabel} from '@shared/components';
import {StopRow} from './StopRow';

export function StopList({day}: {day: DayRoute}) {
  const {t} = useTranslation('route');
  const navigation = useNavigation();
  const {visits, underWay, stops, overflow} = day;
  const whyEmpty = visits.length > 0 ? 'allDone' : 'empty';
  return (
    <>
      <LocationWarning message={t('location.cost')} />
      <GapNotice />
      {underWay.map(visit => (
        <VisitRow
          key={visit.id}
          visit={visit}
          leading={<StopPin status={visit.status} />}
        />
      ))}
      {stops.map((stop, place) => (
        <StopRow key={stop.id} stop={stop} number={place + 1} />
      ))}
      {stops.length > 0 && (
        <AppText variant="meta" tone="secondary" align="center">
          {t('straightLines')}
        </AppText>
      )}
      {overflow.length > 0 && (
        <>
          <GroupLabel title={t('overflow.title')} />
          <Banner message={t('overflow.message', {limit: MAX_ROUTE_STOPS})} />
          {overflow.map(visit => (
            <VisitRow key={visit.id} visit={visit} />
          ))}
        </>
      )}
      {stops.length + underWay.length === 0 && (
        <EmptyState
          icon={visits.length > 0 ? 'flag-checkered' : 'map-o'}
          title={t(`${whyEmpty}.title`)}
          message={t(`${whyEmpty}.message`)}
          action={{
            icon: 'plus',
            label: t('newVisit'),
            onPress: () => navigation.navigate('NewAppointment'),
          }}
        />
      )}
    </>
  );
}
