import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '../../theme/roles';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { Touchable } from './touchable';

/** The space that a list leaves under its last row for the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

type FloatingButtonProps = { icon: IconName; label: string; onPress: () => void };

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="absolute right-4 rounded-tile"
      style={{ bottom: bottom + 16, boxShadow: FLOATING_SHADOW }}
    >
      <Touchable
        onPress={onPress}
        aria-label={label}
        className="min-h-14 flex-row items-center gap-2 rounded-tile bg-accent px-5"
      >
        <Icon name={icon} color="on-accent" />
        <Text variant="label" color="on-accent">
          {label}
        </Text>
      </Touchable>
    </View>
  );
}
