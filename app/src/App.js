import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ThemeProvider from './components/ThemeProvider';
import Root from './navigation/Root';
import CrashBoundary from './scenes/Crash/CrashBoundary';
import { startApp } from './startApp';

export default function App() {
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    const starting = startApp();
    return () => void starting.then((stop) => stop());
  }, [attempt]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <CrashBoundary>
            <Root onRestart={() => setAttempt(attempt + 1)} />
          </CrashBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
