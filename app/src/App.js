import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ThemeProvider from './components/ThemeProvider';
import Root from './navigation/Root';
import CrashBoundary from './scenes/Crash/CrashBoundary';
import { startApp } from './startApp';

export default function App() {
  useEffect(() => {
    const starting = startApp();
    return () => void starting.then((stop) => stop());
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <CrashBoundary>
            <Root />
          </CrashBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
