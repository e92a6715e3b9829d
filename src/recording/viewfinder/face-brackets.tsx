import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { scoreEyeLine, scoreFaceHeight, scorePlacement } from '../../analysis/framing';
import { BracketCorners } from '../../components/bracket-corners';
import { mapUprightToPreview, type Rectangle } from '../../lib/geometry';
import { useTheme } from '../../theme/theme-scope';
import { getScoreTone } from '../../theme/tones';
import { useController, useRecordingState } from '../controller-context';
import type { GuideProps } from './guides';

const TRANSITION_MS = 400;
const EMPTY_BOX = { x: 0, y: 0, width: 0, height: 0 };

/** The framing score is a mean, which stays green while one check is far off. */
function scoreWeakestCheck(box: Rectangle): number {
  return Math.min(scoreFaceHeight(box), scoreEyeLine(box), scorePlacement(box));
}

/** Follows the store through a shared value, so that motion causes no React render. */
function TrackingBrackets({ frameSize, viewSize }: GuideProps): ReactNode {
  const { colors } = useTheme();
  const { store } = useController();
  const color = useRecordingState(({ face }) => getScoreTone(scoreWeakestCheck(face ?? EMPTY_BOX)));
  const box = useSharedValue(
    mapUprightToPreview(store.getState().face ?? EMPTY_BOX, frameSize, viewSize),
  );

  useEffect(
    () =>
      store.subscribe(({ face }, previous) => {
        if (face === null || face === previous.face) return;
        box.set(
          withTiming(mapUprightToPreview(face, frameSize, viewSize), { duration: TRANSITION_MS }),
        );
      }),
    [store, box, frameSize, viewSize],
  );

  const style = useAnimatedStyle(() => {
    const { x, y, width, height } = box.get();
    return { left: x, top: y, width, height };
  });

  return (
    <Animated.View testID="face-brackets" style={[{ position: 'absolute' }, style]}>
      <BracketCorners color={colors[color]} size={34} />
    </Animated.View>
  );
}

export function FaceBrackets(props: GuideProps): ReactNode {
  const isShown = useRecordingState(({ controls, face }) => controls.showBrackets && face !== null);
  return isShown && <TrackingBrackets {...props} />;
}
