import Svg, { Rect } from 'react-native-svg';
import { brandColors, darkColors } from '../../theme/colors';

export function Logo({ size = 64 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect
        x={0.5}
        y={0.5}
        width={63}
        height={63}
        rx={18}
        fill={brandColors.logoBackground}
        stroke={brandColors.leadBorder}
      />
      <Rect x={14} y={16} width={26} height={7} rx={3.5} fill={brandColors.logoDimRow} />
      <Rect x={14} y={28.5} width={36} height={7} rx={3.5} fill={darkColors.accent} />
      <Rect x={14} y={41} width={19} height={7} rx={3.5} fill={brandColors.logoDimRow} />
    </Svg>
  );
}
