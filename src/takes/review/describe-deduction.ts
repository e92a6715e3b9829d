import type { Deduction } from '../../analysis/deductions';
import { formatNumber, formatSeconds } from '../../i18n/format';
import type { Language } from '../../i18n/languages';
import { translate } from '../../i18n/translate';

/** States a deduction's evidence, such as "2 long pauses". */
export function describeDeduction(language: Language, { cause, amount }: Deduction): string {
  const isTimed = cause !== 'longPauses' && cause !== 'unevenVolume' && cause !== 'littleSpeech';
  return translate(language, `evidence.${cause}`, {
    count: amount,
    amount: isTimed ? formatSeconds(language, amount) : formatNumber(language, amount),
  });
}
