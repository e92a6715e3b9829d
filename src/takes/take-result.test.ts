import { repeat } from '../../test/builders/repeat';
import { buildSamples } from '../../test/builders/samples';
import { computeTakeResult } from './take-result';

test('holds the scores, and highlights with their script lines', () => {
  const samples = buildSamples(repeat(10, { live: 0, framing: 0 }), repeat(10, { lineIndex: 1 }));

  expect(computeTakeResult(samples, 10_000, 'One\n\nTwo')).toEqual({
    scores: { framing: 50, lighting: 100, audio: 100, delivery: 100, totalScore: 85, grade: 'B' },
    highlights: [
      { startMs: 5000, endMs: 10_000, score: 100, rank: 1, thumbPath: null, scriptLine: 'Two' },
    ],
  });
});

test.each([
  ['the prompter was hidden', null],
  ['the script no longer has that line', 3],
])('a highlight has no script line when %s', (_name, lineIndex) => {
  const { highlights } = computeTakeResult(buildSamples([{ lineIndex }]), 500, 'One');

  expect(highlights[0]?.scriptLine).toBeNull();
});
