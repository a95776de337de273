import { toMoment } from '@/rules/calendar/days';
import { buildEvent, buildStudent, TEST_DAY } from '@/test/builders';

import { formatCountdown, listUpcomingEvents, sortEvents } from './countdown';

test.each([
  ['2027-03-10T23:30', 'D-5'],
  ['2027-03-15T00:00', 'D-Day'],
  ['2027-03-17T12:00', 'D+2'],
])('at %s, an event on 15 March is %s', (time, expected) => {
  expect(formatCountdown('2027-03-15', toMoment(new Date(time)).day)).toBe(expected);
});

test('past events sort last', () => {
  const events = ['2027-01-05', '2027-04-01', '2027-03-10', TEST_DAY].map((date) => buildEvent({ date }));
  const dates = sortEvents(events, TEST_DAY).map((event) => event.date);
  expect(dates).toEqual([TEST_DAY, '2027-04-01', '2027-03-10', '2027-01-05']);
});

test('an archived student has no upcoming events', () => {
  const student = buildStudent({ archived: true, archivedOn: TEST_DAY });
  expect(listUpcomingEvents([buildEvent()], [student], TEST_DAY)).toEqual([]);
});
