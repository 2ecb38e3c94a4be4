// A browser has no keychain, so secrets last only as long as the page. The refresh cookie brings the session back.
const secrets = new Map();

export const secureStore = {
  get: async (name) => secrets.get(name) ?? null,
  set: async (name, secret) => void secrets.set(name, secret),
  remove: async (name) => void secrets.delete(name),
};
