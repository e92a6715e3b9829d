import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '../components/ui/list-row';
import { SegmentedControl } from '../components/ui/segmented-control';
import { SwitchRow } from '../components/ui/switch-row';
import { useTranslation } from '../i18n/use-translation';
import { COUNTDOWN_OPTIONS, PROMPTER_TEXT_SIZES } from '../storage/models';
import { useSettings } from './use-settings';

/** The rows that Settings and the Camera screen's sheet share. */
export function PrompterOptions({ hasMicrophone }: { hasMicrophone: boolean }): ReactNode {
  const { t } = useTranslation();
  const [settings, changeSettings] = useSettings();
  return (
    <>
      <ListRow icon="textAa" title={t('settings.textSize')} />
      <View className="px-3.5 pb-2">
        <SegmentedControl
          label={t('settings.textSize')}
          options={PROMPTER_TEXT_SIZES}
          value={settings.prompterTextSize}
          getLabel={(size) => t(`settings.textSizes.${size}`)}
          onChange={(prompterTextSize) => changeSettings({ prompterTextSize })}
        />
      </View>
      <ListRow icon="timer" title={t('settings.countdown')} />
      <View className="px-3.5 pb-2">
        <SegmentedControl
          label={t('settings.countdown')}
          options={COUNTDOWN_OPTIONS}
          value={settings.countdownSeconds}
          getLabel={(seconds) =>
            seconds === 0 ? t('settings.countdownOff') : t('settings.countdownSeconds', { seconds })
          }
          onChange={(countdownSeconds) => changeSettings({ countdownSeconds })}
        />
      </View>
      <SwitchRow
        icon="userSound"
        title={t('settings.voicePacing')}
        subtitle={t(hasMicrophone ? 'settings.voicePacingHint' : 'settings.voicePacingUnavailable')}
        isOn={settings.voicePacing && hasMicrophone}
        isDisabled={!hasMicrophone}
        onChange={(voicePacing) => changeSettings({ voicePacing })}
      />
    </>
  );
}
