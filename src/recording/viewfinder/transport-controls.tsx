import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/ui/icon-button';
import { ListGroup } from '../../components/ui/list-group';
import { Sheet } from '../../components/ui/sheet';
import { Text } from '../../components/ui/text';
import { useTranslation } from '../../i18n/use-translation';
import { formatTimestamp } from '../../lib/format-time';
import { PrompterOptions } from '../../settings/prompter-options';
import { useController, useRecordingState } from '../controller-context';
import { isTakeActive } from '../recording-store';
import { RecordButton } from './record-button';

function Timer(): ReactNode {
  const { t } = useTranslation();
  const time = useRecordingState(({ elapsedSeconds }) => formatTimestamp(elapsedSeconds * 1000));
  return (
    <View
      accessible
      role="timer"
      aria-label={t('camera.elapsed', { time })}
      className="h-9 flex-row items-center gap-1 rounded-full bg-panel px-2"
    >
      <View className="h-2 w-2 rounded-full bg-record" />
      <Text variant="label" color="on-panel" allowFontScaling={false}>
        {time}
      </Text>
    </View>
  );
}

function SkipButton({ lineOffset }: { lineOffset: -1 | 1 }): ReactNode {
  const { t } = useTranslation();
  const { skipLines, parsedScript } = useController();
  const canSkip = useRecordingState(({ prompter, controls, session }) => {
    const hasTarget = parsedScript.lines[prompter.lineIndex + lineOffset] !== undefined;
    const canRestart = lineOffset < 0 && prompter.lineProgress > 0;
    return session !== null && controls.showPrompter && (hasTarget || canRestart);
  });
  return (
    <IconButton
      icon={lineOffset < 0 ? 'skipBack' : 'skipForward'}
      label={t(lineOffset < 0 ? 'prompter.previousLine' : 'prompter.nextLine')}
      variant="panel"
      isFilled
      isDisabled={!canSkip}
      onPress={() => skipLines(lineOffset)}
    />
  );
}

function OptionsButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasMeter = useRecordingState(({ session }) => session?.hasMeter === true);
  return (
    <>
      <IconButton
        icon="slidersHorizontal"
        label={t('camera.options')}
        variant="panel"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('camera.options')} onClose={() => setIsOpen(false)}>
          <ListGroup>
            <PrompterOptions hasMicrophone={hasMeter} />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

type TransportControlsProps = { hasScript: boolean; isCompact: boolean };

export function TransportControls({ hasScript, isCompact }: TransportControlsProps): ReactNode {
  const { t } = useTranslation();
  const hasTake = useRecordingState((state) => isTakeActive(state) || state.phase === 'finished');
  const isInSetup = useRecordingState(({ phase }) => phase === 'setup');
  return (
    <View className={`flex-row items-center ${isCompact ? 'gap-1 pt-1' : 'gap-3 pt-2'}`}>
      <View className="flex-1 items-start">
        {hasTake ? (
          <Timer />
        ) : (
          <IconButton
            icon="x"
            label={t('common.close')}
            variant="panel"
            onPress={() => router.back()}
          />
        )}
      </View>
      {hasScript && <SkipButton lineOffset={-1} />}
      <RecordButton size={isCompact ? 62 : 76} />
      {hasScript && <SkipButton lineOffset={1} />}
      <View className="flex-1 items-end">{isInSetup && <OptionsButton />}</View>
    </View>
  );
}
