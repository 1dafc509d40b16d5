import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { IconBox } from '../../components/common/IconBox';
import { useRecords } from '../../hooks/useRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme/tokens';

interface SparseRangeNoticeProps {
  connectionId: string;
  onAddWidget: () => void;
}

/** Explains when samples are taken. Any widget of the project adds background samples to its metrics. */
export function SparseRangeNotice({ connectionId, onAddWidget }: SparseRangeNoticeProps) {
  const hasWidget = useRecords(useRuntime().stores.widgets, connectionId).length > 0;
  return (
    <Card style={styles.card}>
      <IconBox icon="clock-outline" tone="blue" />
      <View style={styles.texts}>
        <AppText variant="bodyMedium">Few samples in this range</AppText>
        <AppText variant="caption" color="secondaryText">
          Rowlight takes one every 30 s while Home or a chart is open and live. {hasWidget ? 'Your' : 'A'}{' '}
          widget adds one about every 15 min, when the phone allows.
        </AppText>
        {!hasWidget && (
          <Chip label="Set up a widget" icon="widgets-outline" variant="accent" onPress={onAddWidget} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
