import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-field bg-surface-3">
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className="min-h-11 flex-1 p-1"
        >
          <View
            className={`grow items-center justify-center rounded-[9px] ${option === value ? 'bg-accent' : ''}`}
          >
            <Text variant="tag" color={option === value ? 'on-accent' : 'on-surface'}>
              {getLabel(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
