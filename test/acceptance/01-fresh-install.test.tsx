import { fireEvent, screen } from 'expo-router/testing-library';

import { FakePhone } from '../fakes/fake-phone';
import { advanceTime, renderApp } from '../render-app';

describe('acceptance check 1: fresh install', () => {
  it.each(['New script', 'Add sample script', 'Record without script'])(
    'offers "%s" in the empty Scripts list',
    async (label) => {
      await renderApp(new FakePhone());

      expect(screen.getByText(label)).toBeOnTheScreen();
    },
  );

  it('shows "No takes yet" in the Takes list', async () => {
    await renderApp(new FakePhone());

    fireEvent.press(screen.getByRole('button', { name: 'Takes' }));
    await advanceTime();

    expect(await screen.findByText('No takes yet')).toBeOnTheScreen();
  });
});
