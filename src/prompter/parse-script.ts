import { splitLines } from './lines';
import { countUnits, countWordEquivalents, isJapaneseText, sumUnits } from './word-count';

export type ScriptLine = { text: string; wordCount: number };

export type ParsedScript = {
  lines: ScriptLine[];
  /** In word equivalents, as is each line's count. */
  wordCount: number;
  isJapanese: boolean;
  /** Present when Chinese, Japanese or Korean characters make up most of the speech. */
  cjk: { characterCount: number; charactersPerWord: number } | null;
};

export function parseScript(body: string): ParsedScript {
  const counted = splitLines(body).map((text) => ({ text, units: countUnits(text) }));
  const total = sumUnits(counted.map(({ units }) => units));
  const isJapanese = isJapaneseText(total);
  const characterCount = total.han + total.kana + total.smallKana + total.hangul;
  const cjkWordCount = countWordEquivalents({ ...total, word: 0 }, isJapanese);

  return {
    lines: counted.map(({ text, units }) => ({
      text,
      wordCount: countWordEquivalents(units, isJapanese),
    })),
    wordCount: countWordEquivalents(total, isJapanese),
    isJapanese,
    cjk:
      cjkWordCount > total.word
        ? { characterCount, charactersPerWord: characterCount / cjkWordCount }
        : null,
  };
}
