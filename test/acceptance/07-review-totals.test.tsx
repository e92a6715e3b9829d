import { createSpeech, GOOD_FACE, ROOM_TONE } from '../fakes/fake-camera';
import { FakePhone } from '../fakes/fake-phone';
import { DARK_FACE, openCamera, recordTake } from '../steps/camera';
import { readCategoryScore, readTotal } from '../steps/review';

const DISTANT_DARK_FACE = { ...DARK_FACE, box: { x: 0.45, y: 0.55, width: 0.1, height: 0.1 } };

const TAKES = [
  { grade: 'A', minimum: 90, maximum: 100, face: GOOD_FACE, getLevel: createSpeech(-8) },
  { grade: 'B', minimum: 80, maximum: 89, face: DARK_FACE, getLevel: createSpeech(-18) },
  { grade: 'C', minimum: 70, maximum: 79, face: DARK_FACE, getLevel: createSpeech(-28) },
  { grade: 'D', minimum: 60, maximum: 69, face: DISTANT_DARK_FACE, getLevel: createSpeech(-24) },
  { grade: 'F', minimum: 0, maximum: 59, face: DARK_FACE, getLevel: () => ROOM_TONE },
];

describe('acceptance check 7: review totals', () => {
  test.each(TAKES)(
    'weighs the four bars into a total of $minimum to $maximum, graded $grade',
    async ({ grade, minimum, maximum, face, getLevel }) => {
      const phone = new FakePhone();
      Object.assign(phone.camera, { face, getLevel });
      await openCamera(phone);

      await recordTake(10_000);

      const total = readTotal();
      const weightedSum =
        0.3 * readCategoryScore('Framing') +
        0.2 * readCategoryScore('Lighting') +
        0.25 * readCategoryScore('Audio') +
        0.25 * readCategoryScore('Delivery');
      expect(Math.abs(total.score - weightedSum)).toBeLessThanOrEqual(1);
      expect(total.score).toBeGreaterThanOrEqual(minimum);
      expect(total.score).toBeLessThanOrEqual(maximum);
      expect(total.grade).toBe(grade);
    },
  );
});
