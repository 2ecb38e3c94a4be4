// What only a phone does to the app: links, time zones, Hermes, and the system's pickers and viewers.
import { readFileSync, utimesSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Linking } from 'react-native';
import { act, cleanupAsync, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import Share from 'react-native-share';
import sharp from 'sharp';
import { connection } from '../src/services/network/connection';
import { signOut } from '../src/services/session/session';
import { disk, listTemporaryFiles, purgeTemporaryFiles, writeTemporaryFile } from './support/device/disk';
import { link } from './support/device/network';
import { person } from './support/device/pickers';
import { runOnAndroid, setAppState } from './support/device/system';
import { renderApp } from './support/renderApp';
import { contentsOf, storedIn, textFile } from './support/uploading';

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

afterEach(() => jest.restoreAllMocks());

test('a link opens its case in the running app', async () => {
  const { owner } = await backend.createTeam();
  const leak = await owner.post('/cases', { title: 'Pump room leak', description: 'Under the second pump' });
  await renderApp(owner);
  await screen.findByText('Pump room leak');

  const [, onLink] = Linking.addEventListener.mock.calls.at(-1);
  await act(() => onLink({ url: `teamcase://cases/${leak.id}` }));
  expect(await screen.findByRole('heading', { name: 'Pump room leak' })).toBeOnTheScreen();
});

test("a case's PDF goes straight to the share sheet, under its name", async () => {
  const { owner } = await backend.createTeam();
  await owner.post('/cases', { title: 'Pump room leak' });
  await renderApp(owner);
  await press('button', /Pump room leak/);
  await press('button', 'More actions');
  await userEvent.press(await screen.findByText('Report and export'));
  await press('button', 'Share PDF');

  await waitFor(() => expect(Share.open).toHaveBeenCalled(), { timeout: 30_000 });
  const [{ url, type }] = Share.open.mock.lastCall;
  expect([url.split('/').at(-1), type]).toEqual(['C-0001-internal.pdf', 'application/pdf']);
  expect(readFileSync(fileURLToPath(url), 'latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
  Share.open.mockClear();
});

test('a due date stays the same day when the phone crosses the date line', async () => {
  setDeviceTimeZone('Pacific/Auckland');
  const { owner } = await backend.createTeam();
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const task = await owner.post(`/cases/${id}/tasks`, { title: 'Replace the seal', dueDate: '2031-07-20' });
  await renderApp(owner);
  await press('button', /Pump room leak/);
  await press('tab', 'Tasks');
  await press('button', /Replace the seal/);

  setDeviceTimeZone('Pacific/Honolulu');
  await press('button', 'Due date: Sun 20 Jul 2031');
  await userEvent.press(within(await screen.findByLabelText('When is it due?')).getByRole('button', { name: 'Due date: Sun 20 Jul 2031' }));
  const picker = screen.UNSAFE_getByProps({ mode: 'date' });
  expect(picker.props.value.toDateString()).toBe('Sun Jul 20 2031');
  fireEvent(picker, 'valueChange', {}, new Date(2031, 6, 21, 23, 30));
  await press('button', 'Set the date');
  await waitFor(async () => expect(await owner.get(`/tasks/${task.id}`)).toMatchObject({ dueDate: '2031-07-21' }));
});

test('an organisation in a time zone that Hermes does not know can be renamed, and its cases filtered by day offline', async () => {
  const { owner } = await backend.createTeam({}, { timeZone: 'America/Buenos_Aires' });
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'America/Buenos_Aires') throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });
  await owner.post('/cases', { title: 'Pump room leak' });
  await renderApp(owner);
  await screen.findByText('Pump room leak');
  await press('tab', 'Settings');
  await press('button', /Buenos Aires/);
  await userEvent.paste(await screen.findByLabelText('Organisation name'), 'South Crew');
  await press('button', 'Save');
  expect(await screen.findByRole('button', { name: /South Crew/ })).toBeOnTheScreen();

  await press('tab', 'Cases');
  backend.cut();
  await act(connection.check);
  await press('button', 'Filters');
  await screen.findByRole('button', { name: 'Show 1 case' });
  await press('button', /^From/);
  fireEvent(screen.UNSAFE_getByProps({ mode: 'date' }), 'valueChange', {}, new Date(2031, 6, 21));
  await screen.findByRole('button', { name: 'Show 0 cases' });
});

describe('photos and files', () => {
  let owner;
  let caseRecord;

  const photo = () =>
    sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } })
      .withExif({ IFD2: { DateTimeOriginal: '2026:07:20 09:30:00', OffsetTimeOriginal: '+02:00' } })
      .jpeg()
      .toBuffer();

  async function addFrom(source, files) {
    person.files = files;
    await press('button', 'Add photos or files');
    await press('button', source);
  }

  async function arrivals(count) {
    await waitFor(async () => expect(await owner.get(`/cases/${caseRecord.id}/media`)).toHaveLength(count));
    return (await storedIn(caseRecord, owner)).items;
  }

  async function openMediaTab() {
    purgeTemporaryFiles();
    ({ owner } = await backend.createTeam());
    caseRecord = await owner.post('/cases', { title: 'Pump room leak' });
    await renderApp(owner);
    await press('button', /Pump room leak/);
    await press('tab', 'Media');
    fireEvent(await screen.findByTestId('media-grid'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  }

  test("an iPhone's library needs no access, explains a photo that iCloud withholds, and leaves no copy", async () => {
    await openMediaTab();
    await addFrom('Choose from photo library', [{ bytes: null }, { bytes: await photo() }]);
    await screen.findByText(/If it is stored online, download it first/);
    expect(await arrivals(1)).toMatchObject([{ capturedAt: '2026-07-20T07:30:00.000Z' }]);
    await waitFor(() => expect(listTemporaryFiles()).toEqual([]));
  });

  test('a photo reaches its case though Android closed the app behind the camera, and older leftovers go', async () => {
    runOnAndroid();
    await openMediaTab();
    const bytes = await photo();
    const [leftover, foreign] = ['rn_image_picker_lib_temp_old.jpg', 'http-cache/journal'].map((name) => writeTemporaryFile(name, bytes));
    [leftover, dirname(foreign)].forEach((file) => utimesSync(file, 1, 1));
    person.staysInCamera = true;
    await addFrom('Take a photo', [{ bytes }]);
    await waitFor(() => expect(listTemporaryFiles()).toHaveLength(3));

    await cleanupAsync();
    await renderApp();
    expect((await arrivals(1))[0].bytes).toEqual(bytes);
    await waitFor(() => expect(listTemporaryFiles()).toEqual([foreign]));
  });

  test("signing out removes the copies that Android's picker keeps to itself", async () => {
    runOnAndroid();
    await openMediaTab();
    await addFrom('Choose from photo library', [{ name: 'valve.jpg', bytes: await photo() }]);
    await arrivals(1);
    expect(listTemporaryFiles()).not.toEqual([]);
    await act(signOut);
    await waitFor(() => expect(listTemporaryFiles()).toEqual([]));
  });

  test('an upload that is cut while the app is suspended finishes on return', async () => {
    await openMediaTab();
    const file = textFile('readings.txt', 200_000);
    let wake;
    link.beforePiece = async ({ sent }) => {
      if (sent === 0) return;
      link.beforePiece = null;
      await new Promise((resolve) => (wake = resolve));
      throw new Error('The network connection was lost.');
    };
    await addFrom('Choose a file', [file]);
    await waitFor(() => expect(wake).toBeDefined());
    await setAppState('background');
    await setAppState('active');
    wake();
    expect(contentsOf(await arrivals(1))).toEqual(contentsOf([file]));
  });

  test('a file that no Android app can show goes to the share sheet, and is gone after sign-out', async () => {
    runOnAndroid();
    await openMediaTab();
    const file = textFile('readings 100%.txt');
    await addFrom('Choose a file', [file]);
    fireEvent.press(await screen.findByLabelText(file.name));
    await screen.findByText('1 of 1');
    disk.actionViewIntent.mockRejectedValueOnce(new Error('No app installed for text/plain'));
    await userEvent.press(screen.getAllByRole('button', { name: 'Open' }).at(-1));

    await waitFor(() => expect(Share.open).toHaveBeenCalled());
    await expect(Share.open.mock.results[0].value).resolves.toMatchObject({ success: true });
    expect(readFileSync(fileURLToPath(Share.open.mock.lastCall[0].url))).toEqual(file.bytes);
    await act(signOut);
    expect(listTemporaryFiles()).toEqual([]);
  });
});
