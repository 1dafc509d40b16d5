import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import type { RankedSession } from '../../../domain/insights/lockChains';
import { createSqlPreview } from '../../../domain/insights/sqlPreview';
import { spacing } from '../../../theme/tokens';
import { describeSessionState } from './sessionText';

interface SessionRowProps {
  session: RankedSession;
  /** SessionActions, shown below the row. */
  actions: ReactNode;
  onPress: () => void;
}

function SessionBadge({ session }: { session: RankedSession }) {
  if (session.blockedCount > 0) {
    return <Badge label={`Blocking ${session.blockedCount}`} tone="danger" />;
  }
  return session.state === 'blocked' ? <Badge label="Blocked" tone="warning" /> : null;
}

export function SessionRow({ session, actions, onPress }: SessionRowProps) {
  return (
    <View>
      <Touchable accessibilityHint="Shows the whole query" onPress={onPress} style={styles.row}>
        {session.blocker && <Icon name="subdirectory-arrow-right" size={18} color="secondaryText" />}
        <View style={styles.texts}>
          <AppText variant="mono" numberOfLines={1}>
            {createSqlPreview(session.query) || 'No query'}
          </AppText>
          <View style={styles.details}>
            <AppText variant="caption" color="secondaryText" numberOfLines={3} style={styles.texts}>
              {session.name} · {describeSessionState(session)}
            </AppText>
            <SessionBadge session={session} />
          </View>
        </View>
      </Touchable>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
