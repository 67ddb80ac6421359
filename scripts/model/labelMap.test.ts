import labelMap from './labelMap.json';

const classIndices = Object.values(labelMap).flat();

function listRange(start: number, end: number) {
  return Array.from(
    { length: end - start + 1 },
    (_value, index) => start + index,
  );
}

describe('labelMap', () => {
  it('maps each ImageNet class to at most one product', () => {
    expect(classIndices).toEqual([...new Set(classIndices)]);
  });

  it.each([
    ['animals', listRange(0, 397)],
    ['scenery', listRange(970, 980)],
    ['people', listRange(981, 983)],
    ['weapons', [413, 456, 471, 597, 657, 744, 763, 764, 777, 847]],
  ])('maps no %s', (_group, excludedIndices) => {
    expect(
      classIndices.filter(index => excludedIndices.includes(index)),
    ).toEqual([]);
  });
});
