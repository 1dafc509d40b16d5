import { ActionSheet } from '../../components/common/ActionSheet';
import { useQueryActions } from '../../components/queries/useQueryActions';
import type { SavedQuery } from '../../store/records/savedQueries';

/** Opens on a long press, for those who do not swipe. Null `query` closes it. */
export function QueryMenu({ query, onClose }: { query: SavedQuery | null; onClose: () => void }) {
  const actions = useQueryActions(query);
  return (
    <ActionSheet isOpen={query !== null} onClose={onClose} title={query?.name ?? ''} actions={actions} />
  );
}
