import { StatusBar } from 'expo-status-bar';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { QueryPlaceholder } from '../components/query-placeholder';
import { Button } from '../components/ui/button';
import { EmptyState } from '../components/ui/empty-state';
import { runWithErrorToast } from '../components/ui/toast-store';
import { useQuery } from '../components/use-query';
import { useTranslation } from '../i18n/use-translation';
import { useAppServices } from '../services/app-services';
import type { Repository } from '../storage/repository';
import { ThemeScope } from '../theme/theme-scope';
import { CameraPanel } from './camera-panel';
import { CrewIntroduction } from './crew-introduction';
import { RecordingSession } from './recording-session';
import { useCapturePermissions } from './use-capture-permissions';

type CameraScreenProps = { scriptId: string | null };

function CameraContent({ scriptId }: CameraScreenProps): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useAppServices();
  const { access, requestAccess } = useCapturePermissions();
  const query = useQuery(
    useCallback(
      async (repository: Repository) => (scriptId === null ? null : repository.getScript(scriptId)),
      [scriptId],
    ),
    { isLive: false },
  );

  if (access === 'undecided' || access === 'asking') {
    return (
      <CameraPanel>
        <CrewIntroduction isAsking={access === 'asking'} onContinue={requestAccess} />
      </CameraPanel>
    );
  }
  if (access === 'cameraDenied') {
    const openSettings = (): void =>
      void runWithErrorToast(permissions.openSystemSettings, 'camera.openSettingsFailed');
    return (
      <CameraPanel>
        <EmptyState
          icon="videoCameraSlash"
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
        >
          <Button label={t('camera.openSettings')} icon="gearSix" onPress={openSettings} />
        </EmptyState>
      </CameraPanel>
    );
  }
  if (query.data === undefined) {
    return (
      query.hasFailed && (
        <CameraPanel>
          <QueryPlaceholder query={query} />
        </CameraPanel>
      )
    );
  }
  return (
    <RecordingSession key={access} script={query.data} hasMicrophone={access === 'videoAndAudio'} />
  );
}

export function CameraScreen({ scriptId }: CameraScreenProps): ReactNode {
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <View className="flex-1 bg-viewfinder">
        <CameraContent scriptId={scriptId} />
      </View>
    </ThemeScope>
  );
}
