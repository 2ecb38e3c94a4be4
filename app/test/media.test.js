import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { Linking } from 'react-native';
import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { fileStore } from '../src/platform/files';
import { connection } from '../src/services/network/connection';
import { THUMBNAIL_LIMITS, thumbnailsOf } from '../src/services/media/thumbnails';
import { signIn, signOut } from '../src/services/session/session';
import { countUnsentWork } from '../src/services/outbox/unsentWork';
import { disk, purgeTemporaryFiles, writeTemporaryFile } from './support/device/disk';
import { link } from './support/device/network';
import { person } from './support/device/pickers';
import { runOnAndroid } from './support/device/system';
import { renderApp } from './support/renderApp';
import { contentsOf, storedIn, textFile } from './support/uploading';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

const photo = (width, height, exif = {}) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withExif({ IFD2: exif })
    .jpeg()
    .toBuffer();

async function openMediaTab() {
  await press(/Pump room leak/);
  await press('Media', 'tab');
  // The test renderer lays nothing out.
  fireEvent(await screen.findByTestId('media-grid'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
}

async function start(roles) {
  const team = await backend.createTeam(roles);
  const caseRecord = await team.owner.post('/cases', { title: 'Pump room leak' });
  await renderApp(team.owner);
  await openMediaTab();
  return { ...team, caseRecord };
}

async function addFrom(source, files) {
  person.files = files;
  await press('Add photos or files');
  await press(source);
}

async function goOffline() {
  backend.cut();
  await act(connection.check);
}

async function arrivals(caseRecord, reader, count) {
  await waitFor(async () => expect(await reader.get(`/cases/${caseRecord.id}/media`)).toHaveLength(count));
  return storedIn(caseRecord, reader);
}

test('a camera photo is compressed to 2,560 px, and keeps the time at which it was taken', async () => {
  const { owner, caseRecord } = await start();
  await addFrom('Take a photo', [{ bytes: await photo(3000, 4000, { DateTimeOriginal: '2026:07:20 09:30:00', OffsetTimeOriginal: '+02:00' }) }]);

  const { items } = await arrivals(caseRecord, owner, 1);
  expect(items).toMatchObject([{ capturedAt: '2026-07-20T07:30:00.000Z', fileName: expect.stringMatching(/^Photo 2026-07-\d\d .*\.jpg$/) }]);
  expect(await sharp(items[0].bytes).metadata()).toMatchObject({ width: 1920, height: 2560 });
  expect(await screen.findByLabelText(items[0].fileName)).toBeOnTheScreen();
});

test('a small library photo is sent untouched, with the date that Android gives', async () => {
  runOnAndroid();
  const { owner, caseRecord } = await start();
  const bytes = await photo(800, 600);
  await addFrom('Choose from photo library', [{ bytes, timestamp: '2026-03-02T08:15:00.000+0100' }]);

  const { items } = await arrivals(caseRecord, owner, 1);
  expect(items[0].capturedAt).toBe('2026-03-02T07:15:00.000Z');
  expect(items[0].bytes.equals(bytes)).toBe(true);
});

test('denied access is explained, with a way to the settings, and files still work', async () => {
  const { owner, caseRecord } = await start();
  person.allowsCamera = false;

  await addFrom('Take a photo', []);
  expect(await screen.findByText(/needs the camera to take photos/)).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  await addFrom('Choose a file', [textFile('readings.txt')]);
  await arrivals(caseRecord, owner, 1);
});

test('ten queued photos arrive after temporary files are purged and the app restarts', async () => {
  const { owner, caseRecord } = await start();
  await goOffline();
  const files = await Promise.all(Array.from({ length: 10 }, async (_, index) => ({ name: `${index}.jpg`, bytes: await photo(600 + index, 400) })));
  await addFrom('Choose a file', files);
  await waitFor(async () => expect(await countUnsentWork()).toMatchObject({ uploads: 10 }));

  await cleanupAsync();
  purgeTemporaryFiles();
  backend.restore();
  await renderApp();
  expect(contentsOf((await arrivals(caseRecord, owner, 10)).items)).toEqual(contentsOf(files));
  await waitFor(async () => expect(await fileStore.list(`uploads/${owner.id}`)).toEqual([]));
});

test('the next person to sign in sees and sends none of the files of one whose session ended, and they resume for their owner', async () => {
  const { owner, ben, caseRecord } = await start({ ben: 'user' });
  const signInAs = ({ email }) => act(async () => signIn({ email, code: (await backend.requestCode(email)).code }));
  await goOffline();
  await addFrom('Choose a file', [textFile('readings.txt')]);
  await screen.findByRole('button', { name: 'readings.txt, Queued' });
  await owner.post('/auth/sign-out-elsewhere');
  backend.restore();
  await screen.findByText(/Your session has ended/);

  await signInAs(ben);
  await openMediaTab();
  await screen.findByText('No photos or files yet');
  expect(screen.queryByRole('button', { name: /^Uploads/ })).toBeNull();
  expect(link.requests).toEqual([]);

  await act(signOut);
  await signInAs(owner);
  expect((await arrivals(caseRecord, owner, 1)).items).toMatchObject([{ fileName: 'readings.txt', uploadedBy: owner.id }]);
});

test('a file opens in the system viewer under its own name, with its own bytes', async () => {
  const file = textFile('Протокол "B2" 100%.txt');
  await start();
  await addFrom('Choose a file', [file]);
  fireEvent.press(await screen.findByLabelText(file.name));
  await screen.findByText('1 of 1');
  await press('Open');

  await waitFor(() => expect(disk.presentPreview).toHaveBeenCalled());
  const path = disk.presentPreview.mock.lastCall[0].replace('file://', '');
  expect(contentsOf([{ name: basename(path), bytes: readFileSync(path) }])).toEqual(contentsOf([file]));
});

test('thumbnails on the device are bounded, and are wiped at sign-out', async () => {
  const { owner } = await start();
  const saved = async () => (await fileStore.list(`thumbnails/${owner.id}`)).length;
  jest.replaceProperty(THUMBNAIL_LIMITS, 'onDevice', 30);
  for (let count = 0; count <= THUMBNAIL_LIMITS.savesBetweenTrims; count += 1) {
    await thumbnailsOf(owner.id).keep(`id-${count}`, writeTemporaryFile('thumbnail.jpg', 'pixels'));
  }
  await waitFor(async () => expect(await saved()).toBe(30));

  await act(signOut);
  expect(await saved()).toBe(0);
});
