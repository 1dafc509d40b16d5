import { StyleSheet, View } from 'react-native';
import { getTint, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';

const CORNER_RATIO = 0.3;

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBox({ icon, tone = 'accent', size = 40 }: IconBoxProps) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * CORNER_RATIO };
  return (
    <View style={[styles.box, shape, { backgroundColor: getTint(colors[tone]) }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
