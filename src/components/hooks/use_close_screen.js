import {useNavigation} from '@react-navigation/native';

/** Returns a function that closes this screen, and on a second tap no other. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}
