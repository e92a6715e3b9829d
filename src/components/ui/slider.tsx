import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';

import { useTheme } from '../../theme/theme-scope';

type SliderProps = {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
  onCommit?: (value: number) => void;
  isOnPanel?: boolean;
};

export function Slider(props: SliderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={props.label}
      value={props.value}
      minimumValue={props.minimum}
      maximumValue={props.maximum}
      step={props.step}
      onValueChange={props.onChange}
      onSlidingComplete={props.onCommit}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors[props.isOnPanel ? 'panel-track' : 'outline']}
      thumbTintColor={colors[props.isOnPanel ? 'on-panel' : 'accent']}
      style={{ flex: 1, height: 44 }}
    />
  );
}
