import { fireEvent, screen } from 'expo-router/testing-library';

import appConfig from '../../app.json';
import { translate } from '../../src/i18n/translate';
import { FakePhone } from '../fakes/fake-phone';
import { advanceTime, performAction, renderApp, restartApp } from '../render-app';
import { DARK_FACE } from '../steps/camera';
import {
  adjustSlider,
  closeSheet,
  dragSlider,
  getButton,
  goBack,
  isSwitchOn,
  pressButton,
  selectOption,
  setSwitch,
  toggleChip,
  WITHOUT_WORD_JOINERS,
} from '../steps/interactions';
import { openNewScript } from '../steps/scripts';
import { listStoredScripts, listStoredTakes, storeScript, storeTake } from '../steps/stored-data';

let phone: FakePhone;

beforeEach(() => {
  phone = new FakePhone();
});

async function openSettings() {
  await renderApp(phone);
  await pressButton('Settings');
}

/** Goes from Settings to the Camera screen with the stored script, and waits for coaching. */
async function goToCamera() {
  await goBack();
  await pressButton('Channel intro');
  await pressButton('Record');
  await advanceTime(2500);
}

describe('language', () => {
  async function selectLanguage(name: string) {
    await pressButton('Language');
    await selectOption(name);
  }

  test.each([
    ['한국어', 'ko'],
    ['日本語', 'ja'],
    ['简体中文', 'zh-Hans'],
    ['繁體中文', 'zh-Hant'],
  ] as const)('switches to %s at once', async (name, language) => {
    await openSettings();

    await selectLanguage(name);

    const text = translate(language, 'settings.defaultPace');
    expect(screen.getByText(text, WITHOUT_WORD_JOINERS)).toBeOnTheScreen();
    expect(screen.queryByText('Default pace')).toBeNull();
  });

  test('survives a restart on a device with another language', async () => {
    await openSettings();
    await selectLanguage('日本語');

    await restartApp(phone);

    expect(getButton(translate('ja', 'scripts.addSample'))).toBeOnTheScreen();
    expect(screen.queryByText('Add sample script')).toBeNull();
  });

  test('shows the coaching events of an earlier take in the current language', async () => {
    await storeTake(phone, {
      events: [{ tMs: 2000, role: 'director', code: 'tooDark', messageKey: 'coaching.tooDark' }],
    });
    await openSettings();
    await selectLanguage('日本語');
    await goBack();

    await pressButton(translate('ja', 'scripts.review'));

    expect(screen.getByText(translate('ja', 'coaching.tooDark'))).toBeOnTheScreen();
    expect(screen.queryByText('Add light in front')).toBeNull();
  });

  test('formats dates in the current language', async () => {
    await storeScript(phone, { updatedAt: new Date(2026, 2, 4).getTime() });
    await openSettings();

    await selectLanguage('日本語');
    await goBack();

    expect(screen.getByText(/3月4日/)).toBeOnTheScreen();
  });
});

describe('default pace', () => {
  async function changeDefaultPace(wpm: number, changeSlider = dragSlider) {
    await pressButton('Default pace');
    await changeSlider('Pace', wpm);
    await closeSheet();
  }

  test('applies to a new script', async () => {
    await openSettings();
    await changeDefaultPace(170);
    await goBack();

    await openNewScript();

    expect(screen.getByText('170 wpm')).toBeOnTheScreen();
  });

  test('leaves existing scripts at their own pace', async () => {
    await storeScript(phone, { wpm: 140 });
    await openSettings();

    await changeDefaultPace(170);

    expect(await listStoredScripts(phone)).toMatchObject([{ wpm: 140 }]);
  });

  test.each([
    ['by dragging', dragSlider],
    ['with a screen reader', adjustSlider],
  ])('survives a restart when it is set %s', async (_name, changeSlider) => {
    await openSettings();
    await changeDefaultPace(170, changeSlider);

    await restartApp(phone, '/settings');

    expect(getButton('Default pace')).toHaveTextContent(/170 wpm/);
  });
});

describe('recording settings', () => {
  beforeEach(async () => {
    await storeScript(phone);
  });

  test.each([
    ['Face brackets', 'face-brackets'],
    ['Eyeline guide', 'eyeline-guide'],
    ['Thirds grid', 'thirds-grid'],
    ['Teleprompter', 'prompter'],
  ])('opens the camera without "%s" once it is off', async (name, testId) => {
    await openSettings();

    await setSwitch(name, false);
    await goToCamera();

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
    expect(screen.queryByTestId(testId)).toBeNull();
  });

  test("keeps an overlay's default when its chip is toggled on the Camera screen", async () => {
    await renderApp(phone, '/camera');

    await toggleChip('Thirds grid');
    await restartApp(phone, '/settings');

    expect(isSwitchOn('Thirds grid')).toBe(true);
  });

  test('silences the Director at once', async () => {
    phone.camera.face = DARK_FACE;
    await openSettings();

    await setSwitch('Director', false);
    await goToCamera();

    expect(screen.getByLabelText('Lighting 50')).toBeOnTheScreen();
    expect(screen.queryByTestId('director-message')).toBeNull();
  });

  test('starts recording without delay once the countdown is off', async () => {
    await openSettings();
    await selectOption('Off');
    await goToCamera();

    await pressButton('Start recording');

    expect(phone.camera.recordings).toHaveLength(1);
  });

  test.each([
    ['Face brackets', false],
    ['Eyeline guide', false],
    ['Thirds grid', false],
    ['Teleprompter', false],
    ['Director', false],
    ['Sound', false],
    ['Wait for my voice', true],
  ])('keeps "%s" at %s after a restart', async (name, isOn) => {
    await openSettings();
    expect(isSwitchOn(name)).toBe(!isOn);

    await setSwitch(name, isOn);
    await restartApp(phone, '/settings');

    expect(isSwitchOn(name)).toBe(isOn);
  });

  test.each(['Large', '5 s'])('keeps the option "%s" after a restart', async (name) => {
    await openSettings();

    await selectOption(name);
    await restartApp(phone, '/settings');

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  test('toggles a switch from a tap on its row', async () => {
    await openSettings();

    await performAction(() => fireEvent.press(screen.getByText('Framing and light')));

    expect(isSwitchOn('Director')).toBe(false);
  });

  test('reverts a change and shows a toast when the write fails', async () => {
    const writeSettings = jest.spyOn(phone.repository, 'writeSettings');
    await openSettings();
    writeSettings.mockRejectedValue(new Error('Disk full.'));

    await setSwitch('Thirds grid', false);

    expect(isSwitchOn('Thirds grid')).toBe(true);
    expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen();
  });
});

describe('storage', () => {
  test('has nothing to delete without takes', async () => {
    await openSettings();

    expect(screen.getByText('No takes stored')).toBeOnTheScreen();
    expect(getButton('Delete all takes')).toBeDisabled();
  });

  describe('with two takes', () => {
    beforeEach(async () => {
      await storeTake(phone, { scriptId: (await storeScript(phone)).id, sizeBytes: 900e6 });
      await storeTake(phone, { sizeBytes: 600e6 });
      await openSettings();
    });

    test('shows their count and size', () => {
      expect(screen.getByText('2 takes')).toBeOnTheScreen();
      expect(screen.getByText('1.5 GB')).toBeOnTheScreen();
    });

    test('deletes them with their files, and keeps the scripts', async () => {
      await pressButton('Delete all takes');
      await pressButton('Delete');

      expect(screen.getByText('No takes stored')).toBeOnTheScreen();
      expect(phone.disk.entries.size).toBe(0);
      expect(await listStoredScripts(phone)).toHaveLength(1);
    });

    test('keeps them when the confirmation is cancelled', async () => {
      await pressButton('Delete all takes');
      await pressButton('Cancel');

      expect(await listStoredTakes(phone)).toHaveLength(2);
    });
  });
});

describe('about', () => {
  test('explains the weight of each category', async () => {
    await openSettings();

    await pressButton('How scoring works');

    for (const text of ['Framing · 30%', 'Lighting · 20%', 'Audio · 25%', 'Delivery · 25%']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows the version', async () => {
    await openSettings();

    expect(screen.getByText(appConfig.expo.version)).toBeOnTheScreen();
  });

  test('shows the privacy statement', async () => {
    await openSettings();

    expect(screen.getByText('Nothing leaves this phone')).toBeOnTheScreen();
  });
});
