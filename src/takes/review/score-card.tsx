import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Deduction } from '../../analysis/deductions';
import type { Category } from '../../analysis/types';
import { CATEGORIES } from '../../analysis/weights';
import { CATEGORY_ICONS } from '../../components/domain-icons';
import { ScoreBar } from '../../components/score-bar';
import { ScoreChange } from '../../components/score-change';
import { NO_SCORE, ScoreRing } from '../../components/score-ring';
import { Icon } from '../../components/ui/icon';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { useTranslation } from '../../i18n/use-translation';
import type { TakeSummary } from '../../storage/models';
import { getScoreTone } from '../../theme/tones';
import { ScoreExplanation } from './score-explanation';

const FILL_MS = 600;

type CategoryBarProps = {
  take: TakeSummary;
  category: Category;
  isExpanded: boolean;
  onPress: () => void;
};

function CategoryBar({ take, category, isExpanded, onPress }: CategoryBarProps): ReactNode {
  const { t } = useTranslation();
  const score = take[category];
  const isReady = take.state === 'ready';
  const name = t(`categories.${category}`);
  const value = score ?? (isReady ? t('score.notScored') : NO_SCORE);
  const color = isExpanded ? 'accent' : 'on-surface';
  return (
    <Touchable
      aria-label={`${name}: ${value}`}
      aria-expanded={isExpanded}
      accessibilityHint={t('review.explainHint')}
      disabled={!isReady}
      onPress={onPress}
      className="min-h-11 justify-center gap-1 py-1"
    >
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Icon name={CATEGORY_ICONS[category]} size={16} color={color} />
        <Text variant="label" color={color} className="grow">
          {name}
        </Text>
        <Text variant={score === null ? 'caption' : 'label'}>{value}</Text>
        {isReady && score !== null && (
          <Icon
            name={isExpanded ? 'caretDown' : 'caretRight'}
            size={11}
            color="on-surface-variant"
          />
        )}
      </View>
      <ScoreBar score={score} height={6} trackColor="surface-3" durationMs={FILL_MS} />
    </Touchable>
  );
}

function Total({ take }: { take: TakeSummary }): ReactNode {
  const { t } = useTranslation();
  const { totalScore: score, grade } = take;
  const isScored = score !== null && grade !== null;
  return (
    <View
      accessible
      aria-label={isScored ? t('score.label', { score, grade }) : t('takes.unscored')}
    >
      <ScoreRing
        score={score}
        size={108}
        strokeWidth={9}
        trackColor="surface-3"
        durationMs={FILL_MS}
      >
        <Text variant="display" allowFontScaling={false}>
          {score ?? NO_SCORE}
        </Text>
        {isScored && (
          <Text
            variant="tag"
            color={getScoreTone(score)}
            allowFontScaling={false}
            className="-mt-1"
          >
            {t('score.grade', { grade })}
          </Text>
        )}
      </ScoreRing>
    </View>
  );
}

/** `deductions` is undefined until the take's samples have loaded. */
type ScoreCardProps = { take: TakeSummary; deductions: Deduction[] | undefined };

export function ScoreCard({ take, deductions }: ScoreCardProps): ReactNode {
  const [expanded, setExpanded] = useState<Category | null>(null);
  return (
    <View className="rounded-card bg-surface-1 px-3.5 py-1.5">
      <View className="flex-row items-center gap-3">
        <View className="w-[38%] min-w-28 items-center gap-2">
          <Total take={take} />
          <ScoreChange take={take} color="on-surface-variant" />
        </View>
        <View className="flex-1">
          {CATEGORIES.map((category) => (
            <CategoryBar
              key={category}
              take={take}
              category={category}
              isExpanded={category === expanded}
              onPress={() => setExpanded(category === expanded ? null : category)}
            />
          ))}
        </View>
      </View>
      {expanded && deductions && (
        <ScoreExplanation
          key={expanded}
          category={expanded}
          score={take[expanded]}
          deductions={deductions}
        />
      )}
    </View>
  );
}
