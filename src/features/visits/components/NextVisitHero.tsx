import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, HeroCard, IconButton, Row} from '@shared/components';
import {useFormat} from '@shared/format';
import {useApplicantName} from '../hooks/useApplicantName';
import {useDayRoute} from '../hooks/useDayRoute';
import {useShift} from '../hooks/useShift';
import {GapNotice} from './GapNotice';
import {TrackingSign} from './TrackingSign';

/** The head of Today: the next visit, "Start route", and the sign of a running shift. */
export function NextVisitHero() {
  const {t} = useTranslation('route');
  const navigation = useNavigation();
  const format = useFormat();
  const nameOf = useApplicantName();
  const shift = useShift();
  const {visits, underWay, stops, position} = useDayRoute();
  const [next] = stops;
  const visit = underWay[0] ?? next?.visit;

  function headings() {
    if (visit) {
      const time = format.time(visit.start);
      // With no position, the ETA leaves out the way there.
      const eta =
        position && visit === next?.visit ? format.time(next.eta) : time;
      return {
        eyebrow: underWay[0] ? t('hero.underWay') : t('hero.next', {time}),
        title: nameOf(visit),
        meta: [visit.address, eta !== time && t('eta', {time: eta})]
          .filter(Boolean)
          .join(' · '),
      };
    }
    return visits.length > 0
      ? {title: t('allDone.title'), meta: t('allDone.message')}
      : {title: t('empty.title')};
  }

  async function openRoute() {
    if (shift.endsAt || (await shift.start())) {
      navigation.navigate('Route');
    }
  }

  return (
    <>
      <HeroCard {...headings()}>
        <Row>
          <Button
            fill
            variant="inverse"
            icon={shift.endsAt ? 'map-o' : 'play'}
            label={t(shift.endsAt ? 'hero.openRoute' : 'shift.start')}
            onPress={openRoute}
          />
          <IconButton
            raised
            tone="info"
            icon={visit ? 'chevron-right' : 'plus'}
            label={t(visit ? 'hero.openVisit' : 'newVisit')}
            onPress={() =>
              visit
                ? navigation.navigate('AppointmentDetail', {id: visit.id})
                : navigation.navigate('NewAppointment')
            }
          />
        </Row>
      </HeroCard>
      <TrackingSign />
      <GapNotice />
    </>
  );
}
