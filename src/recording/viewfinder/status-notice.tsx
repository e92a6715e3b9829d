import type { ReactNode } from 'react';

import { Notice } from '../../components/ui/notice';
import { useTranslation } from '../../i18n/use-translation';
import { formatTimestamp } from '../../lib/format-time';
import { useRecordingState } from '../controller-context';
import { MAX_TAKE_MS } from '../limits';

const LAST_MINUTE_MS = 60_000;

/** Says what the take is missing, and when it is about to end. */
export function StatusNotice({ hasMicrophone }: { hasMicrophone: boolean }): ReactNode {
  const { t } = useTranslation();
  const session = useRecordingState((state) => state.session);
  const isMeterLost = useRecordingState((state) => state.isMeterLost);
  const timeLeft = useRecordingState(({ elapsedSeconds }) => {
    const remainingMs = MAX_TAKE_MS - elapsedSeconds * 1000;
    return remainingMs <= LAST_MINUTE_MS ? formatTimestamp(remainingMs) : null;
  });

  if (session === null) return null;
  if (timeLeft !== null) {
    return (
      <Notice
        isSilent
        tone="warning"
        icon="timer"
        message={t('camera.lastMinute', { time: timeLeft })}
      />
    );
  }
  if (!hasMicrophone) {
    return (
      <Notice isSilent tone="panel" icon="microphoneSlash" message={t('camera.microphoneOff')} />
    );
  }
  if (!session.hasFrames) return <Notice isSilent tone="panel" message={t('camera.noFrames')} />;
  if (isMeterLost || !session.hasMeter) {
    return <Notice isSilent tone="panel" icon="microphoneSlash" message={t('camera.meterLost')} />;
  }
  return null;
}
