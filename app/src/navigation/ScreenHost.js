import { useDeferredValue, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import Screen from '../components/Screen';
import { takeFocus } from '../platform/keyboard';
import { ScreenInFront } from '../queries/screenInFront';
import { createStore } from '../services/common/createStore';

const inBrowser = Platform.OS === 'web';
// A covered screen would still take the keyboard's focus, and be restyled with the rest. Hidden this way, it keeps its scroll position.
const covered = inBrowser && { visibility: 'hidden', contentVisibility: 'hidden' };

/** With `frameFirst`, the tap that opens a screen is answered by its empty frame, and the content follows without blocking input. */
export default function ScreenHost({ takesFocus, frameFirst, children }) {
  const inFront = useIsFocused();
  const [inFrontStore] = useState(() => createStore(inFront));
  useLayoutEffect(() => inFrontStore.set(inFront), [inFrontStore, inFront]);
  const filled = useDeferredValue(true, !frameFirst);
  const host = useRef(null);
  useEffect(() => (inFront && takesFocus ? takeFocus(host.current) : undefined), [inFront, takesFocus]);
  return (
    <View ref={host} tabIndex={inBrowser ? -1 : undefined} style={[{ flex: 1 }, !inFront && covered]}>
      <ScreenInFront value={inFrontStore}>{filled ? children : <Screen />}</ScreenInFront>
    </View>
  );
}
