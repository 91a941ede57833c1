import { extendTrail, unbrokenRuns } from '../../src/domain/trail';

const trailAt = timesSec =>
  timesSec
    .map(atSec => ({ atMs: atSec * 1000, rateUSvH: 0.1, countsAsDose: true }))
    .reduce(extendTrail, []);

const secondsOf = trail => trail.map(({ atMs }) => atMs / 1000);

it('keeps the last ten minutes', () => {
  expect(secondsOf(trailAt([0, 2, 600]))).toEqual([2, 600]);
});

it('draws no line across a gap', () => {
  expect(unbrokenRuns(trailAt([0, 2, 13, 15])).map(secondsOf)).toEqual([
    [0, 2],
    [13, 15],
  ]);
});
