import { fireEvent, screen } from 'expo-router/testing-library';

import { MAX_TAKE_MS } from '../../src/recording/limits';
import { FakeVideoPlayer } from '../fakes/expo-video';
import { createSpeech, ROOM_TONE } from '../fakes/fake-camera';
import { FakePhone } from '../fakes/fake-phone';
import { advanceTime, performAction, restartApp } from '../render-app';
import { DARK_FACE, openCamera, recordTake, startTake, stopTake } from '../steps/camera';
import {
  closeSheet,
  getButton,
  goBack,
  pressButton,
  selectOption,
  setAppState,
} from '../steps/interactions';
import { getPlayer, readCategoryScore, readTotal } from '../steps/review';
import {
  listStoredEvents,
  listStoredTakes,
  storeScript,
  storeSettings,
} from '../steps/stored-data';

const INTERRUPTION_NOTICE = 'Stopped by an interruption, such as a call or leaving the app.';

let phone: FakePhone;

beforeEach(() => {
  phone = new FakePhone();
});

async function doubleTapButton(name: string) {
  const button = getButton(name);
  await performAction(() => fireEvent.press(button));
  await advanceTime(150);
  await performAction(() => fireEvent.press(button));
}

describe('the countdown', () => {
  test('counts down from 3 before the recorder starts', async () => {
    await openCamera(phone);
    await pressButton('Start recording');

    for (const seconds of ['3', '2', '1']) {
      expect(screen.getByTestId('countdown')).toHaveTextContent(seconds);
      expect(phone.camera.recordings).toHaveLength(0);
      await advanceTime(1000);
    }

    expect(phone.camera.recordings).toHaveLength(1);
  });

  test('leaves no take and no file when it is cancelled', async () => {
    await openCamera(phone);
    await pressButton('Start recording');
    await advanceTime(2000);

    await pressButton('Cancel countdown');
    await advanceTime(5000);

    expect(getButton('Start recording')).toBeEnabled();
    expect(await listStoredTakes(phone)).toEqual([]);
    expect(phone.disk.entries.size).toBe(0);
  });

  test('takes its length from the options sheet', async () => {
    await openCamera(phone);
    await pressButton('Recording options');
    await selectOption('10 s');
    await closeSheet();

    await pressButton('Start recording');

    expect(screen.getByTestId('countdown')).toHaveTextContent('10');
  });
});

describe('a take', () => {
  test('shows the elapsed time', async () => {
    await openCamera(phone);
    await startTake();

    await advanceTime(7000);

    expect(screen.getByRole('timer', { name: 'Recording, 0:07' })).toBeOnTheScreen();
  });

  test('gives haptic feedback on start and stop', async () => {
    await openCamera(phone);

    await recordTake(1000);

    expect(phone.haptics).toEqual(['recordingStarted', 'recordingStopped']);
  });

  test.each([0, 3] as const)(
    'starts once on a double tap, with a countdown of %i s',
    async (countdownSeconds) => {
      await storeSettings(phone, { countdownSeconds });
      await openCamera(phone);

      await doubleTapButton('Start recording');
      await advanceTime(5000);

      expect(getButton('Stop recording')).toBeEnabled();
      expect(phone.camera.recordings).toHaveLength(1);
    },
  );

  test('ends as one take on a double tap of Stop', async () => {
    await openCamera(phone);
    await startTake();
    await advanceTime(2000);
    phone.camera.latencyMs = 200;

    await doubleTapButton('Stop recording');
    await advanceTime(5000);

    expect(await listStoredTakes(phone)).toMatchObject([{ state: 'ready', durationMs: 2000 }]);
  });

  test('says that it is saving while the recorder finishes', async () => {
    await openCamera(phone);
    await startTake();
    await advanceTime(2000);
    phone.camera.latencyMs = 500;

    await stopTake();

    expect(getButton('Saving your take…')).toBeDisabled();
  });

  test('keeps the screen awake for two untouched minutes, before and during the take', async () => {
    await openCamera(phone);

    await advanceTime(120_000);
    expect(phone.keepAwakeCount).toBe(1);
    await startTake();
    await advanceTime(120_000);

    expect(phone.keepAwakeCount).toBe(1);
  });

  test('says "I can’t hear you" after 5 s of silence while the prompter runs', async () => {
    phone.camera.getLevel = () => ROOM_TONE;
    await openCamera(phone, await storeScript(phone));
    await startTake();

    await advanceTime(6000);

    expect(screen.getByTestId('sound-message')).toHaveTextContent(/I can’t hear you/);
  });

  test('goes on and tells the user when the level drops to −160 dBFS', async () => {
    await openCamera(phone);
    await startTake();
    await advanceTime(2000);

    phone.camera.getLevel = () => ({ peakDbfs: -160, rmsDbfs: -160 });
    await advanceTime(5000);

    expect(screen.getByText('Can’t measure sound right now')).toBeOnTheScreen();
    expect(getButton('Stop recording')).toBeEnabled();
  });

  test('leads from the low-storage message to the Takes list', async () => {
    phone.disk.freeBytes = 100e6;
    await openCamera(phone);
    await pressButton('Start recording');

    await pressButton('Manage takes');

    expect(screen).toHavePathname('/takes');
    expect(phone.camera.openSessions.size).toBe(0);
  });
});

describe('a role that is switched off', () => {
  beforeEach(() => {
    Object.assign(phone.camera, { face: DARK_FACE, getLevel: createSpeech(-30) });
  });

  test.each([
    ['director', 'sound'],
    ['sound', 'director'],
  ])('%s shows and stores nothing, while %s still does', async (disabledRole, enabledRole) => {
    await storeSettings(phone, { [`${disabledRole}On`]: false });
    await openCamera(phone);
    await startTake();

    await advanceTime(4000);
    expect(screen.queryByTestId(`${disabledRole}-message`)).toBeNull();
    expect(screen.getByTestId(`${enabledRole}-message`)).toBeOnTheScreen();
    await stopTake();

    expect(await listStoredEvents(phone)).toMatchObject([{ role: enabledRole }]);
  });

  test('still has its faults scored', async () => {
    await storeSettings(phone, { directorOn: false, soundOn: false });
    await openCamera(phone);

    await recordTake(4000);

    expect(readCategoryScore('Lighting')).toBe(50);
    expect(readCategoryScore('Audio')).toBe(36);
  });
});

describe('a take that ends without Stop', () => {
  async function recordFiveSeconds() {
    await openCamera(phone);
    await startTake();
    await advanceTime(5000);
  }

  test('is kept, scored and playable when the app goes to the background at 5 s', async () => {
    await recordFiveSeconds();

    await setAppState(phone, 'background');
    await setAppState(phone, 'active');
    await pressButton('Play');

    expect(await listStoredTakes(phone)).toMatchObject([{ state: 'ready', durationMs: 5000 }]);
    expect(screen.getByText(INTERRUPTION_NOTICE)).toBeOnTheScreen();
    expect(getPlayer().playing).toBe(true);
  });

  test('goes on while the app is only inactive, as under the notification shade', async () => {
    await recordFiveSeconds();

    await setAppState(phone, 'inactive');

    expect(getButton('Stop recording')).toBeEnabled();
  });

  test('is kept when a call takes the camera', async () => {
    await recordFiveSeconds();

    await performAction(() => phone.camera.interrupt());

    expect(screen.getByText(INTERRUPTION_NOTICE)).toBeOnTheScreen();
    expect(readTotal().grade).toBe('A');
  });

  test('is stopped and kept by Back', async () => {
    await recordFiveSeconds();

    await goBack();

    const [take] = await listStoredTakes(phone);
    expect(take).toMatchObject({ state: 'ready', stopReason: 'user' });
    expect(screen).toHavePathname(`/take/${take.id}`);
  });

  test('stops cleanly, with the reason, when free space falls from 520 MB', async () => {
    phone.disk.freeBytes = 520e6;
    await recordFiveSeconds();

    phone.disk.freeBytes = 190e6;
    await advanceTime(1000);
    await advanceTime();

    expect(screen.getByText(/^Stopped because your phone was running out/)).toBeOnTheScreen();
    expect(await listStoredTakes(phone)).toMatchObject([{ state: 'ready' }]);
  });

  test('counts down the last minute and stops at 30 minutes', async () => {
    await openCamera(phone);
    await startTake();

    jest.setSystemTime(Date.now() + MAX_TAKE_MS - 62_000);
    await advanceTime(1000);
    expect(screen.queryByText(/^Recording stops in/)).toBeNull();
    await advanceTime(2000);
    expect(screen.getByText('Recording stops in 0:59')).toBeOnTheScreen();
    await advanceTime(59_000);
    await advanceTime();

    expect(screen.getByText('Stopped at the 30-minute limit.')).toBeOnTheScreen();
  });
});

describe('failures around a take', () => {
  test('keeps the take when the recorder reports an error after Stop, with a valid file', async () => {
    phone.camera.stopReason = 'error';
    await openCamera(phone);

    await recordTake(5000);

    expect(readTotal().grade).toBe('A');
    expect(screen.queryByText(INTERRUPTION_NOTICE)).toBeNull();
  });

  test('stays ready to record when the recorder does not start', async () => {
    phone.camera.failsToRecord = true;
    await openCamera(phone);

    await startTake();

    expect(screen.getByText('Nothing was recorded. Please try again.')).toBeOnTheScreen();
    expect(getButton('Start recording')).toBeEnabled();
    expect(await listStoredTakes(phone)).toEqual([]);
  });

  test('keeps the video through a database failure, and lists it after a restart', async () => {
    const createTake = jest.spyOn(phone.repository, 'createTake');
    createTake.mockRejectedValue(new Error('I/O error.'));
    await openCamera(phone);
    await recordTake(5000);
    expect(screen.getByText(/^Your video is safe/)).toBeOnTheScreen();

    createTake.mockRestore();
    await restartApp(phone, '/takes');

    expect(screen.getAllByTestId('take-row')).toHaveLength(1);
  });
});

describe('Review, play, Retake', () => {
  beforeEach(async () => {
    await openCamera(phone, await storeScript(phone));
    await recordTake(5000);
    await pressButton('Play');
    await advanceTime(1000);
    await pressButton('Retake');
  });

  test('releases the player', async () => {
    await advanceTime(2000);

    expect(FakeVideoPlayer.instances.size).toBe(0);
  });

  test('reopens the camera with its meter', async () => {
    await advanceTime(2000);

    expect(phone.camera.openSessions.size).toBe(1);
    expect(screen.getByLabelText('Microphone level')).toHaveTextContent(/−8$/);
  });

  test('scores the audio of the second take', async () => {
    await recordTake(5000);

    expect(readCategoryScore('Audio')).toBe(100);
    expect(await listStoredTakes(phone)).toHaveLength(2);
  });

  test('goes back from the second review to the list, past both cameras', async () => {
    await recordTake(5000);

    await goBack();

    expect(screen).toHavePathname('/');
    expect(phone.camera.openSessions.size).toBe(0);
  });
});
