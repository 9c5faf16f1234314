import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that is false while another screen covers this one. A function, so that
 * navigation renders nothing. All of Home's tabs count as visible, because a swipe reveals them.
 */
export function useScreenVisibilityCheck(): () => boolean {
  const navigation = useNavigation();
  return () => (navigation.getParent() ?? navigation).isFocused();
}
