import type { ReactNode } from 'react';

import type { Role } from '../../theme/roles';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Touchable } from './touchable';

const VARIANTS = {
  neutral: { className: 'h-11 w-11 bg-surface-2', content: 'on-surface' },
  large: { className: 'h-12 w-12 bg-surface-3', content: 'on-surface' },
  primary: { className: 'h-11 w-11 bg-accent', content: 'on-accent' },
  panel: { className: 'h-11 w-11 bg-panel', content: 'on-panel' },
  onPanel: { className: 'h-11 w-11', content: 'on-panel' },
} as const satisfies Record<string, { className: string; content: Role }>;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  isFilled,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { className, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={`items-center justify-center rounded-full ${className} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} color={content} isFilled={isFilled} />
    </Touchable>
  );
}
