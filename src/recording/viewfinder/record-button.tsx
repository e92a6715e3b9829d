import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Touchable } from '../../components/ui/touchable';
import { useAnimatedValue } from '../../components/ui/use-animated-value';
import type { TranslationKey } from '../../i18n/translate';
import { useTranslation } from '../../i18n/use-translation';
import { useTheme } from '../../theme/theme-scope';
import { useController, useRecordingState } from '../controller-context';
import type { RecordingPhase } from '../recording-store';

const MORPH_MS = 180;

/** The phases in which the button works. */
const ACTION_LABELS: Partial<Record<RecordingPhase, TranslationKey>> = {
  setup: 'camera.start',
  countdown: 'camera.cancelCountdown',
  preparing: 'camera.stop',
  recording: 'camera.stop',
};

export function RecordButton({ size }: { size: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pressRecordButton } = useController();
  const phase = useRecordingState((state) => state.phase);
  const labelKey = ACTION_LABELS[phase];
  const squareness = useAnimatedValue(phase === 'starting' || phase === 'setup' ? 0 : 1, MORPH_MS);
  const dotSize = size - 16;
  const dotStyle = useAnimatedStyle(() => ({
    borderRadius: dotSize * (0.5 - 0.26 * squareness.get()),
    transform: [{ scale: 1 - 0.48 * squareness.get() }],
  }));

  return (
    <Touchable
      aria-label={t(labelKey ?? (phase === 'starting' ? 'camera.starting' : 'camera.stopping'))}
      disabled={labelKey === undefined}
      onPress={pressRecordButton}
      className={labelKey === undefined ? 'opacity-40' : ''}
    >
      <View
        className="items-center justify-center rounded-full border-4 border-on-panel bg-panel"
        style={{ width: size, height: size }}
      >
        <Animated.View
          style={[{ width: dotSize, height: dotSize, backgroundColor: colors.record }, dotStyle]}
        />
      </View>
    </Touchable>
  );
}
