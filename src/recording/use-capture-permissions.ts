import { useEffect, useState } from 'react';

import { useAppServices } from '../services/app-services';
import type { Permissions } from '../services/permissions';

type Access = 'undecided' | 'asking' | 'cameraDenied' | 'videoOnly' | 'videoAndAudio';

/** After one prompt, `undetermined` counts as a refusal: Android reports it for a first "no". */
function readAccess(permissions: Permissions, hasAsked: boolean): Access {
  const camera = permissions.getStatus('camera');
  const microphone = permissions.getStatus('microphone');
  if (camera === 'undetermined' && !hasAsked) return 'undecided';
  if (camera !== 'granted') return 'cameraDenied';
  if (microphone === 'undetermined' && !hasAsked) return 'asking';
  return microphone === 'granted' ? 'videoAndAudio' : 'videoOnly';
}

async function requestPermissions(permissions: Permissions): Promise<void> {
  for (const name of ['camera', 'microphone'] as const) {
    if (permissions.getStatus(name) === 'undetermined') await permissions.request(name);
    if (permissions.getStatus('camera') !== 'granted') return;
  }
}

/** Asks at most once a visit, camera first, and notices a change made in the system's settings. */
export function useCapturePermissions(): { access: Access; requestAccess: () => void } {
  const { permissions, addAppStateListener } = useAppServices();
  const [access, setAccess] = useState(() => readAccess(permissions, false));

  useEffect(() => {
    const refreshAccess = (): void => setAccess(readAccess(permissions, true));
    if (access === 'undecided') return;
    if (access === 'asking') {
      requestPermissions(permissions).then(refreshAccess, refreshAccess);
      return;
    }
    return addAppStateListener((status) => status === 'active' && refreshAccess());
  }, [access, permissions, addAppStateListener]);

  return { access, requestAccess: () => setAccess('asking') };
}
