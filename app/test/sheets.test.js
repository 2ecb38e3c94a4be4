import { useState } from 'react';
import { ScrollView, StyleSheet, TextInput } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Button from '../src/components/Button';
import ScrollBody from '../src/components/ScrollBody';
import Sheet from '../src/components/Sheet';
import { ErrorState } from '../src/components/States';
import TextField from '../src/components/TextField';
import ThemeProvider from '../src/components/ThemeProvider';
import { useToast } from '../src/components/Toast';

// As UIKit does: a view controller presents one other at a time, and is taken until that has faded out. A refusal is silent and final.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createContext, createElement, useContext, useLayoutEffect, useState } = require('react');
  const Presenter = createContext({ taken: false });
  function Modal(props) {
    const presenter = useContext(Presenter);
    const [controller] = useState({ taken: false });
    const [shown, setShown] = useState(false);
    useLayoutEffect(() => {
      if (!props.visible || presenter.taken) return undefined;
      presenter.taken = true;
      setShown(true);
      return () => setTimeout(() => (presenter.taken = false), 350);
    }, [props.visible, presenter]);
    return shown && props.visible ? createElement(Presenter, { value: controller }, createElement('Modal', props)) : null;
  }
  return { __esModule: true, default: Modal };
});

const show = (view) => render(view, { wrapper: ThemeProvider });
const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeAll(() => jest.useFakeTimers());
// The last test's sheets fade out.
beforeEach(() => jest.advanceTimersByTimeAsync(1000));

test('on iOS a sheet that opens while another closes appears, and so does one inside it', async () => {
  function Steps() {
    const [step, setStep] = useState(1);
    return (
      <>
        {step === 1 && <Sheet title="First" onClose={() => setStep(2)} />}
        {step === 2 && (
          <Sheet title="Second">
            <Sheet title="Inner" />
          </Sheet>
        )}
      </>
    );
  }
  show(<Steps />);
  await wait(1000);
  press('Close');
  await wait(1000);
  expect(screen.getByText('Second')).toBeOnTheScreen();
  await wait(1000);
  expect(screen.getByText('Inner')).toBeOnTheScreen();
});

test('a sheet stays clear of the status bar when a banner has taken the inset from its screen', () => {
  const insetsOf = (top) => ({ top, bottom: 0, left: 0, right: 0 });
  render(
    <SafeAreaInsetsContext value={insetsOf(59)}>
      <ThemeProvider>
        <SafeAreaInsetsContext value={insetsOf(0)}>
          <Sheet title="Tall" />
        </SafeAreaInsetsContext>
      </ThemeProvider>
    </SafeAreaInsetsContext>
  );
  const [overlay] = screen.UNSAFE_getByType('Modal').findAll(({ props }) => props.behavior === 'padding');
  expect(StyleSheet.flatten(overlay.props.style).paddingTop).toBeGreaterThan(59);
});

test.each([
  ['screen', ScrollBody],
  ['sheet', Sheet],
])('on iOS a %s scrolls its focused multi-line input clear of the keyboard', (_name, Host) => {
  show(
    <Host>
      <TextField label="Notes" multiline />
    </Host>
  );
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const resize = (height) => act(() => scroller.props.onLayout({ nativeEvent: { layout: { height } } }));
  screen.UNSAFE_getByType(TextInput).instance.measureLayout = (_content, onMeasured) => onMeasured(0, 500, 300, 120);
  scroller.instance.scrollTo = jest.fn();

  resize(700);
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  expect(scroller.instance.scrollTo).not.toHaveBeenCalled();
  resize(400);
  expect(scroller.instance.scrollTo).toHaveBeenCalledWith({ y: 236 });
});

test('a notification waits until an Undo has had its time', async () => {
  function Toasts() {
    const toast = useToast();
    return (
      <>
        <Button label="Tick" onPress={() => toast('Done', { label: 'Undo', onPress() {} })} />
        <Button label="Notify" onPress={() => toast('A task for you', undefined, { unasked: true })} />
      </>
    );
  }
  show(<Toasts />);
  press('Tick');
  press('Notify');
  await wait(5000);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  expect(screen.queryByText('A task for you')).toBeNull();
  await wait(3000);
  expect(screen.getByText('A task for you')).toBeOnTheScreen();
});

test.each([
  [403, 0],
  [503, 1],
])('after a %i, Try again is offered %i times', (status, count) => {
  show(<ErrorState error={{ status, message: 'No.' }} onRetry={() => {}} />);
  expect(screen.queryAllByText('Try again')).toHaveLength(count);
});
