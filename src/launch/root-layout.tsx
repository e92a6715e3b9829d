import { useFonts } from 'expo-font';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { DialogHost } from '../components/ui/dialog-host';
import { ToastHost } from '../components/ui/toast-host';
import { selectLanguage } from '../i18n/languages';
import { AppServicesContext, type AppServices } from '../services/app-services';
import { useServices } from '../services/services';
import { useSettingsStore } from '../settings/settings-store';
import { NewerDatabaseError } from '../storage/migrations';
import { FONT_ASSETS } from '../theme/typography';
import { AppearanceProvider } from './appearance-provider';
import { FatalErrorScreen } from './fatal-error-screen';
import { launchApp } from './launch-app';
import { RootStack } from './root-stack';

type Launch = { appServices: AppServices } | { error: unknown };

/** Keeps the splash screen up until the fonts and the database are ready. */
export function RootLayout(): ReactNode {
  const services = useServices();
  const language = useSettingsStore((settings) => settings.language);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [launch, setLaunch] = useState<Launch | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    launchApp(services).then(
      (appServices) => setLaunch({ appServices }),
      (error: unknown) => setLaunch({ error }),
    );
  }, [services, attemptCount]);

  if (launch === null || !(areFontsLoaded || fontError)) return null;

  if ('error' in launch) {
    return (
      <FatalErrorScreen
        kind={launch.error instanceof NewerDatabaseError ? 'newerDatabase' : 'database'}
        language={selectLanguage(services.getLocales())}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    );
  }

  return (
    <AppServicesContext value={launch.appServices}>
      <AppearanceProvider language={language}>
        <RootStack />
        <DialogHost />
        <ToastHost />
      </AppearanceProvider>
    </AppServicesContext>
  );
}

export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const language = useSettingsStore((settings) => settings.language);
  return <FatalErrorScreen kind="unexpected" language={language} onRetry={() => void retry()} />;
}
