import { useState, type ReactNode } from 'react';

import { PaceCard } from '../components/pace-card';
import { Sheet } from '../components/ui/sheet';
import { Text } from '../components/ui/text';
import { useTranslation } from '../i18n/use-translation';
import { useSettings } from './use-settings';

export function PaceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [settings, changeSettings] = useSettings();
  const [wpm, setWpm] = useState(settings.defaultWpm);

  return (
    <Sheet title={t('settings.defaultPace')} onClose={onClose}>
      <Text color="on-surface-variant" className="px-1">
        {t('settings.defaultPaceHint')}
      </Text>
      <PaceCard
        wpm={wpm}
        onChange={setWpm}
        onCommit={(defaultWpm) => changeSettings({ defaultWpm })}
      />
    </Sheet>
  );
}
