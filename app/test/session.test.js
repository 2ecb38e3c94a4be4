import { Linking } from 'react-native';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { secureStore } from '../src/platform/secureStore';
import { storage } from '../src/platform/storage';
import { deviceStore } from '../src/services/device/deviceStore';
import { http } from '../src/services/network/http';
import { getServerUrl, saveServerUrl, serverAddressSchema } from '../src/services/network/serverAddress';
import { session, signOut } from '../src/services/session/session';
import { renderApp } from './support/renderApp';
import { storedRows } from './support/storedRows';

const MINUTE = 60_000;
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const savedTokens = async () => JSON.parse(await secureStore.get('tokens'));
const savedReads = (person) => deviceStore(person.id, 'reads').keys();

async function startWithCase() {
  const { owner } = await backend.createTeam();
  const leak = await owner.post('/cases', { title: 'Pump room leak' });
  const app = await renderApp(owner);
  await screen.findByText('Pump room leak');
  await waitFor(async () => expect(JSON.stringify(await deviceStore(owner.id, 'reads').entries())).toContain('Pump room leak'));
  return { owner, leak, app };
}

afterEach(() => jest.restoreAllMocks());

test('someone names their server, signs in with a code, and leaves nothing readable outside the keychain', async () => {
  const { owner } = await backend.createTeam();
  await owner.post('/cases', { title: 'Pump room leak' });
  await saveServerUrl(backend.url);
  await renderApp();

  await press(/^Server:/);
  await userEvent.paste(screen.getByLabelText('Server address'), `${backend.appUrl}/app/cases`);
  backend.cut();
  await press('Use this server');
  await screen.findByText(/No Team Case server answers/);
  backend.restore();
  await press('Use this server');
  await waitFor(() => expect(screen.queryByLabelText('Server address')).not.toBeOnTheScreen());
  expect(getServerUrl()).toBe(backend.appUrl);

  const earlier = new Set(backend.mails);
  await userEvent.paste(screen.getByLabelText('E-mail'), owner.email);
  await press('Send code');
  const field = await screen.findByLabelText('Code');
  const { subject } = await backend.waitForMail(owner.email, /sign-in code/, (mail) => !earlier.has(mail));
  await userEvent.paste(field, /\d{6}/.exec(subject)[0]);
  await press('Sign in');
  await screen.findByText('Pump room leak');

  await waitFor(async () => expect(await savedReads(owner)).not.toEqual([]));
  const stored = JSON.stringify(await storedRows());
  for (const secret of ['Pump room', owner.email, (await savedTokens()).refreshToken]) expect(stored).not.toContain(secret);
});

test.each([
  ['cases.example.com', 'https://cases.example.com'],
  [' HTTPS://Cases.Example.com/app/cases/1 ', 'https://cases.example.com'],
  ['http://127.0.0.1:3000/', 'http://127.0.0.1:3000'],
  ['cases example', undefined],
  ['ftp://example.com', undefined],
  ['https://', undefined],
])('the server address "%s" means %s', (address, url) => {
  expect(serverAddressSchema.safeParse({ address }).data?.address).toBe(url);
});

test('a link to a case waits while a magic link signs the person in', async () => {
  const { owner } = await backend.createTeam();
  const leak = await owner.post('/cases', { title: 'Pump room leak', description: 'Under the second pump' });
  Linking.getInitialURL.mockResolvedValueOnce(`teamcase://cases/${leak.id}`);
  await renderApp();
  await screen.findByLabelText('E-mail');

  const { token } = await backend.requestCode(owner.email);
  const [, onLink] = Linking.addEventListener.mock.calls.at(-1);
  await act(() => onLink({ url: `teamcase://sign-in?token=${token}` }));
  await press('Sign in on this device');

  expect(await screen.findByText('Under the second pump')).toBeOnTheScreen();
});

test('five requests that get 401 together share one refresh, and losing its reply signs nobody out', async () => {
  const { app } = await startWithCase();
  await app.unmountAsync();
  await backend.moveClock(20 * MINUTE);
  const realFetch = global.fetch;
  const statuses = [];
  let refreshes = 0;
  jest.spyOn(global, 'fetch').mockImplementation(async (url, options) => {
    const response = await realFetch(url, options);
    statuses.push(response.status);
    if (!url.endsWith('/auth/refresh') || (refreshes += 1) > 1) return response;
    await waitFor(() => expect(statuses.filter((status) => status === 401).length).toBeGreaterThanOrEqual(5));
    throw new TypeError('Network request failed');
  });
  const fiveRequests = () => Promise.allSettled(Array.from({ length: 5 }, () => http.get('/cases')));

  expect((await fiveRequests()).map(({ reason }) => reason.code)).toEqual(Array(5).fill('unreachable'));
  expect(refreshes).toBe(1);
  await backend.moveClock(60 * MINUTE);
  expect((await fiveRequests()).map(({ value }) => value.length)).toEqual(Array(5).fill(1));
  expect(refreshes).toBe(2);
  expect(session.get().status).toBe('signedIn');
});

test('a cold start without the server shows the saved list', async () => {
  const { app } = await startWithCase();
  await app.unmountAsync();
  backend.cut();

  await renderApp();

  await screen.findByText('Offline — showing saved data');
  expect(await screen.findByText('Pump room leak')).toBeOnTheScreen();
});

test('a locked keychain or a full device is explained, and costs nothing', async () => {
  const { app } = await startWithCase();
  await app.unmountAsync();
  jest.spyOn(secureStore, 'get').mockRejectedValueOnce(new Error('The keychain is locked.'));
  await renderApp();
  await screen.findByText('The keychain is locked.');
  await press('Try again');
  await press('New case');

  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('The disk is full.'));
  await userEvent.paste(await screen.findByLabelText('Title'), 'Cracked window');
  await screen.findByText(/No room for drafts/);
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Cracked window' })).toBeOnTheScreen();
});

test('signing out offline erases saved reads at once, keeps drafts, and ends the session on reconnection', async () => {
  const { owner } = await startWithCase();
  await press('New case');
  await userEvent.paste(await screen.findByLabelText('Title'), 'Half a thought');
  const { refreshToken } = await savedTokens();
  backend.cut();

  await act(signOut);

  await screen.findByLabelText('E-mail');
  expect(await savedReads(owner)).toEqual([]);
  expect(JSON.stringify(await deviceStore(owner.id, 'outbox').entries())).toContain('Half a thought');
  backend.restore();
  await waitFor(async () => expect(await savedTokens()).toBeNull());
  expect((await owner.request('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
});
