import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import type { TextStyle } from 'react-native';

import type { Language } from '../i18n/languages';

export const FONT_ASSETS = { NunitoSans_400Regular, NunitoSans_700Bold, NunitoSans_800ExtraBold };

const FONT_FAMILIES = {
  '400': 'NunitoSans_400Regular',
  '700': 'NunitoSans_700Bold',
  '800': 'NunitoSans_800ExtraBold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 40, weight: '800' },
  title: { fontSize: 24, lineHeight: 31, weight: '800' },
  header: { fontSize: 20, lineHeight: 26, weight: '700' },
  headline: { fontSize: 17, lineHeight: 23, weight: '700' },
  reading: { fontSize: 17, lineHeight: 27, weight: '400' },
  label: { fontSize: 15, lineHeight: 21, weight: '700' },
  body: { fontSize: 15, lineHeight: 21, weight: '400' },
  tag: { fontSize: 13, lineHeight: 18, weight: '700' },
  caption: { fontSize: 13, lineHeight: 18, weight: '400' },
  overline: { fontSize: 12, lineHeight: 16, weight: '800' },
  micro: { fontSize: 11, lineHeight: 14, weight: '700' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const CJK_CHARACTER = /[\u3040-\u30FF\u3400-\u9FFF가-힣]/;

/** Nunito Sans has no CJK glyphs, so CJK languages and CJK `text` use the system's font. */
export function getFontStyle(
  weight: FontWeight,
  language: Language,
  text = '',
): { fontFamily: string; fontWeight?: FontWeight } {
  return language === 'en' && !CJK_CHARACTER.test(text)
    ? { fontFamily: FONT_FAMILIES[weight] }
    : { fontFamily: 'System', fontWeight: weight };
}

export function getTextStyle(variant: TextVariant, language: Language, text?: string): TextStyle {
  const { weight, ...size } = TEXT_VARIANTS[variant];
  return { ...size, ...getFontStyle(weight, language, text) };
}
