import { screen } from 'expo-router/testing-library';

import type { Sample } from '../../src/analysis/types';
import type { Take } from '../../src/storage/models';
import { FakePhone } from '../fakes/fake-phone';
import { advanceTime, renderApp, START_TIME } from '../render-app';
import { openCamera, readCurrentLine, recordTake } from '../steps/camera';
import { getButton, goBack, pressButton, queryButton } from '../steps/interactions';
import { getPlayer, openReview, readTotal } from '../steps/review';
import {
  createLine,
  listStoredTakes,
  storeFailedTake,
  storeScript,
  storeTake,
} from '../steps/stored-data';

let phone: FakePhone;

beforeEach(() => {
  phone = new FakePhone();
});

/** Silent from 0:10 to 0:13 and from 0:30 to 0:33. */
function addTwoPauses(tMs: number): Partial<Sample> {
  return { voiced: ![10_000, 30_000].some((startMs) => tMs >= startMs && tMs < startMs + 3000) };
}

/** Half the lighting score for the first 30 s. */
function dimFirstHalf(tMs: number): Partial<Sample> {
  return tMs < 30_000 ? { lighting: 50, meanLuminance: 0.2 } : {};
}

function delayResult<Value>(value: Value, delayMs: number): Promise<Value> {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

describe('scores', () => {
  test.each([
    [80, '+6 on last take'],
    [90, '−4 on last take'],
    [86, 'Same as last take'],
  ])('compares 86 with a previous %i as "%s"', async (previousScore, text) => {
    const { id: scriptId } = await storeScript(phone);
    await storeTake(phone, { scriptId, totalScore: previousScore, createdAt: START_TIME - 1000 });

    await openReview(phone, await storeTake(phone, { scriptId, totalScore: 86 }));

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('makes no comparison with a take of another script', async () => {
    const { id: scriptId } = await storeScript(phone);
    await storeTake(phone, { scriptId: (await storeScript(phone)).id, createdAt: START_TIME - 1 });

    await openReview(phone, await storeTake(phone, { scriptId }));

    expect(screen.queryByText(/last take/)).toBeNull();
  });

  test("explains a bar from the take's own data", async () => {
    await openReview(phone, await storeTake(phone, { getSampleChanges: addTwoPauses }));

    await pressButton('Delivery: 84');

    expect(screen.getByText('2 long pauses')).toBeOnTheScreen();
    expect(screen.getByText('−16')).toBeOnTheScreen();
  });

  test('closes an explanation on a second tap', async () => {
    await openReview(phone, await storeTake(phone, { getSampleChanges: addTwoPauses }));
    await pressButton('Delivery: 84');

    await pressButton('Delivery: 84');

    expect(screen.queryByText('2 long pauses')).toBeNull();
  });

  test('explains a full score', async () => {
    await openReview(phone, await storeTake(phone));

    await pressButton('Framing: 100');

    expect(screen.getByText('Nothing cost you points here.')).toBeOnTheScreen();
  });

  test('explains why audio is not scored', async () => {
    const getSampleChanges = () => ({ audio: null, dbfs: null, voiced: false });
    await openReview(phone, await storeTake(phone, { getSampleChanges }));

    await pressButton('Audio: Not scored');

    expect(screen.getByText(/60% framing and 40% lighting/)).toBeOnTheScreen();
  });

  test('suggests the fix that gains the most points, with its evidence', async () => {
    const getSampleChanges = (tMs: number) => ({ ...addTwoPauses(tMs), ...dimFirstHalf(tMs) });

    await openReview(phone, await storeTake(phone, { getSampleChanges }));

    expect(screen.getByText('Add light in front of you')).toBeOnTheScreen();
    expect(
      screen.getByText('The light was low for 30 seconds. Fixing that is worth about 5 points.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Keep your pauses short')).toBeNull();
  });

  test('praises a take with nothing worth fixing', async () => {
    await openReview(phone, await storeTake(phone));

    expect(screen.getByText('That’s a keeper')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('shows progress while the take is analyzed, and then its scores', async () => {
    const { listSamples } = phone.repository;
    jest
      .spyOn(phone.repository, 'listSamples')
      .mockImplementationOnce(async (id) => delayResult(await listSamples(id), 1000));
    await openCamera(phone);
    await recordTake(5000);
    expect(screen.getByText('Scoring your take…')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.queryByText('Scoring your take…')).toBeNull();
    expect(readTotal().grade).toBe('A');
  });

  test('shows "—" for the total and the four bars of a failed take', async () => {
    await openReview(phone, await storeFailedTake(phone));

    expect(screen.getByText('Video saved, scores unavailable')).toBeOnTheScreen();
    expect(screen.getAllByText('—')).toHaveLength(5);
  });

  test('plays the video of a failed take', async () => {
    await openReview(phone, await storeFailedTake(phone));

    await pressButton('Play');

    expect(getPlayer().playing).toBe(true);
  });

  test.each([
    ['durationLimit', /^Stopped at the 30-minute limit/],
    ['storage', /running out of space/],
    ['interruption', /^Stopped by an interruption/],
    ['recovered', /^Recovered after/],
  ] as const)('explains the stop reason "%s"', async (stopReason, text) => {
    await openReview(phone, await storeTake(phone, { stopReason }));

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('gives no reason when the user stopped the take', async () => {
    await openReview(phone, await storeTake(phone));

    expect(screen.queryByText(/^(Stopped|Recovered)/)).toBeNull();
  });

  test('leads from a missing take back to the Scripts list', async () => {
    await renderApp(phone, '/take/unknown');
    expect(screen.getByText('Take not found')).toBeOnTheScreen();

    await pressButton('Go to Scripts');

    expect(screen).toHavePathname('/');
  });

  test.each(['getTake', 'listSamples'] as const)('offers a retry when %s fails', async (method) => {
    const take = await storeTake(phone);
    jest.spyOn(phone.repository, method).mockRejectedValueOnce(new Error('I/O error.'));
    await openReview(phone, take);

    await pressButton('Try again');

    expect(screen.getByText('Score over time')).toBeOnTheScreen();
  });
});

describe.each([
  ['missing', ({ filePath }: Take) => phone.disk.entries.delete(filePath)],
  ['zero-byte', ({ filePath }: Take) => phone.disk.writeFile(filePath, 0)],
])('a %s video', (_name, damageFile) => {
  beforeEach(async () => {
    const take = await storeTake(phone);
    damageFile(take);
    await openReview(phone, take);
  });

  test('shows the player error with the scores', () => {
    expect(screen.getByText('This video can’t be played')).toBeOnTheScreen();
    expect(readTotal()).toEqual({ score: 100, grade: 'A' });
  });

  test('cannot be saved or shared', () => {
    expect(getButton('Save to gallery')).toBeDisabled();
    expect(getButton('Share')).toBeDisabled();
  });

  test('can be deleted', async () => {
    await pressButton('Delete take');
    await pressButton('Delete');

    expect(await listStoredTakes(phone)).toEqual([]);
    expect(phone.disk.entries.size).toBe(0);
  });
});

describe('Save to gallery', () => {
  test('copies the video only on request, and shows the take as saved', async () => {
    const take = await storeTake(phone);
    await openReview(phone, take);
    expect(phone.disk.galleryPaths).toEqual([]);

    await pressButton('Save to gallery');

    expect(phone.disk.galleryPaths).toEqual([take.filePath]);
    expect(getButton('Saved')).toBeOnTheScreen();
  });

  test('ignores a second tap while it is saving', async () => {
    jest.spyOn(phone.disk.media, 'saveToGallery').mockReturnValue(new Promise(() => {}));
    await openReview(phone, await storeTake(phone));

    await pressButton('Save to gallery');

    expect(getButton('Saving…')).toBeDisabled();
  });

  test('shows a toast and keeps the take when access is denied', async () => {
    phone.disk.isGalleryAllowed = false;
    await openReview(phone, await storeTake(phone));

    await pressButton('Save to gallery');

    expect(screen.getByText(/^Gallery access is off/)).toBeOnTheScreen();
    expect(await listStoredTakes(phone)).toMatchObject([{ savedToGallery: false }]);
  });

  test('can be tried again after a failure', async () => {
    jest.spyOn(phone.disk.media, 'saveToGallery').mockRejectedValueOnce(new Error('Disk full.'));
    await openReview(phone, await storeTake(phone));
    await pressButton('Save to gallery');
    expect(screen.getByText(/^Couldn’t save to the gallery/)).toBeOnTheScreen();

    await pressButton('Save to gallery');

    expect(phone.disk.galleryPaths).toHaveLength(1);
  });

  test('asks before saving a second copy', async () => {
    await openReview(phone, await storeTake(phone, { savedToGallery: true }));

    await pressButton('Saved');
    expect(screen.getByText('Save another copy?')).toBeOnTheScreen();
    expect(phone.disk.galleryPaths).toHaveLength(0);
    await pressButton('Save to gallery');

    expect(phone.disk.galleryPaths).toHaveLength(1);
  });
});

describe('Share', () => {
  test('hands the video to the share sheet', async () => {
    const take = await storeTake(phone);
    await openReview(phone, take);

    await pressButton('Share');

    expect(phone.disk.sharedPaths).toEqual([take.filePath]);
  });

  test('shows a toast when the sheet cannot open', async () => {
    jest.spyOn(phone.disk.media, 'shareVideo').mockRejectedValue(new Error('No activity.'));
    await openReview(phone, await storeTake(phone));

    await pressButton('Share');

    expect(screen.getByText(/^Couldn’t open sharing/)).toBeOnTheScreen();
    expect(getButton('Share')).toBeEnabled();
  });
});

describe('Delete', () => {
  test('keeps the take when the confirmation is cancelled', async () => {
    await openReview(phone, await storeTake(phone));

    await pressButton('Delete take');
    await pressButton('Cancel');

    expect(await listStoredTakes(phone)).toHaveLength(1);
  });

  test('keeps the take and its video when the write fails', async () => {
    const take = await storeTake(phone);
    jest.spyOn(phone.repository, 'deleteTakes').mockRejectedValue(new Error('I/O error.'));
    await openReview(phone, take);

    await pressButton('Delete take');
    await pressButton('Delete');

    expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen();
    expect(screen).toHavePathname(`/take/${take.id}`);
    expect(phone.disk.entries.has(take.filePath)).toBe(true);
  });
});

describe('Retake and Back', () => {
  test('opens the camera with the same script', async () => {
    await openReview(phone, await storeTake(phone, { scriptId: (await storeScript(phone)).id }));

    await pressButton('Retake');

    expect(readCurrentLine()).toBe(createLine(1));
  });

  test('opens the camera without a script once that is deleted', async () => {
    const script = await storeScript(phone);
    const take = await storeTake(phone, { scriptId: script.id });
    await phone.repository.deleteScript(script.id);
    await openReview(phone, take);

    await pressButton('Retake');

    expect(getButton('Start recording')).toBeEnabled();
    expect(screen.queryByTestId('prompter')).toBeNull();
  });

  test('goes back from a new take to the editor, not to the camera', async () => {
    const script = await storeScript(phone);
    await renderApp(phone);
    await pressButton(script.title);
    await pressButton('Record');
    await recordTake(2000);

    await goBack();

    expect(screen).toHavePathname(`/script/${script.id}`);
    expect(queryButton('Start recording')).toBeNull();
  });
});
