import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CoachRole } from '../../analysis/types';
import { getGrade } from '../../analysis/weights';
import { ROLE_ICONS } from '../../components/domain-icons';
import { Badge } from '../../components/ui/badge';
import { SlideIn } from '../../components/ui/slide-in';
import { Text } from '../../components/ui/text';
import type { TranslationKey } from '../../i18n/translate';
import { useTranslation } from '../../i18n/use-translation';
import { useSettingsStore } from '../../settings/settings-store';
import { useRecordingState } from '../controller-context';
import type { RecordingState } from '../recording-store';

function isSetupGood({ phase, sample, messages }: RecordingState): boolean {
  const isBeforeTake = phase === 'setup' || phase === 'countdown';
  if (!isBeforeTake || sample === null || messages.length > 0) return false;
  return [sample.framing, sample.lighting].every((score) => getGrade(score) === 'A');
}

function selectMessageKey(state: RecordingState, role: CoachRole): TranslationKey | undefined {
  if (role === 'director' && isSetupGood(state)) return 'coaching.ready';
  return state.messages.find((message) => message.role === role)?.messageKey;
}

/** It is not a live region: a screen reader's speech would end up in the recording. */
export function CoachMessage({
  role,
  isCompact,
}: {
  role: CoachRole;
  isCompact: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isEnabled = useSettingsStore((settings) => settings[`${role}On`]);
  const messageKey = useRecordingState((state) => selectMessageKey(state, role));
  if (!isEnabled || messageKey === undefined) return null;

  return (
    <SlideIn key={messageKey} style={{ maxWidth: '100%' }}>
      <View
        accessible
        testID={`${role}-message`}
        className="flex-row items-center gap-2.5 rounded-card bg-panel py-1.5 pl-1.5 pr-4"
      >
        <Badge label={t(`roles.${role}`)} tone={`${role}Inverse`} icon={ROLE_ICONS[role]} />
        <Text variant={isCompact ? 'label' : 'headline'} color="on-panel" className="shrink">
          {t(messageKey)}
        </Text>
      </View>
    </SlideIn>
  );
}
