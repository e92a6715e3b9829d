import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './ui/icon';
import { Text } from './ui/text';

export function PrivacyNote({ children }: { children: string }): ReactNode {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="lockSimple" size={14} color="on-surface-variant" isFilled />
      <Text variant="caption" color="on-surface-variant" className="shrink">
        {children}
      </Text>
    </View>
  );
}
