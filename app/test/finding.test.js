import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const fill = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

test('the list is filtered, and a new case takes an earlier site and shows what happened there', async () => {
  const { owner, ben } = await backend.createTeam({ ben: 'user' });
  const site = { locationText: 'Café Nord', externalRef: 'K-17' };
  const earlier = await owner.post('/cases', { title: 'Boiler service', urgent: true, ownerMemberId: ben.id, ...site });
  const note = await owner.post(`/cases/${earlier.id}/notes`, { body: 'Key at the gate' });
  await owner.patch(`/notes/${note.id}`, { version: note.version, pinned: true });
  await owner.post('/cases', { title: 'Roof', urgent: true });
  await renderApp(owner);

  await press('button', 'Filters');
  await press('checkbox', 'Urgent');
  await screen.findByRole('button', { name: 'Show 2 cases' });
  await press('button', 'Owner: Anyone');
  await press('radio', /Ben/);
  await press('button', 'Show 1 case');
  await waitFor(() => expect(screen.queryByText('Roof')).toBeNull());
  await press('button', 'Remove filter: Owner: Ben');
  await screen.findByText('Roof');

  await press('button', 'New case');
  await fill('Title', 'No heat');
  await fill('Location', 'cafe');
  await press('button', 'Use Café Nord K-17');
  await press('button', 'Save');
  expect(await screen.findByRole('button', { name: 'Key at the gate' })).toHaveTextContent(/C-0001.*Boiler service/);
  expect((await owner.get('/cases'))[0]).toMatchObject({ title: 'No heat', ...site });
});
