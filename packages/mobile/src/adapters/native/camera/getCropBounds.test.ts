import { getCropBounds } from './getCropBounds';

const imageSize = { width: 600, height: 800 };
const area = { x: 10, y: 20, width: 100, height: 200 };

test.each([
  [
    'the same shape as',
    { width: 300, height: 400 },
    { left: 20, top: 40, right: 220, bottom: 440 },
  ],
  [
    'narrower than',
    { width: 200, height: 400 },
    { left: 120, top: 40, right: 320, bottom: 440 },
  ],
  [
    'shorter than',
    { width: 300, height: 300 },
    { left: 20, top: 140, right: 220, bottom: 540 },
  ],
])(
  'maps the area when the preview is %s the image',
  (_description, previewSize, expected) => {
    expect(getCropBounds(area, previewSize, imageSize)).toEqual(expected);
  }
);

test('clamps the bounds to the image', () => {
  const oversizedArea = { x: -50, y: -50, width: 900, height: 900 };

  expect(getCropBounds(oversizedArea, imageSize, imageSize)).toEqual({
    left: 0,
    top: 0,
    right: 600,
    bottom: 800,
  });
});
