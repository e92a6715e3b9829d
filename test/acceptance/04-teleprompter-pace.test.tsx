import { screen } from 'expo-router/testing-library';

import { PALETTES } from '../../src/theme/roles';
import { FakePhone } from '../fakes/fake-phone';
import { advanceTime } from '../render-app';
import { openCamera, readCurrentLine, startTake } from '../steps/camera';
import { createBody, createLine, storeScript } from '../steps/stored-data';

beforeEach(async () => {
  const phone = new FakePhone();
  await openCamera(phone, await storeScript(phone, { body: createBody(10), wpm: 140 }));
  await startTake();
});

describe('acceptance check 4: teleprompter pace', () => {
  test('advances one 14-word line every 6 s at 140 wpm', async () => {
    for (let lineNumber = 1; lineNumber < 10; lineNumber++) {
      await advanceTime(5900);
      expect(readCurrentLine()).toBe(createLine(lineNumber));
      await advanceTime(100);
      expect(readCurrentLine()).toBe(createLine(lineNumber + 1));
    }
  });

  test('shows only the current line and, dimmed, the next one', async () => {
    await advanceTime(6000);

    const colors = PALETTES.dark;
    expect(screen.getAllByText(/^Line \d+/)).toHaveLength(2);
    expect(screen.getByText(createLine(2))).toHaveStyle({ color: colors['on-panel'] });
    expect(screen.getByText(createLine(3))).toHaveStyle({ color: colors['on-panel-variant'] });
  });
});
