import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls back whenever the server may have come into or gone out of reach. */
export function onNetworkChange(listener) {
  // Left on, NetInfo polls a Google address. Only our own server matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(() => listener());
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
