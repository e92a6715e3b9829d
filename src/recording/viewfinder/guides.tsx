import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { scoreEyeLine, TARGET_EYE_LINE } from '../../analysis/framing';
import { getCoverRectangle, type Size } from '../../lib/geometry';
import { useTheme } from '../../theme/theme-scope';
import { getScoreTone } from '../../theme/tones';
import { useRecordingState } from '../controller-context';

/** Guides follow the recorded frame, which the preview crops. */
export type GuideProps = { frameSize: Size; viewSize: Size };

export function ThirdsGrid({ frameSize, viewSize }: GuideProps): ReactNode {
  const { colors } = useTheme();
  const isShown = useRecordingState(({ controls }) => controls.showGrid);
  if (!isShown) return null;

  const { x, y, width, height } = getCoverRectangle(frameSize, viewSize);
  const path = [1 / 3, 2 / 3]
    .map(
      (ratio) =>
        `M${x + ratio * width} 0V${viewSize.height}M0 ${y + ratio * height}H${viewSize.width}`,
    )
    .join('');
  return (
    <Svg testID="thirds-grid" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path d={path} stroke={colors['panel-track']} strokeWidth={1} />
    </Svg>
  );
}

export function EyelineGuide({ frameSize, viewSize }: GuideProps): ReactNode {
  const { colors } = useTheme();
  const isShown = useRecordingState(({ controls }) => controls.showEyeline);
  const color = useRecordingState(({ face }) =>
    face === null ? 'on-panel-variant' : getScoreTone(scoreEyeLine(face)),
  );
  if (!isShown) return null;

  const cover = getCoverRectangle(frameSize, viewSize);
  const y = cover.y + TARGET_EYE_LINE * cover.height;
  return (
    <Svg
      testID="eyeline-guide"
      width="100%"
      height={2}
      style={{ position: 'absolute', top: y - 1 }}
    >
      <Line
        x1={0}
        x2={viewSize.width}
        y1={1}
        y2={1}
        stroke={colors[color]}
        strokeWidth={1.5}
        strokeDasharray="7 7"
      />
    </Svg>
  );
}
