import fc from 'fast-check';
import { toDegrees, toPlace } from '../../src/domain/fix';

const METRES_PER_DEGREE = 111_195;

it.each([
  [0, 0],
  [NaN, 13],
  [52, NaN],
  [91, 13],
  [52, -181],
  [null, 13],
])('takes (%s, %s) as no fix', (latDeg, lonDeg) => {
  expect(toPlace({ latDeg, lonDeg, accuracyM: 5 }, 'exact')).toBeNull();
});

it('takes (0, 32.5) as a fix', () => {
  expect(toPlace({ latDeg: 0, lonDeg: 32.5, accuracyM: 5 }, 'exact')).toEqual({
    latMicrodeg: 0,
    lonMicrodeg: 32_500_000,
    accuracyM: 5,
  });
});

it('still rounds to about a kilometre in the far north', () => {
  const at = lonDeg =>
    toPlace({ latDeg: 78.22, lonDeg, accuracyM: 5 }, 'approximate');
  expect(at(15.63)).toEqual(at(15.67));
});

it('keeps the true position within an approximate place’s accuracy', () => {
  const degrees = max => fc.integer({ min: 1, max: max * 1e6 }).map(toDegrees);
  fc.assert(
    fc.property(degrees(89), degrees(180), (latDeg, lonDeg) => {
      const place = toPlace({ latDeg, lonDeg, accuracyM: 0 }, 'approximate');
      const northDeg = toDegrees(place.latMicrodeg) - latDeg;
      const eastDeg =
        (toDegrees(place.lonMicrodeg) - lonDeg) *
        Math.cos((latDeg * Math.PI) / 180);
      expect(
        Math.hypot(northDeg, eastDeg) * METRES_PER_DEGREE,
      ).toBeLessThanOrEqual(place.accuracyM);
    }),
    { seed: 7 },
  );
});
