import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../../theme/tones';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';

/** A badge cannot wrap, and shares its row with text that needs the width. */
const MAX_FONT_SCALE = 1.3;

type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isIconFilled?: boolean;
  accessibilityLabel?: string;
};

export function Badge({
  label,
  tone = 'neutral',
  icon,
  isIconFilled = true,
  accessibilityLabel,
}: BadgeProps): ReactNode {
  const { className, content } = TONES[tone];
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${className}`}
    >
      {icon && <Icon name={icon} size={14} color={content} isFilled={isIconFilled} />}
      <Text variant="tag" color={content} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}
