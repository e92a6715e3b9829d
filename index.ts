import { registerApp } from './src/register-app';
// Imported second, so that the Metro runtime is installed before any native library loads.
import { createDeviceServices } from './src/device/device-services';

registerApp(createDeviceServices());
