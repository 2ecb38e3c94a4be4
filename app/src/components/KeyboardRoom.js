import { createContext, useEffect, useMemo, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

/** The insets of the whole window, for what covers it. Those of a screen leave out what a banner has already cleared. */
export const WindowInsets = createContext({ top: 0, bottom: 0 });

/**
 * Shrinks the whole app to the space above the keyboard, which neither iOS nor an edge-to-edge Android does by itself.
 * It belongs at the root: React Native's sum is only right for a view that starts at the top of the window.
 */
export default function KeyboardRoom({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [typing, setTyping] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setTyping(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  // The keyboard covers the home bar.
  const innerInsets = useMemo(() => (typing ? { ...insets, bottom: 0 } : insets), [insets, typing]);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.surface }}>
      <SafeAreaInsetsContext.Provider value={innerInsets}>
        <WindowInsets value={innerInsets}>
          <View style={{ flex: 1 }}>{children}</View>
        </WindowInsets>
      </SafeAreaInsetsContext.Provider>
    </KeyboardAvoidingView>
  );
}
