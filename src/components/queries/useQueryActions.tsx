import { deleteSavedQuery, listQueryDependents } from '../../domain/queries/queryDeletion';
import { duplicateSavedQuery } from '../../domain/queries/savedQueries';
import { useRuntime } from '../../hooks/useRuntime';
import type { SavedQuery } from '../../store/records/savedQueries';
import { useConfirm } from '../common/ConfirmProvider';
import type { SwipeAction } from '../common/SwipeableRow';
import { useToast } from '../common/ToastProvider';
import { DependentList } from './DependentList';

interface QueryActionCallbacks {
  onDuplicated?: (copy: SavedQuery) => void;
  onDeleted?: () => void;
}

/** Duplicate and Delete, for a swiped row or a menu. Returns no actions without a saved `query`. */
export function useQueryActions(
  query: SavedQuery | null | undefined,
  { onDuplicated, onDeleted }: QueryActionCallbacks = {},
): SwipeAction[] {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const showToast = useToast();
  if (!query) {
    return [];
  }

  const duplicateQuery = () => {
    const copy = duplicateSavedQuery(runtime, query);
    showToast(`Saved as “${copy.name}”`);
    onDuplicated?.(copy);
  };

  const deleteQuery = async () => {
    const dependents = listQueryDependents(runtime, query);
    const isConfirmed = await confirm({
      title: 'Delete this query?',
      message: `“${query.name}” will be removed from this phone. Your database does not change.`,
      detail: dependents.chartTitles.length > 0 && <DependentList {...dependents} />,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteSavedQuery(runtime, query);
      onDeleted?.();
    }
  };

  return [
    { label: 'Duplicate', icon: 'content-copy', tone: 'blue', onPress: duplicateQuery },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: () => {
        void deleteQuery();
      },
    },
  ];
}
