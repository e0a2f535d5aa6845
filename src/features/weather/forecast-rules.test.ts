import { getBarFractions, getOverallRange } from './forecast-rules';

it('positions a bar between the lowest low and the highest high', () => {
  const days = [
    { lowC: 15, highC: 28 },
    { lowC: 10, highC: 20 },
    { lowC: 18, highC: 30 },
  ];

  expect(getBarFractions(days[0], getOverallRange(days))).toEqual({
    before: 0.25,
    within: 0.65,
    after: 0.1,
  });
});

it('fills the track when every temperature is equal', () => {
  const range = { lowC: 25, highC: 25 };

  expect(getBarFractions(range, range)).toEqual({ before: 0, within: 1, after: 0 });
});
