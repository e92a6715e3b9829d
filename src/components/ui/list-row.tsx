import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import type { Tone } from '../../theme/tones';
import { IconTile } from './icon-tile';
import type { IconName } from './icons';
import { Text } from './text';
import { Touchable } from './touchable';

export type ListRowProps = Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'accessibilityHint'
> & {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  trailing,
  onPress,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const className = `min-h-14 flex-row items-center gap-3 px-3.5 py-2 ${isDisabled ? 'opacity-50' : ''}`;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="label" color={tone === 'danger' ? 'danger' : 'on-surface'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="on-surface-variant">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="on-surface-variant" className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {trailing}
    </>
  );

  if (onPress === undefined) return <View className={className}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      className={className}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}
