import { createFormatter } from '../createFormatter';

const SCHEDULE = { weeklyHours: 40, hoursPerDay: 8 };
const formatter = createFormatter('en', 'DE');

it.each([
  [0.2, 'under a minute'],
  [12, '12 minutes'],
  [59.7, '1 hour'],
  [260, '4.3 hours'],
  [520, '1.1 workdays'],
  [721067, '≈ 5.8 years'],
])('formats a work time of %d minutes as %s', (minutes, expected) => {
  expect(formatter.formatWorkTime(minutes, SCHEDULE)).toBe(expected);
});

it.each([
  [0.2, '<', '1', 'minute'],
  [520, '', '1.1', 'workdays'],
  [721067, '≈', '5.8', 'years'],
])(
  'splits a work time of %d minutes into parts',
  (minutes, sign, numberText, unitLabel) => {
    expect(formatter.getWorkTimeParts(minutes, SCHEDULE)).toEqual({
      sign,
      numberText,
      unitLabel,
    });
  },
);

it('uses no Arabic dual beside the digit 2', () => {
  expect(createFormatter('ar', 'EG').getWorkTimeParts(120, SCHEDULE)).toEqual({
    sign: '',
    numberText: '٢',
    unitLabel: 'ساعة',
  });
});

it.each([
  [0, '0 hours'],
  [0.2, 'under a minute'],
  [45, '45 minutes'],
  [59.7, '1 hour'],
  [520, '8.7 hours'],
])('formats %d minutes in hours as %s', (minutes, expected) => {
  expect(formatter.formatHours(minutes)).toBe(expected);
});

it.each([
  [260, '4 h 20 min'],
  [119.7, '2 h'],
  [20, '20 min'],
])('formats %d minutes in hours and minutes as %s', (minutes, expected) => {
  expect(formatter.formatHoursAndMinutes(minutes)).toBe(expected);
});

it.each([
  [0, '0 h'],
  [0.001, '<1 s'],
  [0.5, '30 s'],
  [0.999, '1 min'],
  [12, '12 min'],
  [564, '9.4 h'],
])('abbreviates %d minutes as %s', (minutes, expected) => {
  expect(formatter.formatShortDuration(minutes)).toBe(expected);
});
