import * as fc from 'fast-check';

import { countDaysBetween, getWeekday, listDaysOfWeek, shiftDay, toMoment } from './days';
import { formatDay, formatDuration, formatTimeRange } from './format';
import { getLastDayInMonth, getMonth, listWeekdayOccurrences, listWeeksOfMonth, shiftMonth } from './months';

const dayArbitrary = fc.integer({ min: 0, max: 4000 }).map((offset) => shiftDay('2020-01-01', offset));

test('the suite runs in the time zone of its project', () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(process.env.TZ);
});

test('1 March is formatted as 1 March', () => {
  expect(formatDay('2027-03-01', 'date')).toBe('1 March 2027');
});

test.each(['00:00', '23:59'])('a clock reading at %s stays on its local day', (time) => {
  expect(toMoment(new Date(`2027-03-10T${time}`))).toMatchObject({ day: '2027-03-10', time });
});

test('the month before that of 31 March is February', () => {
  expect(shiftMonth(getMonth('2027-03-31'), -1)).toBe('2027-02');
});

test('February of a leap year ends on the 29th', () => {
  expect(getLastDayInMonth('2028-02')).toBe('2028-02-29');
});

test.each([
  [0, '2027-03-14'],
  [1, '2027-03-08'],
  [6, '2027-03-13'],
])('with weekStart %i, the week of Sunday 14 March starts on %s', (weekStart, expected) => {
  expect(listDaysOfWeek('2027-03-14', weekStart)[0]).toBe(expected);
});

test('a month that starts on the last day of a week spans six weeks', () => {
  expect(listWeeksOfMonth('2027-08', 1)).toHaveLength(6);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [150, '2 h 30 min'],
])('%i minutes are formatted as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test('a time range wraps at midnight', () => {
  expect(formatTimeRange('23:30', 60)).toBe('23:30–00:30');
});

test('countDaysBetween inverts shiftDay', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.integer({ min: -400, max: 400 }), (day, dayCount) => {
      expect(countDaysBetween(day, shiftDay(day, dayCount))).toBe(dayCount);
    }),
  );
});

test('any 56 days hold eight of each weekday', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.nat(6), (day, weekday) => {
      const days = listWeekdayOccurrences(weekday, day, shiftDay(day, 55));
      expect(days.map(getWeekday)).toEqual(Array(8).fill(weekday));
    }),
  );
});
