import { screen } from 'expo-router/testing-library';

import { FakePhone } from '../fakes/fake-phone';
import { renderApp } from '../render-app';
import { pressButton } from '../steps/interactions';
import { createBody, storeScript } from '../steps/stored-data';

describe('acceptance check 3: duration estimate', () => {
  test('reads 2:00 for 280 words at 140 wpm', async () => {
    const phone = new FakePhone();
    const script = await storeScript(phone, { body: createBody(20), wpm: 140 });
    await renderApp(phone);

    await pressButton(script.title);

    expect(screen.getByText('280 words')).toBeOnTheScreen();
    expect(screen.getByLabelText('Estimated length 2:00')).toHaveTextContent('2:00');
  });
});
