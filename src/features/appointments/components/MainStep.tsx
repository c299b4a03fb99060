import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Appointment} from '@vereda/domain/records/appointment';
import {useUser} from '@core/hooks';
import {Button, Row} from '@shared/components';
import {useStartApplication} from '../hooks/useStartApplication';
import {useVisitSteps} from '../hooks/useVisitSteps';

/** What comes next for an open visit. */
export function MainStep({visit}: {visit: Appointment}) {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const {role} = useUser();
  const {checkIn, complete} = useVisitSteps(visit);
  const startApplication = useStartApplication(visit);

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
  return (
    <Row align="stretch">
      <Button
        variant="secondary"
        label={t('completed.short')}
        onPress={complete}
      />
      <Button
        fill
        icon="file-text-o"
        label={t('detail.startApplication')}
        onPress={startApplication}
      />
    </Row>
  );
}
