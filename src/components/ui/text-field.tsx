import type { ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useTranslation } from '../../i18n/use-translation';
import { useTheme } from '../../theme/theme-scope';
import { getTextStyle, type TextVariant } from '../../theme/typography';

type TextFieldProps = Omit<TextInputProps, 'style'> & { label: string; variant: TextVariant };

/** A field whose text wraps. */
export function TextField({ label, variant, ...props }: TextFieldProps): ReactNode {
  const { language } = useTranslation();
  const { colors, maxFontScale } = useTheme();
  return (
    <TextInput
      aria-label={label}
      multiline
      maxFontSizeMultiplier={maxFontScale}
      lineBreakStrategyIOS="hangul-word"
      placeholderTextColor={colors['on-surface-variant']}
      cursorColor={colors.accent}
      // iOS colors the caret with this; Android would paint an opaque selection.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      textAlignVertical="top"
      style={[getTextStyle(variant, language), { color: colors['on-surface'] }]}
      {...props}
    />
  );
}
