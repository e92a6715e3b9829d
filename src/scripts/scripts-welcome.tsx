import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PrivacyNote } from '../components/privacy-note';
import { getCameraRoute, getScriptRoute, NEW_SCRIPT_ID } from '../components/routes';
import { Button } from '../components/ui/button';
import { Text } from '../components/ui/text';
import { runWithErrorToast } from '../components/ui/toast-store';
import { WelcomePicture } from '../components/welcome-picture';
import { useTranslation } from '../i18n/use-translation';
import { useAppServices } from '../services/app-services';
import { createScript } from './create-script';

/** The empty state of the Scripts screen. A `pictureHeight` of null leaves out the picture. */
export function ScriptsWelcome({ pictureHeight }: { pictureHeight: number | null }): ReactNode {
  const { t } = useTranslation();
  const services = useAppServices();
  const [isAddingSample, setIsAddingSample] = useState(false);

  async function addSampleScript(): Promise<void> {
    setIsAddingSample(true);
    const fields = { title: t('sample.title'), body: t('sample.body'), isSample: true };
    const script = createScript(services, fields);
    const isAdded = await runWithErrorToast(() => services.repository.upsertScript(script));
    if (!isAdded) setIsAddingSample(false);
  }

  return (
    <View className="grow justify-evenly gap-3">
      {pictureHeight !== null && <WelcomePicture height={pictureHeight} />}
      <View className="gap-1.5">
        <Text variant="title" role="heading" className="text-center">
          {t('scripts.emptyTitle')}
        </Text>
        <Text color="on-surface-variant" className="text-center">
          {t('scripts.emptyMessage')}
        </Text>
      </View>
      <View className="gap-2.5">
        <Button
          label={t('scripts.new')}
          icon="plus"
          onPress={() => router.navigate(getScriptRoute(NEW_SCRIPT_ID))}
        />
        <Button
          label={t('scripts.addSample')}
          icon="sparkle"
          variant="tonal"
          isBusy={isAddingSample}
          onPress={() => void addSampleScript()}
        />
        <Button
          label={t('scripts.recordWithoutScript')}
          icon="videoCamera"
          variant="link"
          onPress={() => router.navigate(getCameraRoute(null))}
        />
      </View>
      <PrivacyNote>{t('scripts.privacy')}</PrivacyNote>
    </View>
  );
}
