import { screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PLOT } from '../../src/takes/review/chart-geometry';
import { FakeVideoPlayer } from '../fakes/expo-video';
import { FakePhone } from '../fakes/fake-phone';
import { advanceTime, performAction } from '../render-app';
import {
  dragSlider,
  getButton,
  getLoadedRows,
  pressButton,
  queryButton,
  setLayout,
} from '../steps/interactions';
import { getPeakSampleChanges, getPlayer, openReview } from '../steps/review';
import { createLine, storeScript, storeTake, type TakeFields } from '../steps/stored-data';

const FIRST_MOMENT = 'Best moment 1 at 0:32, score 95';
const SECOND_MOMENT = 'Best moment 2 at 0:10, score 90';
const THIRD_MOMENT = 'Best moment 3 at 0:50, score 85';
const NOTE = '0:21, Sound: Speak up a little';
/** Ten points for each second of the take. */
const PLOT_WIDTH = 600;

let phone: FakePhone;

beforeEach(() => {
  phone = new FakePhone();
});

/** Opens a 60 s take with three best moments and one coaching note. */
async function openTake(fields: TakeFields = {}) {
  const take = await storeTake(phone, {
    scriptId: (await storeScript(phone)).id,
    getSampleChanges: getPeakSampleChanges,
    events: [{ tMs: 21_500, role: 'sound', code: 'tooQuiet', messageKey: 'coaching.tooQuiet' }],
    ...fields,
  });
  await openReview(phone, take);
  return take;
}

function getChart() {
  return screen.getByRole('img', { name: /^Score over time/ });
}

/** Touches the chart at the first of `seconds`, moves through the others, and lets go. */
async function sendChartGesture(testId: 'chart-tap' | 'chart-drag', seconds: number[]) {
  await setLayout(getChart(), PLOT.left + PLOT_WIDTH + PLOT.right, 172);
  const moves = seconds.map((second) => ({ state: State.ACTIVE, x: PLOT.left + 10 * second }));
  const events = [{ ...moves[0], state: State.BEGAN }, ...moves, { state: State.END }];
  await performAction(() => fireGestureHandler(getByGestureTestId(testId), events));
}

describe('the player', () => {
  test('starts paused on the first frame', async () => {
    await openTake();

    await advanceTime(1000);

    expect(getPlayer()).toMatchObject({ playing: false, currentTime: 0 });
  });

  test('plays, shows the time, and pauses', async () => {
    await openTake();

    await pressButton('Play');
    await advanceTime(3000);
    await pressButton('Pause');
    await advanceTime(3000);

    expect(screen.getByTestId('player-position')).toHaveTextContent('0:03');
  });

  test('seeks with the scrubber', async () => {
    await openTake();

    await dragSlider('Playback position', 42_000);

    expect(getPlayer().currentTime).toBe(42);
  });

  test('starts over when played after the end', async () => {
    await openTake();
    await dragSlider('Playback position', 59_000);
    await pressButton('Play');
    await advanceTime(2000);

    await pressButton('Play');

    expect(getPlayer()).toMatchObject({ playing: true, currentTime: 0 });
  });

  test('pauses in place after the system controls restart a video that had ended', async () => {
    await openTake();
    await performAction(() => getPlayer().emit('playToEnd'));
    await performAction(() => getPlayer().play());
    await advanceTime(3000);

    await pressButton('Pause');

    expect(getPlayer()).toMatchObject({ playing: false, currentTime: 3 });
  });

  test('still offers Pause while a seek buffers', async () => {
    await openTake();
    await pressButton('Play');

    await performAction(() => {
      getPlayer().emit('statusChange', { status: 'loading' });
      getPlayer().emit('playingChange', { isPlaying: false });
    });

    expect(getButton('Pause')).toBeOnTheScreen();
  });

  test('enters full screen', async () => {
    await openTake();

    await pressButton('Full screen');

    expect(getPlayer().isFullScreen).toBe(true);
  });

  test('shows the error state when the file cannot be decoded', async () => {
    await openTake();

    await performAction(() => getPlayer().emit('statusChange', { status: 'error' }));

    expect(screen.getByText('This video can’t be played')).toBeOnTheScreen();
    expect(getButton(FIRST_MOMENT)).toBeDisabled();
  });

  test('corrects the length of a recovered take from its file', async () => {
    FakeVideoPlayer.durationSeconds = 62;

    const take = await openTake({ stopReason: 'recovered' });

    expect(await phone.repository.getTake(take.id)).toMatchObject({ durationMs: 62_000 });
  });
});

describe('best moments', () => {
  test.each([
    [FIRST_MOMENT, 32.5],
    [SECOND_MOMENT, 10],
    [THIRD_MOMENT, 50],
  ])('plays "%s" from exactly %d s', async (name, currentTime) => {
    await openTake();

    await pressButton(name);

    expect(getPlayer()).toMatchObject({ playing: true, currentTime });
  });

  test('seeks and plays when a chip is tapped before the video has loaded', async () => {
    FakeVideoPlayer.loadDelayMs = 950;
    await openTake();

    await pressButton(FIRST_MOMENT);
    await advanceTime(950);

    expect(getPlayer()).toMatchObject({ playing: true, currentTime: 32.5 });
  });

  test('marks only the playing chip', async () => {
    await openTake();

    await pressButton(SECOND_MOMENT);

    expect(screen.getAllByRole('button', { selected: true })).toEqual([getButton(SECOND_MOMENT)]);
  });

  test('removes the mark when playback leaves the moment', async () => {
    await openTake();
    await pressButton(SECOND_MOMENT);

    await advanceTime(5000);

    expect(getButton(SECOND_MOMENT)).not.toBeSelected();
    expect(getPlayer().playing).toBe(true);
  });

  test('does not mark a moment at 0:00 before anything has played', async () => {
    await openTake({ getSampleChanges: undefined });

    expect(getButton(/^Best moment 1 at 0:00/)).not.toBeSelected();
  });

  test('shows the script line that was spoken in the playing moment', async () => {
    await openTake();

    await pressButton(FIRST_MOMENT);

    expect(screen.getByText(`“${createLine(6)}”`)).toBeOnTheScreen();
  });

  test('gives a take under 5 s one moment, without "Play all"', async () => {
    await openTake({ durationMs: 3000, getSampleChanges: () => ({ live: 40 }), events: [] });

    expect(getButton(/^Best moment/)).toHaveAccessibleName('Best moment 1 at 0:00, score 40');
    expect(queryButton('Play all')).toBeNull();
  });

  test('names the weakest category when no moment reaches 60', async () => {
    await openTake({ getSampleChanges: () => ({ live: 55, framing: 60, lighting: 20 }) });

    expect(screen.getByText(/Your weakest area: Lighting\.$/)).toBeOnTheScreen();
    expect(queryButton(/^Best moment/)).toBeNull();
  });
});

describe('"Play all"', () => {
  test('plays the moments back to back, best first, and stops', async () => {
    await openTake();
    await pressButton('Play all');

    for (const currentTime of [32.5, 10, 50]) {
      expect(getPlayer()).toMatchObject({ playing: true, currentTime });
      await advanceTime(5000);
    }

    expect(getPlayer()).toMatchObject({ playing: false, currentTime: 55 });
    expect(getButton('Play all')).toBeOnTheScreen();
  });

  test('pauses on Stop', async () => {
    await openTake();
    await pressButton('Play all');

    await pressButton('Stop');

    expect(getPlayer().playing).toBe(false);
  });

  test.each([
    ['a chip', () => pressButton(FIRST_MOMENT)],
    ['the scrubber', () => dragSlider('Playback position', 35_000)],
    ['the chart', () => sendChartGesture('chart-tap', [35])],
    ['a coaching note', () => pressButton(NOTE)],
    ['full screen', () => pressButton('Full screen')],
  ])('is cancelled by %s, and the video plays on', async (_name, seek) => {
    await openTake();
    await pressButton('Play all');

    await seek();
    const { currentTime } = getPlayer();
    await advanceTime(18_000);

    expect(getPlayer().currentTime).toBe(currentTime + 18);
  });

  test('ignores a position that the player reports from before a seek', async () => {
    await openTake();
    await pressButton('Play all');
    await advanceTime(5000);

    await performAction(() => getPlayer().emit('timeUpdate', { currentTime: 37.6 }));

    expect(getPlayer().currentTime).toBe(10);
  });

  describe('with a moment that ends the video', () => {
    beforeEach(async () => {
      await openTake({
        getSampleChanges: (tMs) => (tMs >= 55_000 ? { live: 100 } : getPeakSampleChanges(tMs)),
      });
      await pressButton('Play all');
    });

    test('moves on when the player reports only the end', async () => {
      await advanceTime(4900);

      await performAction(() => getPlayer().emit('playToEnd'));

      expect(getPlayer()).toMatchObject({ playing: true, currentTime: 32.5 });
    });

    test('skips no moment when the player reports the last position and then the end', async () => {
      await advanceTime(5000);

      await performAction(() => getPlayer().emit('playToEnd'));

      expect(getPlayer()).toMatchObject({ playing: true, currentTime: 32.5 });
    });
  });
});

describe('the chart', () => {
  test('summarizes the highest and lowest scores for screen readers', async () => {
    await openTake();

    expect(getChart()).toHaveAccessibleName(
      'Score over time. Highest 95 at 0:32, lowest 70 at 0:00.',
    );
  });

  test('keeps a half-second dip of a 30-minute take', async () => {
    await openTake({
      durationMs: 30 * 60_000,
      getSampleChanges: (tMs) => ({ live: tMs === 754_500 ? 12 : 90 }),
    });

    expect(getChart()).toHaveAccessibleName(/lowest 12 at 12:34/);
  });

  test('seeks to a tap', async () => {
    await openTake();

    await sendChartGesture('chart-tap', [15]);

    expect(getPlayer().currentTime).toBe(15);
  });

  test('follows a drag', async () => {
    await openTake();

    await sendChartGesture('chart-drag', [5, 25, 45]);

    expect(getPlayer().currentTime).toBe(45);
  });

  test('clamps a drag beyond its edge to the length of the take', async () => {
    await openTake();

    await sendChartGesture('chart-drag', [5, 10, 70]);

    expect(getPlayer().currentTime).toBe(60);
  });
});

describe('coaching notes', () => {
  test('plays from the timestamp of a note', async () => {
    await openTake();

    await pressButton(NOTE);

    expect(getPlayer()).toMatchObject({ playing: true, currentTime: 21.5 });
  });

  test('says so when there are none', async () => {
    await openTake({ events: [] });

    expect(screen.getByText('Your crew had no notes on this take.')).toBeOnTheScreen();
  });

  test('renders only the first rows of hundreds', async () => {
    const message = { role: 'director', code: 'tooDark', messageKey: 'coaching.tooDark' } as const;
    const events = Array.from({ length: 400 }, (_, index) => ({ ...message, tMs: index * 4000 }));

    await openTake({ durationMs: 30 * 60_000, events });

    const rows = screen.getAllByText('Add light in front');
    expect(getLoadedRows(rows[0])).toHaveLength(400);
    expect(rows.length).toBeLessThan(50);
  });
});
