import { validateTrainingLabels } from './validateTrainingLabels';

jest.mock('./labelMap.json', () => ({ apple: [948], milk: [] }));

describe('validateTrainingLabels', () => {
  it('needs no photos for a label with an ImageNet class', () => {
    expect(() => validateTrainingLabels(['milk', 'background'])).not.toThrow();
  });

  it('rejects a photo label outside the map', () => {
    expect(() => validateTrainingLabels(['milk', 'kettle'])).toThrow(
      'photo label kettle is not in labelMap.json',
    );
  });

  it('rejects a label that could never be predicted', () => {
    expect(() => validateTrainingLabels(['apple'])).toThrow(
      'label milk has neither ImageNet classes nor photos',
    );
  });
});
