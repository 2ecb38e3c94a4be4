import localStorageBacked, { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('teamcase');
// A write to IndexedDB can be cut short by closing the tab. One to localStorage is done before the next keystroke.
export const draftStorage = localStorageBacked;
