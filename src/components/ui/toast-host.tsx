import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../i18n/use-translation';
import { FLOATING_SHADOW } from '../../theme/roles';
import { Icon } from './icon';
import { SlideIn } from './slide-in';
import { Text } from './text';
import { hideToast, useToastStore } from './toast-store';

const DISPLAY_MS = { success: 2500, error: 6000 };
/** Clears the action bar, the floating button and the record button. */
const BOTTOM_OFFSET = 88;

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(t(toast.messageKey));
    const timer = setTimeout(hideToast, DISPLAY_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast, t]);

  if (toast === null) return null;
  return (
    <View
      className="pointer-events-none absolute inset-x-4"
      style={{ bottom: bottom + BOTTOM_OFFSET }}
    >
      <SlideIn key={toast.messageKey}>
        <View
          className="flex-row items-center gap-3 rounded-tile bg-on-surface px-4 py-3.5"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <Icon name={toast.kind === 'error' ? 'warning' : 'checkCircle'} color="background" />
          <Text variant="label" color="background" className="flex-1">
            {t(toast.messageKey)}
          </Text>
        </View>
      </SlideIn>
    </View>
  );
}
