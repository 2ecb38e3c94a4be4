import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

test('the bell leads to a mention, which is answered with one, and to what happened', async () => {
  const { owner, ben } = await backend.createTeam({ ben: 'user' });
  const { id: caseId } = await owner.post('/cases', { title: 'Pump room leak' });
  await owner.post(`/cases/${caseId}/notes`, { body: '@Ben can you go?', mentionedMemberIds: [ben.id] });
  await renderApp(ben);
  await userEvent.press(await screen.findByRole('button', { name: 'Inbox, 1 unread' }));
  await userEvent.press(await screen.findByRole('button', { name: /Olivia mentioned you/ }));
  await waitFor(async () => expect(await ben.get('/inbox/unread')).toEqual({ count: 0 }));

  await userEvent.type(await screen.findByLabelText('New note'), 'Yes @ol');
  await userEvent.press(screen.getByRole('button', { name: '@Olivia' }));
  await userEvent.press(screen.getByRole('button', { name: 'Add note' }));
  await waitFor(async () => expect(await owner.get('/inbox')).toMatchObject([{ title: 'Ben mentioned you', quote: 'Yes @Olivia' }]));

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await userEvent.press(await screen.findByRole('tab', { name: 'What happened' }));
  await screen.findByText('Ben added a note');
});
