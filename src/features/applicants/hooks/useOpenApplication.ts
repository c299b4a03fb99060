import {useNavigation} from '@react-navigation/native';
import type {Application} from '@vereda/domain/records/application';

export function useOpenApplication() {
  const navigation = useNavigation();
  return ({id, status}: Application) =>
    navigation.navigate(
      status === 'draft' ? 'ApplicationForm' : 'ApplicationDetail',
      {id},
    );
}
