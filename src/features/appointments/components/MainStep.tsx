import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Appointment} from '@vereda/domain/records/appointment';
import {useUser} from '@core/hooks';
import {useOpenApplication} from '@features/applicants';
import {Button, Row} from '@shared/components';
import {useCheckIn} from '../hooks/useCheckIn';
import {useVisitApplications} from '../hooks/useVisitApplications';
import {useVisitSteps} from '../hooks/useVisitSteps';

/** What comes next for an open visit. */
export function MainStep({visit}: {visit: Appointment}) {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const {role} = useUser();
  const checkIn = useCheckIn(visit);
  const {complete} = useVisitSteps(visit);
  const {applications, start} = useVisitApplications(visit);
  const open = useOpenApplication();
  const draft = applications.find(({status}) => status === 'draft');

  if (role !== 'agent') {
    return (
      <Button
        icon="exchange"
        label={t('detail.reassign')}
        onPress={() =>
          navigation.navigate('Reassign', {appointmentIds: [visit.id]})
        }
      />
    );
  }
  if (visit.status !== 'checkedIn') {
    return (
      <Button icon="map-marker" label={t('checkIn.action')} onPress={checkIn} />
    );
  }
  if (applications.length > 0 && !draft) {
    return (
      <Button icon="check" label={t('completed.action')} onPress={complete} />
    );
  }
  return (
    <Row wrap>
      <Button
        fill
        variant="secondary"
        label={t('completed.short')}
        onPress={complete}
      />
      <Button
        fill
        label={t(draft ? 'detail.continueDraft' : 'detail.startApplication')}
        onPress={draft ? () => open(draft) : start}
      />
    </Row>
  );
}
