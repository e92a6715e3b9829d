import type { Rectangle } from '../lib/geometry';

export const SAMPLE_INTERVAL_MS = 500;
export const AUDIO_WINDOW_MS = 100;

/** Both values range from 0 to 1. */
export type Luminance = { meanLuminance: number; clippedRatio: number };

/** The largest face of a frame. `box` is normalized to the upright, unmirrored, recorded frame. */
export type FaceMeasurement = Luminance & { box: Rectangle };

/** The level of one 100 ms audio window. */
export type AudioLevel = { peakDbfs: number; rmsDbfs: number };

export type PrompterStatus = {
  prompterRunning: boolean;
  /** Null when the prompter is hidden or has no lines. */
  lineIndex: number | null;
};

/** The analysis of the interval [tMs, tMs + 500). Scores are integers from 0 to 100. */
export type Sample = PrompterStatus & {
  tMs: number;
  framing: number;
  lighting: number;
  /** Null without a working meter. */
  audio: number | null;
  live: number;
  faceFound: boolean;
  faceX: number;
  faceY: number;
  faceW: number;
  faceH: number;
  /** Null without a face. */
  meanLuminance: number | null;
  /** The highest window peak. Null without a valid reading. */
  dbfs: number | null;
  voiced: boolean;
  /** Whether the noise floor was above its limit. */
  noisy: boolean;
};

export const COACH_ROLES = ['director', 'sound'] as const;

export type CoachRole = (typeof COACH_ROLES)[number];

export type CoachingCode =
  | 'noFace'
  | 'tooDark'
  | 'tooBright'
  | 'tooClose'
  | 'tooFar'
  | 'eyesHigh'
  | 'eyesLow'
  | 'offCenter'
  | 'clipping'
  | 'tooQuiet'
  | 'noisyRoom';

export type CoachingMessage = {
  role: CoachRole;
  code: CoachingCode;
  /** A translation key. `tooQuiet` has a second wording for a voice that is not heard at all. */
  messageKey: `coaching.${CoachingCode | 'noVoice'}`;
};

/** `tMs` is the end of the sample that triggered the message. */
export type CoachingEvent = CoachingMessage & { tMs: number };

export type Grade = 'A' | 'B' | 'C' | 'D' | 'F';

export type Category = 'framing' | 'lighting' | 'audio' | 'delivery';

/** `audio` and `delivery` are null when the take had no working meter. */
export type TakeScores = {
  framing: number;
  lighting: number;
  audio: number | null;
  delivery: number | null;
  totalScore: number;
  grade: Grade;
};

/** A best moment, covering [startMs, endMs). */
export type Moment = {
  startMs: number;
  endMs: number;
  score: number;
  rank: number;
  /** The prompter line shown during most of the moment. */
  lineIndex: number | null;
};
