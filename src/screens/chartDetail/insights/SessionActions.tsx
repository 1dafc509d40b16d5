import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/common/Chip';
import { canCancelQuery, type SessionSignal } from '../../../domain/insights/sessions';
import { spacing } from '../../../theme/tokens';
import type { Session } from '../../../types/insights';

interface SessionActionsProps {
  session: Session;
  isDisabled: boolean;
  onSignal: (signal: SessionSignal) => void;
}

export function SessionActions({ session, isDisabled, onSignal }: SessionActionsProps) {
  // Without backendStart, the session could not be told from a later one with the same pid.
  if (session.backendStart === null) {
    return null;
  }
  const isCancellable = canCancelQuery(session);
  return (
    <View style={styles.actions}>
      {isCancellable && (
        <Chip
          label="Cancel query"
          aria-label={`Cancel query of ${session.name}`}
          variant="danger"
          disabled={isDisabled}
          onPress={() => onSignal('cancel')}
        />
      )}
      <Chip
        label="End session"
        aria-label={`End session of ${session.name}`}
        variant={isCancellable ? 'outlined' : 'danger'}
        disabled={isDisabled}
        onPress={() => onSignal('terminate')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
