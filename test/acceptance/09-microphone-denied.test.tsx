import { screen } from 'expo-router/testing-library';

import { FakePhone } from '../fakes/fake-phone';
import { advanceTime } from '../render-app';
import { DARK_FACE, openCamera, recordTake, startTake } from '../steps/camera';
import { getButton } from '../steps/interactions';
import { readCategoryScore, readTotal } from '../steps/review';
import { storeScript } from '../steps/stored-data';

beforeEach(async () => {
  const phone = new FakePhone();
  phone.permissionStatuses.microphone = 'denied';
  phone.camera.face = DARK_FACE;
  await openCamera(phone, await storeScript(phone));
});

describe('acceptance check 9: microphone denied', () => {
  test('records without the meter and the Sound role', async () => {
    await startTake();
    await advanceTime(8000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:08');
    expect(screen.queryByLabelText('Microphone level')).toBeNull();
    expect(screen.queryByText('Sound')).toBeNull();
  });

  test('marks audio and delivery as not scored', async () => {
    await recordTake(8000);

    expect(getButton('Audio: Not scored')).toBeOnTheScreen();
    expect(getButton('Delivery: Not scored')).toBeOnTheScreen();
  });

  test('weighs framing 0.6 and lighting 0.4 in the total', async () => {
    await recordTake(8000);

    const framing = readCategoryScore('Framing');
    const lighting = readCategoryScore('Lighting');
    expect(lighting).toBeLessThan(framing);
    expect(readTotal().score).toBe(Math.round(0.6 * framing + 0.4 * lighting));
  });
});
