import { FakePhone } from '../../test/fakes/fake-phone';
import { getToastKey, launchProcess, restartProcess } from '../../test/fixtures/app-process';
import { DEFAULT_SETTINGS, updateSettings, useSettingsStore } from './settings-store';

const KOREAN = { languageCode: 'ko', languageScriptCode: null, languageRegionCode: 'KR' };

let phone: FakePhone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new FakePhone();
});

function failNextWrite() {
  return jest
    .spyOn(phone.repository, 'writeSettings')
    .mockRejectedValueOnce(new Error('Disk I/O error.'));
}

describe('the first run', () => {
  test('uses the defaults in the language of the device', async () => {
    phone.locale = KOREAN;
    await launchProcess(phone);
    expect(useSettingsStore.getState()).toEqual({ ...DEFAULT_SETTINGS, language: 'ko' });
  });

  test('fixes the language, so that a later change of the device language has no effect', async () => {
    await launchProcess(phone);
    phone.locale = KOREAN;
    await restartProcess(phone);
    expect(useSettingsStore.getState().language).toBe('en');
  });

  test('continues after a failed write, which the next launch repeats', async () => {
    failNextWrite();
    await launchProcess(phone);
    expect(getToastKey()).toBe('errors.write');

    await restartProcess(phone);
    expect(await phone.repository.readSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test('keeps stored settings when only its flag is lost', async () => {
    await phone.repository.writeSettings({ ...DEFAULT_SETTINGS, defaultWpm: 200 });
    await launchProcess(phone);
    expect(await phone.repository.readSettings()).toMatchObject({ defaultWpm: 200 });
  });
});

describe('a change', () => {
  beforeEach(() => launchProcess(phone));

  test('applies before it is stored', async () => {
    const update = updateSettings(phone.repository, { showGrid: false });
    expect(useSettingsStore.getState().showGrid).toBe(false);
    await update;
  });

  test('survives a restart', async () => {
    await updateSettings(phone.repository, { language: 'ja', countdownSeconds: 10 });
    useSettingsStore.setState(DEFAULT_SETTINGS);
    await restartProcess(phone);
    expect(useSettingsStore.getState()).toMatchObject({ language: 'ja', countdownSeconds: 10 });
  });

  test('is reverted with a toast when the write fails', async () => {
    await updateSettings(phone.repository, { defaultWpm: 200 });
    failNextWrite();
    await updateSettings(phone.repository, { defaultWpm: 90 });
    expect(useSettingsStore.getState().defaultWpm).toBe(200);
    expect(getToastKey()).toBe('errors.write');
  });

  test.each([
    ['first', [false, true]],
    ['second', [true, false]],
    ['first and second', [false, false]],
  ])(
    'matches the database after the %s of two overlapping writes fails',
    async (_name, outcomes) => {
      const { writeSettings } = phone.repository;
      const spy = jest.spyOn(phone.repository, 'writeSettings');
      for (const succeeds of outcomes) {
        spy.mockImplementationOnce(
          succeeds ? writeSettings : () => Promise.reject(new Error('Disk I/O error.')),
        );
      }
      await Promise.all([
        updateSettings(phone.repository, { showGrid: false }),
        updateSettings(phone.repository, { soundOn: false }),
      ]);
      expect(useSettingsStore.getState()).toEqual(await phone.repository.readSettings());
    },
  );
});
