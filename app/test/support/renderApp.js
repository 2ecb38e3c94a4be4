import { cleanupAsync, configure, renderAsync } from '@testing-library/react-native';
import App from '../../src/App';
import { storage } from '../../src/platform/storage';
import { signIn, signOut } from '../../src/services/session/session';

// The app talks to a real server, on a machine that may be busy.
configure({ asyncUtilTimeout: 15_000 });

// Replies and live updates arrive when they will, as on a phone, and React would warn that each is outside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanupAsync();
  await backend.reset();
  await signOut();
  await storage.removeMany(await storage.getAllKeys());
});

/** Starts the whole app as on a phone where `person` has signed in. Without a person it starts with whatever the phone holds. */
export async function renderApp(person) {
  if (person) await signIn({ email: person.email, code: (await backend.requestCode(person.email)).code });
  return renderAsync(<App />);
}
