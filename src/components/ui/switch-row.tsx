import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../../theme/theme-scope';
import { ListRow, type ListRowProps } from './list-row';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={rowProps.isDisabled}
          hitSlop={12}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors[isOn ? 'on-accent' : 'on-panel']}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}
