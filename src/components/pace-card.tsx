import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCharacterPace } from '../i18n/format';
import { useTranslation } from '../i18n/use-translation';
import { MAX_WPM, MIN_WPM } from '../prompter/pace';
import { PaceSlider, type PaceSliderProps } from './pace-slider';
import { Text } from './ui/text';

const PACE_NAMES = [
  { maxWpm: 120, key: 'pace.relaxed' },
  { maxWpm: 160, key: 'pace.conversational' },
  { maxWpm: 190, key: 'pace.brisk' },
] as const;

type PaceCardProps = PaceSliderProps & {
  /** For a CJK script, which shows characters per minute in place of the pace's name. */
  charactersPerWord?: number;
};

export function PaceCard({ charactersPerWord, ...sliderProps }: PaceCardProps): ReactNode {
  const { t, language } = useTranslation();
  const { wpm } = sliderProps;
  const description =
    charactersPerWord === undefined
      ? t(PACE_NAMES.find(({ maxWpm }) => wpm <= maxWpm)?.key ?? 'pace.fast')
      : formatCharacterPace(language, wpm, charactersPerWord);

  return (
    <View className="rounded-card bg-surface-1 px-4 pt-3">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="label" className="grow">
          {t('pace.label')}
        </Text>
        <Text color="on-surface-variant">{description}</Text>
        <Text variant="label">{t('pace.wpm', { wpm })}</Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="caption" color="on-surface-variant">
          {MIN_WPM}
        </Text>
        <PaceSlider {...sliderProps} />
        <Text variant="caption" color="on-surface-variant">
          {MAX_WPM}
        </Text>
      </View>
    </View>
  );
}
