import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/App';
import { SCAN_DEBOUNCE_MS } from '../../src/screens/scanner/scanDebouncer';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createTestServices } from './createTestServices';

// 14:00 on a Friday in Taipei.
const START_TIME = new Date('2027-01-08T06:00:00Z');
const SETTLE_DURATION_MS = 500;

// Installed before each test, so that data arranged before `renderApp` has the same date.
beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

/** Advances the timers and the clock, and applies the resulting renders. */
export function advanceTime(durationMs = SETTLE_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real `App` against the fake API. `services` overrides individual adapters. */
export async function renderApp({ fakeApi: givenApi, services: overrides, signedIn = true } = {}) {
  const adapters = { ...createTestServices(), ...overrides };
  const fakeApi = givenApi ?? createFakeApi({ clock: adapters.clock });
  const services = { httpAdapter: fakeApi.adapter, ...adapters };
  if (signedIn) {
    await fakeApi.seedSession(services);
  }
  await mountApp(services);
  return { services, fakeApi, user: userEvent.setup({ advanceTimers: advanceTime }) };
}

async function mountApp(services) {
  render(<App services={services} />);
  // The first step loads the stored state, and the second the first screen's queries.
  await advanceTime(0);
  await advanceTime();
}

/** Stops the app and starts it again on the same storage. */
export async function restartApp(services) {
  screen.unmount();
  await mountApp(services);
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

export async function openMenuEntry(user, name) {
  await pressButton(user, 'Open menu');
  await pressButton(user, name);
}

/** Shows `text` to the open scanner's camera, then removes it from view. */
export async function scanCode(text) {
  fireEvent(await screen.findByTestId('camera-preview'), 'detect', text);
  await advanceTime(SCAN_DEBOUNCE_MS);
}
