import { screen } from 'expo-router/testing-library';

import { translate } from '../../src/i18n/translate';
import { NewerDatabaseError } from '../../src/storage/migrations';
import { FakePhone } from '../fakes/fake-phone';
import { advanceTime, renderApp, restartApp } from '../render-app';
import { getButton, pressButton } from '../steps/interactions';
import { storeScript, storeTake, VIDEO_BYTES } from '../steps/stored-data';

let phone: FakePhone;

beforeEach(() => {
  phone = new FakePhone();
});

function setDeviceLocale(languageCode: string, languageRegionCode: string) {
  phone.locale = { languageCode, languageScriptCode: null, languageRegionCode };
}

describe('the first run', () => {
  test.each([
    ['ko', 'KR', '한국어'],
    ['ja', 'JP', '日本語'],
    ['zh', 'CN', '简体中文'],
    ['zh', 'TW', '繁體中文'],
    ['zh', 'HK', '繁體中文'],
    ['zh', 'MO', '繁體中文'],
    ['fr', 'FR', 'English'],
  ])('on a %s-%s device selects %s', async (languageCode, regionCode, languageName) => {
    setDeviceLocale(languageCode, regionCode);

    await renderApp(phone, '/settings');

    expect(getButton(languageName)).toBeOnTheScreen();
  });

  test('is the only one that follows the device language', async () => {
    await renderApp(phone);
    setDeviceLocale('ja', 'JP');

    await restartApp(phone);

    expect(getButton('Add sample script')).toBeOnTheScreen();
  });
});

describe('recovery', () => {
  test('scores a take that a crash left in the recording state', async () => {
    await storeTake(phone, { state: 'recording', stopReason: null, totalScore: null, grade: null });
    await renderApp(phone);

    await pressButton('Review');

    expect(screen.getByText('Recovered after Takelumi closed unexpectedly.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Score 100, grade A')).toBeOnTheScreen();
  });

  test('turns a video without a row into a take', async () => {
    phone.disk.writeFile('takes/orphan.mp4', VIDEO_BYTES);
    await renderApp(phone);

    await pressButton('Review');

    expect(screen.getByText('Video saved, scores unavailable')).toBeOnTheScreen();
  });
});

describe('errors', () => {
  test('shows no screen until the database is open', async () => {
    jest
      .spyOn(phone.services, 'openRepository')
      .mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, 500, phone.repository)),
      );
    await renderApp(phone);
    expect(screen.queryByRole('button')).toBeNull();

    await advanceTime(500);
    await advanceTime();

    expect(getButton('Takes')).toBeOnTheScreen();
  });

  test('explains a database that cannot be opened, and opens it intact on a retry', async () => {
    await storeScript(phone);
    jest.spyOn(phone.services, 'openRepository').mockRejectedValueOnce(new Error('I/O error.'));
    await renderApp(phone);
    expect(screen.getByText('Couldn’t open your library')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByText('Channel intro')).toBeOnTheScreen();
  });

  test('explains a database error in the device language', async () => {
    setDeviceLocale('ja', 'JP');
    jest.spyOn(phone.services, 'openRepository').mockRejectedValue(new Error('I/O error.'));

    await renderApp(phone);

    expect(screen.getByText(translate('ja', 'errors.databaseTitle'))).toBeOnTheScreen();
  });

  test('asks for an update when the database is from a newer version', async () => {
    jest.spyOn(phone.services, 'openRepository').mockRejectedValue(new NewerDatabaseError(99));

    await renderApp(phone);

    expect(screen.getByText('Update Takelumi')).toBeOnTheScreen();
  });

  test('recovers from an unexpected rendering error on a retry', async () => {
    // React logs the error that its boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const getStatus = jest.spyOn(phone.services.permissions, 'getStatus');
    getStatus.mockImplementation(() => {
      throw new Error('The permission module is missing.');
    });
    await renderApp(phone);
    await pressButton('Settings');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    getStatus.mockRestore();
    consoleError.mockClear();

    await pressButton('Try again');

    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(getButton('Add sample script')).toBeOnTheScreen();
  });

  test('leads from an unknown route to the Scripts list', async () => {
    await renderApp(phone, '/unknown/route');
    expect(screen.getByText('Page not found')).toBeOnTheScreen();

    await pressButton('Go to Scripts');

    expect(getButton('Add sample script')).toBeOnTheScreen();
  });
});
