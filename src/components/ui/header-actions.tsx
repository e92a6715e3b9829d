import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Puts its children at the end of the screen's header. */
export function HeaderActions({ children }: { children: ReactNode }): ReactNode {
  const element = (
    <View testID="header-actions" className="flex-row items-center gap-2">
      {children}
    </View>
  );
  return (
    <Stack.Screen
      options={{
        headerRight: () => element,
        // iOS 26 would draw a glass capsule around buttons that have a background of their own.
        unstable_headerRightItems: () => [{ type: 'custom', element, hidesSharedBackground: true }],
      }}
    />
  );
}
