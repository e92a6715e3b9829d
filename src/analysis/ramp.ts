import { clamp } from '../lib/math';

/** Returns 0 at `zeroAt` and 100 at `fullAt`, linear between them and flat beyond. */
export function scoreRamp(value: number, zeroAt: number, fullAt: number): number {
  return 100 * clamp((value - zeroAt) / (fullAt - zeroAt), 0, 1);
}
