/** Drives the real routes as a baker would. Only the phone is faked. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import { AppProvider } from '@/components/root/AppProvider';
import { DeviceTimePicker } from '@/services/device/TimePicker';

import { FakePhone, idle } from '../fakes/FakePhone';

export { screen };

export let phone;
let appStateListeners;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new FakePhone();
  phone.TimePicker = DeviceTimePicker;
  appStateListeners = new Set();
  AppState.addEventListener = (_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  DateTimePickerAndroid.open = jest.fn();
});

/** Lets reads, writes and a second's worth of timers run. The phone's clock stays where it is. */
export async function settle() {
  for (let round = 0; round < 4; round++) {
    await act(async () => {
      await idle();
      jest.advanceTimersByTime(250);
      await idle();
    });
  }
}

/** Lets something happen outside the screens, and the screens follow it. */
export async function meanwhile(happening) {
  await act(async () => void (await happening()));
  await settle();
}

export async function openApp(initialUrl = '/') {
  phone.boot();
  await showScreens(initialUrl);
}

export async function showScreens(initialUrl) {
  const wrapper = ({ children }) => <AppProvider app={phone.app}>{children}</AppProvider>;
  renderRouter('./app', { initialUrl, wrapper });
  await settle();
}

export async function openRecipe(changes = {}, path = '') {
  await openApp(`/recipe/${await phone.addRecipe(changes)}${path}`);
}

export async function openRunningBake(changes = {}, anchor = undefined) {
  await openApp(`/bake/${await phone.addBake(await phone.addRecipe(changes), anchor)}`);
}

export const forceQuit = () => screen.unmount();
export const setAppState = (state) =>
  meanwhile(() => appStateListeners.forEach((listener) => listener(state)));

export async function wait(minutes) {
  await meanwhile(() => phone.pass(minutes));
  await settle();
}

export const button = (name) => screen.getByRole('button', { name });
export const heading = (name) => screen.getByRole('heading', { name });
export const field = (label) => screen.getByLabelText(label);
export const countdown = () => screen.getByRole('timer');

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export const openTab = (name) => tap(name, Platform.OS === 'ios' ? 'button' : 'tab');
export const choose = (name) => tap(name, 'radio');

export function type(label, text) {
  fireEvent(field(label), 'focus');
  fireEvent.changeText(field(label), text);
  fireEvent(field(label), 'blur');
}

/** Answers the platform's own picker: a wheel on iOS, one dialog after another on Android. */
export async function answerPicker(time) {
  if (Platform.OS === 'ios') {
    const wheel = screen.UNSAFE_getByType('RNDateTimePicker');
    fireEvent(wheel, 'change', { nativeEvent: { timestamp: time, utcOffset: 0 } });
    return tap('Set');
  }
  const dialogs = DateTimePickerAndroid.open.mock.calls;
  while (dialogs.length > 0) {
    const [{ onValueChange }] = dialogs.shift();
    await meanwhile(() => onValueChange({}, new Date(time)));
  }
}

export async function pickTime(time) {
  await tap(/\. Change$/);
  await answerPicker(time);
}

/** The rail on screen, as "09:00 Mix". */
export function timeline() {
  const labelOf = ({ props }) => props.accessibilityLabel ?? props['aria-label'];
  return screen.getAllByLabelText(/^\d+:\d\d\s/).map((stop) => labelOf(stop).split(', ')[0]);
}

/** The button of that name inside the open dialog, which is drawn last. */
export async function answer(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await settle();
}
