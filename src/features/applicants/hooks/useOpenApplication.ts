import {StackActions, useNavigation} from '@react-navigation/native';
import type {Application} from '@vereda/domain/records/application';

/** Pushes, so that Back returns to the application that led to this one. */
export function useOpenApplication() {
  const navigation = useNavigation();
  return ({id, status}: Application) => {
    const screen = status === 'draft' ? 'ApplicationForm' : 'ApplicationDetail';
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push(screen, {id}));
    }
  };
}
