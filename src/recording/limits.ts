export const MAX_TAKE_MS = 30 * 60_000;

/** Recording is refused with less free space than this. */
export const MIN_FREE_BYTES = 500e6;

/** A take stops when it would leave less free space than this. */
export const RESERVED_BYTES = 200e6;
