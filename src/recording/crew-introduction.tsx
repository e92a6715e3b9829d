import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ROLE_ICONS } from '../components/domain-icons';
import { PrivacyNote } from '../components/privacy-note';
import { Button } from '../components/ui/button';
import { IconTile } from '../components/ui/icon-tile';
import { Text } from '../components/ui/text';
import { useLayoutSize } from '../components/ui/use-layout-size';
import { WelcomePicture } from '../components/welcome-picture';
import { useTranslation } from '../i18n/use-translation';

const PICTURE_HEIGHT = 200;
/** Narrower phones are also too short for the picture. */
const MIN_WIDTH_FOR_PICTURE = 345;

const COACHES = [
  { role: 'director', description: 'camera.introDirector', example: 'coaching.offCenter' },
  { role: 'sound', description: 'camera.introSound', example: 'coaching.tooQuiet' },
] as const;

type CrewIntroductionProps = { isAsking: boolean; onContinue: () => void };

/** Says why the camera and the microphone are needed, before the system asks for them. */
export function CrewIntroduction({ isAsking, onContinue }: CrewIntroductionProps): ReactNode {
  const { t } = useTranslation();
  const [{ width }, handleLayout] = useLayoutSize();
  return (
    <View className="grow gap-4" onLayout={handleLayout}>
      <View className="grow justify-center gap-3">
        {width >= MIN_WIDTH_FOR_PICTURE && <WelcomePicture height={PICTURE_HEIGHT} />}
        <Text variant="title" role="heading" className="pb-1 text-center">
          {t('camera.introTitle')}
        </Text>
        {COACHES.map(({ role, description, example }) => (
          <View key={role} className="flex-row gap-3.5 rounded-card bg-surface-1 p-4">
            <IconTile icon={ROLE_ICONS[role]} tone={role} size="medium" />
            <View className="flex-1 gap-1">
              <Text variant="headline">{t(`roles.${role}`)}</Text>
              <Text color="on-surface-variant">{t(description)}</Text>
              <Text variant="label" color={role === 'sound' ? 'sound' : 'accent'}>
                {t('common.quotation', { text: t(example) })}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <PrivacyNote>{t('camera.introPrivacy')}</PrivacyNote>
      <Button label={t('camera.continue')} isBusy={isAsking} onPress={onContinue} />
    </View>
  );
}
