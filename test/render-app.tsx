import { act, renderRouter, screen } from 'expo-router/testing-library';

import { closeDialog } from '../src/components/ui/dialog-store';
import { hideToast } from '../src/components/ui/toast-store';
import { ServicesContext } from '../src/services/services';
import { DEFAULT_SETTINGS, useSettingsStore } from '../src/settings/settings-store';
import { FakeVideoPlayer } from './fakes/expo-video';
import type { FakePhone } from './fakes/fake-phone';

/** Every test starts at noon, local time, on 15 June 2026. */
export const START_TIME = new Date(2026, 5, 15, 12).getTime();

let consoleSpies: jest.SpyInstance[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  FakeVideoPlayer.restoreDefaults();
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

// A console error or warning, such as React's about a missing act(), fails the test.
afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map(([text]) => String(text)));
  for (const spy of consoleSpies) spy.mockRestore();
  expect(messages).toEqual([]);
});

/** Runs timers and promises for `durationMs` of fake time. React renders once, at the end. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then the navigation, the queries and the effects that follow from it. */
export async function performAction(action: () => void) {
  await act(async () => action());
  await advanceTime();
  await advanceTime();
}

/**
 * Launches the real app on `phone` with fake timers, and waits for the first screen's data. The
 * app copies the members of `phone.services` and `phone.repository`, so spy on them beforehand.
 */
export async function renderApp(phone: FakePhone, initialUrl = '/') {
  closeDialog();
  hideToast();
  useSettingsStore.setState(DEFAULT_SETTINGS);
  const app = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={phone.services}>{children}</ServicesContext>,
  });
  await advanceTime();
  await advanceTime();
  return app;
}

/** Quits the app and launches it again. Only what `phone` stores is carried over. */
export async function restartApp(phone: FakePhone, initialUrl = '/') {
  await performAction(() => screen.unmount());
  return renderApp(phone, initialUrl);
}
