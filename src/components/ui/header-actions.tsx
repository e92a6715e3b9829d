import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The row of controls at the end of a stack header. */
export function HeaderActions({ children }: { children: ReactNode }): ReactNode {
  return (
    <View testID="header-actions" className="flex-row items-center gap-2">
      {children}
    </View>
  );
}
