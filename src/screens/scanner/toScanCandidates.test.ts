import { toScanCandidates } from './toScanCandidates';

function getCandidateIds(confidenceByLabel: Record<string, number>): string[] {
  const labelScores = Object.entries(confidenceByLabel).map(
    ([label, confidence]) => ({ label, confidence }),
  );
  return toScanCandidates(labelScores).map(({ item }) => item.id);
}

it('keeps the order of the labels when the top confidence is exactly 0.4', () => {
  expect(getCandidateIds({ pear: 0.4, apple: 0.3, lemon: 0.01 })).toEqual([
    'pear',
    'apple',
    'lemon',
  ]);
});

it('omits a lower label that is outside the catalog', () => {
  expect(getCandidateIds({ pear: 0.6, cat: 0.2, lemon: 0.1 })).toEqual([
    'pear',
    'lemon',
  ]);
});

it.each<[string, Record<string, number>]>([
  ['the top confidence is below 0.4', { pear: 0.39, apple: 0.3 }],
  ['the top label is outside the catalog', { cat: 0.5, apple: 0.45 }],
  ['there is no label', {}],
])('returns no candidate when %s', (_condition, confidenceByLabel) => {
  expect(getCandidateIds(confidenceByLabel)).toEqual([]);
});
