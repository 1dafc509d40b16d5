import type { ChartGeometry } from '../../domain/charts/geometry';

/** The area that the geometry's 0..1 coordinates map to, in points from the top left. */
interface PlotArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface Position {
  x: number;
  y: number;
}

interface BarRect extends Position {
  width: number;
  height: number;
}

/** Keeps a bar of value 0 visible. */
const MIN_BAR_HEIGHT = 2;

function toPosition({ x, y }: Position, area: PlotArea): Position {
  return { x: area.left + x * area.width, y: area.top + (1 - y) * area.height };
}

export function getLineSegments(geometry: ChartGeometry, area: PlotArea): Position[][] {
  const segments: Position[][] = [];
  for (const point of geometry.points) {
    if (point.startsSegment) {
      segments.push([]);
    }
    segments.at(-1)?.push(toPosition(point, area));
  }
  return segments;
}

export function createLinePath(segment: Position[]): string {
  return segment
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** Returns the outline of the area between `segment` and `bottomY`. */
export function createAreaPath(segment: Position[], bottomY: number): string {
  return `${createLinePath(segment)}V${bottomY}H${segment[0]!.x.toFixed(1)}Z`;
}

export function getBarRects(geometry: ChartGeometry, area: PlotArea): BarRect[] {
  const width = geometry.barWidth * area.width;
  const baselineY = toPosition({ x: 0, y: geometry.baseline }, area).y;
  return geometry.points.map(point => {
    const tip = toPosition(point, area);
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(tip.y - baselineY));
    const isNegative = point.y < geometry.baseline;
    return { x: tip.x - width / 2, y: isNegative ? baselineY : baselineY - height, width, height };
  });
}
