import { parseHours } from './parseHours';

const SEPARATORS = { decimalSeparator: '.', groupSeparator: ',' };

it.each([
  ['37,5', 37.5],
  ['٣٧٫٥', 37.5],
  ['37:30', 37.5],
  ['37h30', 37.5],
  ['7 h 20 min', 7.33],
  ['３７：３０', 37.5],
  ['35 h', 35],
])('reads %s as %d hours', (text, value) => {
  expect(parseHours(text, SEPARATORS)).toEqual({ status: 'valid', value });
});

it.each(['37:60', '37:5'])('rejects the minutes of %s', text => {
  expect(parseHours(text, SEPARATORS)).toEqual({ status: 'letters' });
});
