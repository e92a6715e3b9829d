import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Language } from '../i18n/languages';
import { LanguageContext } from '../i18n/use-translation';
import { ThemeScope } from '../theme/theme-scope';

type AppearanceProviderProps = { language: Language; children: ReactNode };

/** Supplies the language and the theme to whatever replaces the splash screen. */
export function AppearanceProvider({ language, children }: AppearanceProviderProps): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => hideSplashScreen(), []);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <LanguageContext value={language}>
        <ThemeScope scheme={scheme}>
          <StatusBar style="auto" />
          {children}
        </ThemeScope>
      </LanguageContext>
    </GestureHandlerRootView>
  );
}
