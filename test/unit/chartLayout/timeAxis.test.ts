import { createTimeTicks } from '../../../src/domain/chartLayout/timeAxis';

/** `start` and `end` have no offset, so they are local times. */
function getLabels(start, end, options = {}) {
  const extent = { min: new Date(start).getTime(), max: new Date(end).getTime() };
  return createTimeTicks(extent, { characterCapacity: 42, usesWeekdays: true, ...options }).map(
    tick => tick.label,
  );
}

test('one hour is labelled every quarter', () => {
  expect(getLabels('2027-01-10T08:41', '2027-01-10T09:41')).toEqual(['08:45', '09:00', '09:15', '09:30']);
});

test('24 hours are labelled every six, with the weekday at midnight', () => {
  expect(getLabels('2027-01-09T09:41', '2027-01-10T09:41')).toEqual(['12:00', '18:00', 'Sun', '06:00']);
});

test('seven days are labelled with their weekdays', () => {
  expect(getLabels('2027-01-03T09:41', '2027-01-10T09:41')).toEqual([
    'Mon',
    'Tue',
    'Wed',
    'Thu',
    'Fri',
    'Sat',
    'Sun',
  ]);
});

test('a narrow axis labels every second day and keeps the last', () => {
  const labels = getLabels('2027-01-03T09:41', '2027-01-10T09:41', { characterCapacity: 25 });

  expect(labels).toEqual(['Mon', 'Wed', 'Fri', 'Sun']);
});

test('days that do not end now are labelled with dates', () => {
  const labels = getLabels('2026-02-27T00:00', '2026-03-02T00:00', { usesWeekdays: false });

  expect(labels).toEqual(['27 Feb', '28 Feb', '1 Mar', '2 Mar']);
});

test('months are labelled with the year in January', () => {
  expect(getLabels('2026-03-15T00:00', '2027-02-15T00:00')).toEqual(['May', 'Jul', 'Sep', 'Nov', '2027']);
});
