import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import appConfig from '../../app.json';
import { COACH_ROLES } from '../analysis/types';
import { OVERLAY_ICONS, OVERLAYS, ROLE_ICONS } from '../components/domain-icons';
import { Icon } from '../components/ui/icon';
import { ListGroup } from '../components/ui/list-group';
import { ListRow } from '../components/ui/list-row';
import { ScrollScreen } from '../components/ui/scroll-screen';
import { SwitchRow } from '../components/ui/switch-row';
import { LANGUAGE_NAMES } from '../i18n/languages';
import { useTranslation } from '../i18n/use-translation';
import { useAppServices } from '../services/app-services';
import { LanguageSheet } from './language-sheet';
import { PaceSheet } from './pace-sheet';
import { PrompterOptions } from './prompter-options';
import { ScoringSheet } from './scoring-sheet';
import { StorageGroup } from './storage-group';
import { useSettings } from './use-settings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useAppServices();
  const [settings, changeSettings] = useSettings();
  const [openSheet, setOpenSheet] = useState<'language' | 'pace' | 'scoring' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const caret = <Icon name="caretRight" size={16} color="on-surface-variant" />;

  return (
    <ScrollScreen>
      <View className="gap-5">
        <ListGroup>
          <ListRow
            icon="translate"
            title={t('settings.language')}
            value={LANGUAGE_NAMES[settings.language]}
            trailing={caret}
            onPress={() => setOpenSheet('language')}
          />
        </ListGroup>

        <ListGroup title={t('settings.teleprompter')}>
          <ListRow
            icon="gauge"
            title={t('settings.defaultPace')}
            value={t('pace.wpm', { wpm: settings.defaultWpm })}
            trailing={caret}
            onPress={() => setOpenSheet('pace')}
          />
          <PrompterOptions hasMicrophone={permissions.getStatus('microphone') !== 'denied'} />
        </ListGroup>

        <ListGroup title={t('settings.coaching')}>
          {COACH_ROLES.map((role) => (
            <SwitchRow
              key={role}
              icon={ROLE_ICONS[role]}
              tone={role}
              title={t(`roles.${role}`)}
              subtitle={t(`settings.${role}Hint`)}
              isOn={settings[`${role}On`]}
              onChange={(isOn) => changeSettings({ [`${role}On`]: isOn })}
            />
          ))}
        </ListGroup>

        <ListGroup title={t('settings.overlays')}>
          {OVERLAYS.map((overlay) => (
            <SwitchRow
              key={overlay}
              icon={OVERLAY_ICONS[overlay]}
              title={t(`settings.${overlay}`)}
              isOn={settings[overlay]}
              onChange={(isOn) => changeSettings({ [overlay]: isOn })}
            />
          ))}
        </ListGroup>

        <StorageGroup />

        <ListGroup title={t('settings.about')}>
          <ListRow
            icon="chartBar"
            title={t('scoring.title')}
            trailing={caret}
            onPress={() => setOpenSheet('scoring')}
          />
          <ListRow
            icon="lockSimple"
            title={t('settings.privacyTitle')}
            subtitle={t('settings.privacyMessage')}
          />
          <ListRow icon="info" title={t('settings.version')} value={appConfig.expo.version} />
        </ListGroup>
      </View>

      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'pace' && <PaceSheet onClose={closeSheet} />}
      {openSheet === 'scoring' && <ScoringSheet onClose={closeSheet} />}
    </ScrollScreen>
  );
}
