import type { ReactNode } from 'react';

import { Icon } from '../components/ui/icon';
import { ListGroup } from '../components/ui/list-group';
import { ListRow } from '../components/ui/list-row';
import { Sheet } from '../components/ui/sheet';
import { LANGUAGE_NAMES, LANGUAGES } from '../i18n/languages';
import { useTranslation } from '../i18n/use-translation';
import { useSettings } from './use-settings';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [settings, changeSettings] = useSettings();
  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      <ListGroup>
        {LANGUAGES.map((language) => (
          <ListRow
            key={language}
            role="radio"
            aria-checked={language === settings.language}
            title={LANGUAGE_NAMES[language]}
            trailing={language === settings.language && <Icon name="check" color="accent" />}
            onPress={() => {
              changeSettings({ language });
              onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
