import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Chip } from '../../components/common/Chip';
import { Spinner } from '../../components/common/Spinner';
import { spacing } from '../../theme/tokens';
import { SECOND_MS } from '../../utils/duration';

export function RunningBar({ startedAt, onStop }: { startedAt: number; onStop: () => void }) {
  const [nowMs, setNowMs] = useState(startedAt);
  const elapsedSeconds = Math.round((nowMs - startedAt) / SECOND_MS);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [startedAt]);

  return (
    <View style={styles.bar}>
      <Spinner />
      <AppText variant="bodyMedium" style={styles.status}>
        Running…
        {elapsedSeconds > 0 && <AppText color="secondaryText">{` ${elapsedSeconds} s`}</AppText>}
      </AppText>
      <Chip label="Stop" icon="stop" variant="danger" onPress={onStop} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1 },
});
