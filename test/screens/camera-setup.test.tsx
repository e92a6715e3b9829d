import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { createSpeech, GOOD_FACE, ROOM_TONE } from '../fakes/fake-camera';
import { FakePhone } from '../fakes/fake-phone';
import { advanceTime, performAction, renderApp } from '../render-app';
import { DARK_FACE, openCamera, readCurrentLine } from '../steps/camera';
import {
  getButton,
  goBack,
  pressButton,
  queryButton,
  setAppState,
  setLayout,
  toggleChip,
} from '../steps/interactions';
import { createLine, storeScript } from '../steps/stored-data';

const MICROPHONE_OFF_NOTICE = 'Microphone off. No sound is recorded.';

let phone: FakePhone;

beforeEach(() => {
  phone = new FakePhone();
});

describe('the first visit', () => {
  beforeEach(async () => {
    Object.assign(phone.permissionStatuses, { camera: 'undetermined', microphone: 'undetermined' });
    await openCamera(phone);
  });

  test('introduces the coaches before the system asks', () => {
    expect(screen.getByText('Meet your crew')).toBeOnTheScreen();
    expect(phone.promptedPermissions).toEqual([]);
  });

  test('asks for the camera, then the microphone, and starts', async () => {
    await pressButton('Continue');

    expect(phone.promptedPermissions).toEqual(['camera', 'microphone']);
    expect(getButton('Start recording')).toBeEnabled();
  });

  test('does not ask for the microphone once the camera is denied', async () => {
    phone.promptAnswers.camera = 'denied';

    await pressButton('Continue');

    expect(phone.promptedPermissions).toEqual(['camera']);
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  test("treats Android's first refusal of the camera, still undetermined, as denied", async () => {
    phone.promptAnswers.camera = 'undetermined';

    await pressButton('Continue');

    expect(phone.promptedPermissions).toEqual(['camera']);
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  test("records silently after Android's first refusal of the microphone", async () => {
    phone.promptAnswers.microphone = 'undetermined';

    await pressButton('Continue');

    expect(phone.promptedPermissions).toEqual(['camera', 'microphone']);
    expect(screen.getByText(MICROPHONE_OFF_NOTICE)).toBeOnTheScreen();
  });

  test('shows the denied panel when the prompt fails', async () => {
    jest.spyOn(phone.services.permissions, 'request').mockRejectedValue(new Error('No activity.'));

    await pressButton('Continue');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  test('blocks the camera with a panel that opens the system settings', async () => {
    phone.permissionStatuses.camera = 'denied';
    await openCamera(phone);

    await pressButton('Open settings');

    expect(phone.systemSettingsOpenCount).toBe(1);
    expect(queryButton('Start recording')).toBeNull();
  });

  test('lets the user close the panel', async () => {
    phone.permissionStatuses.camera = 'denied';
    await openCamera(phone);

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  test('starts the camera once it is allowed in the system settings', async () => {
    phone.permissionStatuses.camera = 'denied';
    await openCamera(phone);

    phone.permissionStatuses.camera = 'granted';
    await setAppState(phone, 'active');

    expect(getButton('Start recording')).toBeEnabled();
  });

  test('asks for a microphone that was never requested, once the camera is allowed', async () => {
    Object.assign(phone.permissionStatuses, { camera: 'denied', microphone: 'undetermined' });
    await openCamera(phone);

    phone.permissionStatuses.camera = 'granted';
    await setAppState(phone, 'active');

    expect(phone.promptedPermissions).toEqual(['microphone']);
    expect(screen.getByLabelText('Microphone level')).toBeOnTheScreen();
  });

  test('shows the meter once the microphone is allowed in the system settings', async () => {
    phone.permissionStatuses.microphone = 'denied';
    await openCamera(phone);
    await setAppState(phone, 'background');

    phone.permissionStatuses.microphone = 'granted';
    await setAppState(phone, 'active');

    expect(screen.getByLabelText('Microphone level')).toBeOnTheScreen();
    expect(phone.camera.openSessions.size).toBe(1);
  });
});

describe('starting the camera', () => {
  test('disables the record button until the camera runs', async () => {
    phone.camera.latencyMs = 800;
    await openCamera(phone);
    expect(getButton('Starting camera…')).toBeDisabled();

    await advanceTime(800);

    expect(getButton('Start recording')).toBeEnabled();
  });

  test('offers a retry after a camera error', async () => {
    phone.camera.failsToOpen = true;
    await openCamera(phone);
    expect(screen.getByText('Camera unavailable')).toBeOnTheScreen();

    phone.camera.failsToOpen = false;
    await pressButton('Try again');

    expect(getButton('Start recording')).toBeEnabled();
  });

  test('says so when another app takes the camera', async () => {
    await openCamera(phone);

    await performAction(() => phone.camera.interrupt());

    expect(screen.getByText('Camera unavailable')).toBeOnTheScreen();
  });

  test('releases the camera in the background and reopens it on return', async () => {
    await openCamera(phone);

    await setAppState(phone, 'background');
    expect(phone.camera.openSessions.size).toBe(0);
    await setAppState(phone, 'active');

    expect(getButton('Start recording')).toBeEnabled();
  });

  test('releases the camera on leaving', async () => {
    await openCamera(phone);

    await goBack();

    expect(phone.camera.openSessions.size).toBe(0);
  });

  test('lets the screen sleep on leaving', async () => {
    await openCamera(phone);

    await goBack();

    expect(phone.keepAwakeCount).toBe(0);
  });

  test('opens without a prompter when the script no longer exists', async () => {
    await renderApp(phone, '/camera?scriptId=unknown');

    expect(getButton('Start recording')).toBeEnabled();
    expect(screen.queryByTestId('prompter')).toBeNull();
  });

  test('offers a retry when the script cannot be read', async () => {
    const script = await storeScript(phone);
    jest.spyOn(phone.repository, 'getScript').mockRejectedValueOnce(new Error('I/O error.'));
    await openCamera(phone, script);

    await pressButton('Try again');

    expect(readCurrentLine()).toBe(createLine(1));
  });

  test('says so when the camera cannot deliver frames for coaching', async () => {
    phone.camera.hasFrames = false;

    await openCamera(phone);

    expect(screen.getByText('Live coaching isn’t available on this camera')).toBeOnTheScreen();
  });
});

describe('the set-up check', () => {
  test('gives a well-framed, silent user a full score and the ready message', async () => {
    phone.camera.getLevel = () => ROOM_TONE;
    await openCamera(phone);

    await advanceTime(4000);

    expect(screen.getByLabelText('Live score 100, grade A')).toBeOnTheScreen();
    expect(screen.getByText('Looking good. Ready.')).toBeOnTheScreen();
  });

  test('lets both roles speak before recording', async () => {
    Object.assign(phone.camera, { face: DARK_FACE, getLevel: createSpeech(-30) });
    await openCamera(phone);

    await advanceTime(4000);

    expect(screen.getByTestId('director-message')).toHaveTextContent(/Add light in front/);
    expect(screen.getByTestId('sound-message')).toHaveTextContent(/Speak up a little/);
  });

  test('removes a message when its condition clears', async () => {
    phone.camera.face = DARK_FACE;
    await openCamera(phone);
    await advanceTime(2500);
    expect(screen.getByText('Add light in front')).toBeOnTheScreen();

    phone.camera.face = GOOD_FACE;
    await advanceTime(1000);

    expect(screen.queryByText('Add light in front')).toBeNull();
  });
});

describe('overlays', () => {
  test.each([
    ['Face brackets', 'face-brackets'],
    ['Eyeline guide', 'eyeline-guide'],
    ['Thirds grid', 'thirds-grid'],
    ['Teleprompter', 'prompter'],
  ])('hides and shows "%s" with its chip', async (name, testId) => {
    await openCamera(phone, await storeScript(phone));
    await advanceTime(500);

    await toggleChip(name);
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
    expect(screen.queryByTestId(testId)).toBeNull();
    await toggleChip(name);

    expect(screen.getByTestId(testId)).toBeOnTheScreen();
  });

  test('puts the brackets on an off-center face in the mirrored, cropped preview', async () => {
    phone.camera.face = { ...GOOD_FACE, box: { x: 0.1, y: 0.25, width: 0.3, height: 0.2 } };
    await openCamera(phone);
    await setLayout(getButton('Start recording'), 440, 960);

    await advanceTime(500);

    // The 1080 by 1920 frame covers 540 by 960 points, so 50 are cropped from each side.
    expect(StyleSheet.flatten(screen.getByTestId('face-brackets').props.style)).toMatchObject({
      left: expect.closeTo(0.6 * 540 - 50),
      top: expect.closeTo(0.25 * 960),
      width: expect.closeTo(0.3 * 540),
      height: expect.closeTo(0.2 * 960),
    });
  });
});
