import type { ReactNode } from 'react';

import { SlideIn } from '../../components/ui/slide-in';
import { Text, TextSpan } from '../../components/ui/text';
import { LINE_HEIGHT_RATIO, type Page } from '../../prompter/pages';

export function joinPageText({ segments }: Page): string {
  return segments
    .map(({ text }) => text)
    .join('')
    .trim();
}

/** One text node, so that the system orders mixed left-to-right and right-to-left words. */
export function PrompterText({ page }: { page: Page }): ReactNode {
  const { segments, fontSize } = page;
  const hasDirection = segments.some(({ isDirection }) => isDirection);
  return (
    <SlideIn distance={fontSize / 2}>
      <Text
        testID="current-line"
        variant="header"
        color="on-panel"
        allowFontScaling={false}
        className="text-center"
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      >
        {hasDirection
          ? segments.map(({ text, isDirection }, index) => (
              <TextSpan key={index} isAside={isDirection}>
                {text}
              </TextSpan>
            ))
          : joinPageText(page)}
      </Text>
    </SlideIn>
  );
}
