import { buildHighlight } from '../../test/builders/models';
import { FakePhone } from '../../test/fakes/fake-phone';
import { launchProcess } from '../../test/fixtures/app-process';
import { storeUnscoredTake } from '../../test/steps/stored-data';
import type { AppServices } from '../services/app-services';
import type { Take } from '../storage/models';
import { createThumbnails } from './create-thumbnails';
import { deleteTakes } from './delete-takes';

let phone: FakePhone;
let services: AppServices;
let take: Take;
/** The position in the video of each thumbnail, by path. */
let frameTimes: Record<string, number>;
let decodableMs: number;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = new FakePhone();
  services = { ...phone.services, repository: phone.repository };
  take = await storeUnscoredTake(phone, 't', { state: 'ready', durationMs: 10_001 });
  await phone.repository.updateTake('t', {}, [buildHighlight(1), buildHighlight(2)]);

  frameTimes = {};
  decodableMs = Infinity;
  jest
    .spyOn(phone.disk.media, 'createThumbnail')
    .mockImplementation(async (_videoPath, timeMs, outputPath) => {
      if (timeMs >= decodableMs) throw new Error(`The video has no frame at ${timeMs} ms.`);
      frameTimes[outputPath] = timeMs;
      phone.disk.writeFile(outputPath, 100);
    });
});

/** Returns the frame times of the take's thumbnail and then of its highlights' thumbnails. */
async function listStoredFrameTimes() {
  const rows = [
    (await phone.repository.getTake('t'))!,
    ...(await phone.repository.listHighlights('t')),
  ];
  return rows.map(({ thumbPath }) => thumbPath && frameTimes[thumbPath]);
}

test('uses the middle of each highlight, and the best one for the take', async () => {
  await createThumbnails(services, 't');
  expect(await listStoredFrameTimes()).toEqual([2500, 2500, 7500]);
});

test('uses the middle of a take without highlights', async () => {
  await phone.repository.updateTake('t', {}, []);
  await createThumbnails(services, 't');
  expect(await listStoredFrameTimes()).toEqual([5000]);
});

test('keeps the other thumbnails when one frame cannot be decoded', async () => {
  decodableMs = 6000;
  await createThumbnails(services, 't');
  expect(await listStoredFrameTimes()).toEqual([2500, 2500, null]);
});

test('uses the first frame when the video ends before the best highlight', async () => {
  decodableMs = 1000;
  await createThumbnails(services, 't');
  expect(await listStoredFrameTimes()).toEqual([0, null, null]);
});

test('tries again at the next launch when no frame can be decoded', async () => {
  decodableMs = 0;
  await createThumbnails(services, 't');
  expect(await listStoredFrameTimes()).toEqual([null, null, null]);

  decodableMs = Infinity;
  await launchProcess(phone);
  expect(await listStoredFrameTimes()).toEqual([2500, 2500, 7500]);
});

test('resolves when the database fails', async () => {
  jest.spyOn(phone.repository, 'updateTake').mockRejectedValue(new Error('Disk I/O error.'));
  await expect(createThumbnails(services, 't')).resolves.toBeUndefined();
});

test('leaves no file when the take is deleted meanwhile', async () => {
  jest
    .mocked(phone.disk.media.createThumbnail)
    .mockImplementationOnce(async (_videoPath, _timeMs, outputPath) => {
      await deleteTakes(services, [take]);
      phone.disk.writeFile(outputPath, 100);
    });
  await createThumbnails(services, 't');
  expect(phone.disk.entries.size).toBe(0);
});
