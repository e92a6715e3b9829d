import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Deduction } from '../../analysis/deductions';
import type { Category } from '../../analysis/types';
import { SlideIn } from '../../components/ui/slide-in';
import { Text } from '../../components/ui/text';
import { useTranslation } from '../../i18n/use-translation';
import { apportion } from '../../lib/math';
import { describeDeduction } from './describe-deduction';

type ScoreExplanationProps = { category: Category; score: number | null; deductions: Deduction[] };

/** Lists what cost a category its points. The rounded figures add up to 100 minus the score. */
export function ScoreExplanation({
  category,
  score,
  deductions,
}: ScoreExplanationProps): ReactNode {
  const { t, language } = useTranslation();
  const causes = deductions.filter((deduction) => deduction.category === category);
  const shares = apportion(
    100 - (score ?? 100),
    causes.map(({ points }) => points),
  );
  const rows = causes
    .map((deduction, index) => ({ deduction, points: shares[index] ?? 0 }))
    .filter(({ points }) => points > 0);

  return (
    <SlideIn distance={6}>
      <View
        collapsable={false}
        aria-live="polite"
        className="mb-2 mt-1 gap-1.5 rounded-field bg-background p-3"
      >
        <Text variant="overline" color="on-surface-variant">
          {t(`categories.${category}`)}
        </Text>
        {rows.map(({ deduction, points }) => (
          <View key={deduction.cause} accessible className="flex-row gap-3">
            <Text className="flex-1">{describeDeduction(language, deduction)}</Text>
            <Text variant="label" color="danger">{`−${points}`}</Text>
          </View>
        ))}
        {rows.length === 0 && (
          <Text>{t(score === null ? 'review.notScoredReason' : 'review.noDeductions')}</Text>
        )}
      </View>
    </SlideIn>
  );
}
