// Opens the screens and sheets that no other file here does. The browser tests cover their behaviour in depth.
import { Dimensions, Linking } from 'react-native';
import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import sharp from 'sharp';
import { toPlainDate } from '@teamcase/domain/dates';
import { answer, BOILER_ITEMS, caseWithChecklist } from '../../api/test/support/checklists';
import { sign } from '../../api/test/support/signatures';
import { prepared, upload } from '../../api/test/support/uploads';
import { connection } from '../src/services/network/connection';
import { disk, listTemporaryFiles } from './support/device/disk';
import { person } from './support/device/pickers';
import { renderApp } from './support/renderApp';
import './support/uploading';

const TWO_PAGES = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Count 2 /Kids [3 0 R 4 0 R] /MediaBox [0 0 120 80] >> endobj
3 0 obj << /Type /Page /Parent 2 0 R >> endobj
4 0 obj << /Type /Page /Parent 2 0 R >> endobj
trailer << /Root 1 0 R >>
%%EOF`;

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const fill = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);
const layOut = (view) => fireEvent(view, 'layout', { nativeEvent: { layout: { width: 400, height: 300 } } });
const onServer = (reader, path, expected) => waitFor(async () => expect(await reader.get(path)).toMatchObject(expected));
const picture = () =>
  sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

/** Starts the app on one case, after `prepare(owner, caseId)`. */
async function start(prepare) {
  const { owner } = await backend.createTeam();
  const { id } = await owner.post('/cases', { title: 'Pump room leak', dueDate: toPlainDate() });
  const made = await prepare?.(owner, id);
  await renderApp(owner);
  await screen.findAllByText('Pump room leak');
  return { owner, id, made };
}

const follow = (path) => act(() => Linking.addEventListener.mock.lastCall[1]({ url: `teamcase://${path}` }));

async function goOffline() {
  backend.cut();
  await act(connection.check);
}

async function choose(command) {
  await press('More actions');
  await press(command);
}

test('a case is kept on the device, a note waits in Unsent, and a task comes back from the trash', async () => {
  const { owner, id, made } = await start(async (owner, id) => {
    await prepared(owner, await upload(owner, id, 'pump.jpg', await picture()));
    const task = await owner.post(`/cases/${id}/tasks`, { title: 'Order a seal' });
    await owner.delete(`/tasks/${task.id}`);
    return task;
  });
  await press(/Pump room leak/);
  await choose('Keep on this device');
  await screen.findByText(/^That downloads 1 file/);
  await press('Keep on this device');
  await follow('settings/device');
  await screen.findByText(/^C-0001 · Ready, \d/);

  await follow('settings/trash');
  await press(/Order a seal/);
  await press('Restore');
  await onServer(owner, `/tasks/${made.id}`, { title: 'Order a seal' });

  await follow(`cases/${id}`);
  await screen.findByLabelText('New note');
  await goOffline();
  await fill('New note', 'The valve is shut');
  await press('Add note');
  await press('Unsent: 1');
  expect(await screen.findByLabelText('C-0001 · Pump room leak')).toHaveTextContent(/The valve is shut/);
});

test('a picked spreadsheet is previewed and imported, and leaves no copy', async () => {
  const { owner } = await start();
  await follow('settings/import');
  person.files = [{ name: 'Aufträge.csv', bytes: Buffer.from('Title,Status,Owner\nNo heat,In progress,Olivia\nRoof,Open,Zed\n') }];
  await press('Choose a file');
  await screen.findByText('Aufträge.csv · 2 rows');
  await press('Preview');
  await press('Import 2 cases');
  await screen.findByRole('button', { name: 'Go to the cases' });
  expect((await owner.get('/cases')).map(({ title }) => title)).toContain('No heat');
  expect(listTemporaryFiles()).toEqual([]);
});

test('a case is duplicated and repeated, and a day is planned', async () => {
  const { owner, id } = await start();
  await press(/Pump room leak/);
  await choose('Duplicate');
  await press('Duplicate case');
  await screen.findByText('C-0002 is a copy of C-0001');
  await choose('Repeat');
  await press('Today');
  await press('Start repeating');
  await press('Pause');
  await onServer(owner, '/schedules', [{ state: 'paused' }]);
  await follow('schedules');
  await screen.findByRole('button', { name: 'Every month · Olivia' });

  await follow('tasks');
  await userEvent.press(within(await screen.findByLabelText('Whose tasks')).getByRole('tab', { name: 'Team' }));
  await press(/, [1-9] tasks?$/, 'checkbox');
  fireEvent.press((await screen.findAllByRole('button', { name: /^Pump room leak/ }))[0]);
  await screen.findByRole('button', { name: 'Move' });
  await press('Close');
  await press(/^Add a task for Olivia/);
  fireEvent.press(await within(await screen.findByLabelText(/^Add for Olivia/)).findByText('C-0001'));
  await fill('Title', 'Order a seal');
  await press('Add task');
  await onServer(owner, `/cases/${id}/tasks`, [{}, { title: 'Order a seal', dueDate: toPlainDate() }]);
});

test('tasks are handed on one by one and together, and a photo is captioned before it is sent', async () => {
  const { owner, id, made } = await start((owner, id) => owner.post(`/cases/${id}/tasks`, { title: 'Order a seal', assigneeMemberId: owner.id }));
  await follow(`cases/${id}/tasks/${made.id}`);
  await press('Assignee: Olivia');
  await press(/Nobody|Unassigned/, 'radio');
  await onServer(owner, `/tasks/${made.id}`, { assigneeMemberId: null });

  await follow('tasks/team/none');
  await press('Select all');
  await press('Reassign or move');
  await press('Assignee: No change');
  await press(/Olivia/, 'radio');
  await press('Change 1 task');
  await onServer(owner, `/tasks/${made.id}`, { assigneeMemberId: owner.id });

  await follow(`cases/${id}`);
  await press('Media', 'tab');
  layOut(await screen.findByTestId('media-grid'));
  await goOffline();
  person.files = [{ bytes: await picture() }];
  await press('Add photos or files');
  await press('Take a photo');
  fireEvent.press(await screen.findByLabelText(/^Photo .*\.jpg, /));
  await press('Caption');
  await userEvent.paste(within(await screen.findByLabelText('Add a caption')).getByLabelText('Caption'), 'The old seal');
  await press('Save');
  backend.restore();
  await act(connection.check);
  await onServer(owner, `/cases/${id}/media`, [{ caption: 'The old seal' }]);
});

test('a photo is marked up by finger, and the pages of a PDF turn', async () => {
  const { owner, id, made } = await start(async (owner, id) => ({
    photo: await prepared(owner, await upload(owner, id, 'pump.jpg', await picture())),
    pdf: await prepared(owner, await upload(owner, id, 'manual.pdf', Buffer.from(TWO_PAGES))),
  }));
  await follow(`cases/${id}/media/${made.photo.id}`);
  await press('Mark up');
  layOut(await screen.findByTestId('room to draw'));
  function stroke(...points) {
    const pad = screen.getByLabelText('Photo to draw on');
    const events = points.map(([x, y]) => ({ nativeEvent: { identifier: 0, pageX: x, pageY: y, locationX: x, locationY: y } }));
    events.forEach((event, index) => fireEvent(pad, index === 0 ? 'responderGrant' : 'responderMove', event));
    fireEvent(pad, 'responderRelease', { preventDefault() {} });
  }
  stroke([40, 40], [200, 120]);
  await press('Text', 'radio');
  stroke([200, 200]);
  await userEvent.paste(await screen.findByDisplayValue(''), 'Leak');
  await press('Add');
  await press('Done');
  await onServer(owner, `/media/${made.photo.id}`, { markup: { shapes: [{ type: 'arrow' }, { type: 'text', text: 'Leak' }] } });

  await follow(`cases/${id}/media/${made.pdf.id}`);
  await screen.findByRole('heading', { name: 'manual.pdf' });
  layOut(screen.getByTestId('viewer-stage'));
  await press('Next page');
  const page = await screen.findByLabelText('manual.pdf, page 2');
  const { uri } = await waitFor(() => page.findByType('Image').props.source);
  expect((await fetch(uri)).headers.get('content-type')).toMatch(/^image\//);
});

test('a finding takes a remark, the client summary is changed and previewed, and a sign-off is reopened', async () => {
  const { owner, made } = await start((owner) => caseWithChecklist(owner, BOILER_ITEMS.slice(0, 1)));
  const { caseId, items } = made;
  await answer(owner, items[0], 'fail');
  await follow(`cases/${caseId}/checklist`);
  await fill(`Remark on ${items[0].label}`, 'Cracked');
  await waitFor(async () => expect(JSON.stringify(await owner.get(`/cases/${caseId}/checklist`))).toContain('Cracked'));

  await follow(`cases/${caseId}/handover`);
  await press(/client/i, 'tab');
  await press('Choose what the client gets');
  await press(/^Boiler check/, 'switch');
  await onServer(owner, `/cases/${caseId}/checklist`, { shared: true });
  await press('Done');
  await press('Preview');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalled());
  expect(await (await fetch(Linking.openURL.mock.lastCall[0])).text()).toContain('Cracked');

  await sign(owner, caseId);
  await follow(`cases/${caseId}`);
  await press(/^Reopen/);
  await fill('Reason', 'The wrong boiler');
  await press('Void the signatures');
  await onServer(owner, `/cases/${caseId}/signatures`, [{ state: 'voided' }]);
});

test('a logo is picked, and the organisation is downloaded and deleted, and then the account', async () => {
  const { owner } = await start();
  await follow('settings/organisation');
  person.files = [{ name: 'logo.jpg', bytes: await picture() }];
  await press('Choose a logo');
  expect((await fetch((await screen.findByLabelText('Your logo')).props.source.uri)).status).toBe(200);

  await press('Download everything');
  await waitFor(() => expect(disk.presentPreview.mock.lastCall[0]).toMatch(/\.zip$/));

  await press('Delete organisation');
  await fill('Type North Crew to confirm', 'North Crew');
  await press('Delete for good');
  await press('Delete account');
  await fill('Type your e-mail to confirm', owner.email);
  await press('Delete my account');
  await screen.findByRole('button', { name: /code/ });
  expect((await owner.request('GET', '/cases')).status).toBe(401);
});

test('a tablet shows the feed beside the list, or the cases as a table', async () => {
  const tablet = { width: 1180, height: 820, scale: 2, fontScale: 1 };
  Dimensions.set({ window: tablet, screen: tablet });
  await start((owner, id) => owner.post(`/cases/${id}/notes`, { body: 'The valve is shut' }));
  await screen.findByText(/added a note/);
  await press('Show as a table');
  await screen.findByRole('button', { name: /^Next due: sort by/ });
});
