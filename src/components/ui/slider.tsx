import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, View, type AccessibilityActionEvent } from 'react-native';

import { clamp } from '../../lib/math';
import { useTheme } from '../../theme/theme-scope';

/** A screen reader crosses the whole range in about this many swipes. */
const ACCESSIBILITY_STEP_COUNT = 20;

type SliderProps = {
  label: string;
  /** The value as a screen reader says it. */
  valueText: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
  onCommit?: (value: number) => void;
  isOnPanel?: boolean;
};

/** The wrapper is the accessibility element, because VoiceOver cannot reach the native slider. */
export function Slider(props: SliderProps): ReactNode {
  const { value, minimum, maximum, step } = props;
  const { colors } = useTheme();

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const stepCount = Math.max(
      1,
      Math.floor((maximum - minimum) / step / ACCESSIBILITY_STEP_COUNT),
    );
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextValue = clamp(value + direction * stepCount * step, minimum, maximum);
    props.onChange(nextValue);
    props.onCommit?.(nextValue);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={props.label}
      aria-valuetext={props.valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={adjustValue}
      className="flex-1 flex-row"
    >
      <NativeSlider
        testID="native-slider"
        importantForAccessibility="no"
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        onValueChange={props.onChange}
        onSlidingComplete={props.onCommit}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors[props.isOnPanel ? 'panel-track' : 'outline']}
        thumbTintColor={colors[props.isOnPanel ? 'on-panel' : 'accent']}
        // In a row, Android's seek bar stretches to the full height of the touch target.
        style={[{ flex: 1, height: 44 }, Platform.OS === 'android' && { flexDirection: 'row' }]}
      />
    </View>
  );
}
