import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Role } from '../../theme/roles';
import { useTheme } from '../../theme/theme-scope';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'min-h-12 px-4 bg-accent', content: 'on-accent' },
  tonal: { className: 'min-h-12 px-4 bg-accent-container', content: 'on-accent-container' },
  neutral: { className: 'min-h-12 px-4 bg-surface-3', content: 'on-surface' },
  raised: { className: 'min-h-12 px-4 bg-background', content: 'on-surface' },
  success: { className: 'min-h-12 px-4 bg-success-container', content: 'on-success-container' },
  danger: { className: 'min-h-12 px-4 bg-danger', content: 'on-danger' },
  link: { className: 'min-h-11 min-w-11 px-1', content: 'accent' },
} as const satisfies Record<string, { className: string; content: Role }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { className: variantClassName, content } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1 ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} size={18} />
      )}
      <Text variant="label" color={content} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
