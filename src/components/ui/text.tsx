import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTranslation } from '../../i18n/use-translation';
import type { Role } from '../../theme/roles';
import { useTheme } from '../../theme/theme-scope';
import { getFontStyle, getTextStyle, type TextVariant } from '../../theme/typography';
import { containsHangul, joinKoreanWords } from './korean-wrapping';

type TextProps = NativeTextProps & { variant?: TextVariant; color?: Role };

export function Text({
  variant = 'body',
  color = 'on-surface',
  className = '',
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { language } = useTranslation();
  const { colors, maxFontScale } = useTheme();
  const plainText = typeof children === 'string' ? children : '';
  const isKorean = containsHangul(plainText);
  const text = isKorean ? joinKoreanWords(plainText) : children;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      lineBreakStrategyIOS="hangul-word"
      accessibilityLabel={text === children ? undefined : plainText}
      className={isKorean ? `break-keep ${className}` : className}
      style={[
        getTextStyle(variant, language, plainText),
        { color: colors[color], fontVariant: ['tabular-nums'] },
        variant === 'overline' && { textTransform: 'uppercase', letterSpacing: 0.6 },
        style,
      ]}
      {...props}
    >
      {text}
    </NativeText>
  );
}

type TextSpanProps = { isAside: boolean; children: string };

/** A run inside a bold `Text`. An aside is lighter and in the accent color. */
export function TextSpan({ isAside, children }: TextSpanProps): ReactNode {
  const { language } = useTranslation();
  const { colors } = useTheme();
  return (
    <NativeText
      className={containsHangul(children) ? 'break-keep' : ''}
      style={[
        getFontStyle(isAside ? '400' : '700', language, children),
        isAside && { color: colors.accent },
      ]}
    >
      {joinKoreanWords(children)}
    </NativeText>
  );
}
