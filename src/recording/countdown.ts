import type { RecordingStore } from './recording-store';

type Countdown = {
  /** Enters the `countdown` phase, and `preparing` after `seconds`. 0 enters `preparing` at once. */
  start: (seconds: number) => void;
  /** Returns to the `setup` phase. Does nothing when no countdown is running. */
  cancel: () => void;
};

export function createCountdown(store: RecordingStore, onEnd: () => void): Countdown {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startCountdown(seconds: number): void {
    if (seconds > 0) {
      store.setState({ phase: 'countdown', countdownSeconds: seconds });
      timer = setTimeout(() => startCountdown(seconds - 1), 1000);
    } else {
      store.setState({ phase: 'preparing' });
      onEnd();
    }
  }

  function cancelCountdown(): void {
    clearTimeout(timer);
    if (store.getState().phase === 'countdown') store.setState({ phase: 'setup' });
  }

  return { start: startCountdown, cancel: cancelCountdown };
}
