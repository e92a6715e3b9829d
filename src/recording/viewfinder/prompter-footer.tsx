import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { AUDIO_WINDOW_MS } from '../../analysis/types';
import { Icon } from '../../components/ui/icon';
import { ProgressBar } from '../../components/ui/progress-bar';
import { Text } from '../../components/ui/text';
import { useTranslation } from '../../i18n/use-translation';
import { formatDuration } from '../../lib/format-time';
import { useController, useRecordingState } from '../controller-context';

function LineProgress(): ReactNode {
  const { store } = useController();
  const progress = useSharedValue(store.getState().prompter.lineProgress);

  useEffect(
    () =>
      store.subscribe(({ prompter: { lineProgress } }, previous) => {
        if (lineProgress < previous.prompter.lineProgress) progress.set(lineProgress);
        else if (lineProgress > previous.prompter.lineProgress) {
          progress.set(
            withTiming(lineProgress, { duration: AUDIO_WINDOW_MS, easing: Easing.linear }),
          );
        }
      }),
    [store, progress],
  );

  return <ProgressBar progress={progress} color="accent" trackColor="panel-track" height={4} />;
}

function HoldStatus({ mode }: { mode: 'paused' | 'waiting' }): ReactNode {
  const { t } = useTranslation();
  const color = mode === 'paused' ? 'warning' : 'sound';
  return (
    <View className="flex-row items-center justify-center gap-1">
      <Icon name={mode === 'paused' ? 'pause' : 'userSound'} size={14} color={color} isFilled />
      <Text
        variant="tag"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        className="shrink"
      >
        {t(`prompter.${mode}`)}
      </Text>
    </View>
  );
}

function TimeLeft(): ReactNode {
  const { t } = useTranslation();
  const time = useRecordingState(({ prompter }) => formatDuration(prompter.remainingMs));
  const isRunning = useRecordingState(({ prompter }) => prompter.mode === 'running');
  return (
    <Text variant="tag" color="on-panel" allowFontScaling={false}>
      {isRunning ? t('prompter.timeLeft', { time }) : time}
    </Text>
  );
}

/** The position in the script, the line's progress or the reason for a hold, and the time left. */
export function PrompterFooter(): ReactNode {
  const lineCount = useController().parsedScript.lines.length;
  const lineIndex = useRecordingState(({ prompter }) => prompter.lineIndex);
  const mode = useRecordingState(({ prompter }) => prompter.mode);
  return (
    <View className="flex-row items-center gap-2.5">
      <Text variant="tag" color="on-panel" allowFontScaling={false}>
        {`${lineIndex + 1} / ${lineCount}`}
      </Text>
      <View className="flex-1">
        {mode === 'paused' || mode === 'waiting' ? <HoldStatus mode={mode} /> : <LineProgress />}
      </View>
      <TimeLeft />
    </View>
  );
}
