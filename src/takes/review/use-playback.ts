import { useVideoPlayer } from 'expo-video';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { runWithErrorToast } from '../../components/ui/toast-store';
import { useAppServices } from '../../services/app-services';
import type { Take } from '../../storage/models';
import { createPlayback, type Playback } from './playback';

const POSITION_INTERVAL_SECONDS = 0.1;

export function usePlayback({ id, filePath, stopReason, durationMs }: Take): Playback {
  const { files, repository } = useAppServices();
  const [uri] = useState(() =>
    files.getInfo(filePath)?.sizeBytes ? files.getUri(filePath) : null,
  );
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = POSITION_INTERVAL_SECONDS;
  });
  const playback = useMemo(() => createPlayback(player, uri !== null), [player, uri]);
  useEffect(() => playback.connect(), [playback]);

  // Recovery knows only how many samples were stored. The file has the real length.
  const fileDurationMs = Math.round(useStore(playback.store, (state) => state.durationMs ?? 0));
  const needsDuration = stopReason === 'recovered' && fileDurationMs > durationMs;
  useEffect(() => {
    if (!needsDuration) return;
    void runWithErrorToast(() => repository.updateTake(id, { durationMs: fileDurationMs }));
  }, [needsDuration, repository, id, fileDurationMs]);

  return playback;
}
