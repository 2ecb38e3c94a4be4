jest.mock('@notifee/react-native', () => require('../device/notifications'));
