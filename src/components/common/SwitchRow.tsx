import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useTheme } from '../../theme/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that toggles wherever it is pressed. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} color={colors.accent} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
