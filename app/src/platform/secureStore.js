import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

const serviceOf = (name) => `teamcase.${name}`;

export const secureStore = {
  async get(name) {
    const entry = await getGenericPassword({ service: serviceOf(name) });
    return entry ? entry.password : null;
  },
  async set(name, secret) {
    const stored = await setGenericPassword(name, secret, { service: serviceOf(name), accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
    if (!stored) throw new Error('The keychain refused to store a secret.');
  },
  async remove(name) {
    await resetGenericPassword({ service: serviceOf(name) });
  },
};
