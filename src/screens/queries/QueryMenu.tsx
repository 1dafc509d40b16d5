import { ActionSheet, type SheetAction } from '../../components/common/ActionSheet';
import { useQueryActions } from '../../components/queries/useQueryActions';
import type { SavedQuery } from '../../store/records/savedQueries';

/** Opens on a long press, for those who do not swipe. Null `query` closes it. */
export function QueryMenu({ query, onClose }: { query: SavedQuery | null; onClose: () => void }) {
  const { duplicateQuery, deleteQuery } = useQueryActions();
  const actions: SheetAction[] = query
    ? [
        { label: 'Duplicate', icon: 'content-copy', tone: 'blue', onPress: () => duplicateQuery(query) },
        { label: 'Delete', icon: 'trash-can-outline', tone: 'danger', onPress: () => deleteQuery(query) },
      ]
    : [];
  return (
    <ActionSheet isOpen={query !== null} onClose={onClose} title={query?.name ?? ''} actions={actions} />
  );
}
