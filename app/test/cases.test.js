import { Linking } from 'react-native';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { addDays, toPlainDate } from '@teamcase/domain/dates';
import { person } from './support/device/pickers';
import { renderApp } from './support/renderApp';

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const fill = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

test('a case is created, given a task by its title, and found again', async () => {
  const { owner } = await backend.createTeam();
  await renderApp(owner);
  await screen.findByText('No cases yet — create your first case.');
  await press('button', 'New case');
  await press('button', 'Save');
  await screen.findByText('Title is required.');
  await fill('Title', 'Pump room leak');
  await press('button', 'Save');
  await screen.findByText('Olivia created the case');

  await press('tab', 'Tasks');
  await fill('Add a task', 'Cambiar la válvula');
  await press('button', 'Add task');
  await press('checkbox', 'Done: Cambiar la válvula');
  await screen.findByText('1 of 1 done');
  await waitFor(async () => expect(await owner.get('/cases')).toMatchObject([{ refCode: 'C-0001', taskCount: 1, openTaskCount: 0 }]));

  await press('button', 'Status: Open');
  await press('radio', 'On hold');
  await screen.findByRole('button', { name: 'Status: On hold' });

  await press('button', 'Back');
  await fill('Search cases', 'valvula');
  expect(await screen.findByRole('button', { name: 'Found in tasks' })).toHaveTextContent(/Pump room leak.*All tasks done/);
});

test("a task is given a day with the phone's date picker, and a conflict keeps both people's changes", async () => {
  const { owner, ben } = await backend.createTeam({ ben: 'user' });
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  const task = await owner.post(`/cases/${id}/tasks`, { title: 'Replace the seal', assigneeMemberId: ben.id, dueDate: addDays(toPlainDate(), -1) });
  await renderApp(ben);
  await press('tab', 'My Tasks');
  await screen.findByRole('heading', { name: 'Overdue' });
  await press('button', /Replace the seal/);
  await screen.findByText('0 of 1 done');
  await press('button', /Replace the seal/);
  await press('button', 'Edit');
  await screen.findByLabelText('Title');

  await press('button', /^Due date/);
  fireEvent(screen.UNSAFE_getByProps({ mode: 'date' }), 'valueChange', {}, new Date(2031, 6, 20, 23, 30));
  await owner.patch(`/tasks/${task.id}`, { title: 'Replace both seals', version: task.version });
  await press('button', 'Save');
  await screen.findByRole('radio', { name: 'Newer: Replace both seals', checked: true });
  await screen.findByRole('radio', { name: 'Mine: 20 Jul 2031', checked: true });
  await press('button', 'Reapply my changes');

  await screen.findByText('0 of 1 done');
  expect(await owner.get(`/tasks/${task.id}`)).toMatchObject({ title: 'Replace both seals', dueDate: '2031-07-20' });
});

test('a technician goes from My Tasks to the task, and reads, calls, photographs and finishes it there', async () => {
  const { owner, ben } = await backend.createTeam({ ben: 'user' });
  const { id } = await owner.post('/cases', { title: 'Pump room leak', locationText: 'Mill Lane', status: 'on_hold' });
  const task = await owner.post(`/cases/${id}/tasks`, { title: 'Replace the seal', notes: 'Ring +44 20 7946 0958', assigneeMemberId: ben.id });
  const note = await owner.post(`/cases/${id}/notes`, { body: 'Do not restart pump 2' });
  await owner.patch(`/notes/${note.id}`, { pinned: true, version: note.version });
  await renderApp(ben);
  await press('tab', 'My Tasks');
  expect(await screen.findByRole('button', { name: /Replace the seal/ })).toHaveTextContent(/Mill Lane.*Case on hold/);
  await press('button', /Replace the seal/);
  await screen.findByText('0 of 1 done');
  await press('button', /Replace the seal/);

  Linking.openURL.mockResolvedValueOnce();
  await press('link', '+44 20 7946 0958');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460958');
  await screen.findByText('Do not restart pump 2');
  await press('button', 'Start');
  await screen.findByRole('button', { name: 'Started', disabled: true });
  person.files = [
    {
      bytes: await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
        .jpeg()
        .toBuffer(),
    },
  ];
  await press('button', 'Camera');
  await waitFor(async () => expect(await owner.get(`/cases/${id}/media`)).toMatchObject([{ taskId: task.id }]));
  await press('button', 'Due date: None');
  await press('button', 'Tomorrow');
  await press('button', 'Done');
  await screen.findByRole('button', { name: 'Reopen' });
  await waitFor(async () => expect(await owner.get(`/tasks/${task.id}`)).toMatchObject({ status: 'done', dueDate: addDays(toPlainDate(), 1) }));

  await owner.delete(`/tasks/${task.id}`);
  await screen.findByText('This task has been deleted');
});

test('unassigned tasks are completed together from the Team view', async () => {
  const { owner } = await backend.createTeam();
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  for (const title of ['Drain', 'Repair']) await owner.post(`/cases/${id}/tasks`, { title });
  await renderApp(owner);
  await press('tab', 'My Tasks');
  await screen.findByText('Nothing to do');
  await userEvent.press(screen.getAllByRole('tab', { name: 'Team' })[0]);
  await press('button', /Unassigned/);
  await press('button', 'Select all');
  await press('button', 'Complete');
  await press('button', 'Mark as done');

  await screen.findByText('No open tasks here');
  expect(await owner.get('/tasks')).toEqual([]);
});
