import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TARGET_EYE_LINE } from '../../analysis/framing';
import { useLayoutSize } from '../../components/ui/use-layout-size';
import { ThemeScope } from '../../theme/theme-scope';
import { useController, useRecordingState } from '../controller-context';
import { CoachMessage } from './coach-message';
import { Countdown } from './countdown';
import { FaceBrackets } from './face-brackets';
import { EyelineGuide, ThirdsGrid } from './guides';
import { LevelMeter } from './level-meter';
import { OverlayChips } from './overlay-chips';
import { PaceControl } from './pace-control';
import { PhaseOverlay } from './phase-overlay';
import { PrompterPanel } from './prompter-panel';
import { ScoreBadge } from './score-badge';
import { StatusNotice } from './status-notice';
import { TransportControls } from './transport-controls';

const MAX_FONT_SCALE = 1.2;
const COMPACT_HEIGHT = 720;
const EDGE_PADDING = 12;
/** The prompter ends this far above the eye line. */
const EYE_CLEARANCE = 16;

export function Viewfinder({ hasMicrophone }: { hasMicrophone: boolean }): ReactNode {
  const hasScript = useController().parsedScript.lines.length > 0;
  const session = useRecordingState((state) => state.session);
  const insets = useSafeAreaInsets();
  const [viewSize, handleLayout] = useLayoutSize();
  const isCompact = viewSize.height < COMPACT_HEIGHT;
  const paddingTop = insets.top + (isCompact ? 4 : 8);
  const prompterSize = {
    width: viewSize.width - 2 * EDGE_PADDING,
    height: viewSize.height * TARGET_EYE_LINE - EYE_CLEARANCE - paddingTop,
  };

  return (
    <ThemeScope scheme="dark" maxFontScale={MAX_FONT_SCALE}>
      <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
        {session && (
          <View className="pointer-events-none absolute inset-0">
            <session.Preview />
            <ThirdsGrid frameSize={session.frameSize} viewSize={viewSize} />
            <EyelineGuide frameSize={session.frameSize} viewSize={viewSize} />
            <FaceBrackets frameSize={session.frameSize} viewSize={viewSize} />
          </View>
        )}
        <View
          className="flex-1"
          style={{ paddingTop, paddingBottom: insets.bottom + 8, paddingHorizontal: EDGE_PADDING }}
        >
          {hasScript && session && <PrompterPanel maxSize={prompterSize} />}
          <View className="pointer-events-none flex-1 items-center justify-end">
            <View className="absolute inset-x-0 bottom-0 flex-row items-end justify-between">
              <ScoreBadge isCompact={isCompact} />
              <LevelMeter height={isCompact ? 72 : 170} />
            </View>
            <Countdown size={isCompact ? 72 : 96} />
          </View>
          {/* A tall screen reserves space for two messages, so that the badge and the meter do not move. */}
          <View
            className={`items-center justify-end gap-1.5 pb-1 pt-2 ${isCompact ? 'min-h-[50px]' : 'min-h-[96px]'}`}
          >
            <StatusNotice hasMicrophone={hasMicrophone} />
            <CoachMessage role="sound" isCompact={isCompact} />
            <CoachMessage role="director" isCompact={isCompact} />
          </View>
          <OverlayChips hasScript={hasScript} />
          {hasScript && <PaceControl />}
          <TransportControls hasScript={hasScript} isCompact={isCompact} />
        </View>
        <PhaseOverlay />
      </View>
    </ThemeScope>
  );
}
