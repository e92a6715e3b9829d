import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTranslation } from '../../i18n/use-translation';
import { useTheme } from '../../theme/theme-scope';
import { getTextStyle, type TextVariant } from '../../theme/typography';

type TextFieldProps = Omit<TextInputProps, 'style'> & { label: string; variant: TextVariant };

export function TextField({ label, variant, multiline, ...props }: TextFieldProps): ReactNode {
  const { language } = useTranslation();
  const { colors, maxFontScale } = useTheme();
  const { lineHeight, ...textStyle } = getTextStyle(variant, language);
  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      maxFontSizeMultiplier={maxFontScale}
      lineBreakStrategyIOS="hangul-word"
      placeholderTextColor={colors['on-surface-variant']}
      cursorColor={colors.accent}
      textAlignVertical={multiline ? 'top' : 'center'}
      // A line height shifts the baseline of a single-line input on iOS.
      style={[textStyle, { color: colors['on-surface'] }, multiline && { lineHeight }]}
      {...props}
    />
  );
}
