import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type FilterChipProps = { label: string; isSelected: boolean; onPress: () => void };

export function FilterChip({ label, isSelected, onPress }: FilterChipProps): ReactNode {
  const content = isSelected ? 'on-accent-container' : 'on-surface';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 justify-center"
    >
      <View
        className={`min-h-9 min-w-11 max-w-56 flex-row items-center justify-center gap-1.5 rounded-field px-3.5 ${isSelected ? 'bg-accent-container' : 'bg-surface-2'}`}
      >
        {isSelected && <Icon name="check" size={14} color={content} />}
        <Text variant="tag" color={content} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
