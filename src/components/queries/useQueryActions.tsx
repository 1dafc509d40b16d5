import { deleteSavedQuery, listQueryDependents } from '../../domain/queries/queryDeletion';
import { duplicateSavedQuery } from '../../domain/queries/savedQueries';
import { useRuntime } from '../../hooks/useRuntime';
import type { SavedQuery } from '../../store/records/savedQueries';
import { useConfirm } from '../common/ConfirmProvider';
import { useToast } from '../common/ToastProvider';
import { DependentList } from './DependentList';

/** The actions that the Queries list and the Query Editor share. */
export function useQueryActions() {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const showToast = useToast();

  function duplicateQuery(query: SavedQuery): SavedQuery {
    const copy = duplicateSavedQuery(runtime, query);
    showToast(`Saved as “${copy.name}”`);
    return copy;
  }

  /** Resolves with whether the user confirmed. */
  async function deleteQuery(query: SavedQuery): Promise<boolean> {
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
    }
    return isConfirmed;
  }

  return { duplicateQuery, deleteQuery };
}
