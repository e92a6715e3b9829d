import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PaceSlider } from '../../components/pace-slider';
import { Text } from '../../components/ui/text';
import { formatCharacterPace } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { useController, useRecordingState } from '../controller-context';

export function PaceControl(): ReactNode {
  const { t, language } = useTranslation();
  const { setControls, savePace, parsedScript } = useController();
  const wpm = useRecordingState(({ controls }) => controls.wpm);
  const { cjk } = parsedScript;
  return (
    <View className="flex-row items-center gap-2 px-4">
      <View className="absolute inset-x-0 inset-y-1 rounded-full bg-panel" />
      <Text variant="tag" color="on-panel">
        {t('pace.label')}
      </Text>
      <PaceSlider
        isOnPanel
        wpm={wpm}
        onChange={(nextWpm) => setControls({ wpm: nextWpm })}
        onCommit={savePace}
      />
      <Text variant="tag" color="on-panel" className="min-w-[60px] text-right">
        {cjk === null
          ? t('pace.wpm', { wpm })
          : formatCharacterPace(language, wpm, cjk.charactersPerWord)}
      </Text>
    </View>
  );
}
