import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import type { SeriesColor } from '../../types/chart';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const COLOR_OPTIONS: { color: SeriesColor; label: string }[] = [
  { color: 'blue', label: 'Blue' },
  { color: 'violet', label: 'Violet' },
  { color: 'accent', label: 'Green' },
  { color: 'pink', label: 'Pink' },
  { color: 'warning', label: 'Amber' },
];

export function ColorPicker({
  value,
  onChange,
}: {
  value: SeriesColor;
  onChange: (color: SeriesColor) => void;
}) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      <AppText variant="label" color="secondaryText" style={styles.label}>
        Colour
      </AppText>
      {COLOR_OPTIONS.map(({ color, label }) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={label}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: colors[color] }]}>
            {color === value && <Icon name="check-bold" size={16} color="surface" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 30,
    height: 30,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
