import { act, renderRouter } from 'expo-router/testing-library';

import { closeDialog } from '../src/components/ui/dialog-store';
import { hideToast } from '../src/components/ui/toast-store';
import { ServicesContext } from '../src/services/services';
import type { FakePhone } from './fakes/fake-phone';

/** Runs timers and promises for `durationMs` of fake time. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real app on `phone` with fake timers, and waits for the first screen's data. */
export async function renderApp(phone: FakePhone, initialUrl = '/') {
  closeDialog();
  hideToast();
  const app = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={phone.services}>{children}</ServicesContext>,
  });
  await advanceTime();
  await advanceTime();
  return app;
}
