import { screen } from 'expo-router/testing-library';

import { translate, type TranslationKey } from '../../src/i18n/translate';
import { FakePhone } from '../fakes/fake-phone';
import { renderApp } from '../render-app';
import { enterText, goBack, pressButton, WITHOUT_WORD_JOINERS } from '../steps/interactions';
import { listStoredScripts, storeSettings } from '../steps/stored-data';

function translateToKorean(key: TranslationKey): string {
  return translate('ko', key);
}

async function addKoreanSample(): Promise<FakePhone> {
  const phone = new FakePhone();
  await storeSettings(phone, { language: 'ko' });
  await renderApp(phone);
  await pressButton(translateToKorean('scripts.addSample'));
  return phone;
}

describe('acceptance check 2: sample script', () => {
  test('adds a Korean script when the app language is Korean', async () => {
    const phone = await addKoreanSample();

    const [script] = await listStoredScripts(phone);
    expect(script.title).toMatch(/[가-힣]/);
    expect(script.body).toMatch(/[가-힣]/);
    expect(screen.getByText(script.title, WITHOUT_WORD_JOINERS)).toBeOnTheScreen();
  });

  test('lets the user edit the sample', async () => {
    await addKoreanSample();

    await pressButton(translateToKorean('sample.title'));
    await enterText(translateToKorean('editor.bodyLabel'), '오늘은 날씨가 좋네요');
    await goBack();

    expect(screen.getByText('오늘은 날씨가 좋네요', WITHOUT_WORD_JOINERS)).toBeOnTheScreen();
  });

  test('lets the user delete the sample', async () => {
    const phone = await addKoreanSample();

    await pressButton(translateToKorean('sample.title'));
    await pressButton(translateToKorean('editor.more'));
    await pressButton(translateToKorean('common.delete'));
    await pressButton(translateToKorean('common.delete'));

    expect(await listStoredScripts(phone)).toEqual([]);
    expect(
      screen.getByRole('button', { name: translateToKorean('scripts.addSample') }),
    ).toBeEnabled();
  });
});
