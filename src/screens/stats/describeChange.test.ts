import { createFormatter } from '../../i18n/createFormatter';
import { describeChange } from './describeChange';

const formatter = createFormatter('en', 'DE');

describe('describeChange', () => {
  it.each([
    [78, '22% less'],
    [0, '100% less'],
    [100.5, 'No change'],
    [150, '50% more'],
    [6100, '100 h more'],
  ])('describes %d minutes against 100 as "%s"', (minutes, expectedLabel) => {
    expect(describeChange(minutes, 100, formatter)?.label).toBe(expectedLabel);
  });

  it('makes no comparison with a baseline of 0', () => {
    expect(describeChange(60, 0, formatter)).toBeUndefined();
  });
});
