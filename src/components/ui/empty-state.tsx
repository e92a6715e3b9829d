import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme/tones';
import { IconTile } from './icon-tile';
import type { IconName } from './icons';
import { Text } from './text';

export type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children: ReactNode;
};

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-1 pb-32">
      <IconTile icon={icon} tone={tone} size="large" />
      <Text variant="header" role="heading" className="mt-4 text-center">
        {title}
      </Text>
      <Text color="on-surface-variant" className="max-w-80 text-center">
        {message}
      </Text>
      <View className="mt-5 w-full max-w-64 gap-2">{children}</View>
    </View>
  );
}
