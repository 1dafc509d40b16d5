import { ActivityIndicator } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

export function Spinner({ color = 'accent' }: { color?: ColorRole }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" size="small" color={colors[color]} />;
}
