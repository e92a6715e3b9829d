import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { createStore, type StoreApi } from 'zustand';

import type { Highlight } from '../../storage/models';

/** A player can report a position slightly before the one it was sent to. */
const SEEK_TOLERANCE_MS = 100;

type TimeRange = Pick<Highlight, 'startMs' | 'endMs'>;

export type PlaybackState = {
  status: 'loading' | 'ready' | 'error';
  isPlaying: boolean;
  positionMs: number;
  /** The video's own length, once it has loaded. */
  durationMs: number | null;
  /** The ranges that "Play all" has left to play, the current one first. */
  queue: readonly TimeRange[];
};

export type Playback = {
  player: VideoPlayer;
  store: StoreApi<PlaybackState>;
  /** Starts to follow the player's events. Returns a function that stops following them. */
  connect: () => () => void;
  togglePlayback: () => void;
  /** A manual seek. It cancels "Play all", and waits for the video if that has not loaded. */
  seekTo: (timeMs: number) => void;
  playFrom: (timeMs: number) => void;
  playRanges: (ranges: readonly TimeRange[]) => void;
  cancelQueue: () => void;
};

export function containsPosition({ startMs, endMs }: TimeRange, positionMs: number): boolean {
  return positionMs >= startMs - SEEK_TOLERANCE_MS && positionMs < endMs;
}

export function createPlayback(player: VideoPlayer, hasFile: boolean): Playback {
  const store = createStore<PlaybackState>(() => ({
    status: hasFile ? 'loading' : 'error',
    isPlaying: false,
    positionMs: 0,
    durationMs: null,
    queue: [],
  }));
  let hasPendingSeek = false;
  let hasReachedEnd = false;
  let isBuffering = false;
  // An update from before a seek can arrive after it, and must not end the new range.
  let hasEnteredRange = false;

  function movePlayhead(positionMs: number): void {
    store.setState({ positionMs });
    hasReachedEnd = false;
    hasEnteredRange = false;
    hasPendingSeek = store.getState().status !== 'ready';
    if (!hasPendingSeek) player.currentTime = positionMs / 1000;
  }

  function setPlaying(isPlaying: boolean): void {
    const { status } = store.getState();
    store.setState({ isPlaying: isPlaying && status !== 'error' });
    if (status !== 'ready') return;
    if (isPlaying) player.play();
    else player.pause();
  }

  function playRanges(queue: readonly TimeRange[]): void {
    store.setState({ queue });
    if (queue[0] !== undefined) movePlayhead(queue[0].startMs);
    setPlaying(queue.length > 0);
  }

  function cancelQueue(): void {
    store.setState({ queue: [] });
  }

  function seekTo(timeMs: number): void {
    cancelQueue();
    movePlayhead(timeMs);
  }

  function handleStatus(status: VideoPlayerStatus): void {
    isBuffering = status === 'loading';
    if (status === 'error') store.setState({ status: 'error', isPlaying: false, queue: [] });
    if (status !== 'readyToPlay' || store.getState().status !== 'loading') return;

    const durationMs = Number.isFinite(player.duration) ? player.duration * 1000 : 0;
    store.setState({ status: 'ready', durationMs: durationMs > 0 ? durationMs : null });
    const { positionMs, isPlaying } = store.getState();
    if (hasPendingSeek) movePlayhead(positionMs);
    if (isPlaying) player.play();
  }

  function handlePlaying(isPlaying: boolean): void {
    // The system's full-screen controls can restart a video that has ended.
    if (isPlaying) hasReachedEnd = false;
    // Android reports "not playing" while a seek buffers.
    if (isPlaying || !isBuffering) store.setState({ isPlaying });
  }

  function handlePosition(positionMs: number): void {
    const { status, queue } = store.getState();
    if (status !== 'ready') return;
    store.setState({ positionMs });
    const [range, ...laterRanges] = queue;
    if (range === undefined) return;
    if (containsPosition(range, positionMs)) hasEnteredRange = true;
    else if (hasEnteredRange && positionMs >= range.endMs) playRanges(laterRanges);
  }

  function handleEnd(): void {
    const [range, ...laterRanges] = store.getState().queue;
    // When a range ends the video, its last position has already started the next range.
    const isStale =
      range !== undefined && !hasEnteredRange && range.startMs < player.duration * 1000;
    if (isStale) return setPlaying(true);
    hasReachedEnd = true;
    playRanges(laterRanges);
  }

  return {
    player,
    store,
    seekTo,
    playRanges,
    cancelQueue,

    connect() {
      const subscriptions = [
        player.addListener('statusChange', ({ status }) => handleStatus(status)),
        player.addListener('playingChange', ({ isPlaying }) => handlePlaying(isPlaying)),
        player.addListener('timeUpdate', ({ currentTime }) => handlePosition(currentTime * 1000)),
        player.addListener('playToEnd', handleEnd),
      ];
      handleStatus(player.status);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    togglePlayback() {
      if (hasReachedEnd) movePlayhead(0);
      setPlaying(!store.getState().isPlaying);
    },

    playFrom(timeMs) {
      seekTo(timeMs);
      setPlaying(true);
    },
  };
}
