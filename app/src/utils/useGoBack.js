import { useNavigation } from '@react-navigation/native';

/** Back, or to another screen when this one was opened by a link and has nothing under it. */
export function useGoBack(fallbackName = 'Home', fallbackParams = undefined) {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace(fallbackName, fallbackParams));
}
