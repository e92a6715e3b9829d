import { DEFAULT_WPM, estimateDurationMs, getLineDurationMs } from '../prompter/pace';
import { parseScript } from '../prompter/parse-script';
import { STAGE_DIRECTION } from '../prompter/stage-directions';
import { LANGUAGES } from './languages';
import { translate } from './translate';

describe.each(LANGUAGES)('the %s sample script', (language) => {
  const body = translate(language, 'sample.body');
  const { lines, wordCount } = parseScript(body);

  test('is estimated at 45 to 60 s at the default pace', () => {
    const durationMs = estimateDurationMs(wordCount, DEFAULT_WPM);
    expect(durationMs).toBeGreaterThanOrEqual(45_000);
    expect(durationMs).toBeLessThanOrEqual(60_000);
  });

  test('runs for 45 to 60 s on the prompter at the default pace', () => {
    const durationMs = lines.reduce(
      (totalMs, line) => totalMs + getLineDurationMs(line.wordCount, DEFAULT_WPM),
      0,
    );
    expect(durationMs).toBeGreaterThanOrEqual(45_000);
    expect(durationMs).toBeLessThanOrEqual(60_000);
  });

  test('has at most 14 word equivalents in a line', () => {
    expect(lines.filter((line) => line.wordCount > 14)).toEqual([]);
  });

  test('has one or two stage directions', () => {
    expect([1, 2]).toContain(body.match(STAGE_DIRECTION)?.length);
  });
});
