import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '../../components/ui/text';
import { useTranslation } from '../../i18n/use-translation';
import { useTheme } from '../../theme/theme-scope';
import { useRecordingState } from '../controller-context';

function Progress({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View className="items-center gap-3 rounded-card bg-panel px-6 py-5">
      <ActivityIndicator size="large" color={colors.accent} />
      <Text variant="label" color="on-panel">
        {label}
      </Text>
    </View>
  );
}

/** Shows progress while the camera starts or the take is saved. */
export function PhaseOverlay(): ReactNode {
  const { t } = useTranslation();
  const phase = useRecordingState((state) => state.phase);
  const isSaving = phase === 'stopping' || phase === 'finished';
  return (
    <View
      className={`pointer-events-none absolute inset-0 items-center justify-center ${isSaving ? 'bg-scrim' : ''}`}
    >
      {phase === 'starting' && <Progress label={t('camera.starting')} />}
      {isSaving && <Progress label={t('camera.stopping')} />}
    </View>
  );
}
