import {StackActions, useNavigation} from '@react-navigation/native';
import type {Application} from '@vereda/domain/records/application';

/** Goes back to an application that is already open, since two forms would overwrite each other. */
export function useOpenApplication(by: 'push' | 'replace' = 'push') {
  const navigation = useNavigation();
  return ({id}: Application) => {
    const depth = [...(navigation.getState()?.routes ?? [])]
      .reverse()
      .findIndex(({params}) => params && 'id' in params && params.id === id);
    // The second tap of a double tap finds its screen already covered.
    if (navigation.isFocused()) {
      navigation.dispatch(
        depth > 0
          ? StackActions.pop(depth)
          : StackActions[by]('Application', {id}),
      );
    }
  };
}
