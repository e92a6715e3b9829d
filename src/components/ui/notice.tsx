import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { TONES, type Tone } from '../../theme/tones';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { Touchable } from './touchable';

export type NoticeProps = {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Keeps a screen reader from announcing it, which a take would record. */
  isSilent?: boolean;
};

/** An inline message that stays for as long as its cause does. */
export function Notice({
  message,
  title,
  icon = 'info',
  tone = 'neutral',
  action,
  isSilent = false,
}: NoticeProps): ReactNode {
  const { className, content } = TONES[tone];

  useEffect(() => {
    if (!isSilent) AccessibilityInfo.announceForAccessibility(message);
  }, [isSilent, message]);

  return (
    <View className={`max-w-full flex-row items-center gap-3 rounded-tile px-3.5 ${className}`}>
      <Icon name={icon} color={content} />
      <View className={`shrink py-2.5 ${action ? 'grow' : ''}`}>
        {title !== undefined && (
          <Text variant="label" color={content}>
            {title}
          </Text>
        )}
        <Text variant={title === undefined ? 'tag' : 'caption'} color={content}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} className="min-h-11 min-w-11 justify-center">
          <Text variant="label" color={content} className="text-center underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
