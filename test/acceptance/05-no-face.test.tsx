import { screen, within } from 'expo-router/testing-library';

import { FakePhone } from '../fakes/fake-phone';
import { advanceTime } from '../render-app';
import { openCamera, startTake } from '../steps/camera';

let phone: FakePhone;

beforeEach(async () => {
  phone = new FakePhone();
  await openCamera(phone);
  await startTake();
  await advanceTime(2000);
});

async function coverCamera() {
  phone.camera.face = null;
  await advanceTime(2000);
}

describe('acceptance check 5: no face for 2 s', () => {
  test('drops the framing score to 0', async () => {
    expect(screen.getByLabelText('Framing 100')).toBeOnTheScreen();

    await coverCamera();

    expect(screen.getByLabelText('Framing 0')).toBeOnTheScreen();
  });

  test('removes the brackets', async () => {
    expect(screen.getByTestId('face-brackets')).toBeOnTheScreen();

    await coverCamera();

    expect(screen.queryByTestId('face-brackets')).toBeNull();
  });

  test('shows a Director message about the missing face', async () => {
    await coverCamera();

    const message = within(screen.getByTestId('director-message'));
    expect(message.getByText('Director')).toBeOnTheScreen();
    expect(message.getByText('No face. Get in frame')).toBeOnTheScreen();
  });
});
