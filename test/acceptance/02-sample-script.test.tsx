import { screen } from 'expo-router/testing-library';

import { translate, type TranslationKey } from '../../src/i18n/translate';
import { FakePhone } from '../fakes/fake-phone';
import { renderApp } from '../render-app';
import { enterText, goBack, pressButton, WITHOUT_WORD_JOINERS } from '../steps/interactions';
import { listStoredScripts, storeSettings } from '../steps/stored-data';

function getKorean(key: TranslationKey): string {
  return translate('ko', key);
}

async function addKoreanSample(): Promise<FakePhone> {
  const phone = new FakePhone();
  await storeSettings(phone, { language: 'ko' });
  await renderApp(phone);
  await pressButton(getKorean('scripts.addSample'));
  return phone;
}

describe('acceptance check 2: sample script', () => {
  it('adds a Korean script when the app language is Korean', async () => {
    const phone = await addKoreanSample();

    const [script] = await listStoredScripts(phone);
    expect(script.title).toMatch(/[가-힣]/);
    expect(script.body).toMatch(/[가-힣]/);
    expect(screen.getByText(script.title, WITHOUT_WORD_JOINERS)).toBeOnTheScreen();
  });

  it('lets the user edit the sample', async () => {
    await addKoreanSample();

    await pressButton(getKorean('sample.title'));
    await enterText(getKorean('editor.bodyLabel'), '오늘은 날씨가 좋네요');
    await goBack();

    expect(screen.getByText('오늘은 날씨가 좋네요', WITHOUT_WORD_JOINERS)).toBeOnTheScreen();
  });

  it('lets the user delete the sample', async () => {
    const phone = await addKoreanSample();

    await pressButton(getKorean('sample.title'));
    await pressButton(getKorean('editor.more'));
    await pressButton(getKorean('common.delete'));
    await pressButton(getKorean('common.delete'));

    expect(await listStoredScripts(phone)).toEqual([]);
    expect(screen.getByRole('button', { name: getKorean('scripts.addSample') })).toBeEnabled();
  });
});
