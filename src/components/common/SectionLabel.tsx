import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText, type AppTextProps } from './AppText';

/** The heading above a group of cards or rows. */
export function SectionLabel({ style, ...textProps }: AppTextProps) {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="secondaryText"
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.sm } });
