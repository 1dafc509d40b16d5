import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { SqlText } from '../../components/sql/SqlText';
import type { WriteConfirmation } from '../../domain/queries/runQuery';
import { useActiveConnection } from '../../hooks/useConnections';
import { radius, spacing } from '../../theme/tokens';

function describeReason({ reason, hasOpenTransaction }: WriteConfirmation, projectLabel: string): string {
  const consequence = `It runs on ${projectLabel}${hasOpenTransaction ? '' : ' and cannot be undone'}.`;
  switch (reason.kind) {
    case 'keyword':
      return `The query contains ${reason.name}. ${consequence}`;
    case 'command':
      return `${reason.name || 'One statement'} is not a read. ${consequence}`;
    case 'function':
      return `The query calls ${reason.name}. ${consequence}`;
    case 'refused':
      return `The database refused to run the query read-only. ${consequence}`;
    case 'mention':
      return `The query contains the word ${reason.name}, but only in quotes or a comment. It runs read-only.`;
  }
}

export function useConfirmWrite(): (confirmation: WriteConfirmation) => Promise<boolean> {
  const confirm = useConfirm();
  const { label } = useActiveConnection();
  return confirmation =>
    confirm({
      title: 'This changes data',
      message: describeReason(confirmation, label),
      detail: (
        <>
          {confirmation.hasOpenTransaction && (
            <Banner title="BEGIN has no COMMIT" message="The database will roll these changes back." />
          )}
          <Card style={styles.sql}>
            <SqlText sql={confirmation.sql.trim()} variant="monoSmall" />
          </Card>
        </>
      ),
      confirmLabel: 'Run anyway',
      isDestructive: true,
    });
}

const styles = StyleSheet.create({ sql: { padding: spacing.md, borderRadius: radius.field } });
