import type { VideoPlayerStatus } from 'expo-video';
import { useEffect, useImperativeHandle, useState, type Ref } from 'react';

type Listener = (payload: object) => void;

const TIME_UPDATE_MS = 100;
const DEFAULT_DURATION_SECONDS = 60;

/** Loads after `loadDelayMs`, and advances its position on Jest's timers while it plays. */
export class FakeVideoPlayer {
  static loadDelayMs = 0;
  static durationSeconds = DEFAULT_DURATION_SECONDS;
  /** The players that have not been released. */
  static readonly instances = new Set<FakeVideoPlayer>();

  static restoreDefaults(): void {
    FakeVideoPlayer.loadDelayMs = 0;
    FakeVideoPlayer.durationSeconds = DEFAULT_DURATION_SECONDS;
  }

  status: VideoPlayerStatus = 'loading';
  duration = 0;
  playing = false;
  isFullScreen = false;
  timeUpdateEventInterval = 0;
  private positionMs = 0;
  private readonly listeners = new Set<[string, Listener]>();

  constructor(readonly source: string | null) {}

  get currentTime(): number {
    return this.positionMs / 1000;
  }

  /** A seek before the video has loaded is lost. */
  set currentTime(seconds: number) {
    if (this.status === 'readyToPlay') this.positionMs = Math.round(seconds * 1000);
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.setPlaying(false);
  }

  enterFullScreen(): void {
    this.isFullScreen = true;
  }

  addListener(event: string, listener: Listener): { remove: () => void } {
    const entry: [string, Listener] = [event, listener];
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(event: string, payload: object = {}): void {
    for (const [name, listener] of this.listeners) if (name === event) listener(payload);
  }

  /** Returns a function that releases the player. */
  load(): () => void {
    FakeVideoPlayer.instances.add(this);
    const loadTimer = setTimeout(() => {
      this.status = this.source === null ? 'idle' : 'readyToPlay';
      this.duration = FakeVideoPlayer.durationSeconds;
      this.emit('statusChange', { status: this.status });
    }, FakeVideoPlayer.loadDelayMs);
    const playTimer = setInterval(() => this.advance(), TIME_UPDATE_MS);
    return () => {
      FakeVideoPlayer.instances.delete(this);
      clearTimeout(loadTimer);
      clearInterval(playTimer);
    };
  }

  private setPlaying(isPlaying: boolean): void {
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  private advance(): void {
    if (!this.playing || this.status !== 'readyToPlay') return;
    this.positionMs = Math.min(this.positionMs + TIME_UPDATE_MS, this.duration * 1000);
    this.emit('timeUpdate', { currentTime: this.currentTime });
    if (this.currentTime < this.duration) return;
    this.setPlaying(false);
    this.emit('playToEnd');
  }
}

export function useVideoPlayer(source: string | null): FakeVideoPlayer {
  const [player] = useState(() => new FakeVideoPlayer(source));
  useEffect(() => player.load(), [player]);
  return player;
}

type VideoViewProps = {
  ref?: Ref<{ enterFullscreen: () => Promise<void> }>;
  player: FakeVideoPlayer;
  onFullscreenEnter?: () => void;
};

export function VideoView({ ref, player, onFullscreenEnter }: VideoViewProps): null {
  useImperativeHandle(ref, () => ({
    async enterFullscreen() {
      player.enterFullScreen();
      onFullscreenEnter?.();
    },
  }));
  return null;
}
