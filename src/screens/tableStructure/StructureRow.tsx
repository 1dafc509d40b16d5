import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { spacing } from '../../theme/tokens';

interface StructureRowProps {
  name: string;
  definition: string;
  comment?: string | null;
  badges?: ReactNode;
}

/** A column, constraint or index with its SQL definition. */
export function StructureRow({ name, definition, comment, badges }: StructureRowProps) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="bodyMedium" style={styles.name}>
          {name}
        </AppText>
        {badges}
      </View>
      <AppText variant="monoSmall" color="secondaryText" selectable>
        {definition}
      </AppText>
      {comment ? <AppText variant="caption">{comment}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
});
