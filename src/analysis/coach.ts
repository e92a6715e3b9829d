import type { Condition } from './coaching-conditions';
import type { CoachingCode, CoachingEvent, CoachingMessage, CoachRole } from './types';

const ROLE_GAP_MS = 4000;
const REPEAT_GAP_MS = 10_000;
/** A clap is over before its message appears, so the message needs its own reading time. */
const CLIPPING_DISPLAY_MS = 2500;

/** Highest priority first. */
const CONDITIONS_BY_ROLE: Record<CoachRole, readonly Condition[]> = {
  director: [
    'noFace',
    'tooDark',
    'tooBright',
    'tooClose',
    'tooFar',
    'eyesHigh',
    'eyesLow',
    'offCenter',
  ],
  sound: ['clipping', 'noVoice', 'tooQuiet', 'noisyRoom'],
};

type CoachOutput = {
  /** The message that starts at this sample. */
  event: CoachingEvent | null;
  /** The message to show now. */
  message: CoachingMessage | null;
};

function getCode(condition: Condition): CoachingCode {
  return condition === 'noVoice' ? 'tooQuiet' : condition;
}

/** Returns a function that applies one role's priorities and rate limits to each sample. */
export function createCoach(
  role: CoachRole,
): (heldConditions: ReadonlySet<Condition>, timeMs: number) => CoachOutput {
  const lastEventTimes = new Map<CoachingCode, number>();
  let lastEventMs = -Infinity;
  let displayed: Condition | undefined;
  let isClippingPending = false;

  function createMessage(condition: Condition): CoachingMessage {
    return { role, code: getCode(condition), messageKey: `coaching.${condition}` };
  }

  return (heldConditions, timeMs) => {
    const canRepeat = (condition: Condition): boolean =>
      timeMs - (lastEventTimes.get(getCode(condition)) ?? -Infinity) >= REPEAT_GAP_MS;

    // Clipping stays pending until ROLE_GAP_MS has passed, even when its condition clears.
    isClippingPending ||= heldConditions.has('clipping') && canRepeat('clipping');
    const isDue = (condition: Condition): boolean =>
      condition === 'clipping'
        ? isClippingPending
        : heldConditions.has(condition) && canRepeat(condition);

    const due =
      timeMs - lastEventMs >= ROLE_GAP_MS ? CONDITIONS_BY_ROLE[role].find(isDue) : undefined;
    if (due !== undefined) {
      displayed = due;
      lastEventMs = timeMs;
      lastEventTimes.set(getCode(due), timeMs);
      isClippingPending = false;
    } else if (displayed !== undefined && !heldConditions.has(displayed)) {
      const isBeingRead = displayed === 'clipping' && timeMs - lastEventMs < CLIPPING_DISPLAY_MS;
      if (!isBeingRead) displayed = undefined;
    }

    // "No face" is a status as well as an event, so the rate limits do not hide it.
    const visible = role === 'director' && heldConditions.has('noFace') ? 'noFace' : displayed;
    return {
      event: due === undefined ? null : { tMs: timeMs, ...createMessage(due) },
      message: visible === undefined ? null : createMessage(visible),
    };
  };
}
