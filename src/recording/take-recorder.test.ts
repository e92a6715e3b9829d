import { FakePhone } from '../../test/fakes/fake-phone';
import { advanceTimers, getToastKey, restartProcess } from '../../test/fixtures/app-process';
import { getHeldResources, NO_RESOURCES, visitCamera } from '../../test/fixtures/camera-visit';
import { listStoredTakes } from '../../test/steps/stored-data';
import { deleteTakes } from '../takes/delete-takes';
import { MAX_TAKE_MS } from './limits';
import { STORE_TIMEOUT_MS } from './take-recorder';

let phone: FakePhone;
let visit: Awaited<ReturnType<typeof visitCamera>>;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = new FakePhone();
  visit = await visitCamera(phone);
});

afterEach(() => jest.clearAllTimers());

async function expectOneScoredTake(fields: object) {
  expect(await listStoredTakes(phone)).toMatchObject([
    { state: 'ready', totalScore: expect.any(Number), sizeBytes: 5_000_000, ...fields },
  ]);
  expect(phone.disk.entries.has(phone.camera.recordings[0]!.path)).toBe(true);
}

async function getTakeId() {
  return (await listStoredTakes(phone))[0]!.id;
}

describe('a take that ends without the user', () => {
  test.each([
    ['a call or a camera error', 'interruption', () => phone.camera.interrupt()],
    ['backgrounding', 'interruption', () => phone.setAppState('background')],
    ['leaving the screen', 'interruption', () => visit.leave()],
    ['a recorder error', 'interruption', () => phone.camera.endRecording?.('error')],
    ['the loss of the video source', 'interruption', () => phone.camera.endRecording?.('stopped')],
    ['the size cap', 'storage', () => phone.camera.endRecording?.('sizeLimit')],
    [
      "the recorder's duration limit",
      'durationLimit',
      () => phone.camera.endRecording?.('durationLimit'),
    ],
  ])('is kept and scored after %s, with the reason %s', async (_cause, stopReason, endTake) => {
    await visit.pressRecord(5000);
    endTake();
    await advanceTimers();

    await expectOneScoredTake({ stopReason, durationMs: 5000 });
    expect(visit.getState()).toMatchObject({ phase: 'finished', takeId: await getTakeId() });
    expect(phone.camera.openSessions.size).toBe(0);
  });

  test('is stored once when a call raises every event together', async () => {
    await visit.pressRecord(5000);
    phone.camera.interrupt();
    phone.camera.endRecording?.('error');
    phone.setAppState('background');
    phone.setAppState('active');
    await advanceTimers();

    await expectOneScoredTake({ stopReason: 'interruption' });
    expect(phone.camera.openSessions.size).toBe(0);
  });

  test('stops when free space falls from 520 MB to below 200 MB', async () => {
    phone.disk.freeBytes = 520e6;
    await visit.pressRecord();
    for (let freeBytes = 520e6; freeBytes > 0; freeBytes -= 40e6) {
      phone.disk.freeBytes = freeBytes;
      await advanceTimers(1000);
    }
    await expectOneScoredTake({ stopReason: 'storage', durationMs: 10_000 });
  });

  test.each([
    ['recorder', () => phone.camera.endRecording?.('error')],
    ['camera', () => phone.camera.interrupt()],
  ])('names storage as the reason for a %s error on a full disk', async (_source, raiseError) => {
    await visit.pressRecord(5000);
    phone.disk.freeBytes = 50e6;
    raiseError();
    await advanceTimers();
    await expectOneScoredTake({ stopReason: 'storage' });
  });

  test('stops at 30 minutes', async () => {
    await visit.pressRecord(MAX_TAKE_MS - 100);
    expect(visit.getState().phase).toBe('recording');
    await advanceTimers(100);
    await expectOneScoredTake({ stopReason: 'durationLimit', durationMs: MAX_TAKE_MS });
  });

  test('stores no sample past 30 minutes when its timer is late', async () => {
    await visit.pressRecord(5000);
    jest.setSystemTime(Date.now() + MAX_TAKE_MS);
    await advanceTimers(100);
    expect(await phone.repository.listSamples(await getTakeId())).toHaveLength(3600);
  });
});

test('continues while the app is only inactive', async () => {
  await visit.pressRecord(1000);
  phone.setAppState('inactive');
  await advanceTimers(1000);
  expect(visit.getState().phase).toBe('recording');
});

test('keeps a valid file when the recorder reports an error after the stop', async () => {
  phone.camera.stopReason = 'error';
  await visit.pressRecord(5000);
  await visit.pressRecord();
  await expectOneScoredTake({ stopReason: 'user' });
});

test('releases everything when the screen is left during a take', async () => {
  await visit.pressRecord(5000);
  visit.leave();
  await advanceTimers();
  expect(getHeldResources(phone)).toEqual(NO_RESOURCES);
});

describe('during a take', () => {
  test('the stored samples are never more than 2 s behind', async () => {
    await visit.pressRecord();
    for (let elapsedMs = 100; elapsedMs <= 10_000; elapsedMs += 100) {
      await advanceTimers(100);
      const storedMs = (await phone.repository.listSamples(await getTakeId())).length * 500;
      expect(elapsedMs - storedMs).toBeLessThanOrEqual(2000);
    }
  });

  test('a coaching event is stored within 2 s of its message', async () => {
    await visit.pressRecord();
    phone.camera.face = null;
    while (visit.getState().messages.length === 0) await advanceTimers(100);
    await advanceTimers(2000);
    expect(await phone.repository.listCoachingEvents(await getTakeId())).toMatchObject([
      { code: 'noFace' },
    ]);
  });
});

describe('a database that fails', () => {
  test('does not stop the recording, and gets every sample once it works again', async () => {
    visit.connection.failingMethods = 'all';
    await visit.pressRecord(8000);
    expect(visit.getState().phase).toBe('recording');

    visit.connection.restore();
    await visit.pressRecord();
    await expectOneScoredTake({ stopReason: 'user' });
    expect(await phone.repository.listSamples(await getTakeId())).toHaveLength(16);
  });

  test('leaves the take to the next launch, and says so', async () => {
    await visit.pressRecord(5000);
    visit.connection.failingMethods = 'all';
    await visit.pressRecord();
    expect(visit.getState()).toMatchObject({ phase: 'finished', takeId: null });
    expect(getToastKey()).toBe('errors.takeDeferred');

    await restartProcess(phone);
    await expectOneScoredTake({ stopReason: 'recovered' });
  });

  test('leaves an unscored take to the next launch when it never worked', async () => {
    visit.connection.failingMethods = 'all';
    await visit.pressRecord(5000);
    await visit.pressRecord();
    await restartProcess(phone);
    expect(await listStoredTakes(phone)).toMatchObject([{ state: 'failed', sizeBytes: 5_000_000 }]);
  });

  test('leaves the scoring to the next launch when samples cannot be read', async () => {
    visit.connection.failingMethods = ['listSamples'];
    await visit.pressRecord(5000);
    await visit.pressRecord();
    expect(getToastKey()).toBe('errors.takeDeferred');

    await restartProcess(phone);
    await expectOneScoredTake({ stopReason: 'user' });
  });

  test.each([
    [2000, 'ready'],
    [2500, 'failed'],
  ])('loses the last %i ms of samples and leaves the take %s', async (lostMs, state) => {
    await visit.pressRecord(5000);
    visit.connection.failingMethods = ['appendAnalysis'];
    await advanceTimers(lostMs);
    await visit.pressRecord();
    expect(await listStoredTakes(phone)).toMatchObject([{ state, sizeBytes: 5_000_000 }]);
  });
});

describe('a database that hangs', () => {
  beforeEach(async () => {
    visit.connection.hang();
    await visit.pressRecord(5000);
  });

  test('does not delay the recording', () => {
    expect(visit.getState()).toMatchObject({ phase: 'recording', elapsedSeconds: 5 });
  });

  test('does not keep the camera from being released', async () => {
    await visit.pressRecord();
    expect(getHeldResources(phone)).toMatchObject({ sessionCount: 0, isRecording: false });
  });

  test('lets the user leave the screen after a timeout', async () => {
    await visit.pressRecord(STORE_TIMEOUT_MS);
    expect(visit.getState()).toMatchObject({ phase: 'finished', takeId: null });
    expect(getToastKey()).toBe('errors.takeDeferred');
  });

  test('stores and scores the take when it responds after the timeout', async () => {
    await visit.pressRecord(STORE_TIMEOUT_MS);
    visit.connection.restore();
    await advanceTimers();
    await expectOneScoredTake({ stopReason: 'user', durationMs: 5000 });
  });
});

test('does not restore a take that was deleted while it was being stored', async () => {
  await visit.pressRecord(5000);
  visit.connection.hang();
  visit.leave();
  const deletion = deleteTakes(visit.services, await listStoredTakes(phone));
  await advanceTimers();
  visit.connection.restore();
  await deletion;
  await advanceTimers();

  expect(await listStoredTakes(phone)).toEqual([]);
  expect(phone.disk.entries.size).toBe(0);
});
