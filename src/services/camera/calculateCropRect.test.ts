import fc from 'fast-check';
import { calculateCropRect } from './calculateCropRect';

/** Centred horizontally, 50 points above the centre of the view. */
const VIEWFINDER = {
  x: 50,
  y: 200,
  size: 300,
  viewWidth: 400,
  viewHeight: 800,
};

describe('calculateCropRect', () => {
  it('skips the sides of a photo that is wider than the view', () => {
    expect(
      calculateCropRect(VIEWFINDER, { width: 1200, height: 1600 }),
    ).toEqual({ x: 300, y: 400, size: 600 });
  });

  it('skips the top of a photo that is taller than the view', () => {
    expect(calculateCropRect(VIEWFINDER, { width: 400, height: 1000 })).toEqual(
      { x: 50, y: 300, size: 300 },
    );
  });

  it.each([
    [90, { width: 1600, height: 1200 }, { x: 600, y: 300, size: 600 }],
    [-90, { width: 1600, height: 1200 }, { x: 400, y: 300, size: 600 }],
    [180, { width: 1200, height: 1600 }, { x: 300, y: 600, size: 600 }],
    [-180, { width: 1200, height: 1600 }, { x: 300, y: 600, size: 600 }],
  ])(
    'follows a view that is turned by %d degrees',
    (degrees, photo, expected) => {
      expect(calculateCropRect(VIEWFINDER, photo, degrees)).toEqual(expected);
    },
  );

  it('rejects a view that has no layout yet', () => {
    expect(() =>
      calculateCropRect(
        { ...VIEWFINDER, viewHeight: 0 },
        { width: 3, height: 4 },
      ),
    ).toThrow('viewfinder must have positive dimensions');
  });

  it('always returns whole pixels inside the photo', () => {
    const points = fc.double({ min: 1, max: 1500, noNaN: true });
    const pixels = fc.integer({ min: 1, max: 5000 });
    fc.assert(
      fc.property(
        fc.record({
          x: points,
          y: points,
          size: points,
          viewWidth: points,
          viewHeight: points,
        }),
        fc.record({ width: pixels, height: pixels }),
        fc.constantFrom(0, 90, 180, -90),
        (viewfinder, photo, degrees) => {
          const { x, y, size } = calculateCropRect(viewfinder, photo, degrees);
          return (
            [x, y, size - 1].every(
              value => Number.isInteger(value) && value >= 0,
            ) &&
            x + size <= photo.width &&
            y + size <= photo.height
          );
        },
      ),
      { seed: 1 },
    );
  });
});
