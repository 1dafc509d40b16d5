import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  onPress?: () => void;
  onLongPress?: () => void;
  /** False lets content such as a sparkline reach the edges. */
  isPadded?: boolean;
}

export function Card({ onPress, onLongPress, isPadded = true, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} onLongPress={onLongPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
}));
