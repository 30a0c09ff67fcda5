import { StackActions, useNavigation } from '@react-navigation/native';
import type { RoutePattern } from '../features/links';

/**
 * Gives a function that leaves this screen for its list: back to it, or to it in this one's place
 * when a link skipped it. A second call does nothing.
 */
export function useReturnTo(list: RoutePattern): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo(list));
  };
}
