import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../i18n/use-translation';
import type { TakeSummary } from '../storage/models';
import type { Role } from '../theme/roles';
import { Icon } from './ui/icon';
import { Text } from './ui/text';

const ICONS = { above: 'trendUp', below: 'trendDown', same: 'minus' } as const;

/** The change since the previous take of the same script. Renders nothing without one. */
export function ScoreChange({ take, color }: { take: TakeSummary; color: Role }): ReactNode {
  const { t } = useTranslation();
  if (take.totalScore === null || take.previousScore === null) return null;
  const change = take.totalScore - take.previousScore;
  const direction = change === 0 ? 'same' : change > 0 ? 'above' : 'below';
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={ICONS[direction]} size={14} color={color} />
      <Text variant="caption" color={color} className="shrink">
        {t(`score.${direction}`, { points: Math.abs(change) })}
      </Text>
    </View>
  );
}
