import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '../../theme/theme-scope';
import { ListRow, type ListRowProps } from './list-row';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the control, since a native switch is smaller than a touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden className="pointer-events-none">
          <Switch
            value={isOn}
            trackColor={{ false: colors.outline, true: colors.accent }}
            thumbColor={colors[isOn ? 'on-accent' : 'on-panel']}
            ios_backgroundColor={colors.outline}
          />
        </View>
      }
    />
  );
}
