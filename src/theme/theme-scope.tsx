import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getRoleVariable, PALETTES, ROLE_NAMES, type ColorScheme, type Palette } from './roles';

type Theme = { scheme: ColorScheme; colors: Palette; maxFontScale: number };

export const DEFAULT_MAX_FONT_SCALE = 2;

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: PALETTES.light,
  maxFontScale: DEFAULT_MAX_FONT_SCALE,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

type ThemeScopeProps = {
  scheme: ColorScheme;
  /** Limits the system's text size in a layout that cannot scroll. */
  maxFontScale?: number;
  children: ReactNode;
};

/** Fills its parent and gives its children one palette, for classes and `useTheme` alike. */
export function ThemeScope({
  scheme,
  maxFontScale = DEFAULT_MAX_FONT_SCALE,
  children,
}: ThemeScopeProps): ReactNode {
  const colors = PALETTES[scheme];
  const theme = useMemo(() => ({ scheme, colors, maxFontScale }), [scheme, colors, maxFontScale]);
  const variables = useMemo(
    () => vars(Object.fromEntries(ROLE_NAMES.map((role) => [getRoleVariable(role), colors[role]]))),
    [colors],
  );
  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
