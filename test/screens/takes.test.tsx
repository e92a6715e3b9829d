import { screen, within } from 'expo-router/testing-library';

import { DAY_MS } from '../../src/lib/calendar';
import { FakePhone } from '../fakes/fake-phone';
import { renderApp, restartApp, START_TIME } from '../render-app';
import { readCurrentLine } from '../steps/camera';
import {
  getButton,
  getLoadedRows,
  goBack,
  pressButton,
  readText,
  scrollToEnd,
  selectOption,
} from '../steps/interactions';
import { createLine, storeFailedTake, storeScript, storeTake } from '../steps/stored-data';

let phone: FakePhone;

beforeEach(() => {
  phone = new FakePhone();
});

function getRows() {
  return screen.queryAllByTestId('take-row');
}

function readRowScores(): number[] {
  return getRows().map((row) => Number(/Score (\d+)/.exec(readText(row))?.[1]));
}

describe('the Takes list', () => {
  test('offers to record when there are no takes', async () => {
    await renderApp(phone, '/takes');

    await pressButton('Record');

    expect(screen).toHavePathnameWithParams('/camera');
  });

  test('groups takes by day, newest first', async () => {
    const dayCounts = { 70: 5, 71: 1, 72: 0.1, 73: 0 };
    for (const [score, dayCount] of Object.entries(dayCounts)) {
      const createdAt = START_TIME - dayCount * DAY_MS;
      await storeTake(phone, { totalScore: Number(score), createdAt });
    }

    await renderApp(phone, '/takes');

    const texts = screen.getAllByText(/^(Today|Yesterday|Jun \d+)$|Score \d+$/).map(readText);
    expect(texts.map((text) => text.replace(/.* · /, ''))).toEqual([
      ...['Today', 'Score 73', 'Score 72'],
      ...['Yesterday', 'Score 71'],
      ...['Jun 10', 'Score 70'],
    ]);
  });

  test('shows the script title, time, duration and grade of a take', async () => {
    const { id: scriptId } = await storeScript(phone);
    await storeTake(phone, { scriptId, durationMs: 75_000, totalScore: 84, grade: 'B' });

    await renderApp(phone, '/takes');

    const row = within(screen.getByTestId('take-row'));
    for (const text of ['Channel intro', /^12:00\sPM/, '1:15', 'B']) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
  });

  test("marks only the best of a script's takes", async () => {
    const { id: scriptId } = await storeScript(phone);
    for (const totalScore of [75, 91, 82]) await storeTake(phone, { scriptId, totalScore });

    await renderApp(phone, '/takes');

    expect(getButton('Best take')).toHaveTextContent(/Score 91/);
  });

  test('marks a take after it is saved from its review', async () => {
    await storeTake(phone);
    await renderApp(phone, '/takes');
    expect(screen.queryByText('Saved')).toBeNull();

    await pressButton(/Score 100/);
    await pressButton('Save to gallery');
    await goBack();

    expect(within(screen.getByTestId('take-row')).getByText('Saved')).toBeOnTheScreen();
  });

  test('lists a failed take without a thumbnail or a grade', async () => {
    await storeFailedTake(phone);
    jest.spyOn(phone.disk.media, 'createThumbnail').mockRejectedValue(new Error('No frame.'));

    await renderApp(phone, '/takes');

    expect(screen.getByTestId('take-row')).toHaveTextContent(/No scores.*—/);
  });

  test('loads more takes at the end of the list', async () => {
    for (let index = 0; index < 30; index++) await storeTake(phone, { durationMs: 1000 });
    await renderApp(phone, '/takes');
    expect(getLoadedRows(getRows()[0]).length).toBeLessThan(30);

    await scrollToEnd(getRows()[0]);

    expect(getLoadedRows(getRows()[0])).toHaveLength(30);
  });

  test('shows a skeleton while the takes load', async () => {
    jest.spyOn(phone.repository, 'listTakes').mockReturnValue(new Promise(() => {}));

    await renderApp(phone, '/takes');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('offers a retry after a read error', async () => {
    await storeTake(phone);
    jest.spyOn(phone.repository, 'listTakes').mockRejectedValueOnce(new Error('I/O error.'));
    await renderApp(phone, '/takes');

    await pressButton('Try again');

    expect(getRows()).toHaveLength(1);
  });
});

describe('the filter', () => {
  let scriptId: string;

  beforeEach(async () => {
    scriptId = (await storeScript(phone)).id;
    await storeScript(phone, { title: 'Unrecorded' });
    await storeTake(phone, { scriptId, totalScore: 81, createdAt: START_TIME - 1000 });
    await storeTake(phone, { totalScore: 62 });
    await renderApp(phone, '/takes');
  });

  describe.each([
    ['Channel intro', [81]],
    ['No script', [62]],
  ])('"%s"', (name, expectedScores) => {
    test('shows only its takes', async () => {
      await selectOption(name);

      expect(readRowScores()).toEqual(expectedScores);
    });

    test('is remembered after a restart', async () => {
      await selectOption(name);

      await restartApp(phone, '/takes');

      expect(screen.getByRole('radio', { name })).toBeChecked();
      expect(readRowScores()).toEqual(expectedScores);
    });
  });

  test('is reset once its script is deleted', async () => {
    await selectOption('Channel intro');
    await goBack();
    await phone.repository.deleteScript(scriptId);

    await pressButton('Takes');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    expect(readRowScores()).toEqual([62, 81]);
  });

  test('falls back to all takes when it cannot be read', async () => {
    await selectOption('Channel intro');
    await goBack();
    jest.spyOn(phone.services.keyValueStore, 'getItem').mockRejectedValue(new Error('I/O error.'));

    await pressButton('Takes');

    expect(readRowScores()).toEqual([62, 81]);
  });

  test('leads from no result back to all takes', async () => {
    await selectOption('Unrecorded');
    expect(screen.getByText('No matching takes')).toBeOnTheScreen();

    await pressButton('Show all takes');

    expect(readRowScores()).toEqual([62, 81]);
  });

  test('leads from no result to the camera with that script', async () => {
    await selectOption('Unrecorded');

    await pressButton('Record');

    expect(readCurrentLine()).toBe(createLine(1));
  });
});
