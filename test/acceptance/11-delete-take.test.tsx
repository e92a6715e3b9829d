import { screen } from 'expo-router/testing-library';

import { FakePhone } from '../fakes/fake-phone';
import { renderApp } from '../render-app';
import { DARK_FACE, recordTake } from '../steps/camera';
import { goBack, pressButton } from '../steps/interactions';
import { listStoredTakes } from '../steps/stored-data';

let phone: FakePhone;

beforeEach(async () => {
  phone = new FakePhone();
  phone.camera.face = DARK_FACE;
  await renderApp(phone, '/takes');
  await pressButton('Record');
  await recordTake(16_000);
  await goBack();
});

async function deleteTakeFromReview() {
  await pressButton(/Score \d+/);
  await pressButton('Delete take');
  await pressButton('Delete');
}

async function countRows(takeId: string) {
  return [
    (await phone.repository.listSamples(takeId)).length,
    (await phone.repository.listHighlights(takeId)).length,
    (await phone.repository.listCoachingEvents(takeId)).length,
  ];
}

describe('acceptance check 11: delete take', () => {
  test('removes the take from the list', async () => {
    await deleteTakeFromReview();

    expect(screen.getByText('No takes yet')).toBeOnTheScreen();
  });

  test('removes the video and every thumbnail', async () => {
    expect(phone.disk.entries.size).toBeGreaterThan(2);

    await deleteTakeFromReview();

    expect([...phone.disk.entries.keys()]).toEqual([]);
  });

  test('removes the samples, highlights and coaching events', async () => {
    const [take] = await listStoredTakes(phone);
    expect(await countRows(take.id)).not.toContain(0);

    await deleteTakeFromReview();

    expect(await countRows(take.id)).toEqual([0, 0, 0]);
  });
});
