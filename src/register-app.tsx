// @expo/metro-runtime must be the first import, or Fast Refresh fails.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import '../global.css';
import { ServicesContext, type Services } from './services/services';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const routes = require.context('./app', true, /\.tsx$/);
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
