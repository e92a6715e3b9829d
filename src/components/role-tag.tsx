import type { ReactNode } from 'react';

import type { CoachRole } from '../analysis/types';
import { useTranslation } from '../i18n/use-translation';
import { ROLE_ICONS } from './domain-icons';
import { Badge } from './ui/badge';

export function RoleTag({ role }: { role: CoachRole }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`roles.${role}`)} tone={role} icon={ROLE_ICONS[role]} />;
}
