import type { StyleProp, TextStyle } from 'react-native';
import Animated, { useDerivedValue } from 'react-native-reanimated';

import type { ColorRole } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import { typography, type TextVariant } from '../../../theme/tokens';
import { MAX_CHART_FONT_SCALE } from './chartMetrics';
import type { ScrubSelection } from './useScrub';

interface ScrubTextProps {
  selection: ScrubSelection;
  field: 'value' | 'unit' | 'text' | 'caption';
  variant: TextVariant;
  color?: ColorRole;
  style?: StyleProp<TextStyle>;
}

/** Shows one text of the selected target. Reanimated replaces the text without a React commit. */
export function ScrubText({ selection, field, variant, color = 'text', style }: ScrubTextProps) {
  const { colors } = useTheme();
  const text = useDerivedValue(() => selection.get()?.[field] ?? '');
  return (
    <Animated.Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
    >
      {text}
    </Animated.Text>
  );
}
