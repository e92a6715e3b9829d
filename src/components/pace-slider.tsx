import type { ReactNode } from 'react';

import { useTranslation } from '../i18n/use-translation';
import { MAX_WPM, MIN_WPM } from '../prompter/pace';
import { Slider } from './ui/slider';

const WPM_STEP = 5;

export type PaceSliderProps = {
  wpm: number;
  onChange: (wpm: number) => void;
  onCommit?: (wpm: number) => void;
  isOnPanel?: boolean;
};

export function PaceSlider({ wpm, ...sliderProps }: PaceSliderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Slider
      label={t('pace.label')}
      valueText={t('pace.wpm', { wpm })}
      value={wpm}
      minimum={MIN_WPM}
      maximum={MAX_WPM}
      step={WPM_STEP}
      {...sliderProps}
    />
  );
}
