import { buildScript } from '../../test/builders/models';
import { FakePhone } from '../../test/fakes/fake-phone';
import { advanceTimers, getToastKey, restartProcess } from '../../test/fixtures/app-process';
import { getHeldResources, NO_RESOURCES, visitCamera } from '../../test/fixtures/camera-visit';
import { listStoredTakes } from '../../test/steps/stored-data';

let phone: FakePhone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new FakePhone();
});

afterEach(() => jest.clearAllTimers());

describe('a take that the user stops', () => {
  test('is scored, linked to its script and offered for review', async () => {
    const { pressRecord, getState } = await visitCamera(phone, { script: buildScript('a') });
    await pressRecord(6000);
    await pressRecord();

    expect(await listStoredTakes(phone)).toMatchObject([
      {
        id: getState().takeId,
        scriptId: 'a',
        state: 'ready',
        stopReason: 'user',
        durationMs: 6000,
        sizeBytes: phone.camera.recordedBytes,
        grade: 'A',
        thumbPath: expect.any(String),
      },
    ]);
  });

  test('passes through every phase in order', async () => {
    const { controller, pressRecord } = await visitCamera(phone, {
      settings: { countdownSeconds: 3 },
    });
    const phases = new Set();
    controller.store.subscribe(({ phase }) => phases.add(phase));
    await pressRecord(5000);
    await pressRecord();
    expect([...phases]).toEqual(['countdown', 'preparing', 'recording', 'stopping', 'finished']);
  });

  test('releases the camera before the review opens', async () => {
    phone.camera.latencyMs = 300;
    const { controller, pressRecord } = await visitCamera(phone);
    const sessionCounts: number[] = [];
    controller.store.subscribe(({ phase }) => {
      if (phase === 'finished') sessionCounts.push(phone.camera.openSessions.size);
    });
    await pressRecord(2000);
    await pressRecord(2000);
    expect(sessionCounts).toEqual([0]);
  });

  test('plays one haptic at the start and one at the stop', async () => {
    const { pressRecord } = await visitCamera(phone);
    await pressRecord(2000);
    expect(phone.haptics).toEqual(['recordingStarted']);
    await pressRecord();
    expect(phone.haptics).toEqual(['recordingStarted', 'recordingStopped']);
  });

  test('is scored when it is shorter than one sample', async () => {
    const { controller, pressRecord } = await visitCamera(phone);
    await pressRecord(200);
    controller.stopTake();
    await advanceTimers();
    expect(await listStoredTakes(phone)).toMatchObject([{ state: 'ready', durationMs: 200 }]);
  });

  test('is kept when the stop comes before the recorder has started', async () => {
    const { pressRecord } = await visitCamera(phone);
    phone.camera.latencyMs = 1000;
    await pressRecord(600);
    await pressRecord(3000);
    expect(await listStoredTakes(phone)).toMatchObject([
      { stopReason: 'user', sizeBytes: 5_000_000 },
    ]);
  });
});

describe('the record button', () => {
  test('starts the recorder only when the countdown ends', async () => {
    const { pressRecord, getState } = await visitCamera(phone, {
      settings: { countdownSeconds: 3 },
    });
    await pressRecord(2999);
    expect(getState()).toMatchObject({ phase: 'countdown', countdownSeconds: 1 });
    expect(phone.camera.recordings).toEqual([]);
    await advanceTimers(1);
    expect(getState().phase).toBe('recording');
  });

  test.each([0, 3] as const)(
    'starts one take on a double tap with a %i s countdown',
    async (countdownSeconds) => {
      const { pressRecord, getState } = await visitCamera(phone, {
        settings: { countdownSeconds },
      });
      await pressRecord(150);
      await pressRecord(5000);
      expect(getState().phase).toBe('recording');
      expect(phone.camera.recordings).toHaveLength(1);
    },
  );

  test('stores one take on a double tap of Stop', async () => {
    const { pressRecord } = await visitCamera(phone);
    await pressRecord(3000);
    await pressRecord(150);
    await pressRecord(5000);
    expect(await listStoredTakes(phone)).toMatchObject([{ state: 'ready', durationMs: 3000 }]);
    expect(phone.camera.recordings).toHaveLength(1);
  });

  test('refuses to record below 500 MB', async () => {
    phone.disk.freeBytes = 500e6 - 1;
    const { pressRecord, onLowStorage, getState } = await visitCamera(phone);
    await pressRecord(1000);
    expect(onLowStorage).toHaveBeenCalledTimes(1);
    expect(getState().phase).toBe('setup');
  });

  test('records at exactly 500 MB, with a size cap that leaves 200 MB', async () => {
    phone.disk.freeBytes = 500e6;
    await (await visitCamera(phone)).pressRecord();
    expect(phone.camera.recordings).toMatchObject([
      { maxFileBytes: 300e6, maxDurationMs: 1_800_000 },
    ]);
  });

  test('records without a size cap when free space is unknown', async () => {
    phone.disk.freeBytes = null;
    const { pressRecord } = await visitCamera(phone);
    await pressRecord(5000);
    await pressRecord();
    expect(phone.camera.recordings).toMatchObject([{ maxFileBytes: null }]);
    expect(await listStoredTakes(phone)).toMatchObject([{ state: 'ready', stopReason: 'user' }]);
  });
});

type Visit = Awaited<ReturnType<typeof visitCamera>>;

test.each([
  ['the record button', ({ controller }: Visit) => controller.pressRecordButton()],
  ['a call', () => phone.camera.interrupt()],
  ['backgrounding', () => phone.setAppState('background')],
  ['leaving the screen', ({ leave }: Visit) => leave()],
])('leaves no take and no file when %s cancels the countdown', async (_cause, cancelCountdown) => {
  const visit = await visitCamera(phone, { settings: { countdownSeconds: 3 } });
  await visit.pressRecord(2900);
  cancelCountdown(visit);
  await advanceTimers(5000);
  expect(await listStoredTakes(phone)).toEqual([]);
  expect(phone.disk.entries.size).toBe(0);
});

describe('the camera', () => {
  test('is unavailable after a failed open, and opens on a retry', async () => {
    phone.camera.failsToOpen = true;
    const { controller, getState } = await visitCamera(phone);
    expect(getState().phase).toBe('unavailable');

    phone.camera.failsToOpen = false;
    controller.retryCamera();
    await advanceTimers();
    expect(getState().phase).toBe('setup');
  });

  test('is released and unavailable after an interruption while idle', async () => {
    const { getState } = await visitCamera(phone);
    phone.camera.interrupt();
    await advanceTimers();
    expect(getState()).toMatchObject({ phase: 'unavailable', session: null, face: null });
    expect(phone.camera.openSessions.size).toBe(0);
  });

  test('is released after an interruption that precedes the result of openSession', async () => {
    const { openSession } = phone.camera.capture;
    phone.camera.capture.openSession = async (options) => {
      const session = await openSession(options);
      options.onInterruption();
      return session;
    };
    const { getState } = await visitCamera(phone);
    expect(getState().phase).toBe('unavailable');
    expect(phone.camera.openSessions.size).toBe(0);
  });

  test('closes in the background and reopens in the foreground', async () => {
    const { getState } = await visitCamera(phone);
    phone.setAppState('background');
    await advanceTimers();
    expect(phone.camera.openSessions.size).toBe(0);

    phone.setAppState('active');
    await advanceTimers();
    expect(getState().phase).toBe('setup');
  });

  test('is not reported as unavailable after an immediate return from the background', async () => {
    const { controller } = await visitCamera(phone);
    const phases = new Set();
    controller.store.subscribe(({ phase }) => phases.add(phase));
    phone.setAppState('background');
    phone.setAppState('active');
    await advanceTimers();
    expect([...phases]).toEqual(['starting', 'setup']);
  });

  test('ignores a late interruption of the previous session', async () => {
    const { getState } = await visitCamera(phone);
    phone.camera.latencyMs = 300;
    phone.setAppState('background');
    await advanceTimers(100);
    phone.setAppState('active');
    phone.camera.interrupt();
    await advanceTimers(2000);
    expect(getState().phase).toBe('setup');
  });

  test('keeps the screen awake before and during a take', async () => {
    const { pressRecord } = await visitCamera(phone);
    await advanceTimers(120_000);
    expect(phone.keepAwakeCount).toBe(1);
    await pressRecord(120_000);
    expect(phone.keepAwakeCount).toBe(1);
  });

  test('is released when the screen is left while it opens', async () => {
    phone.camera.latencyMs = 2000;
    (await visitCamera(phone)).leave();
    await advanceTimers(5000);
    expect(getHeldResources(phone)).toEqual(NO_RESOURCES);
  });

  test('reopens when the controller is activated again', async () => {
    const { controller, leave, getState } = await visitCamera(phone);
    leave();
    controller.activate();
    await advanceTimers();
    expect(getState().phase).toBe('setup');
    expect(phone.camera.openSessions.size).toBe(1);
  });
});

describe('a recording without footage', () => {
  test.each([
    ['fails to start', { failsToRecord: true }],
    ['writes an empty file', { recordedBytes: 0 }],
  ])('leaves no take and returns to the set-up when the recorder %s', async (_fault, fields) => {
    Object.assign(phone.camera, fields);
    const { controller, pressRecord, getState } = await visitCamera(phone);
    await pressRecord(2000);
    controller.stopTake();
    await advanceTimers();

    expect(await listStoredTakes(phone)).toEqual([]);
    expect(getToastKey()).toBe('camera.nothingRecorded');
    expect(getState().phase).toBe('setup');
  });

  test('is not reported as safe when the database fails too', async () => {
    phone.camera.failsToRecord = true;
    const { connection, pressRecord } = await visitCamera(phone);
    connection.failingMethods = 'all';
    await pressRecord(1000);
    expect(getToastKey()).toBe('camera.nothingRecorded');
  });

  test('becomes a take at the next launch when its file is written late', async () => {
    phone.camera.recordedBytes = 0;
    const { connection, pressRecord } = await visitCamera(phone);
    connection.failingMethods = ['deleteTombstone'];
    await pressRecord(2000);
    await pressRecord();

    const filePath = phone.camera.recordings[0]!.path;
    phone.disk.writeFile(filePath, 1000);
    await restartProcess(phone);
    expect(await listStoredTakes(phone)).toMatchObject([{ filePath, stopReason: 'recovered' }]);
  });
});
