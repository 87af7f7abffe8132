// What a driver does. Each action resolves after the app has finished reacting.

import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseLocalTime } from '../builders';

/** A render can start more asynchronous work, so flushing takes several passes. */
const FLUSH_PASS_COUNT = 5;
const SAVE_CONFIRMATION_TIMEOUT_MS = 2_000;

export async function flushUpdates() {
  for (let pass = 0; pass < FLUSH_PASS_COUNT; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(5));
  }
}

/** Applies a change from outside the app, such as a network or clock change. */
export async function runDeviceEvent(event: () => unknown) {
  await act(async () => {
    await event();
  });
  await flushUpdates();
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressButton(new RegExp(`^${name}, tab`));
}

export function openLocation(nickname: string) {
  return pressButton(new RegExp(`^${nickname}\\. `));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pickTime(label: string, time: string) {
  await pressButton(new RegExp(`^${label}, `));
  await enterText(label, time);
  await pressButton('Use this time');
}

export async function scanSign(device, text = device.textRecognizer.text) {
  device.textRecognizer.text = text;
  await openTab('Scan');
  await pressButton('Take photo');
}

/** Saves from Review and waits until Location Detail opens. */
export async function saveLocation(device, buttonName = 'Save spot') {
  await pressButton(buttonName);
  await runDeviceEvent(() =>
    device.clock.advanceBy(SAVE_CONFIRMATION_TIMEOUT_MS)
  );
}

export function setLocalTime(device, localTime: string) {
  return runDeviceEvent(() => device.clock.setNow(parseLocalTime(localTime)));
}

/** Leaves the app and comes back, as after a visit to Settings. */
export async function returnToApp(device) {
  await runDeviceEvent(() => device.appStateMonitor.setForeground(false));
  await runDeviceEvent(() => device.appStateMonitor.setForeground(true));
}

export async function createAccount() {
  await openTab('Profile');
  await pressButton('Create an account');
}

export async function signIn() {
  await openTab('Profile');
  await pressButton('Sign in with a passkey');
}
