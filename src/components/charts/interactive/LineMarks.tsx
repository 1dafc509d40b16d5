import { LinearGradient, vec } from 'react-native-skia';
import { Area, Line, Scatter, type PointsArray } from 'victory-native';

import { applyOpacity } from '../../../theme/colors';

/** Above this, a full-width stroke would merge neighbouring peaks into a band. */
const DENSE_POINT_COUNT = 150;

interface LineMarksProps {
  points: PointsArray;
  color: string;
  bottomY: number;
}

function hasValue(point: PointsArray[number] | undefined): boolean {
  return typeof point?.y === 'number';
}

/** A point between two gaps has no line, so it gets a dot. So does the latest point. */
function selectDots(points: PointsArray): PointsArray {
  const latestPoint = points.filter(hasValue).at(-1);
  return points.filter(
    (point, index) =>
      point === latestPoint ||
      (hasValue(point) && !hasValue(points[index - 1]) && !hasValue(points[index + 1])),
  );
}

export function LineMarks({ points, color, bottomY }: LineMarksProps) {
  return (
    <>
      <Area points={points} y0={bottomY}>
        <LinearGradient
          start={vec(0, 0)}
          end={vec(0, bottomY)}
          colors={[applyOpacity(color, 0.36), applyOpacity(color, 0.03)]}
        />
      </Area>
      <Line
        points={points}
        color={color}
        strokeWidth={points.length > DENSE_POINT_COUNT ? 1.5 : 2.25}
        strokeJoin="round"
        strokeCap="round"
      />
      <Scatter points={selectDots(points)} color={color} radius={4} />
    </>
  );
}
