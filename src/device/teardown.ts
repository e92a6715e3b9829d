/** Collects the steps that release what has been acquired so far. */
export type Teardown = {
  add: (step: () => unknown) => void;
  /** Runs the steps once, last added first, each after the previous one. Never rejects. */
  run: () => Promise<void>;
};

export function createTeardown(): Teardown {
  const steps: (() => unknown)[] = [];
  let completion: Promise<void> | undefined;

  async function runSteps(): Promise<void> {
    for (const step of steps) {
      try {
        await step();
      } catch (error) {
        console.warn('A teardown step failed.', error);
      }
    }
  }

  return {
    add: (step) => void steps.unshift(step),
    run: () => (completion ??= runSteps()),
  };
}
