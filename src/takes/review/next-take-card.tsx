import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Fix } from '../../analysis/deductions';
import { CATEGORY_ROLES, ROLE_ICONS } from '../../components/domain-icons';
import { Icon } from '../../components/ui/icon';
import { Text } from '../../components/ui/text';
import { useTranslation } from '../../i18n/use-translation';
import { TONES } from '../../theme/tones';
import { describeDeduction } from './describe-deduction';

/** The one fix that would gain the most points, or praise when `fix` is null. */
export function NextTakeCard({ fix }: { fix: Fix | null }): ReactNode {
  const { t, language } = useTranslation();
  const role = fix && CATEGORY_ROLES[fix.category];
  const { className, content } = TONES[role ?? 'success'];
  return (
    <View accessible className={`flex-row items-center gap-3.5 rounded-card p-4 ${className}`}>
      <Icon name={role ? ROLE_ICONS[role] : 'sparkle'} size={28} color={content} />
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color={content}>
          {t('review.nextTake')}
        </Text>
        <Text variant="headline" color={content}>
          {t(fix ? `fixes.${fix.cause}` : 'review.praiseTitle')}
        </Text>
        <Text color={content}>
          {fix
            ? t('review.gain', {
                evidence: describeDeduction(language, fix),
                points: Math.round(fix.gain),
              })
            : t('review.praiseMessage')}
        </Text>
      </View>
    </View>
  );
}
