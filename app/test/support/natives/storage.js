jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service } = {}) => entries.get(service) ?? false,
    getAllGenericPasswordServices: async () => [...entries.keys()],
    resetGenericPassword: async ({ service } = {}) => entries.delete(service),
    async setGenericPassword(username, password, { service } = {}) {
      entries.set(service, { service, username, password });
      return { service };
    },
  };
});

// Node has crypto.getRandomValues already.
jest.mock('react-native-get-random-values', () => ({}));
