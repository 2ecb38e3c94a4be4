import { Linking } from 'react-native';

export const linkingBase = { prefixes: ['teamcase://'], path: undefined };

export const initialAddress = () => Linking.getInitialURL();

export function onAddressOpened(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

// A phone has no address bar, and a link opens in the running app, which still knows where the person was going.
export const showAddress = () => {};
export const shownAddress = () => null;
export const phoneAppLink = () => null;
