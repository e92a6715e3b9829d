import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OVERLAY_ICONS, OVERLAYS, type Overlay } from '../../components/domain-icons';
import { Icon } from '../../components/ui/icon';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { useLayoutSize } from '../../components/ui/use-layout-size';
import { useTranslation } from '../../i18n/use-translation';
import { useController, useRecordingState } from '../controller-context';

const MIN_WIDTH_FOR_ICONS = 350;

function OverlayChip({ overlay, hasIcon }: { overlay: Overlay; hasIcon: boolean }): ReactNode {
  const { t } = useTranslation();
  const { setControls } = useController();
  const isOn = useRecordingState(({ controls }) => controls[overlay]);
  const color = isOn ? 'viewfinder' : 'on-panel';
  return (
    <Touchable
      role="switch"
      aria-label={t(`settings.${overlay}`)}
      aria-checked={isOn}
      onPress={() => setControls({ [overlay]: !isOn })}
      className="min-h-11 min-w-11 shrink justify-center"
    >
      <View
        className={`min-h-8 flex-row items-center justify-center gap-1 rounded-full px-3 ${isOn ? 'bg-on-accent-container' : 'bg-panel'}`}
      >
        {hasIcon && <Icon name={OVERLAY_ICONS[overlay]} size={14} color={color} />}
        <Text
          variant="tag"
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
          className="shrink"
        >
          {t(`camera.chips.${overlay}`)}
        </Text>
      </View>
    </Touchable>
  );
}

export function OverlayChips({ hasScript }: { hasScript: boolean }): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  const overlays = OVERLAYS.filter((overlay) => hasScript || overlay !== 'showPrompter');
  return (
    <View className="flex-row justify-center gap-1.5" onLayout={handleLayout}>
      {overlays.map((overlay) => (
        <OverlayChip key={overlay} overlay={overlay} hasIcon={width >= MIN_WIDTH_FOR_ICONS} />
      ))}
    </View>
  );
}
