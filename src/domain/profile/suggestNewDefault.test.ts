import { suggestNewDefault } from './suggestNewDefault';

it('preselects the next default when the previous one is in use', () => {
  expect(
    suggestNewDefault({
      currentValue: 40,
      previousDefault: 40,
      nextDefault: 35,
    }),
  ).toEqual({ value: 35, isPreselected: true });
});

it('does not preselect the next default over an edited value', () => {
  expect(
    suggestNewDefault({
      currentValue: 32,
      previousDefault: 40,
      nextDefault: 35,
    }),
  ).toEqual({ value: 35, isPreselected: false });
});

it.each([
  ['is unchanged', 40],
  ['equals the current value', 32],
  ['is unknown', undefined],
])('suggests nothing when the default %s', (_, nextDefault) => {
  expect(
    suggestNewDefault({ currentValue: 32, previousDefault: 40, nextDefault }),
  ).toBeUndefined();
});
