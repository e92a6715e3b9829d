/** Long enough to look at a transient state, such as saving or stopping. */
const SLOW_OPERATION_MS = 4000;

export function simulateSlowOperation(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SLOW_OPERATION_MS));
}

export function waitForever(): Promise<never> {
  return new Promise(() => {});
}
