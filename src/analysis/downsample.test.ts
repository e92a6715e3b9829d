import * as fc from 'fast-check';

import { downsampleScores, type ScorePoint } from './downsample';

const BUCKET_COUNT = 10;

const arbitraryPoints = fc
  .array(fc.integer({ min: 0, max: 100 }), { minLength: 1, maxLength: 200, size: 'max' })
  .map((scores) => scores.map((live, index) => ({ tMs: index * 500, live })));

function assertForAll(check: (points: ScorePoint[], kept: ScorePoint[]) => void): void {
  fc.assert(
    fc.property(arbitraryPoints, (points) => check(points, downsampleScores(points, BUCKET_COUNT))),
  );
}

test('no dip is hidden: each sample has a kept point as low within one bucket of it', () => {
  assertForAll((points, kept) => {
    const bucketMs = 500 * Math.ceil(points.length / BUCKET_COUNT);
    const hidden = points.filter(
      ({ tMs, live }) =>
        !kept.some((point) => point.live <= live && Math.abs(point.tMs - tMs) < bucketMs),
    );

    expect(hidden).toEqual([]);
  });
});

test('keeps only real samples, once each and in time order', () => {
  assertForAll((points, kept) => {
    expect(kept).toEqual(points.filter(({ tMs }) => kept.some((point) => point.tMs === tMs)));
  });
});

test('keeps the first and the last sample', () => {
  assertForAll((points, kept) => {
    expect([kept[0], kept.at(-1)]).toEqual([points[0], points.at(-1)]);
  });
});

test('keeps at most two points a bucket, and the ends', () => {
  assertForAll((_points, kept) => {
    expect(kept.length).toBeLessThanOrEqual(2 * BUCKET_COUNT + 2);
  });
});

test('no samples give no points', () => {
  expect(downsampleScores([], BUCKET_COUNT)).toEqual([]);
});
