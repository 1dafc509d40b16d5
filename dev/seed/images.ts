import { PNG } from 'pngjs';

type Rgb = [number, number, number];

interface Palette {
  sky: Rgb;
  horizon: Rgb;
  ground: Rgb;
}

export const PALETTES = {
  dune: { sky: [240, 140, 110], horizon: [255, 222, 160], ground: [96, 40, 62] },
  fjord: { sky: [70, 120, 190], horizon: [214, 234, 244], ground: [14, 38, 72] },
  meadow: { sky: [110, 196, 200], horizon: [250, 240, 196], ground: [12, 72, 58] },
} satisfies Record<string, Palette>;

const SUN_COLOR: Rgb = [255, 250, 232];
const RIDGE_COUNT = 5;

function mixColors(from: Rgb, to: Rgb, ratio: number): Rgb {
  const clampedRatio = Math.min(1, Math.max(0, ratio));
  return from.map((channel, index) => channel + (to[index]! - channel) * clampedRatio) as Rgb;
}

/** `x` and the result are fractions of the image's height. */
function getRidgeY(ridgeIndex: number, x: number): number {
  const phase = ridgeIndex * 2.1;
  return 0.5 + ridgeIndex * 0.1 + 0.05 * Math.sin(x * 4 + phase) + 0.018 * Math.sin(x * 11 + phase * 3);
}

/** Draws a sun over layered hills and returns the PNG file. */
export function drawLandscape(width: number, height: number, { sky, horizon, ground }: Palette): Buffer {
  const image = new PNG({ width, height });
  for (let x = 0; x < width; x++) {
    const ridges = Array.from({ length: RIDGE_COUNT }, (_, ridgeIndex) => ({
      topY: getRidgeY(ridgeIndex, x / height) * height,
      color: mixColors(mixColors(horizon, sky, 0.5), ground, (ridgeIndex + 1) / RIDGE_COUNT),
    }));
    for (let y = 0; y < height; y++) {
      const sunCoverage = height * 0.11 - Math.hypot(x - width * 0.68, y - height * 0.3);
      const skyColor = mixColors(mixColors(sky, horizon, y / (height * 0.55)), SUN_COLOR, sunCoverage);
      const color = ridges.reduce(
        (behind, ridge) => mixColors(behind, ridge.color, y - ridge.topY),
        skyColor,
      );
      image.data.set([...color, 255], (y * width + x) * 4);
    }
  }
  return PNG.sync.write(image);
}
