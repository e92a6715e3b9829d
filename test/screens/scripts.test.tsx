import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { DAY_MS } from '../../src/lib/calendar';
import { FakePhone } from '../fakes/fake-phone';
import { performAction, renderApp, START_TIME } from '../render-app';
import { readCurrentLine } from '../steps/camera';
import {
  getButton,
  getLoadedRows,
  pressButton,
  readText,
  scrollToEnd,
} from '../steps/interactions';
import { openNewScript } from '../steps/scripts';
import {
  createLine,
  listStoredScripts,
  listStoredTakes,
  storeFailedTake,
  storeScript,
  storeTake,
} from '../steps/stored-data';

let phone: FakePhone;

beforeEach(() => {
  phone = new FakePhone();
});

describe('the Scripts list', () => {
  test('lists the newest edit first', async () => {
    await storeScript(phone, { title: 'Topic B', updatedAt: START_TIME - 2000 });
    await storeScript(phone, { title: 'Topic C', updatedAt: START_TIME - 1000 });
    await storeScript(phone, { title: 'Topic A', updatedAt: START_TIME - 3000 });

    await renderApp(phone);

    expect(screen.getAllByText(/^Topic/).map(readText)).toEqual(['Topic C', 'Topic B', 'Topic A']);
  });

  test('shows the first spoken line of a script', async () => {
    await storeScript(phone, { body: '\n[Smile]\nHello there\nGoodbye' });

    await renderApp(phone);

    expect(within(getButton('Channel intro')).getByText('Hello there')).toBeOnTheScreen();
  });

  test.each([
    [0, 'Edited today'],
    [1, 'Edited yesterday'],
    [5, 'Edited Jun 10'],
    [365, 'Edited Jun 15, 2025'],
  ])('shows the line count, length and date of an edit %i days ago', async (dayCount, date) => {
    await storeScript(phone, { updatedAt: START_TIME - dayCount * DAY_MS });

    await renderApp(phone);

    expect(screen.getByText(`10 lines · 1:00 · ${date}`)).toBeOnTheScreen();
  });

  test("shows the best score of a script's takes", async () => {
    const script = await storeScript(phone);
    for (const totalScore of [71, 88, 80])
      await storeTake(phone, { scriptId: script.id, totalScore });

    await renderApp(phone);

    expect(screen.getByText('Best 88')).toBeOnTheScreen();
  });

  test('keeps "Record without script" once there are scripts', async () => {
    await storeScript(phone);
    await renderApp(phone);

    await pressButton('Record without script');

    expect(screen).toHavePathnameWithParams('/camera');
  });

  test('puts "New script" in the header on iOS and over the list on Android', async () => {
    await storeScript(phone);

    await renderApp(phone);

    const header = within(screen.getByTestId('header-actions'));
    const isInHeader = header.queryByRole('button', { name: 'New script' }) !== null;
    expect(getButton('New script')).toBeOnTheScreen();
    expect(isInHeader).toBe(Platform.OS === 'ios');
  });

  test('opens an empty editor from "New script"', async () => {
    await storeScript(phone);
    await renderApp(phone);

    await openNewScript();

    expect(screen.getByLabelText('Script')).toHaveDisplayValue('');
  });

  test('records a script from its long-press menu', async () => {
    await storeScript(phone);
    await renderApp(phone);

    await performAction(() => fireEvent(getButton('Channel intro'), 'longPress'));
    await pressButton('Record');

    expect(readCurrentLine()).toBe(createLine(1));
  });

  test('loads more scripts at the end of the list', async () => {
    for (let index = 0; index < 30; index++) await storeScript(phone);
    await renderApp(phone);
    const getFirstRow = () => screen.getAllByText('Channel intro')[0];
    expect(getLoadedRows(getFirstRow()).length).toBeLessThan(30);

    await scrollToEnd(getFirstRow());

    expect(getLoadedRows(getFirstRow())).toHaveLength(30);
  });

  test('shows a skeleton while the scripts load', async () => {
    jest.spyOn(phone.repository, 'listScripts').mockReturnValue(new Promise(() => {}));

    await renderApp(phone);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('Add sample script')).toBeNull();
  });

  test('offers a retry after a read error', async () => {
    await storeScript(phone);
    jest.spyOn(phone.repository, 'listScripts').mockRejectedValueOnce(new Error('I/O error.'));
    await renderApp(phone);
    expect(screen.getByText('Couldn’t load this page')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByText('Channel intro')).toBeOnTheScreen();
  });

  test('lets the user add the sample again after a failed write', async () => {
    jest.spyOn(phone.repository, 'upsertScript').mockRejectedValueOnce(new Error('Disk full.'));
    await renderApp(phone);
    await pressButton('Add sample script');
    expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen();

    await pressButton('Add sample script');

    expect(screen.getByText('My first take')).toBeOnTheScreen();
  });
});

describe('deleting a script', () => {
  async function pressSwipeButton() {
    const button = screen.getByText('Delete', { includeHiddenElements: true });
    await performAction(() => fireEvent.press(button));
  }

  async function selectMenuItem() {
    await performAction(() => fireEvent(getButton('Channel intro'), 'longPress'));
    await pressButton('Delete');
  }

  async function runAccessibilityAction() {
    const event = { nativeEvent: { actionName: 'delete' } };
    await performAction(() => fireEvent(getButton('Channel intro'), 'accessibilityAction', event));
  }

  test.each([
    ['the button behind a swipe', pressSwipeButton],
    ['the long-press menu', selectMenuItem],
    ['the accessibility action', runAccessibilityAction],
  ])('deletes through %s after a confirmation', async (_name, requestDeletion) => {
    await storeScript(phone);
    await renderApp(phone);

    await requestDeletion();
    expect(screen.getByText('Delete “Channel intro”?')).toBeOnTheScreen();
    await pressButton('Delete');

    expect(screen.queryByText('Channel intro')).toBeNull();
    expect(await listStoredScripts(phone)).toEqual([]);
  });

  test('keeps the script when the confirmation is cancelled', async () => {
    await storeScript(phone);
    await renderApp(phone);

    await selectMenuItem();
    await pressButton('Cancel');

    expect(await listStoredScripts(phone)).toHaveLength(1);
  });

  test("keeps the script's takes, unlinked", async () => {
    const take = await storeTake(phone, { scriptId: (await storeScript(phone)).id });
    await renderApp(phone);

    await selectMenuItem();
    await pressButton('Delete');

    expect(await listStoredTakes(phone)).toMatchObject([{ id: take.id, scriptId: null }]);
    expect(phone.disk.entries.has(take.filePath)).toBe(true);
  });

  test('keeps the row and shows a toast when the write fails', async () => {
    await storeScript(phone);
    jest.spyOn(phone.repository, 'deleteScript').mockRejectedValue(new Error('Disk full.'));
    await renderApp(phone);

    await selectMenuItem();
    await pressButton('Delete');

    expect(screen.getByText(/^Couldn’t save that change/)).toBeOnTheScreen();
    expect(screen.getByText('Channel intro')).toBeOnTheScreen();
  });
});

describe('the latest take card', () => {
  async function renderWithTwoTakes() {
    const { id: scriptId } = await storeScript(phone);
    await storeTake(phone, { scriptId, totalScore: 80, grade: 'B', createdAt: START_TIME - 1000 });
    const latestTake = await storeTake(phone, { scriptId, totalScore: 86, grade: 'B' });
    await renderApp(phone);
    return latestTake;
  }

  test('is absent without takes', async () => {
    await storeScript(phone);

    await renderApp(phone);

    expect(screen.queryByText('Latest take')).toBeNull();
  });

  test('shows the score and its change since the take before', async () => {
    await renderWithTwoTakes();

    expect(screen.getByLabelText('Score 86, grade B')).toBeOnTheScreen();
    expect(screen.getByText('+6 on last take')).toBeOnTheScreen();
  });

  test('says so when the take has no scores', async () => {
    await storeFailedTake(phone);

    await renderApp(phone);

    expect(screen.getByText('No scores')).toBeOnTheScreen();
  });

  test('opens the review', async () => {
    const take = await renderWithTwoTakes();

    await pressButton('Review');

    expect(screen).toHavePathname(`/take/${take.id}`);
  });

  test('records again with the same script', async () => {
    await renderWithTwoTakes();

    await pressButton('Record again');

    expect(readCurrentLine()).toBe(createLine(1));
  });
});
