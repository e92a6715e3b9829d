import { computeStandardDeviation } from '../lib/math';
import type { Sample } from './types';

/** Five samples are the first run longer than 2 s. */
const SILENCE_SAMPLE_COUNT = 5;
const SILENCE_PENALTY = 8;
const MAX_SILENCE_PENALTY = 40;
const SPREAD_THRESHOLD_DB = 6;
const SPREAD_PENALTY_PER_DB = 1.5;
const MAX_SPREAD_PENALTY = 30;
const MIN_VOICED_RATIO = 0.4;
const LOW_VOICED_PENALTY = 30;

type Delivery = {
  score: number;
  silenceCount: number;
  silencePenalty: number;
  spreadDb: number;
  spreadPenalty: number;
  voicedRatio: number;
  voicedPenalty: number;
};

/** Samples without a working meter count neither as silence nor toward the voiced share. */
export function analyzeDelivery(samples: readonly Sample[]): Delivery {
  const voicedLevels: number[] = [];
  let scoredCount = 0;
  let voicedCount = 0;
  let silenceCount = 0;
  let silentRunLength = 0;

  for (const { audio, voiced, dbfs, prompterRunning } of samples) {
    if (audio !== null) scoredCount++;
    if (voiced) voicedCount++;
    if (voiced && dbfs !== null) voicedLevels.push(dbfs);
    silentRunLength = audio !== null && !voiced && prompterRunning ? silentRunLength + 1 : 0;
    if (silentRunLength === SILENCE_SAMPLE_COUNT) silenceCount++;
  }

  const spreadDb = computeStandardDeviation(voicedLevels);
  const voicedRatio = voicedCount / Math.max(1, scoredCount);
  const silencePenalty = Math.min(MAX_SILENCE_PENALTY, silenceCount * SILENCE_PENALTY);
  const excessSpreadDb = Math.max(0, spreadDb - SPREAD_THRESHOLD_DB);
  const spreadPenalty = Math.min(MAX_SPREAD_PENALTY, excessSpreadDb * SPREAD_PENALTY_PER_DB);
  const voicedPenalty = voicedRatio < MIN_VOICED_RATIO ? LOW_VOICED_PENALTY : 0;

  return {
    score: Math.round(100 - silencePenalty - spreadPenalty - voicedPenalty),
    silenceCount,
    silencePenalty,
    spreadDb,
    spreadPenalty,
    voicedRatio,
    voicedPenalty,
  };
}
