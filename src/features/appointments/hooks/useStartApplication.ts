import {useNavigation} from '@react-navigation/native';
import type {Appointment} from '@vereda/domain/records/appointment';

export function useStartApplication({applicantId, productId}: Appointment) {
  const navigation = useNavigation();
  return () => navigation.navigate('NewApplication', {applicantId, productId});
}
