import { screen, userEvent, within } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

test("the overview draws a month's work, and leads to the tasks behind a figure", async () => {
  const { owner } = await backend.createTeam();
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  await owner.post(`/cases/${id}/tasks`, { title: 'Close the valve', dueDate: '2099-01-01', status: 'done', assigneeMemberId: owner.id });
  await renderApp(owner);
  await userEvent.press(await screen.findByRole('tab', { name: 'My Tasks' }));
  await userEvent.press(within(await screen.findByLabelText('Whose tasks')).getByRole('tab', { name: 'Team' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Overview' }));
  await screen.findByRole('img', { name: /1 opened, 0 closed/ });
  await userEvent.press(await screen.findByRole('button', { name: 'Olivia, Tasks done on time: 1 of 1' }));
  expect(await screen.findByText(/^Olivia · done/)).toBeOnTheScreen();
});
