import { Dimensions, View } from 'react-native';
import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { toPlainDate } from '@teamcase/domain/dates';
import { weekFrom } from '@teamcase/domain/planner';
import { mondayOf } from '@teamcase/domain/recurrence';
import { renderApp } from './support/renderApp';

const TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };
const CELL = 100;

// The native preset lays nothing out, so the test says where each cell is.
function measureInWindow(report) {
  const [, name, weekday] = /^(\w+), (\w+) /.exec(this.props['aria-label']) ?? [];
  if (!name) return this.props.role === 'group' ? report(1000, 0, 180, 820) : report(0, 0, 1000, 820);
  const row = ['Unassigned', 'Ben', 'Olivia'].indexOf(name);
  report(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].indexOf(weekday) * CELL, row * CELL, CELL, CELL);
}

let time = 0;
function touchAt(pageX, pageY) {
  time += 16;
  const touch = { touchActive: true, currentTimeStamp: time, currentPageX: pageX, currentPageY: pageY, previousPageX: pageX, previousPageY: pageY };
  const touchHistory = { numberActiveTouches: 1, indexOfSingleActiveTouch: 0, mostRecentTimeStamp: time, touchBank: [touch] };
  return { nativeEvent: { pageX, pageY, touches: [{ pageX, pageY }] }, touchHistory };
}

/** The props of the views above an element that have this handler, outermost first, as the responder system asks them. */
function handlersAbove(element, name) {
  const above = element.parent ? handlersAbove(element.parent, name) : [];
  return typeof element.type === 'string' && element.props[name] ? [...above, element.props] : above;
}

test('on a tablet, a finger that rests on a task drags it to another person and day, and one that does not scrolls', async () => {
  Dimensions.set({ window: TABLET, screen: TABLET });
  View.prototype.measureInWindow.mockImplementation(measureInWindow);
  const { owner, ben } = await backend.createTeam({ ben: 'user' });
  const [monday, , , thursday] = weekFrom(mondayOf(toPlainDate()));
  const { id } = await owner.post('/cases', { title: 'Replace the seal', dueDate: monday });
  await renderApp(owner);
  await userEvent.press(await screen.findByRole('tab', { name: 'My Tasks' }));
  await userEvent.press(within(await screen.findByLabelText('Whose tasks')).getByRole('tab', { name: 'Team' }));
  const cardIn = async (cell) => within(await screen.findByLabelText(cell)).findByRole('button', { name: /^Replace the seal/ });
  const card = await cardIn(/^Olivia, Mon/);

  for (const props of handlersAbove(card, 'onStartShouldSetResponderCapture')) props.onStartShouldSetResponderCapture(touchAt(50, 250));
  const board = handlersAbove(card, 'onMoveShouldSetResponderCapture').at(-1);
  expect(board.onMoveShouldSetResponderCapture(touchAt(50, 220))).toBe(false);

  fireEvent(card, 'longPress');
  expect(board.onMoveShouldSetResponderCapture(touchAt(60, 240))).toBe(true);
  board.onResponderGrant(touchAt(60, 240));
  board.onResponderMove(touchAt(350, 150));
  await waitFor(() => expect(screen.getByTestId('drop-outline', { includeHiddenElements: true })).toHaveStyle({ left: 300, top: 100 }));
  board.onResponderRelease(touchAt(350, 150));

  await cardIn(/^Ben, Thu/);
  await waitFor(async () => expect(await owner.get(`/cases/${id}/tasks`)).toMatchObject([{ assigneeMemberId: ben.id, dueDate: thursday }]));
});
