import { afterEach, jest } from '@jest/globals';

// Imported first, so that src/device loads the fakes.
import './index';
import { capture } from '../../../src/device/capture';
import type { CaptureOptions, CaptureSession } from '../../../src/services/capture';

const sessions: CaptureSession[] = [];

/** Advances the fake clock until the native calls behind `promise` are done. */
export async function waitForResult<Value>(promise: Promise<Value>): Promise<Value> {
  const [value] = await Promise.all([promise, jest.advanceTimersByTimeAsync(1000)]);
  return value;
}

/** Starts to open a session, which is closed after the test. */
export async function requestSession(options?: Partial<CaptureOptions>): Promise<CaptureSession> {
  const defaults = { hasMicrophone: true, onFrame: () => {}, onInterruption: () => {} };
  const session = await capture.openSession({ ...defaults, ...options });
  sessions.push(session);
  return session;
}

export function openSession(options?: Partial<CaptureOptions>): Promise<CaptureSession> {
  return waitForResult(requestSession(options));
}

afterEach(async () => {
  for (const session of sessions.splice(0)) await waitForResult(session.close());
});
