import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import type { QueryDraft } from '../../store/records/queryDrafts';
import { spacing } from '../../theme/tokens';

/** Leads back to a new query that was left unsaved. */
export function DraftRow({ draft, onPress }: { draft: QueryDraft; onPress: () => void }) {
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        icon="file-document-edit-outline"
        tone="secondaryText"
        title={draft.name.trim() || 'Untitled query'}
        subtitle="Draft · not saved"
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.sm } });
