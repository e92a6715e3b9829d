import { screen } from 'expo-router/testing-library';

import { FakePhone } from '../fakes/fake-phone';
import { openCamera, startTake } from '../steps/camera';

async function startTakeWithFreeBytes(freeBytes: number): Promise<FakePhone> {
  const phone = new FakePhone();
  phone.disk.freeBytes = freeBytes;
  await openCamera(phone);
  await startTake();
  return phone;
}

describe('acceptance check 12: low storage', () => {
  test('refuses to record with less than 500 MB free', async () => {
    const phone = await startTakeWithFreeBytes(499_999_999);

    expect(screen.getByText('Not enough space to record')).toBeOnTheScreen();
    expect(phone.camera.recordings).toHaveLength(0);
  });

  test('records with exactly 500 MB free', async () => {
    const phone = await startTakeWithFreeBytes(500_000_000);

    expect(screen.queryByText('Not enough space to record')).toBeNull();
    expect(phone.camera.recordings).toHaveLength(1);
  });
});
