import { setTimeZone } from '../../../test/timeZone';
import { dayOf, isoDate, momentOn } from './calendar';
import { chooseArticles } from './choose';

const pool = (size, since = 100) =>
  Array.from({ length: size }, (_, at) => ({ id: `cc-2020:${at + 1}`, since }));

describe('the choice of a day', () => {
  it.each([1, 2, 7, 300])('repeats none of %i until all are used, from any day on', (size) => {
    for (const day of [100, 101, 399, 2999]) {
      const ids = chooseArticles(pool(size), day, size);
      expect(new Set(ids).size).toBe(size);
      expect(chooseArticles(pool(size).reverse(), day + size - 1, 1)).toEqual(ids.slice(-1));
    }
  });

  it('does not walk through the Code in order', () => {
    const numbers = chooseArticles(pool(1000), 500, 60).map((id) => Number(id.split(':')[1]));
    const steps = numbers.slice(1).filter((number, at) => Math.abs(number - numbers[at]) < 10);
    expect(steps.length).toBeLessThan(6);
  });

  it('gives a newcomer the next turn, and changes no earlier day', () => {
    const before = chooseArticles(pool(5), 100, 30);
    const after = chooseArticles([...pool(5), { id: 'new', since: 112 }], 100, 30);
    expect(after).toEqual([...before.slice(0, 12), 'new', ...after.slice(13)]);
    expect(new Set(after.slice(12, 18)).size).toBe(6);
  });

  it('has an article for a clock that is far behind, and none from an empty source', () => {
    expect(chooseArticles(pool(1), 0, 2)).toEqual(['cc-2020:1', 'cc-2020:1']);
    expect(chooseArticles([], 100, 2)).toEqual([]);
  });
});

describe('the local date', () => {
  it.each([
    ['Asia/Shanghai', '2027-01-05T15:59:59Z', '2027-01-05'],
    ['Asia/Shanghai', '2027-01-05T16:00:00Z', '2027-01-06'],
    ['America/Los_Angeles', '2027-01-01T07:59:59Z', '2026-12-31'],
    ['Pacific/Kiritimati', '2028-02-28T10:00:00Z', '2028-02-29'],
  ])('in %s at %s is %s', (zone, moment, date) => {
    setTimeZone(zone);
    expect(isoDate(dayOf(Date.parse(moment)))).toBe(date);
  });

  it.each([
    ['America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
    ['America/New_York', '2027-03-14', '08:00', '2027-03-14T12:00:00.000Z'],
    ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
    ['Asia/Shanghai', '2027-01-06', '00:00', '2027-01-05T16:00:00.000Z'],
  ])('in %s on %s, %s falls at %s', (zone, date, time, moment) => {
    setTimeZone(zone);
    const day = Date.parse(date) / 86_400_000;
    expect(new Date(momentOn(day, time)).toISOString()).toBe(moment);
  });

  it.each(['America/Santiago', 'Europe/London', 'Australia/Lord_Howe', 'Asia/Kathmandu'])(
    'in %s has each time once on each day of a year',
    (zone) => {
      setTimeZone(zone);
      const days = Array.from({ length: 366 }, (_, at) => 20_819 + at);
      for (const time of ['00:00', '01:30', '02:15', '23:59'])
        expect(days.map((day) => dayOf(momentOn(day, time)))).toEqual(days);
    },
  );
});
