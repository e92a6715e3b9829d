import { useMemo, type ReactNode } from 'react';

import { Text } from '../../components/ui/text';
import { Touchable } from '../../components/ui/touchable';
import { useTranslation } from '../../i18n/use-translation';
import type { Size } from '../../lib/geometry';
import { findPageIndex, paginateLine } from '../../prompter/pages';
import { useSettingsStore } from '../../settings/settings-store';
import { useController, useRecordingState } from '../controller-context';
import { PrompterFooter } from './prompter-footer';
import { joinPageText, PrompterText } from './prompter-text';

/** As a share of the panel's width, so that a row holds as many words on every phone. */
const FONT_SIZE_RATIOS = { small: 0.058, medium: 0.072, large: 0.09 };
/** The space that the padding, the next line and the footer take from the text. */
const NON_TEXT_SIZE = { width: 32, height: 70 };

function PrompterContent({ maxSize: { width, height } }: { maxSize: Size }): ReactNode {
  const { t } = useTranslation();
  const { parsedScript, setControls } = useController();
  const textSize = useSettingsStore((settings) => settings.prompterTextSize);
  const lineIndex = useRecordingState(({ prompter }) => prompter.lineIndex);
  const mode = useRecordingState(({ prompter }) => prompter.mode);

  const [pages = [], nextLinePages = []] = useMemo(() => {
    const layout = {
      area: { width: width - NON_TEXT_SIZE.width, height: height - NON_TEXT_SIZE.height },
      fontSize: Math.round(width * FONT_SIZE_RATIOS[textSize]),
      isJapanese: parsedScript.isJapanese,
    };
    const lines = parsedScript.lines.slice(lineIndex, lineIndex + 2);
    return lines.map((line) => paginateLine(line, layout));
  }, [parsedScript, lineIndex, width, height, textSize]);
  const pageIndex = useRecordingState(({ prompter }) =>
    findPageIndex(pages, prompter.lineProgress),
  );
  const page = pages[pageIndex];
  const nextPage = pages[pageIndex + 1] ?? nextLinePages[0];
  const isPaused = mode === 'paused';

  return (
    <Touchable
      testID="prompter"
      disabled={mode === 'ready' || mode === 'ended'}
      accessibilityHint={t(isPaused ? 'prompter.resume' : 'prompter.pause')}
      onPress={() => setControls({ isPaused: !isPaused })}
      className={`gap-1 rounded-card border-2 bg-panel px-3.5 py-2.5 ${isPaused ? 'border-warning' : 'border-transparent'}`}
    >
      {page && <PrompterText key={`${lineIndex}:${pageIndex}`} page={page} />}
      <Text
        testID="next-line"
        variant={nextPage ? 'body' : 'overline'}
        color="on-panel-variant"
        numberOfLines={1}
        allowFontScaling={false}
        className="text-center"
      >
        {nextPage ? joinPageText(nextPage) : t('prompter.ended')}
      </Text>
      <PrompterFooter />
    </Touchable>
  );
}

/** `maxSize` is the space between the status bar and the speaker's eyes. */
export function PrompterPanel({ maxSize }: { maxSize: Size }): ReactNode {
  const isShown = useRecordingState(({ controls }) => controls.showPrompter);
  return isShown && <PrompterContent maxSize={maxSize} />;
}
