import { screen } from 'expo-router/testing-library';

import { FakePhone } from '../fakes/fake-phone';
import { renderApp } from '../render-app';
import { pressButton } from '../steps/interactions';

describe('acceptance check 1: fresh install', () => {
  test.each(['New script', 'Add sample script', 'Record without script'])(
    'offers "%s" in the empty Scripts list',
    async (label) => {
      await renderApp(new FakePhone());

      expect(screen.getByText(label)).toBeOnTheScreen();
    },
  );

  test('shows "No takes yet" in the Takes list', async () => {
    await renderApp(new FakePhone());

    await pressButton('Takes');

    expect(screen.getByText('No takes yet')).toBeOnTheScreen();
  });
});
