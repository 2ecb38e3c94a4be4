/* global ErrorUtils */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { waitFor } from '@testing-library/react-native';
import { reportError, startCrashReports } from '../src/services/crashReports/crashReports';
import { http } from '../src/services/network/http';
import { signIn } from '../src/services/session/session';

// The real SDK, which sends to a listener on loopback in place of Sentry.
let mockIsLoaded = false;
jest.mock('@sentry/react-native', () => {
  mockIsLoaded = true;
  return jest.requireActual('@sentry/react-native');
});

// With a cold cache, Jest takes a while to transform the SDK.
jest.setTimeout(150_000);

const received = [];
const sentry = createServer(async (request, response) => {
  received.push(await readText(request));
  response.end('{}');
});
const shutSentry = () => sentry.close().closeAllConnections();
let stop;

afterAll(() => {
  stop?.();
  shutSentry();
});

test('without a DSN the SDK is not even loaded', async () => {
  startCrashReports('');
  await reportError(new Error('Unheard'));
  expect(mockIsLoaded).toBe(false);
});

test('an unhandled error is reported with the failed requests before it, and without secrets', async () => {
  await once(sentry.listen(0, '127.0.0.1'), 'listening');
  ErrorUtils.setGlobalHandler(() => {});
  stop = startCrashReports(`http://key@127.0.0.1:${sentry.address().port}/1`);
  const { owner } = await backend.createTeam();
  await signIn({ email: owner.email, code: (await backend.requestCode(owner.email)).code });
  const { id } = await http.post('/cases', { title: 'Pump room leak' });
  const { url: shareLink } = await http.post(`/cases/${id}/share-links`, { lifetime: '1h', includeMedia: false });
  const { url: signedAddress } = await http.get(`/cases/${id}/report-url`);
  await expect(http.get('/cases', { q: 'asbestos', sort: 'nonsense' })).rejects.toThrow();
  await expect(http.patch(`/cases/${id}`, { version: 7, title: 'Mould' })).rejects.toThrow();

  const secrets = [shareLink, signedAddress, owner.email, owner.accessToken, owner.refreshToken, '/cases?q=asbestos', '"Pump room leak"'];
  await ErrorUtils.getGlobalHandler()(new TypeError(`Could not open ${secrets.join(' ')}`), true);
  await waitFor(() => expect(received).toHaveLength(1), { timeout: 15_000 });

  const event = JSON.parse(received[0].split('\n')[2]);
  const [{ type, value, stacktrace }] = event.exception.values;
  expect([type, value]).toEqual(['TypeError', 'Could not open [address] [address] [e-mail] [token] [token] /cases[query] [text]']);
  expect(stacktrace.frames.length).toBeGreaterThan(0);
  expect(event.breadcrumbs.map(({ data }) => data)).toEqual([
    { method: 'GET', route: '/cases', status: 400, code: 'invalid_input' },
    { method: 'PATCH', route: '/cases/:id', status: 409, code: 'version_conflict' },
  ]);
  expect(received[0]).not.toMatch(new RegExp(`asbestos|Mould|Pump|example\\.com|eyJ|${id}|${shareLink.slice(-20)}`));
  expect(event.sdk.settings.infer_ip).toBe('never');
});

test('the app carries on when Sentry is unreachable', async () => {
  shutSentry();
  await reportError(new Error('Nobody hears this'));
  await require('@sentry/react-native').flush();
  expect(await http.get('/cases')).toHaveLength(1);
  expect(received).toHaveLength(1);
});
