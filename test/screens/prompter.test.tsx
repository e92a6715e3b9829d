import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform, StyleSheet } from 'react-native';

import type { Settings } from '../../src/storage/models';
import { PALETTES } from '../../src/theme/roles';
import { createSpeech, ROOM_TONE } from '../fakes/fake-camera';
import { FakePhone } from '../fakes/fake-phone';
import { advanceTime, performAction } from '../render-app';
import { openCamera, readCurrentLine, readNextLine, startTake } from '../steps/camera';
import {
  closeSheet,
  dragSlider,
  getButton,
  isSwitchOn,
  pressButton,
  selectOption,
  setLayout,
  setSwitch,
  toggleChip,
} from '../steps/interactions';
import {
  createBody,
  createLine,
  listStoredScripts,
  storeScript,
  storeSettings,
} from '../steps/stored-data';

let phone: FakePhone;

beforeEach(() => {
  phone = new FakePhone();
});

/** Opens the Camera screen at the size of a 393 by 852 point phone. */
async function openPrompter(body = createBody(10), settings: Partial<Settings> = {}) {
  await storeSettings(phone, settings);
  await openCamera(phone, await storeScript(phone, { body }));
  await setLayout(getButton('Start recording'), 393, 852);
}

async function tapPrompter() {
  await performAction(() => fireEvent.press(screen.getByTestId('prompter')));
}

/** Asserts that line `lineNumber` stays for `durationMs`, and then gives way to the next. */
async function expectAdvanceAfter(durationMs: number, lineNumber: number) {
  await advanceTime(durationMs - 100);
  expect(readCurrentLine()).toBe(createLine(lineNumber));
  await advanceTime(100);
  expect(readCurrentLine()).toBe(createLine(lineNumber + 1));
}

describe('prompter timing', () => {
  test('shows line 1 before recording, and holds it', async () => {
    await openPrompter();

    await advanceTime(10_000);

    expect(readCurrentLine()).toBe(createLine(1));
    expect(readNextLine()).toBe(createLine(2));
  });

  test('shows the position and the time left', async () => {
    await openPrompter();
    await startTake();

    await advanceTime(13_000);

    expect(screen.getByText('3 / 10')).toBeOnTheScreen();
    expect(screen.getByText('0:47 left')).toBeOnTheScreen();
  });

  test('holds the line and says so while paused', async () => {
    await openPrompter();
    await startTake();

    await tapPrompter();
    await advanceTime(10_000);

    expect(readCurrentLine()).toBe(createLine(1));
    expect(screen.getByText('Paused · tap to resume')).toBeOnTheScreen();
  });

  test('advances 4 s after resuming from a pause 2 s into a 6 s line', async () => {
    await openPrompter();
    await startTake();
    await advanceTime(2000);
    await tapPrompter();
    await advanceTime(7000);

    await tapPrompter();

    await expectAdvanceAfter(4000, 1);
  });

  test.each(['small', 'large'] as const)('keeps the timing at the %s text size', async (size) => {
    await openPrompter(createBody(10), { prompterTextSize: size });

    await startTake();

    await expectAdvanceAfter(6000, 1);
  });

  test('keeps the progress of the line when the pace changes mid-take', async () => {
    await openPrompter();
    await startTake();
    await advanceTime(3000);

    await dragSlider('Pace', 210);

    await expectAdvanceAfter(2000, 1);
  });

  test('stores a changed pace with the script', async () => {
    await openPrompter();

    await dragSlider('Pace', 210);

    expect(await listStoredScripts(phone)).toMatchObject([{ wpm: 210 }]);
  });

  test('holds the last line and records on, 20 s past the end', async () => {
    await openPrompter(createBody(2));
    await startTake();

    await advanceTime(32_000);

    expect(readCurrentLine()).toBe(createLine(2));
    expect(readNextLine()).toBe('End of script');
    expect(screen.getByRole('timer')).toHaveTextContent('0:32');
  });

  test('does not advance while it is hidden', async () => {
    await openPrompter();
    await startTake();
    await toggleChip('Teleprompter');
    await advanceTime(10_000);

    await toggleChip('Teleprompter');

    await expectAdvanceAfter(6000, 1);
  });

  test('shows every word of a 300-word line in pages, over 128.6 s', async () => {
    const words = Array.from({ length: 300 }, (_, index) => `word${index}`);
    await openPrompter(words.join(' '));
    await startTake();

    const pages = new Set([readCurrentLine()]);
    for (let timeMs = 0; timeMs < 128_000; timeMs += 2000) {
      await advanceTime(2000);
      pages.add(readCurrentLine());
    }
    await advanceTime(500);
    expect(screen.getByTestId('prompter')).toBeEnabled();
    await advanceTime(100);

    expect(screen.getByTestId('prompter')).toBeDisabled();
    expect(pages.size).toBeGreaterThan(10);
    expect([...pages].join(' ').split(' ')).toEqual(words);
  });
});

describe('skipping lines', () => {
  test('gives the next line its full time', async () => {
    await openPrompter();
    await startTake();
    await advanceTime(2000);

    await pressButton('Next line');

    await expectAdvanceAfter(6000, 2);
  });

  test('returns to the previous line', async () => {
    await openPrompter();
    await startTake();
    await advanceTime(13_000);

    await pressButton('Previous line');

    expect(readCurrentLine()).toBe(createLine(2));
  });

  test('cannot skip past either end', async () => {
    await openPrompter(createBody(2));
    expect(getButton('Previous line')).toBeDisabled();

    await pressButton('Next line');

    expect(getButton('Next line')).toBeDisabled();
  });
});

describe('"Wait for my voice"', () => {
  test('is off by default, so the prompter runs through silence', async () => {
    phone.camera.getLevel = () => ROOM_TONE;
    await openPrompter();

    await startTake();

    await expectAdvanceAfter(6000, 1);
  });

  test('holds the line while the speaker is silent', async () => {
    phone.camera.getLevel = () => ROOM_TONE;
    await openPrompter();
    await pressButton('Recording options');
    await setSwitch('Wait for my voice', true);
    await closeSheet();
    await startTake();

    await advanceTime(10_000);

    expect(readCurrentLine()).toBe(createLine(1));
    expect(screen.getByText('Waiting for your voice')).toBeOnTheScreen();
  });

  test('goes on when the speaker resumes', async () => {
    phone.camera.getLevel = () => ROOM_TONE;
    await openPrompter(createBody(10), { voicePacing: true });
    await startTake();
    await advanceTime(10_000);

    phone.camera.getLevel = createSpeech(-8);
    await advanceTime(7000);

    expect(readCurrentLine()).toBe(createLine(2));
  });

  test('is not held by short pauses between words', async () => {
    await openPrompter(createBody(10), { voicePacing: true });

    await startTake();

    await expectAdvanceAfter(6000, 1);
  });

  test('is unavailable without a microphone', async () => {
    phone.permissionStatuses.microphone = 'denied';
    await openPrompter(createBody(10), { voicePacing: true });

    await pressButton('Recording options');

    expect(isSwitchOn('Wait for my voice')).toBe(false);
    expect(screen.getByText('Needs the microphone.')).toBeOnTheScreen();
  });

  test('does not hold the prompter without a microphone', async () => {
    phone.permissionStatuses.microphone = 'denied';
    await openPrompter(createBody(10), { voicePacing: true });

    await startTake();

    await expectAdvanceAfter(6000, 1);
  });
});

describe('prompter text', () => {
  function readFontSize(): number {
    return StyleSheet.flatten(screen.getByTestId('current-line').props.style).fontSize;
  }

  test('grows at once when the options sheet selects a larger size', async () => {
    await openPrompter('Hello there');
    await pressButton('Recording options');
    await selectOption('Small');
    const smallFontSize = readFontSize();

    await selectOption('Large');

    expect(readFontSize()).toBeGreaterThan(smallFontSize);
  });

  test('styles a stage direction apart from the spoken words', async () => {
    await openPrompter('[Smile] Hello there');

    expect(screen.getByText('[Smile]')).toHaveStyle({ color: PALETTES.dark.accent });
    expect(screen.getByText('Hello there')).not.toHaveStyle({ color: PALETTES.dark.accent });
  });

  test('keeps mixed-direction text in one node, in its order', async () => {
    await openPrompter('שלום New York היום');

    expect(screen.getByTestId('current-line').children).toEqual(['שלום New York היום']);
  });

  test('lets Korean wrap only at spaces', async () => {
    await openPrompter('3개월 만에 완성했습니다');

    // iOS has a text property for this. On Android, word joiners forbid the other breaks.
    const separator = Platform.OS === 'android' ? '\u2060' : '';
    const words = ['3개월', '만에', '완성했습니다'].map((word) => [...word].join(separator));
    expect(readCurrentLine()).toBe(words.join(' '));
    expect(screen.getByTestId('current-line')).toHaveProp('lineBreakStrategyIOS', 'hangul-word');
  });

  test('shows the pace of a Korean script in characters per minute', async () => {
    await openPrompter('안녕하세요 여러분');

    expect(screen.getByText('280 chars/min')).toBeOnTheScreen();
  });

  test('is hidden, with its controls, for an empty script', async () => {
    await openPrompter(' \n\u200b\n');

    expect(screen.queryByTestId('prompter')).toBeNull();
    expect(screen.queryByLabelText('Pace')).toBeNull();
    expect(screen.queryByRole('switch', { name: 'Teleprompter' })).toBeNull();
  });
});
