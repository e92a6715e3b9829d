import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORIES, GRADE_MINIMUMS, TOTAL_WEIGHTS } from '../analysis/weights';
import { CATEGORY_ICONS, CATEGORY_ROLES } from '../components/domain-icons';
import { Badge } from '../components/ui/badge';
import { ListGroup, SectionLabel } from '../components/ui/list-group';
import { ListRow } from '../components/ui/list-row';
import { Sheet } from '../components/ui/sheet';
import { Text } from '../components/ui/text';
import { useTranslation } from '../i18n/use-translation';
import { getScoreTone } from '../theme/tones';

export function ScoringSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('scoring.title')} onClose={onClose}>
      <Text color="on-surface-variant" className="px-1">
        {t('scoring.intro')}
      </Text>
      <ListGroup>
        {CATEGORIES.map((category) => (
          <ListRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            tone={CATEGORY_ROLES[category]}
            title={`${t(`categories.${category}`)} · ${TOTAL_WEIGHTS[category]}%`}
            subtitle={t(`scoring.${category}`)}
          />
        ))}
      </ListGroup>
      <SectionLabel>{t('scoring.grades')}</SectionLabel>
      <View className="flex-row flex-wrap gap-2 px-1">
        {GRADE_MINIMUMS.map(([grade, minimum]) => (
          <Badge key={grade} tone={getScoreTone(minimum)} label={`${grade} ${minimum}+`} />
        ))}
        <Badge tone="danger" label="F" />
      </View>
      <Text color="on-surface-variant" className="px-1">
        {t('scoring.moments')}
      </Text>
    </Sheet>
  );
}
