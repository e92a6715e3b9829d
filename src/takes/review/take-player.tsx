import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../components/ui/icon';
import { IconButton } from '../../components/ui/icon-button';
import { Slider } from '../../components/ui/slider';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { useTranslation } from '../../i18n/use-translation';
import { formatDuration, formatTimestamp } from '../../lib/format-time';
import { useAppServices } from '../../services/app-services';
import { ThemeScope } from '../../theme/theme-scope';
import type { Playback } from './playback';

const MAX_FONT_SCALE = 1.3;
/** More than one step for each point of the track. */
const SCRUBBER_STEP_COUNT = 300;
const VIDEO_ASPECT_RATIO = 9 / 16;

type PlayerProps = { playback: Playback; durationMs: number };

function Scrubber({ playback, durationMs }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const positionMs = useStore(playback.store, (state) => Math.min(state.positionMs, durationMs));
  const duration = formatDuration(durationMs);
  return (
    <>
      <Text testID="player-position" variant="tag" color="on-panel">
        {positionMs === durationMs ? duration : formatTimestamp(positionMs)}
      </Text>
      <Slider
        label={t('review.position')}
        valueText={formatTimestamp(positionMs)}
        value={positionMs}
        minimum={0}
        maximum={Math.max(1, durationMs)}
        step={Math.max(1, Math.round(durationMs / SCRUBBER_STEP_COUNT))}
        onChange={playback.seekTo}
        isOnPanel
      />
      <Text variant="tag" color="on-panel">
        {duration}
      </Text>
    </>
  );
}

type TakePlayerProps = PlayerProps & { height: number; thumbPath: string | null };

function Video({ playback, durationMs, height, thumbPath }: TakePlayerProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useAppServices();
  const videoView = useRef<VideoView>(null);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);

  function handleFullScreen(): void {
    // The system's controls seek without telling the app.
    playback.cancelQueue();
    setIsFullScreen(true);
  }

  return (
    <>
      {thumbPath !== null && (
        <Image
          source={files.getUri(thumbPath)}
          blurRadius={24}
          transition={200}
          cachePolicy="memory"
          accessible={false}
          style={[StyleSheet.absoluteFill, { opacity: 0.45 }]}
        />
      )}
      <VideoView
        ref={videoView}
        player={playback.player}
        nativeControls={isFullScreen}
        onFullscreenEnter={handleFullScreen}
        onFullscreenExit={() => setIsFullScreen(false)}
        allowsVideoFrameAnalysis={false}
        playsInline
        style={{ width: height * VIDEO_ASPECT_RATIO, height, alignSelf: 'center', zIndex: 0 }}
      />
      <Touchable
        aria-hidden
        focusable={false}
        onPress={playback.togglePlayback}
        className="absolute inset-0"
      />
      <View className="absolute inset-x-0 bottom-0 flex-row items-center gap-2 bg-scrim px-1">
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'review.pause' : 'review.play')}
          variant="onPanel"
          isFilled
          onPress={playback.togglePlayback}
        />
        <Scrubber playback={playback} durationMs={durationMs} />
        <IconButton
          icon="cornersOut"
          label={t('review.fullScreen')}
          variant="onPanel"
          onPress={() => void videoView.current?.enterFullscreen()}
        />
      </View>
    </>
  );
}

function PlayerError(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-1 px-6">
      <Icon name="videoCameraSlash" size={36} color="on-panel-variant" />
      <Text variant="headline" color="on-panel" className="pt-2 text-center">
        {t('review.missingTitle')}
      </Text>
      <Text color="on-panel-variant" className="text-center">
        {t('review.missingMessage')}
      </Text>
    </View>
  );
}

export function TakePlayer(props: TakePlayerProps): ReactNode {
  const hasFailed = useStore(props.playback.store, ({ status }) => status === 'error');
  return (
    <View className="overflow-hidden bg-viewfinder" style={{ height: props.height }}>
      <ThemeScope scheme="dark" maxFontScale={MAX_FONT_SCALE}>
        {hasFailed ? <PlayerError /> : <Video {...props} />}
      </ThemeScope>
    </View>
  );
}
