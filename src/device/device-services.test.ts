import { impactAsync } from 'expo-haptics';
import { AppState } from 'react-native';

import '../../test/fakes/native';
import { createDeviceServices } from './device-services';

const mockKeepAwakeTags = new Set();

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockKeepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockKeepAwakeTags.delete(tag),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () =>
    jest.requireActual('../../test/open-memory-database').openMemoryDatabase(),
}));

const services = createDeviceServices();

test('opens one repository for every launch of the process', async () => {
  const first = await services.openRepository();

  expect(await services.openRepository()).toBe(first);
});

test('keeps the screen awake until the last caller releases it', () => {
  const releaseFirst = services.keepScreenAwake();
  const releaseSecond = services.keepScreenAwake();
  releaseFirst();
  expect(mockKeepAwakeTags.size).toBe(1);
  releaseSecond();
  expect(mockKeepAwakeTags.size).toBe(0);
});

test('has a clock that ignores changes to the wall clock', () => {
  const startMs = services.getMonotonicMs();
  jest.advanceTimersByTime(500);
  jest.setSystemTime(Date.now() - 3_600_000);
  expect(services.getMonotonicMs() - startMs).toBe(500);
});

test('subscribes to app state changes until the returned function is called', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const unsubscribe = services.addAppStateListener(listener);
  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});

test('logs a failed haptic instead of rejecting', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('No vibrator.');
  jest.mocked(impactAsync).mockRejectedValue(error);
  services.playHaptic('recordingStarted');
  await jest.advanceTimersByTimeAsync(0);
  expect(warn).toHaveBeenCalledWith(error);
});
