import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../components/ui/icon-button';
import { ScrollScreen } from '../components/ui/scroll-screen';
import { useTranslation } from '../i18n/use-translation';

/** Replaces the viewfinder while the camera cannot run. */
export function CameraPanel({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1">
      <ScrollScreen hasHeader={false}>{children}</ScrollScreen>
      <View className="absolute left-4" style={{ top: top + 8 }}>
        <IconButton icon="x" label={t('common.close')} onPress={() => router.back()} />
      </View>
    </View>
  );
}
