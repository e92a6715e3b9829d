import { runWithErrorToast } from '../components/ui/toast-store';
import type { AppServices } from '../services/app-services';
import type { Services } from '../services/services';
import { loadSettings } from '../settings/settings-store';
import { publishRevisions } from '../storage/revision-store';
import { createMissingThumbnails } from '../takes/create-thumbnails';
import { recoverTakes } from '../takes/recover-takes';

/** Opens the database, loads the settings and recovers takes. Rejects when it cannot be read. */
export async function launchApp(services: Services): Promise<AppServices> {
  const repository = publishRevisions(await services.openRepository());
  const appServices = { ...services, repository };
  await loadSettings(appServices);
  if (await runWithErrorToast(() => recoverTakes(appServices), 'errors.takeDeferred')) {
    void runWithErrorToast(() => createMissingThumbnails(appServices), 'errors.read');
  }
  return appServices;
}
