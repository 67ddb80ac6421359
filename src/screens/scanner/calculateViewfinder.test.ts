import { calculateViewfinder } from './calculateViewfinder';

it.each([
  ['width', { width: 390, height: 844 }, { x: 32, y: 209, size: 326 }],
  ['free height', { width: 320, height: 568 }, { x: 38, y: 112, size: 244 }],
  ['maximum size', { width: 800, height: 1280 }, { x: 190, y: 380, size: 420 }],
])('centres a square that is limited by the %s', (_limit, view, expected) => {
  expect(calculateViewfinder(view, { top: 100, bottom: 200 })).toMatchObject(
    expected,
  );
});
