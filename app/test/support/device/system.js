// What the phone's system does to the app.
import { AppState, Platform } from 'react-native';
import { act } from '@testing-library/react-native';

// The preset's `remove` does nothing, so an app that was closed would go on hearing.
const listeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
});

afterEach(() => {
  Platform.OS = 'ios';
  setDeviceTimeZone();
});

/** For the rest of the test, code that asks `Platform.OS` and the fakes act as on Android. React Native's own views stay those of iOS. */
export const runOnAndroid = () => void (Platform.OS = 'android');

/** 'background' or 'active'. */
export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  });
