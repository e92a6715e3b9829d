import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CoachingEvent } from '../../analysis/types';
import { Badge } from '../../components/ui/badge';
import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { useTranslation } from '../../i18n/use-translation';
import { formatTimestamp } from '../../lib/format-time';
import type { Playback } from './playback';

type CoachingNoteProps = { event: CoachingEvent; playback: Playback };

export const CoachingNote = memo(function CoachingNote(props: CoachingNoteProps): ReactNode {
  const { t } = useTranslation();
  const { event, playback } = props;
  const time = formatTimestamp(event.tMs);
  const role = t(`roles.${event.role}`);
  const message = t(event.messageKey);
  return (
    <View className="bg-surface-1">
      <Touchable
        aria-label={t('review.note', { time, role, message })}
        onPress={() => playback.playFrom(event.tMs)}
        className="min-h-12 flex-row items-center gap-2.5 px-4 py-1"
      >
        <Badge icon="play" label={time} />
        <Text className="flex-1">{message}</Text>
        <Badge tone={event.role} label={role} />
      </Touchable>
    </View>
  );
});
