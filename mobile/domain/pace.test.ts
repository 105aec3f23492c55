import { estimateDuration, getDailyPaceM } from './pace';

const createDays = (distances) =>
  distances.map((distanceM, index) => ({ date: `2027-01-0${index + 1}`, distanceM }));

describe('getDailyPaceM', () => {
  it('returns null with fewer than three walking days', () => {
    expect(getDailyPaceM(createDays([4000, 0, 5000]), '2027-01-04')).toBeNull();
  });

  it('excludes the unfinished current day', () => {
    expect(getDailyPaceM(createDays([4000, 5000, 6000, 100]), '2027-01-04')).toBe(5000);
  });

  it('excludes the days before the first recorded walk', () => {
    expect(getDailyPaceM(createDays([0, 0, 4000, 5000, 6000]), '2027-01-06')).toBe(5000);
  });

  it('includes rest days after the first recorded walk', () => {
    expect(getDailyPaceM(createDays([4000, 0, 6000, 6000]), '2027-01-05')).toBe(4000);
  });
});

describe('estimateDuration', () => {
  it.each([
    [1000, { unit: 'Days', count: 1 }],
    [65_000, { unit: 'Days', count: 13 }],
    [114_200, { unit: 'Weeks', count: 3 }],
    [764_300, { unit: 'Months', count: 5 }],
    [2_000_000, { unit: 'Years' }],
  ])('rounds %d m at 5 km a day to %j', (distanceM, expected) => {
    expect(estimateDuration(distanceM, 5000)).toEqual(expected);
  });
});
