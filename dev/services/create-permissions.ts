import type { Permissions } from '../../src/services/permissions';
import type { PreviewParameters } from '../parameters';

export function createPermissions(parameters: PreviewParameters): Permissions {
  const statuses = {
    camera: parameters.cameraPermission,
    microphone: parameters.microphonePermission,
  };

  return {
    getStatus: (name) => statuses[name],

    async request(name) {
      if (statuses[name] === 'undetermined') statuses[name] = 'granted';
    },

    /** Acts as a user who grants both permissions and returns to the app. */
    async openSystemSettings() {
      statuses.camera = 'granted';
      statuses.microphone = 'granted';
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
