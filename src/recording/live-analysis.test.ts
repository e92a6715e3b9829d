import { buildScript } from '../../test/builders/models';
import { createSpeech, ROOM_TONE } from '../../test/fakes/fake-camera';
import { FakePhone } from '../../test/fakes/fake-phone';
import { advanceTimers, restartProcess } from '../../test/fixtures/app-process';
import { visitCamera } from '../../test/fixtures/camera-visit';
import { listStoredTakes } from '../../test/steps/stored-data';

/** Each line lasts 6 s at 140 wpm. */
const SCRIPT = buildScript('a', { body: `${'word '.repeat(14)}\n`.repeat(5) });
const SILENCED_LEVEL = { peakDbfs: -160, rmsDbfs: -160 };

let phone: FakePhone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new FakePhone();
});

afterEach(() => jest.clearAllTimers());

async function recordTake(options: Parameters<typeof visitCamera>[1]) {
  const { pressRecord } = await visitCamera(phone, options);
  await pressRecord(8000);
  await pressRecord();
  return (await listStoredTakes(phone))[0]!;
}

test('coaches before the take and stores none of it', async () => {
  const goodFace = phone.camera.face;
  phone.camera.face = null;
  const { pressRecord, getState } = await visitCamera(phone);
  await advanceTimers(2000);
  expect(getState().messages).toMatchObject([{ code: 'noFace' }]);

  phone.camera.face = goodFace;
  await pressRecord(3000);
  await pressRecord();
  expect(await phone.repository.listCoachingEvents(getState().takeId!)).toEqual([]);
});

test('keeps a take without scores when the camera delivers no frames', async () => {
  phone.camera.hasFrames = false;
  expect(await recordTake({})).toMatchObject({
    state: 'failed',
    totalScore: null,
    durationMs: 8000,
    sizeBytes: 5_000_000,
  });
});

test('scores only the picture without a microphone', async () => {
  expect(await recordTake({ hasMicrophone: false })).toMatchObject({
    audio: null,
    delivery: null,
    totalScore: 100,
  });
});

test('keeps recording when the meter throws', async () => {
  phone.camera.getLevel = () => {
    throw new Error('The audio recorder was released.');
  };
  expect(await recordTake({})).toMatchObject({ state: 'ready', durationMs: 8000, audio: null });
});

describe('a level of -160 dBFS during a take', () => {
  test('is reported while the recording continues', async () => {
    const { pressRecord, getState } = await visitCamera(phone);
    await pressRecord(3000);
    phone.camera.getLevel = () => SILENCED_LEVEL;
    await advanceTimers(2500);
    expect(getState()).toMatchObject({ phase: 'recording', isMeterLost: true, peakDbfs: null });
  });

  test('is no longer reported after a valid reading', async () => {
    const { pressRecord, getState } = await visitCamera(phone);
    phone.camera.getLevel = () => SILENCED_LEVEL;
    await pressRecord(3000);
    phone.camera.getLevel = () => ROOM_TONE;
    await advanceTimers(500);
    expect(getState()).toMatchObject({ isMeterLost: false, peakDbfs: ROOM_TONE.peakDbfs });
  });

  test('leaves the sound unscored when it covers most of the take', async () => {
    phone.camera.getLevel = () => SILENCED_LEVEL;
    expect(await recordTake({})).toMatchObject({ state: 'ready', audio: null, delivery: null });
  });
});

describe('coaching roles', () => {
  beforeEach(() => {
    phone.camera.face = null;
    phone.camera.getLevel = createSpeech(0);
  });

  test.each([
    [{ directorOn: true, soundOn: true }, ['director', 'sound']],
    [{ directorOn: true, soundOn: false }, ['director']],
    [{ directorOn: false, soundOn: true }, ['sound']],
    [{ directorOn: false, soundOn: false }, []],
  ])('with %j store the events of %j', async (settings, roles) => {
    const events = await phone.repository.listCoachingEvents((await recordTake({ settings })).id);
    expect(events.map(({ role }) => role).sort()).toEqual(roles);
  });

  test('do not change the scores', async () => {
    const { totalScore } = await recordTake({});
    const take = await recordTake({ settings: { directorOn: false, soundOn: false } });
    expect(take).toMatchObject({ state: 'ready', totalScore });
  });
});

describe('voice pacing', () => {
  const options = { script: SCRIPT, settings: { voicePacing: true } };

  test('holds the line until the user speaks', async () => {
    phone.camera.getLevel = () => ROOM_TONE;
    const { pressRecord, getState } = await visitCamera(phone, options);
    await pressRecord(10_000);
    expect(getState().prompter).toMatchObject({ mode: 'waiting', lineIndex: 0 });

    phone.camera.getLevel = createSpeech(-8);
    await advanceTimers(7000);
    expect(getState().prompter).toMatchObject({ mode: 'running', lineIndex: 1 });
  });

  test('follows the clock without a microphone', async () => {
    const { pressRecord, getState } = await visitCamera(phone, {
      ...options,
      hasMicrophone: false,
    });
    await pressRecord(7000);
    expect(getState().prompter.lineIndex).toBe(1);
  });

  test('follows the clock once the meter is lost', async () => {
    phone.camera.getLevel = () => SILENCED_LEVEL;
    const { pressRecord, getState } = await visitCamera(phone, options);
    await pressRecord(9000);
    expect(getState().prompter).toMatchObject({ mode: 'running', lineIndex: 1 });
  });
});

test('gives a take recovered after a crash the scores and highlights of a stopped one', async () => {
  async function recordUnevenTake() {
    phone = new FakePhone();
    phone.camera.getLevel = createSpeech(-20);
    const visit = await visitCamera(phone, { script: SCRIPT });
    await visit.pressRecord(8000);
    phone.camera.face = null;
    phone.camera.getLevel = () => ROOM_TONE;
    await advanceTimers(4000);
    return visit;
  }

  async function readResult() {
    const { id, createdAt, stopReason, ...take } = (await listStoredTakes(phone))[0]!;
    return { take, highlights: await phone.repository.listHighlights(id) };
  }

  await (await recordUnevenTake()).pressRecord();
  const expected = await readResult();
  expect(expected).toMatchObject({
    take: { state: 'ready' },
    highlights: [{ rank: 1 }, { rank: 2 }],
  });

  await recordUnevenTake();
  await restartProcess(phone);
  expect(await readResult()).toEqual(expected);
});
