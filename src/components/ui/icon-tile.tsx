import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../../theme/tones';
import { Icon } from './icon';
import type { IconName } from './icons';

const SIZES = {
  small: { className: 'h-9 w-9 rounded-field', iconSize: 18 },
  medium: { className: 'h-12 w-12 rounded-tile', iconSize: 24 },
  large: { className: 'h-20 w-20 rounded-hero', iconSize: 36 },
};

type IconTileProps = { icon: IconName; tone?: Tone; size?: keyof typeof SIZES };

export function IconTile({ icon, tone = 'neutral', size = 'small' }: IconTileProps): ReactNode {
  const { className, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center ${className} ${TONES[tone].className}`}>
      <Icon
        name={icon}
        size={iconSize}
        color={tone === 'neutral' ? 'accent' : TONES[tone].content}
      />
    </View>
  );
}
