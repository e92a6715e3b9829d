import { FakePhone } from '../../test/fakes/fake-phone';
import { advanceTimers, launchProcess, restartProcess } from '../../test/fixtures/app-process';
import { listStoredTakes, storeUnscoredTake } from '../../test/steps/stored-data';
import type { AppServices } from '../services/app-services';
import type { Take } from '../storage/models';
import { deleteTakes } from './delete-takes';

const KEPT_PATHS = [
  'takes/kept.mp4',
  'thumbnails/kept-1.jpg',
  'thumbnails/kept-2.jpg',
  'thumbnails/kept.jpg',
];
/** After the rows: the video, four thumbnail paths and the tombstone. */
const STEP_INDEXES = [0, 1, 2, 3, 4, 5];

let phone: FakePhone;
let services: AppServices;
let take: Take;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = new FakePhone();
  await storeUnscoredTake(phone, 'kept');
  take = await storeUnscoredTake(phone, 'deleted');
  services = await launchProcess(phone);
});

async function expectCompleteDeletion() {
  expect(await listStoredTakes(phone)).toMatchObject([{ id: 'kept' }]);
  expect([...phone.disk.entries.keys()].sort()).toEqual(KEPT_PATHS);
  expect(await phone.repository.listSamples(take.id)).toEqual([]);
  expect(await phone.repository.listTombstones()).toEqual([]);
}

/** Returns services that run `fault` instead of the step at `stepIndex`. */
function injectFault(stepIndex: number, fault: () => Promise<void>): AppServices {
  const { files, repository } = services;
  let stepCount = 0;
  const wrapStep = (step: (key: string) => Promise<void>) => (key: string) =>
    stepCount++ === stepIndex ? fault() : step(key);
  return {
    ...services,
    files: { ...files, deleteFile: wrapStep(files.deleteFile) },
    repository: { ...repository, deleteTombstone: wrapStep(repository.deleteTombstone) },
  };
}

test('deletes the rows, the video and the thumbnails of a take', async () => {
  await deleteTakes(services, [take]);
  await expectCompleteDeletion();
});

test('deletes a take whose video is missing', async () => {
  phone.disk.entries.delete(take.filePath);
  await deleteTakes(services, [take]);
  await expectCompleteDeletion();
});

test('keeps every file when the rows cannot be deleted', async () => {
  jest.spyOn(phone.repository, 'deleteTakes').mockRejectedValue(new Error('Disk I/O error.'));
  await expect(deleteTakes(services, [take])).rejects.toThrow();
  expect(phone.disk.entries.size).toBe(2 * KEPT_PATHS.length);
});

test.each(STEP_INDEXES)(
  'completes at the next launch after a kill at step %i',
  async (stepIndex) => {
    void deleteTakes(
      injectFault(stepIndex, () => new Promise(() => {})),
      [take],
    );
    await advanceTimers();
    expect(await phone.repository.listTombstones()).toHaveLength(1);

    await restartProcess(phone);
    await expectCompleteDeletion();
  },
);

test.each(STEP_INDEXES)(
  'completes at the next launch after a failure of step %i',
  async (stepIndex) => {
    await deleteTakes(
      injectFault(stepIndex, () => Promise.reject(new Error('Access denied.'))),
      [take],
    );
    expect(await phone.repository.listTombstones()).toHaveLength(1);

    await restartProcess(phone);
    await expectCompleteDeletion();
  },
);

test('does not import a video that still cannot be deleted at the next launch', async () => {
  jest.spyOn(phone.disk.files, 'deleteFile').mockRejectedValue(new Error('Access denied.'));
  await deleteTakes(services, [take]);
  await restartProcess(phone);
  expect(await listStoredTakes(phone)).toMatchObject([{ id: 'kept' }]);
});
