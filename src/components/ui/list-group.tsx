import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="overline" color="on-surface-variant" role="heading" className="px-1">
      {children}
    </Text>
  );
}

export function ListGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <View className="rounded-card bg-surface-1 py-1">{children}</View>
    </View>
  );
}
