import {
  CommonActions,
  findFocusedRoute,
  getStateFromPath,
  LinkingContext,
  useNavigation,
} from '@react-navigation/native';
import { useContext } from 'react';

export type OfficePath = `/office/${string}`;

/**
 * Returns a function that pushes the screen at a URL path. `useLinkTo` would reset the stack, after
 * which the browser's Back leaves the office.
 */
export function useOpenPath(): (path: OfficePath) => void {
  const navigation = useNavigation();
  const { options } = useContext(LinkingContext);
  return (path) => {
    const state = getStateFromPath(path, options?.config);
    const route = state && findFocusedRoute(state);
    if (route) navigation.dispatch(CommonActions.navigate(route.name, route.params));
  };
}
