import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../i18n/use-translation';
import type { ColorScheme } from '../../theme/roles';
import { ThemeScope, useTheme } from '../../theme/theme-scope';
import { IconButton } from './icon-button';
import { SlideIn } from './slide-in';
import { Text } from './text';

type SheetProps = { title: string; scheme?: ColorScheme; onClose: () => void; children: ReactNode };

/** A modal bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, scheme, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <ThemeScope scheme={scheme ?? theme.scheme}>
        <View className="flex-1 justify-end" style={{ paddingTop: top + 16 }}>
          <Pressable accessible={false} onPress={onClose} className="absolute inset-0 bg-scrim" />
          <SlideIn distance={80} style={{ flexShrink: 1 }}>
            <View
              collapsable={false}
              onAccessibilityEscape={onClose}
              className="shrink rounded-t-hero border-t border-surface-3 bg-background"
            >
              <View className="flex-row items-center gap-3 pb-2 pl-5 pr-4 pt-4">
                <Text variant="header" role="heading" numberOfLines={3} className="flex-1">
                  {title}
                </Text>
                <IconButton icon="x" label={t('common.close')} onPress={onClose} />
              </View>
              <ScrollView bounces={false}>
                <View className="gap-3 px-4 pt-1" style={{ paddingBottom: bottom + 16 }}>
                  {children}
                </View>
              </ScrollView>
            </View>
          </SlideIn>
        </View>
      </ThemeScope>
    </Modal>
  );
}
