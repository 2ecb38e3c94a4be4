import localStorageBacked, { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('teamcase');
export const bulkStorage = createAsyncStorage('teamcase-bulk');
// A write to IndexedDB can be cut short by closing the tab. One to localStorage is done before the next keystroke.
export const draftStorage = localStorageBacked;
