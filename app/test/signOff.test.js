import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { answer, BOILER_ITEMS, caseWithChecklist } from '../../api/test/support/checklists';
import { renderApp } from './support/renderApp';

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

// The pad lies at 20, 200 on the screen. As on Android, only the first touch says where it is within the pad.
function draw(pad, [[x, y], ...rest]) {
  const touch = (identifier, atX, atY) => ({ identifier, pageX: atX + 20, pageY: atY + 200, locationX: 0, locationY: 0 });
  fireEvent(pad, 'responderGrant', { nativeEvent: { ...touch(0, x, y), locationX: x, locationY: y } });
  for (const point of rest) {
    fireEvent(pad, 'responderMove', { nativeEvent: touch(0, ...point) });
    fireEvent(pad, 'responderMove', { nativeEvent: touch(1, 240, 140) });
  }
  fireEvent(pad, 'responderRelease', { preventDefault() {} });
}

test('a signature is drawn by one finger, in the units of its drawing, and locks the answers', async () => {
  const { owner } = await backend.createTeam();
  const { caseId, items } = await caseWithChecklist(owner, BOILER_ITEMS.slice(0, 1));
  await answer(owner, items[0], 'pass');
  await renderApp(owner);
  await press('button', /Yearly service/);
  await press('button', 'Sign off');
  await press('button', 'Continue to sign');

  fireEvent(await screen.findByTestId('room to draw'), 'layout', { nativeEvent: { layout: { width: 250, height: 150 } } });
  const pad = screen.getByLabelText('Sign here');
  draw(pad, [
    [25, 100],
    [100, 25],
    [300, 100],
  ]);
  draw(pad, [
    [10, 10],
    [20, 20],
  ]);
  await press('button', 'Undo');
  expect(pad.findAllByType(Path).map(({ props }) => props.d)).toEqual(Array(2).fill('M100 400Q400 100 700 250L1000 400'));
  await press('button', 'Sign');

  const drawing = { width: 1000, height: 600, shapes: [{ type: 'line', points: [100, 400, 400, 100, 1000, 400] }] };
  await waitFor(async () => expect(await owner.get(`/cases/${caseId}/signatures`)).toMatchObject([{ name: 'Olivia', state: 'valid', drawing }]));
  await press('button', /Boiler check/);
  expect(await screen.findByRole('radio', { name: 'Fail' })).toBeDisabled();
}, 60_000);
