import type { SeriesPoint } from '../../types/chart';

export type DrawnPoint = SeriesPoint & { y: number };

export function isDrawnPoint<Point extends SeriesPoint>(point: Point): point is Point & DrawnPoint {
  return point.y !== null;
}

/** Returns the runs of points between gaps. No run is empty. */
export function splitIntoSegments(points: SeriesPoint[]): DrawnPoint[][] {
  const segments: DrawnPoint[][] = [[]];
  for (const point of points) {
    if (isDrawnPoint(point)) {
      segments.at(-1)!.push(point);
    } else {
      segments.push([]);
    }
  }
  return segments.filter(segment => segment.length > 0);
}
