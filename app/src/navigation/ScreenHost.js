import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { takeFocus } from '../platform/keyboard';

const inBrowser = Platform.OS === 'web';
// A covered screen would still take the keyboard's focus. Hiding it this way keeps its layout and scroll position.
const covered = inBrowser && { visibility: 'hidden' };

export default function ScreenHost({ takesFocus, children }) {
  const inFront = useIsFocused();
  const host = useRef(null);
  useEffect(() => (inFront && takesFocus ? takeFocus(host.current) : undefined), [inFront, takesFocus]);
  return (
    <View ref={host} tabIndex={inBrowser ? -1 : undefined} style={[{ flex: 1 }, !inFront && covered]}>
      {children}
    </View>
  );
}
