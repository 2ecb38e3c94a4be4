import Clipboard from '@react-native-clipboard/clipboard';
import { screen, userEvent } from '@testing-library/react-native';
import Share from 'react-native-share';
import { renderApp } from './support/renderApp';

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

test('a new link is copied, can go to the share sheet, and ends with Revoke', async () => {
  const { owner } = await backend.createTeam();
  const { id } = await owner.post('/cases', { title: 'Pump room leak' });
  await renderApp(owner);
  await press('button', /Pump room leak/);
  await press('button', 'More actions');
  await press('button', 'Share');
  await screen.findByText('No links yet');

  await press('button', 'New link');
  await press('radio', '7 days');
  await press('button', 'Create and copy link');
  await screen.findByText('Link copied');
  const [url] = Clipboard.setString.mock.lastCall;
  expect(await (await fetch(url)).text()).toContain('Pump room leak');
  await screen.findByText('1 view');
  const [link] = await owner.get(`/cases/${id}/share-links`);
  expect([link.includeMedia, Date.parse(link.expiresAt) - Date.parse(link.createdAt)]).toEqual([false, 7 * 24 * 3600_000]);

  await press('button', 'Share');
  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url, title: 'C-0001 Pump room leak' }));

  await press('button', 'Revoke');
  await press('button', 'Revoke link');
  await screen.findByText('Revoked');
  expect(screen.queryByText(url)).toBeNull();
  expect((await fetch(url)).status).toBe(404);
});
