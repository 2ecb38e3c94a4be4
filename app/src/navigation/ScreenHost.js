import { Platform, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

/** In a browser a covered screen would still take the keyboard's focus. Hiding it this way keeps its layout and scroll position. */
export default function ScreenHost({ children }) {
  const covered = !useIsFocused() && Platform.OS === 'web';
  return <View style={[{ flex: 1 }, covered && { visibility: 'hidden' }]}>{children}</View>;
}
