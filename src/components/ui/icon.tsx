import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Role } from '../../theme/roles';
import { useTheme } from '../../theme/theme-scope';
import { ICONS, type IconName } from './icons';

type IconProps = { name: IconName; size?: number; color?: Role; isFilled?: boolean };

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'on-surface', isFilled }: IconProps): ReactNode {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} weight={isFilled ? 'fill' : 'bold'} />
    </View>
  );
}
