import { Profiler } from 'react';
import { cleanupAsync, configure, renderAsync } from '@testing-library/react-native';
import App from '../../src/App';
import { signIn, signOut } from '../../src/services/session/session';
import { removeStoredRows } from './storedRows';

// The app talks to a real server, on a machine that may be busy.
configure({ asyncUtilTimeout: 15_000 });

// Replies and live updates arrive when they will, as on a phone, and React would warn that each is outside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

const strayTexts = new Set();

// A phone refuses text outside Text. The test renderer and the browser both show it.
function findStrayTexts(node, parent) {
  if (typeof node === 'string') strayTexts.add(`${JSON.stringify(node)} in ${parent}`);
  else if (node && !['Text', 'TextInput'].includes(node.type)) node.children?.forEach((child) => findStrayTexts(child, node.type));
}

afterEach(async () => {
  await cleanupAsync();
  await backend.reset();
  await signOut();
  await removeStoredRows();
  const textsOutsideText = [...strayTexts];
  strayTexts.clear();
  expect({ textsOutsideText }).toEqual({ textsOutsideText: [] });
});

/** Starts the whole app as on a phone where `person` has signed in. Without a person it starts with whatever the phone holds. */
export async function renderApp(person) {
  if (person) await signIn({ email: person.email, code: (await backend.requestCode(person.email)).code });
  let app = null;
  const checkTexts = () => [app?.toJSON()].flat().forEach((root) => findStrayTexts(root, 'the root'));
  app = await renderAsync(
    <Profiler id="app" onRender={checkTexts}>
      <App />
    </Profiler>
  );
  checkTexts();
  return app;
}
