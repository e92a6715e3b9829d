import { GOOD_FACE } from '../fakes/fake-camera';
import { FakePhone } from '../fakes/fake-phone';
import { advanceTime } from '../render-app';
import { DARK_FACE, openCamera, startTake, stopTake } from '../steps/camera';
import { pressButton } from '../steps/interactions';
import { getPlayer } from '../steps/review';
import { listStoredTakes } from '../steps/stored-data';

/** Records 60 s that are well lit only from 0:30 to 0:40. */
async function recordUnevenTake(phone: FakePhone) {
  phone.camera.face = DARK_FACE;
  await openCamera(phone);
  await startTake();
  await advanceTime(30_000);
  phone.camera.face = GOOD_FACE;
  await advanceTime(10_000);
  phone.camera.face = DARK_FACE;
  await advanceTime(20_000);
  await stopTake();
}

describe('acceptance check 8: best moments', () => {
  test('seeks the player to the startMs of the top chip', async () => {
    const phone = new FakePhone();
    await recordUnevenTake(phone);

    await pressButton(/^Best moment 1 at 0:3[0-5]/);

    const [take] = await listStoredTakes(phone);
    const [topMoment] = await phone.repository.listHighlights(take.id);
    expect(getPlayer().currentTime * 1000).toBe(topMoment.startMs);
  });
});
