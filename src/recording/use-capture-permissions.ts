import { useEffect, useState } from 'react';

import { useAppServices } from '../services/app-services';
import type { PermissionName, Permissions } from '../services/permissions';

type Access = 'undecided' | 'asking' | 'cameraDenied' | 'videoOnly' | 'videoAndAudio';

/** After its prompt, `undetermined` counts as a refusal: Android reports it for a first "no". */
function readAccess(permissions: Permissions, promptedNames: ReadonlySet<PermissionName>): Access {
  const camera = permissions.getStatus('camera');
  const microphone = permissions.getStatus('microphone');
  if (camera === 'undetermined' && !promptedNames.has('camera')) return 'undecided';
  if (camera !== 'granted') return 'cameraDenied';
  if (microphone === 'undetermined' && !promptedNames.has('microphone')) return 'asking';
  return microphone === 'granted' ? 'videoAndAudio' : 'videoOnly';
}

/** Adds each permission that it prompts for to `promptedNames`. A failed prompt is a refusal. */
async function requestPermissions(
  permissions: Permissions,
  promptedNames: Set<PermissionName>,
): Promise<void> {
  for (const name of ['camera', 'microphone'] as const) {
    if (permissions.getStatus(name) === 'undetermined') {
      promptedNames.add(name);
      await Promise.allSettled([permissions.request(name)]);
    }
    if (permissions.getStatus('camera') !== 'granted') return;
  }
}

/**
 * Asks for each permission at most once a visit, camera first, and notices a change made in the
 * system's settings.
 */
export function useCapturePermissions(): { access: Access; requestAccess: () => void } {
  const { permissions, addAppStateListener } = useAppServices();
  const [promptedNames] = useState(() => new Set<PermissionName>());
  const [access, setAccess] = useState(() => readAccess(permissions, promptedNames));

  useEffect(() => {
    const refreshAccess = (): void => setAccess(readAccess(permissions, promptedNames));
    if (access === 'asking') {
      requestPermissions(permissions, promptedNames).then(refreshAccess, refreshAccess);
      return;
    }
    return addAppStateListener((status) => status === 'active' && refreshAccess());
  }, [access, permissions, promptedNames, addAppStateListener]);

  return { access, requestAccess: () => setAccess('asking') };
}
