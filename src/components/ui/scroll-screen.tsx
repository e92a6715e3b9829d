import type { ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The content container style of every scrolling screen. */
export function useScreenContentStyle(extraBottomPadding = 0): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    paddingHorizontal: 16,
    paddingTop: 4,
    paddingBottom: bottom + 16 + extraBottomPadding,
  };
}

type ScrollScreenProps = { hasHeader?: boolean; children: ReactNode };

export function ScrollScreen({ hasHeader = true, children }: ScrollScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle();
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerStyle={[contentStyle, !hasHeader && { paddingTop: top + 56 }]}
    >
      {children}
    </ScrollView>
  );
}
