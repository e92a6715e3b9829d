import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { scoreFraming } from '../../analysis/framing';
import { BracketCorners } from '../../components/bracket-corners';
import { mapUprightToPreview } from '../../lib/geometry';
import { useTheme } from '../../theme/theme-scope';
import { getScoreTone } from '../../theme/tones';
import { useController, useRecordingState } from '../controller-context';
import type { GuideProps } from './guides';

const GLIDE_MS = 400;
const EMPTY_BOX = { x: 0, y: 0, width: 0, height: 0 };

/** Follows the store through a shared value, so that motion causes no React render. */
function TrackingBrackets({ frameSize, viewSize }: GuideProps): ReactNode {
  const { colors } = useTheme();
  const { store } = useController();
  const color = useRecordingState(({ face }) => getScoreTone(scoreFraming(face)));
  const box = useSharedValue(
    mapUprightToPreview(store.getState().face ?? EMPTY_BOX, frameSize, viewSize),
  );

  useEffect(
    () =>
      store.subscribe(({ face }, previous) => {
        if (face === null || face === previous.face) return;
        box.set(withTiming(mapUprightToPreview(face, frameSize, viewSize), { duration: GLIDE_MS }));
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
