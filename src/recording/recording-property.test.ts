import * as fc from 'fast-check';

import { advanceTimers } from '../../test/fixtures/app-process';
import { getHeldResources, NO_RESOURCES } from '../../test/fixtures/camera-visit';
import { RecordingSimulation, type Action } from '../../test/fixtures/recording-simulation';
import { listStoredTakes } from '../../test/steps/stored-data';
import { isTakeActive } from './recording-store';

const RUN_COUNT = 1000;
/** Longer than any chain of the generated latencies and the controller's timeout. */
const SETTLE_MS = 120_000;

function generateAction(weight: number, type: Action['type'], fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

function generateSubset(fields: Record<string, fc.Arbitrary<unknown>>) {
  return { fields: fc.record(fields, { requiredKeys: [] }) };
}

const isRarelyTrue = fc.constantFrom(false, false, true);
const latencyMs = fc.constantFrom(0, 30, 700);

const action = fc.oneof(
  generateAction(24, 'pressRecord'),
  generateAction(2, 'pressBack'),
  generateAction(3, 'retryCamera'),
  generateAction(1, 'leaveScreen'),
  generateAction(3, 'openScreen'),
  generateAction(2, 'deleteTake'),
  generateAction(2, 'interrupt'),
  generateAction(4, 'setAppState', {
    status: fc.constantFrom('active', 'active', 'inactive', 'background'),
  }),
  generateAction(2, 'endRecording', {
    reason: fc.constantFrom('error', 'stopped', 'sizeLimit', 'durationLimit'),
  }),
  generateAction(
    4,
    'setCamera',
    generateSubset({
      latencyMs,
      failsToOpen: isRarelyTrue,
      failsToRecord: fc.boolean(),
      hasFrames: fc.constantFrom(true, true, false),
      recordedBytes: fc.constantFrom(5_000_000, 1, 0),
      stopReason: fc.constantFrom('stopped', 'error'),
    }),
  ),
  generateAction(
    3,
    'setCaptureFaults',
    generateSubset({
      orphanFileDelayMs: fc.constantFrom(null, 0, 40, 3000),
      interruptsOnOpen: isRarelyTrue,
    }),
  ),
  generateAction(1, 'setFreeBytes', { freeBytes: fc.constantFrom(32e9, null, 520e6, 100e6) }),
  generateAction(
    4,
    'setDatabase',
    generateSubset({
      latencyMs,
      failingMethods: fc.oneof(
        fc.constant('all'),
        fc.subarray([
          'createTake',
          'appendAnalysis',
          'updateTake',
          'getTake',
          'listSamples',
          'discardTake',
          'deleteTakes',
          'deleteTombstone',
        ]),
      ),
    }),
  ),
  generateAction(1, 'hangDatabase'),
  generateAction(2, 'restoreDatabase'),
  generateAction(3, 'restart', { databaseLatencyMs: fc.constantFrom(0, 0, 100) }),
) as fc.Arbitrary<Action>;

/** With a null `waitMs`, the next action follows before any timer runs. */
const step = fc.record({ action, waitMs: fc.constantFrom(null, 0, 40, 600, 600, 1100, 3100) });
const steps = fc.array(step, { maxLength: 40, size: 'max' });

type Step = { action: Action; waitMs: number | null };

async function runSteps(simulation: RecordingSimulation, randomSteps: Step[]) {
  for (const { action, waitMs } of randomSteps) {
    await simulation.applyAction(action);
    if (waitMs === null) continue;
    await advanceTimers(waitMs);
    const phase = simulation.controllers.at(-1)?.store.getState().phase;
    if (phase === 'recording') expect(simulation.phone.camera.endRecording).not.toBeNull();
    if (phase === 'setup' || phase === 'countdown') {
      expect(getHeldResources(simulation.phone)).toMatchObject({
        sessionCount: 1,
        isRecording: false,
      });
    }
  }
}

async function expectReleasedResources(simulation: RecordingSimulation) {
  simulation.stopOpeningScreens();
  await advanceTimers(SETTLE_MS);
  expect(getHeldResources(simulation.phone)).toEqual(NO_RESOURCES);
  expect(simulation.controllers.filter(({ store }) => isTakeActive(store.getState()))).toEqual([]);
  expect(simulation.violations).toEqual([]);
}

async function expectOneTakePerVideo({ phone, footagePaths }: RecordingSimulation) {
  const takes = await listStoredTakes(phone);
  const thumbnailPaths = phone.disk.files.listFiles('thumbnails');
  const expectedPaths = [...footagePaths].sort();
  expect(takes.map(({ filePath }) => filePath).sort()).toEqual(expectedPaths);
  expect(phone.disk.files.listFiles('takes').sort()).toEqual(expectedPaths);
  expect(await phone.repository.listTombstones()).toEqual([]);

  for (const take of takes) {
    expect(take.state).toBe(take.totalScore === null ? 'failed' : 'ready');
    expect(take.stopReason).not.toBeNull();
    expect(take.sizeBytes).toBe(phone.disk.entries.get(take.filePath)?.sizeBytes);
    expect(thumbnailPaths).toContain(take.thumbPath);
  }
}

test('ends every non-empty recording as exactly one take, and releases every resource', async () => {
  jest.useFakeTimers();
  const outcomes = new Set<string>();

  const property = fc.asyncProperty(
    fc.constantFrom(0, 0, 3),
    steps,
    async (countdownSeconds, randomSteps) => {
      const simulation = new RecordingSimulation(countdownSeconds);
      await simulation.restart(0);
      await runSteps(simulation, randomSteps);

      // The database may still be failing or hanging here.
      await expectReleasedResources(simulation);
      await simulation.restart(0);
      await expectOneTakePerVideo(simulation);

      for (const { state, stopReason } of await listStoredTakes(simulation.phone)) {
        outcomes.add(`${state} ${stopReason}`);
      }
    },
  );
  await fc.assert(property, { numRuns: RUN_COUNT });

  // The generated sequences reach both final states with every stop reason.
  expect(outcomes.size).toBe(2 * 5);
});
