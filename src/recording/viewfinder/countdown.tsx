import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SlideIn } from '../../components/ui/slide-in';
import { Text } from '../../components/ui/text';
import { useRecordingState } from '../controller-context';

export function Countdown({ size }: { size: number }): ReactNode {
  const seconds = useRecordingState((state) =>
    state.phase === 'countdown' ? state.countdownSeconds : null,
  );
  if (seconds === null) return null;

  return (
    <View
      className="items-center justify-center rounded-full bg-panel"
      style={{ width: size, height: size }}
    >
      <SlideIn key={seconds}>
        <Text
          testID="countdown"
          variant="display"
          color="on-panel"
          allowFontScaling={false}
          style={{ fontSize: 0.58 * size, lineHeight: 0.75 * size }}
        >
          {seconds}
        </Text>
      </SlideIn>
    </View>
  );
}
