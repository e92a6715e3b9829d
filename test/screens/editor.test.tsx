import { screen } from 'expo-router/testing-library';

import { FakePhone } from '../fakes/fake-phone';
import { advanceTime, renderApp } from '../render-app';
import { readCurrentLine } from '../steps/camera';
import {
  adjustSlider,
  dragSlider,
  enterText,
  getButton,
  goBack,
  pressButton,
  setAppState,
} from '../steps/interactions';
import { openEditor, selectEditorAction } from '../steps/scripts';
import { createBody, listStoredScripts, storeScript } from '../steps/stored-data';

const AUTOSAVE_MS = 1000;

let phone: FakePhone;

beforeEach(() => {
  phone = new FakePhone();
});

function readBody(): string {
  return screen.getByLabelText('Script').props.value;
}

describe('autosave', () => {
  test('stores an edit 1 s after typing stops', async () => {
    await openEditor(phone);
    await enterText('Script', 'Hel');
    await advanceTime(900);
    await enterText('Script', 'Hello');

    await advanceTime(AUTOSAVE_MS - 1);
    expect(await listStoredScripts(phone)).toEqual([]);
    await advanceTime(1);

    expect(await listStoredScripts(phone)).toMatchObject([{ body: 'Hello' }]);
  });

  test('shows "Saving…" and then "Saved"', async () => {
    await openEditor(phone);

    await enterText('Script', 'Hello');
    expect(screen.getByText('Saving…')).toBeOnTheScreen();
    await advanceTime(AUTOSAVE_MS);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test.each([
    ['leaves', () => goBack()],
    ['taps Record', () => pressButton('Record')],
    ['backgrounds the app', () => setAppState(phone, 'background')],
  ])('stores an edit at once when the user %s 200 ms later', async (_name, interrupt) => {
    await openEditor(phone, await storeScript(phone));
    await enterText('Script', 'A new opening');
    await advanceTime(200);

    await interrupt();

    expect(await listStoredScripts(phone)).toMatchObject([{ body: 'A new opening' }]);
  });

  test('shows the edit in the list after going back', async () => {
    await openEditor(phone, await storeScript(phone));

    await enterText('Title', 'Trailer');
    await goBack();

    expect(getButton('Trailer')).toBeOnTheScreen();
  });

  test('records with the text that was typed a moment ago', async () => {
    await openEditor(phone);

    await enterText('Script', 'Fresh words');
    await pressButton('Record');

    expect(readCurrentLine()).toBe('Fresh words');
  });

  test('leaves no row for an untouched new script', async () => {
    await openEditor(phone);

    await goBack();

    expect(await listStoredScripts(phone)).toEqual([]);
  });

  test('leaves no row for a new script that holds only white space', async () => {
    await openEditor(phone);

    await enterText('Script', ' \n ');
    await goBack();

    expect(screen).toHavePathname('/');
    expect(await listStoredScripts(phone)).toEqual([]);
  });

  test('keeps the edit date of a script that is only read', async () => {
    const script = await storeScript(phone);
    await openEditor(phone, script);
    await advanceTime(5000);

    await goBack();

    expect(await phone.repository.getScript(script.id)).toEqual(script);
  });

  test('takes an empty title from the first spoken line', async () => {
    await openEditor(phone);

    await enterText('Script', '[Wave]\nWelcome back\nToday we cook');
    await advanceTime(AUTOSAVE_MS);

    expect(await listStoredScripts(phone)).toMatchObject([{ title: 'Welcome back' }]);
  });

  test('names a stored script "Untitled script" once it is emptied', async () => {
    await openEditor(phone, await storeScript(phone));

    await enterText('Title', '');
    await enterText('Script', '');
    await goBack();

    expect(getButton('Untitled script')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  let isDiskFull: boolean;

  beforeEach(async () => {
    const script = await storeScript(phone, { body: 'Stored text' });
    const { upsertScript } = phone.repository;
    isDiskFull = true;
    jest.spyOn(phone.repository, 'upsertScript').mockImplementation(async (edited) => {
      if (isDiskFull) throw new Error('Disk full.');
      await upsertScript(edited);
    });
    await openEditor(phone, script);
    await enterText('Script', 'Unsaved text');
    await advanceTime(AUTOSAVE_MS);
  });

  test('keeps the text on screen and says so', () => {
    expect(readBody()).toBe('Unsaved text');
    expect(screen.getByText('Couldn’t save. Your text is still here.')).toBeOnTheScreen();
  });

  test('succeeds on a retry', async () => {
    isDiskFull = false;

    await pressButton('Try again');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(await listStoredScripts(phone)).toMatchObject([{ body: 'Unsaved text' }]);
  });

  test('does not open the camera with the outdated text', async () => {
    await pressButton('Record');

    expect(phone.camera.openSessions.size).toBe(0);
    expect(readBody()).toBe('Unsaved text');
  });

  test('asks before leaving, and stays on Cancel', async () => {
    await goBack();
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(readBody()).toBe('Unsaved text');
  });

  test('leaves the stored text as it was when the user discards the changes', async () => {
    await goBack();
    isDiskFull = false;

    await pressButton('Discard changes');

    expect(screen).toHavePathname('/');
    expect(await listStoredScripts(phone)).toMatchObject([{ body: 'Stored text' }]);
  });
});

describe('length limits', () => {
  const LIMIT_NOTICE = 'A script holds up to 20,000 characters. The rest wasn’t added.';

  test('cuts a 25,000-character paste before the emoji that crosses the limit', async () => {
    const typed = 'Typed earlier. ';
    const fittingText = typed.padEnd(19_997, 'word ');
    await openEditor(phone, await storeScript(phone, { body: typed }));

    await enterText('Script', `${fittingText}👩‍🍳`.padEnd(typed.length + 25_000, 'more '));

    expect(readBody()).toBe(fittingText);
    expect(screen.getByText(LIMIT_NOTICE)).toBeOnTheScreen();
  });

  test('keeps the text that follows an oversized paste', async () => {
    await openEditor(phone, await storeScript(phone, { body: 'Opening.Closing.' }));

    await enterText('Script', `Opening.${'word '.repeat(5000)}Closing.`);

    expect(readBody()).toHaveLength(20_000);
    expect(readBody().slice(-8)).toBe('Closing.');
  });

  test('shows a counter only near the limit', async () => {
    await openEditor(phone, await storeScript(phone));
    expect(screen.queryByText(/20,000/)).toBeNull();

    await enterText('Script', 'word '.repeat(3800));

    expect(screen.getByText('19,000 / 20,000')).toBeOnTheScreen();
  });

  test('limits the title to 80 characters', async () => {
    await openEditor(phone);

    await enterText('Title', 'a'.repeat(81));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(80));
    expect(screen.getByText('A title holds up to 80 characters.')).toBeOnTheScreen();
  });

  test('warns only above 30 minutes', async () => {
    await openEditor(phone, await storeScript(phone, { body: createBody(300) }));
    expect(screen.getByLabelText('Estimated length 30:00')).toBeOnTheScreen();
    expect(screen.queryByText(/^Longer than one take/)).toBeNull();

    await dragSlider('Pace', 135);

    expect(screen.getByText(/^Longer than one take/)).toBeOnTheScreen();
  });
});

describe('statistics and pace', () => {
  test('counts non-empty lines and spoken words while typing', async () => {
    await openEditor(phone);

    await enterText('Script', 'One two three\n\n  \nFour [smile widely] five');

    expect(screen.getByText('2 lines')).toBeOnTheScreen();
    expect(screen.getByText('5 words')).toBeOnTheScreen();
  });

  test('updates the estimate with the pace', async () => {
    await openEditor(phone, await storeScript(phone));

    await dragSlider('Pace', 80);

    expect(screen.getByLabelText('Estimated length 1:45')).toBeOnTheScreen();
  });

  test('stores the pace with the script', async () => {
    await openEditor(phone, await storeScript(phone));

    await dragSlider('Pace', 180);
    await advanceTime(AUTOSAVE_MS);

    expect(await listStoredScripts(phone)).toMatchObject([{ wpm: 180 }]);
  });

  test('shows characters, and characters per minute, for a Chinese script', async () => {
    await openEditor(phone, await storeScript(phone, { body: '大家好，欢迎回来。' }));

    expect(screen.getByText('7 characters')).toBeOnTheScreen();
    expect(screen.getByText('224 chars/min')).toBeOnTheScreen();
  });

  test.each([
    ['by dragging', dragSlider],
    ['with a screen reader', adjustSlider],
  ])('loads a pace that was changed on the Camera screen %s', async (_name, changeSlider) => {
    await openEditor(phone, await storeScript(phone));
    await pressButton('Record');

    await changeSlider('Pace', 180);
    await pressButton('Close');

    expect(screen.getByText('180 wpm')).toBeOnTheScreen();
  });
});

describe('the actions menu', () => {
  const PARAGRAPH = 'Hello there. How are you? I am well.';

  test('is disabled until there is something to act on', async () => {
    await openEditor(phone);

    expect(getButton('More actions')).toBeDisabled();
  });

  test('splits a paragraph into sentences', async () => {
    await openEditor(phone, await storeScript(phone, { body: PARAGRAPH }));

    await selectEditorAction('Split into sentences');

    expect(readBody()).toBe('Hello there.\nHow are you?\nI am well.');
  });

  test('undoes a split', async () => {
    await openEditor(phone, await storeScript(phone, { body: PARAGRAPH }));
    await selectEditorAction('Split into sentences');

    await pressButton('Undo');

    expect(readBody()).toBe(PARAGRAPH);
  });

  test('withdraws Undo after the next edit, which it would erase', async () => {
    await openEditor(phone, await storeScript(phone, { body: PARAGRAPH }));
    await selectEditorAction('Split into sentences');

    await enterText('Script', `${readBody()}\nAnd you?`);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('says so when there is nothing to split', async () => {
    await openEditor(phone, await storeScript(phone));

    await selectEditorAction('Split into sentences');

    expect(screen.getByText('Each sentence already has its own line.')).toBeOnTheScreen();
  });

  test('refuses a split that would exceed the length limit', async () => {
    const body = '你好吗。'.repeat(5000);
    await openEditor(phone, await storeScript(phone, { body }));

    await selectEditorAction('Split into sentences');

    expect(screen.getByText(/would pass the 20,000-character limit/)).toBeOnTheScreen();
    expect(readBody()).toBe(body);
  });

  test('duplicates the script with its unsaved edit, and edits the copy', async () => {
    await openEditor(phone, await storeScript(phone, { wpm: 160 }));
    await enterText('Script', 'Just typed');

    await selectEditorAction('Duplicate');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Channel intro (copy)');
    expect(await listStoredScripts(phone)).toMatchObject([
      { title: 'Channel intro (copy)', body: 'Just typed', wpm: 160 },
      { title: 'Channel intro', body: 'Just typed', wpm: 160 },
    ]);
  });

  test('deletes the script, and a pending autosave does not restore it', async () => {
    await openEditor(phone, await storeScript(phone));
    await enterText('Script', 'Just typed');

    await selectEditorAction('Delete');
    await pressButton('Delete');
    await advanceTime(AUTOSAVE_MS);

    expect(screen).toHavePathname('/');
    expect(await listStoredScripts(phone)).toEqual([]);
  });
});

describe('loading', () => {
  test('leads from a missing script back to the list', async () => {
    await renderApp(phone, '/script/unknown');
    expect(screen.getByText('Script not found')).toBeOnTheScreen();

    await pressButton('Go to Scripts');

    expect(screen).toHavePathname('/');
  });

  test('offers a retry after a read error', async () => {
    const script = await storeScript(phone);
    jest.spyOn(phone.repository, 'getScript').mockRejectedValueOnce(new Error('I/O error.'));
    await openEditor(phone, script);

    await pressButton('Try again');

    expect(readBody()).toBe(script.body);
  });
});
