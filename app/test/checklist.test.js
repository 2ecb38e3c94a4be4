import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { answer, BOILER_ITEMS, caseWithChecklist } from '../../api/test/support/checklists';
import { connection } from '../src/services/network/connection';
import { renderApp } from './support/renderApp';

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const flue = (name) => within(screen.getAllByLabelText('Flue is clear')[0]).getByRole('radio', { name });

test('answers save as they are given, wait out a lost connection, and never overwrite a colleague unasked', async () => {
  const { owner, ben } = await backend.createTeam({ ben: 'user' });
  const { read } = await caseWithChecklist(owner, BOILER_ITEMS.slice(0, 3), { ownerMemberId: ben.id });
  const expectValues = (values) => waitFor(async () => expect((await read()).map(({ value }) => value)).toEqual(values));
  await renderApp(ben);
  await press('button', /Yearly service/);
  await press('button', /Boiler check/);

  const pressure = (await screen.findAllByLabelText('Pressure')).at(-1);
  await userEvent.type(pressure, '1,234');
  await press('button', 'Decimal: 1.234');
  await expectValues([null, 1.234, null]);
  await screen.findByText('Answers saved');

  await backend.cut();
  await act(() => connection.check());
  // On a phone, tapping a button leaves the cursor in the field.
  fireEvent.changeText(screen.getAllByLabelText('Remarks').at(-1), 'Noisy fan');
  await userEvent.press(flue('Fail'));
  await screen.findByText(/2 answers queued/);
  await answer(owner, (await read())[0], 'pass');

  await backend.restore();
  await act(() => connection.check());
  await screen.findByText(/Olivia answered “Pass”/);
  await expectValues(['pass', 1.234, 'Noisy fan']);
  await press('button', 'Use mine');
  await expectValues(['fail', 1.234, 'Noisy fan']);
  await screen.findByText('Answers saved');
  expect(flue('Fail')).toBeChecked();
}, 60_000);
