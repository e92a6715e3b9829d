import { screen, within } from 'expo-router/testing-library';

import { FakePhone } from '../fakes/fake-phone';
import { advanceTime } from '../render-app';
import { clapHands, openCamera, startTake } from '../steps/camera';

const CLIPPING_MESSAGE = 'Clipping. Speak more softly';

let phone: FakePhone;

beforeEach(async () => {
  phone = new FakePhone();
  await openCamera(phone);
  await startTake();
  await advanceTime(2000);
});

describe('acceptance check 6: clipping', () => {
  test('lights the clip marker at once', async () => {
    expect(screen.queryByLabelText('Clipping')).toBeNull();

    await clapHands(phone);

    expect(screen.getByLabelText('Clipping')).toBeOnTheScreen();
  });

  test('shows a Sound message after one clap', async () => {
    await clapHands(phone);
    await advanceTime(1500);

    const message = within(screen.getByTestId('sound-message'));
    expect(message.getByText('Sound')).toBeOnTheScreen();
    expect(message.getByText(CLIPPING_MESSAGE)).toBeOnTheScreen();
  });

  test('shows the message at most once in 10 s while the claps repeat', async () => {
    const appearanceTimes: number[] = [];
    let wasShown = false;

    for (let timeMs = 0; timeMs < 16_000; timeMs += 500) {
      if (timeMs % 4000 === 0) await clapHands(phone);
      else await advanceTime(100);
      await advanceTime(400);
      const isShown = screen.queryByText(CLIPPING_MESSAGE) !== null;
      if (isShown && !wasShown) appearanceTimes.push(timeMs);
      wasShown = isShown;
    }

    expect(appearanceTimes).toHaveLength(2);
    expect(appearanceTimes[1] - appearanceTimes[0]).toBeGreaterThanOrEqual(10_000);
  });
});
