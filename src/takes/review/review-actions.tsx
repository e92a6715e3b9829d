import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getCameraRoute } from '../../components/routes';
import { Button } from '../../components/ui/button';
import { showDialog } from '../../components/ui/dialog-store';
import { IconButton } from '../../components/ui/icon-button';
import { runWithErrorToast, showToast } from '../../components/ui/toast-store';
import { useTranslation } from '../../i18n/use-translation';
import { useAppServices } from '../../services/app-services';
import type { Take } from '../../storage/models';

type ReviewActionsProps = { take: Take; hasFile: boolean; hasIcons: boolean };

export function ReviewActions({ take, hasFile, hasIcons }: ReviewActionsProps): ReactNode {
  const { t } = useTranslation();
  const { media, repository } = useAppServices();
  const { bottom } = useSafeAreaInsets();
  const [isSaving, setIsSaving] = useState(false);
  const [isSharing, setIsSharing] = useState(false);

  async function copyToGallery(): Promise<void> {
    if ((await media.saveToGallery(take.filePath)) === 'denied') {
      return showToast('review.galleryDenied', 'error');
    }
    showToast('review.savedToast', 'success');
    await runWithErrorToast(() => repository.updateTake(take.id, { savedToGallery: true }));
  }

  async function saveTake(): Promise<void> {
    setIsSaving(true);
    await runWithErrorToast(copyToGallery, 'review.saveFailed');
    setIsSaving(false);
  }

  function confirmSecondCopy(): void {
    showDialog({
      title: t('review.saveAgainTitle'),
      message: t('review.saveAgainMessage'),
      action: { label: t('review.save'), onPress: () => void saveTake() },
    });
  }

  async function shareTake(): Promise<void> {
    setIsSharing(true);
    await runWithErrorToast(() => media.shareVideo(take.filePath), 'review.shareFailed');
    setIsSharing(false);
  }

  const saveButton = take.savedToGallery
    ? ({ key: 'review.saved', icon: 'checkCircle', variant: 'success' } as const)
    : ({ key: 'review.save', icon: 'downloadSimple', variant: 'primary' } as const);

  return (
    <View
      className="flex-row items-center gap-2 bg-surface-2 px-4 pt-2.5"
      style={{ paddingBottom: Math.max(bottom, 10) }}
    >
      <Button
        label={t('review.retake')}
        icon={hasIcons ? 'arrowCounterClockwise' : undefined}
        variant="tonal"
        className="max-w-[40%]"
        onPress={() => router.replace(getCameraRoute(take.scriptId))}
      />
      <IconButton
        icon="export"
        label={t('review.share')}
        variant="large"
        isDisabled={!hasFile || isSharing}
        onPress={() => void shareTake()}
      />
      <Button
        label={t(isSaving ? 'review.saving' : saveButton.key)}
        icon={hasIcons || take.savedToGallery ? saveButton.icon : undefined}
        variant={saveButton.variant}
        className="flex-1"
        isDisabled={!hasFile}
        isBusy={isSaving}
        onPress={take.savedToGallery ? confirmSecondCopy : () => void saveTake()}
      />
    </View>
  );
}
