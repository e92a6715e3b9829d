import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getGrade } from '../../analysis/weights';
import { CATEGORY_ICONS } from '../../components/domain-icons';
import { ScoreBar } from '../../components/score-bar';
import { ScoreRing } from '../../components/score-ring';
import { Icon } from '../../components/ui/icon';
import { Text } from '../../components/ui/text';
import { useTranslation } from '../../i18n/use-translation';
import { getScoreTone } from '../../theme/tones';
import { useRecordingState } from '../controller-context';

const UPDATE_MS = 300;

function ScorePart({ category }: { category: 'framing' | 'lighting' | 'audio' }): ReactNode {
  const { t } = useTranslation();
  const score = useRecordingState(({ sample }) => sample?.[category] ?? null);
  return (
    <View
      accessible
      aria-label={`${t(`categories.${category}`)} ${score ?? t('score.notScored')}`}
      className="flex-row items-center gap-1.5"
    >
      <Icon name={CATEGORY_ICONS[category]} size={12} color="on-panel" />
      <View className="flex-1">
        <ScoreBar score={score} height={4} trackColor="panel-track" durationMs={UPDATE_MS} />
      </View>
    </View>
  );
}

export function ScoreBadge({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const score = useRecordingState(({ sample }) => sample?.live ?? null);
  const hasMeter = useRecordingState(({ session }) => session?.hasMeter === true);
  if (score === null) return <View />;

  const grade = getGrade(score);
  return (
    <View className={`gap-0.5 rounded-card bg-panel ${isCompact ? 'p-2' : 'p-2.5'}`}>
      <View accessible aria-label={t('camera.liveScore', { score, grade })} className="pb-1">
        <ScoreRing
          score={score}
          size={isCompact ? 54 : 62}
          strokeWidth={isCompact ? 4 : 5}
          trackColor="panel-track"
          durationMs={UPDATE_MS}
        >
          <Text
            variant={isCompact ? 'headline' : 'header'}
            color="on-panel"
            allowFontScaling={false}
          >
            {score}
          </Text>
          <Text
            variant="micro"
            color={getScoreTone(score)}
            allowFontScaling={false}
            className="-mt-1"
          >
            {grade}
          </Text>
        </ScoreRing>
      </View>
      <ScorePart category="framing" />
      <ScorePart category="lighting" />
      {hasMeter && <ScorePart category="audio" />}
    </View>
  );
}
