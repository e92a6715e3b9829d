import { Platform } from 'react-native';

const HANGUL = /[가-힣]/;
const GAP_IN_KOREAN_WORD = /([\w가-힣])(?=[가-힣])/g;
const WORD_JOINER = '\u2060';

export function containsHangul(text: string): boolean {
  return HANGUL.test(text);
}

/** Android breaks Korean at any syllable and has no text property for it, so words are joined. */
export function joinKoreanWords(text: string): string {
  return Platform.OS === 'android' ? text.replace(GAP_IN_KOREAN_WORD, `$1${WORD_JOINER}`) : text;
}
