import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { getTakeRoute } from '../components/routes';
import { Button } from '../components/ui/button';
import { showDialog } from '../components/ui/dialog-store';
import { EmptyState } from '../components/ui/empty-state';
import type { Translate } from '../i18n/translate';
import { useTranslation } from '../i18n/use-translation';
import { useAppServices } from '../services/app-services';
import type { Script } from '../storage/models';
import { CameraPanel } from './camera-panel';
import { ControllerContext, useController, useRecordingState } from './controller-context';
import { createRecordingController } from './recording-controller';
import { isTakeActive } from './recording-store';
import { Viewfinder } from './viewfinder/viewfinder';

function showLowStorageDialog(t: Translate): void {
  showDialog({
    title: t('camera.lowStorageTitle'),
    message: t('camera.lowStorageMessage'),
    scheme: 'dark',
    action: { label: t('camera.manageTakes'), onPress: () => router.dismissTo('/takes') },
  });
}

/** Turns Back during a take into Stop, and replaces the camera with the finished take's review. */
function TakeNavigation(): ReactNode {
  const controller = useController();
  const isFinished = useRecordingState(({ phase }) => phase === 'finished');
  usePreventRemove(useRecordingState(isTakeActive), controller.stopTake);

  useEffect(() => {
    if (!isFinished) return;
    const { takeId } = controller.store.getState();
    if (takeId === null) router.back();
    else router.replace(getTakeRoute(takeId));
  }, [isFinished, controller]);

  return null;
}

type RecordingSessionProps = { script: Script | null; hasMicrophone: boolean };

export function RecordingSession({ script, hasMicrophone }: RecordingSessionProps): ReactNode {
  const { t } = useTranslation();
  const services = useAppServices();
  const [controller] = useState(() =>
    createRecordingController({
      services,
      script,
      hasMicrophone,
      onLowStorage: () => showLowStorageDialog(t),
    }),
  );
  const isUnavailable = useStore(controller.store, ({ phase }) => phase === 'unavailable');
  useEffect(() => controller.activate(), [controller]);

  return (
    <ControllerContext value={controller}>
      <TakeNavigation />
      {isUnavailable ? (
        <CameraPanel>
          <EmptyState
            icon="videoCameraSlash"
            tone="warning"
            title={t('camera.errorTitle')}
            message={t('camera.errorMessage')}
          >
            <Button
              label={t('common.retry')}
              icon="arrowCounterClockwise"
              onPress={controller.retryCamera}
            />
          </EmptyState>
        </CameraPanel>
      ) : (
        <Viewfinder hasMicrophone={hasMicrophone} />
      )}
    </ControllerContext>
  );
}
