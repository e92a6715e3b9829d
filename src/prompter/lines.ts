export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/**
 * Characters that pasted text carries and that draw nothing: controls, the soft hyphen, zero-width
 * spaces, Hangul and Braille blanks, the byte order mark and the placeholder for an image.
 */
const INVISIBLE = /[\0-\b\x0E-\x1F\x7F\u00AD\u200B\u2060\u2800\u3164\uFEFF\uFFFC]/g;
/** Joiners, direction marks and variation selectors matter only beside a visible character. */
const VISIBLE = /[^\s\p{Cf}\p{Default_Ignorable_Code_Point}]/u;
/** Word's list bullets, as private-use codes of the Symbol and Wingdings fonts that phones lack. */
const SYMBOL_FONT_BULLET = /[\uF076\uF0A7\uF0B7\uF0D8\uF0FC]/g;
const IRREGULAR_SPACE = /\s{2,}|[^\S ]/g;

/** Returns the non-empty lines of a script, in NFC, with single spaces and nothing invisible. */
export function splitLines(body: string): string[] {
  return body
    .replace(INVISIBLE, '')
    .replace(SYMBOL_FONT_BULLET, '•')
    .normalize('NFC')
    .split(LINE_BREAK)
    .filter((line) => VISIBLE.test(line))
    .map((line) => line.replace(IRREGULAR_SPACE, ' ').trim());
}
