import { clampZoom, NO_ZOOM, scaleZoom } from '../../../src/screens/storage/imageZoom';

const VIEWPORT = { width: 400, height: 600 };

test('zooming keeps the point under the fingers in position', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 300 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 0 });
});

test('the image cannot shrink below its fitted size', () => {
  expect(scaleZoom(NO_ZOOM, 0.5, { x: 0, y: 0 }, VIEWPORT)).toEqual({ scale: 1, x: 0, y: 0 });
});

test('panning stops at the edges of the image', () => {
  const zoom = clampZoom({ scale: 2, x: 500, y: 500 }, { width: 800, height: 400 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
