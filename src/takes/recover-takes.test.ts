import { buildTake } from '../../test/builders/models';
import { FakePhone } from '../../test/fakes/fake-phone';
import {
  FaultyConnection,
  getToastKey,
  launchProcess,
  restartProcess,
} from '../../test/fixtures/app-process';
import { listStoredTakes, storeUnscoredTake } from '../../test/steps/stored-data';
import type { Repository } from '../storage/repository';

let phone: FakePhone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new FakePhone();
});

describe('an unfinished take', () => {
  test('in the recording state is scored, with the duration of its samples', async () => {
    await storeUnscoredTake(phone, 't');
    await launchProcess(phone);
    expect(await listStoredTakes(phone)).toMatchObject([
      {
        state: 'ready',
        stopReason: 'recovered',
        durationMs: 10_000,
        sizeBytes: 1000,
        framing: 90,
        thumbPath: 'thumbnails/t.jpg',
      },
    ]);
  });

  test('in the analyzing state keeps its stop reason and duration', async () => {
    await storeUnscoredTake(phone, 't', {
      state: 'analyzing',
      stopReason: 'storage',
      durationMs: 10_240,
    });
    await launchProcess(phone);
    expect(await listStoredTakes(phone)).toMatchObject([
      { state: 'ready', stopReason: 'storage', durationMs: 10_240 },
    ]);
  });

  test('without samples is kept as failed', async () => {
    await phone.repository.createTake(buildTake('t'));
    phone.disk.writeFile('takes/t.mp4', 1000);
    await launchProcess(phone);
    expect(await listStoredTakes(phone)).toMatchObject([{ state: 'failed', sizeBytes: 1000 }]);
  });

  test('without a file is removed', async () => {
    await phone.repository.createTake(buildTake('t'));
    await launchProcess(phone);
    expect(await listStoredTakes(phone)).toEqual([]);
  });

  test('with an empty file is removed together with the file', async () => {
    await storeUnscoredTake(phone, 't');
    phone.disk.writeFile('takes/t.mp4', 0);
    await launchProcess(phone);
    expect(await listStoredTakes(phone)).toEqual([]);
    expect(phone.disk.entries.size).toBe(0);
  });
});

test('keeps a finished take whose file is missing', async () => {
  const take = buildTake('t', { state: 'ready', totalScore: 80 });
  await phone.repository.createTake(take);
  await launchProcess(phone);
  expect(await listStoredTakes(phone)).toMatchObject([take]);
});

describe('a file without a row', () => {
  test.each(['takes/a.mov', 'takes/a.mp4'])(
    'at %s becomes one take, however often the app starts',
    async (filePath) => {
      phone.disk.entries.set(filePath, { sizeBytes: 1000, modifiedAt: 1234 });
      await launchProcess(phone);
      await restartProcess(phone);
      expect(await listStoredTakes(phone)).toMatchObject([
        { filePath, state: 'failed', stopReason: 'recovered', sizeBytes: 1000, createdAt: 1234 },
      ]);
    },
  );

  test('is deleted when it is empty', async () => {
    phone.disk.writeFile('takes/a.mp4', 0);
    await launchProcess(phone);
    expect(await listStoredTakes(phone)).toEqual([]);
    expect(phone.disk.entries.size).toBe(0);
  });

  test('is left alone when it is not a video', async () => {
    phone.disk.writeFile('takes/.DS_Store', 1000);
    await launchProcess(phone);
    expect(await listStoredTakes(phone)).toEqual([]);
    expect(phone.disk.entries.size).toBe(1);
  });
});

describe('scratch files', () => {
  test('are cleared, even when the takes cannot be listed', async () => {
    phone.disk.hasScratchFiles = true;
    const connection = new FaultyConnection(phone.repository);
    connection.failingMethods = ['listTombstones'];
    await launchProcess(phone, connection);
    expect(phone.disk.hasScratchFiles).toBe(false);
  });

  test('that cannot be cleared are not reported as an unsaved take', async () => {
    jest
      .spyOn(phone.disk.files, 'clearScratchFiles')
      .mockRejectedValue(new Error('Access denied.'));
    await launchProcess(phone);
    expect(getToastKey()).toBeUndefined();
  });
});

test('recovers the other takes when one fails', async () => {
  await storeUnscoredTake(phone, 'a');
  await storeUnscoredTake(phone, 'b');
  jest.spyOn(phone.repository, 'listSamples').mockRejectedValueOnce(new Error('Disk I/O error.'));
  await launchProcess(phone);
  expect(await listStoredTakes(phone)).toMatchObject([
    { id: 'b', state: 'ready' },
    { id: 'a', state: 'recording' },
  ]);
});

test.each<keyof Repository>([
  'listTombstones',
  'listTakeFiles',
  'getTake',
  'listSamples',
  'updateTake',
  'createTake',
])('reports a failure of %s, and completes at the next launch', async (method) => {
  await storeUnscoredTake(phone, 't');
  phone.disk.writeFile('takes/orphan.mp4', 1000);
  const connection = new FaultyConnection(phone.repository);
  connection.failingMethods = [method];
  await launchProcess(phone, connection);
  expect(getToastKey()).toBe('errors.takeDeferred');

  await restartProcess(phone);
  expect(await listStoredTakes(phone)).toMatchObject([
    { filePath: 'takes/orphan.mp4', state: 'failed' },
    { id: 't', state: 'ready' },
  ]);
});

test('touches no file when the database cannot be read', async () => {
  phone.disk.writeFile('takes/a.mp4', 1000);
  const connection = new FaultyConnection(phone.repository);
  connection.failingMethods = 'all';
  await expect(launchProcess(phone, connection)).rejects.toThrow('readSettings failed');
  expect([...phone.disk.entries.keys()]).toEqual(['takes/a.mp4']);
});
