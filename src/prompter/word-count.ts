import { STAGE_DIRECTION } from './stage-directions';

export const HAN = '\\p{Script=Han}';
export const KANA = '\\p{Script=Hiragana}\\p{Script=Katakana}ー';
export const HANGUL = '가-힣';

/** Small kana other than っ merge into the preceding syllable. */
const SMALL_KANA = 'ぁぃぅぇぉゃゅょゎゕゖァィゥェォャュョヮヵヶㇰ-ㇿ';

/** Captures a run of Han, a run of Hangul, a small kana or another kana. Any other match is a word. */
const UNIT = new RegExp(
  `([${HAN}]+)|([${HANGUL}]+)|([${SMALL_KANA}])|([${KANA}])` +
    `|[\\p{L}\\p{N}][^\\s${HAN}${KANA}${HANGUL}]*`,
  'gu',
);
/** Emoji that are built on a digit or a letter. */
const ALPHANUMERIC_EMOJI = /\d\uFE0F?\u20E3|\u2139/g;
/** Half-width katakana, and the Kangxi radicals that text copied from a PDF has for Han. */
const COMPATIBILITY_FORMS = /[\uFF66-\uFF9F\u2F00-\u2FD5]+/g;

const MIN_JAPANESE_KANA_RATIO = 0.1;
/** Thousandths of a word. Integers keep sums exact. */
const WEIGHTS = { word: 1000, hanzi: 625, kanji: 700, kana: 400, hangul: 500 };

type TextUnits = {
  word: number;
  han: number;
  kana: number;
  smallKana: number;
  hangul: number;
};

/** Counts the spoken units of one NFC line. */
export function countUnits(line: string): TextUnits {
  const speech = line
    .replace(STAGE_DIRECTION, ' ')
    .replace(ALPHANUMERIC_EMOJI, '')
    .replace(COMPATIBILITY_FORMS, (run) => run.normalize('NFKC'));

  const units = { word: 0, han: 0, kana: 0, smallKana: 0, hangul: 0 };
  for (let match = UNIT.exec(speech); match !== null; match = UNIT.exec(speech)) {
    const { 1: han, 2: hangul, 3: smallKana, 4: kana } = match;
    if (han) units.han += [...han].length;
    else if (hangul) units.hangul += hangul.length;
    else if (smallKana) units.smallKana++;
    else if (kana) units.kana++;
    else units.word++;
  }
  return units;
}

export function sumUnits(unitsList: readonly TextUnits[]): TextUnits {
  const total = { word: 0, han: 0, kana: 0, smallKana: 0, hangul: 0 };
  for (const units of unitsList) {
    total.word += units.word;
    total.han += units.han;
    total.kana += units.kana;
    total.smallKana += units.smallKana;
    total.hangul += units.hangul;
  }
  return total;
}

export function isJapaneseText({ han, kana, smallKana }: TextUnits): boolean {
  const kanaCount = kana + smallKana;
  return kanaCount > 0 && kanaCount / (han + kanaCount) >= MIN_JAPANESE_KANA_RATIO;
}

export function countWordEquivalents(units: TextUnits, isJapanese: boolean): number {
  const thousandths =
    units.word * WEIGHTS.word +
    units.han * (isJapanese ? WEIGHTS.kanji : WEIGHTS.hanzi) +
    units.kana * WEIGHTS.kana +
    units.hangul * WEIGHTS.hangul;
  return thousandths / 1000;
}
