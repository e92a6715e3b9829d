import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTranslation } from '../i18n/use-translation';
import { useTheme } from '../theme/theme-scope';
import { getFontStyle, TEXT_VARIANTS } from '../theme/typography';

export function RootStack(): ReactNode {
  const { t, language } = useTranslation();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors['on-surface'],
  };
  const titleStyle = { fontSize: TEXT_VARIANTS.header.fontSize, ...getFontStyle('700', language) };
  const largeTitleStyle = {
    fontSize: TEXT_VARIANTS.display.fontSize,
    ...getFontStyle('800', language),
  };
  const largeTitleOptions =
    Platform.OS === 'ios'
      ? {
          headerLargeTitleEnabled: true,
          headerLargeTitleStyle: largeTitleStyle,
          // Before iOS 26 the bar would be transparent. From 26 on, a background hides the title.
          ...(parseInt(Platform.Version, 10) < 26 && {
            headerStyle: { backgroundColor: colors.background },
          }),
        }
      : { headerTitleStyle: largeTitleStyle };

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <Stack
        screenOptions={{
          title: '',
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerTintColor: colors['on-surface'],
          headerTitleStyle: titleStyle,
          // Only the edge starts the back gesture: sliders, rows and the chart take drags.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="index" options={{ title: t('scripts.title'), ...largeTitleOptions }} />
        <Stack.Screen name="takes" options={{ title: t('takes.title') }} />
        <Stack.Screen name="settings" options={{ title: t('settings.title') }} />
        {/* Without a transition, a review's player is gone before the microphone is set up. */}
        <Stack.Screen name="camera" options={{ headerShown: false, animation: 'none' }} />
      </Stack>
    </ThemeProvider>
  );
}
