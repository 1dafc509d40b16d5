import { Button } from '../../components/common/Button';
import type { IconName } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import type { StorageSort } from '../../types/storage';
import { useCanBrowse } from './useCanBrowse';

const SORT_OPTIONS: { label: string; icon: IconName; sort: StorageSort }[] = [
  { label: 'Name, A to Z', icon: 'sort-alphabetical-ascending', sort: { column: 'name', order: 'asc' } },
  { label: 'Name, Z to A', icon: 'sort-alphabetical-descending', sort: { column: 'name', order: 'desc' } },
  {
    label: 'Newest first',
    icon: 'sort-clock-descending-outline',
    sort: { column: 'updated_at', order: 'desc' },
  },
  {
    label: 'Oldest first',
    icon: 'sort-clock-ascending-outline',
    sort: { column: 'updated_at', order: 'asc' },
  },
];

interface FolderOptionsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  sort: StorageSort;
  onSortChange: (sort: StorageSort) => void;
  onRefresh: () => void;
}

export function FolderOptionsSheet({
  isOpen,
  onClose,
  sort,
  onSortChange,
  onRefresh,
}: FolderOptionsSheetProps) {
  const canBrowse = useCanBrowse();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Sort by">
      <ListGroup>
        {SORT_OPTIONS.map(option => (
          <ListRow
            key={option.label}
            aria-label={option.label}
            title={option.label}
            icon={option.icon}
            isSelected={option.sort.column === sort.column && option.sort.order === sort.order}
            disabled={!canBrowse}
            onPress={() => {
              onClose();
              onSortChange(option.sort);
            }}
          />
        ))}
      </ListGroup>
      <Button
        variant="outlined"
        icon="refresh"
        label="Refresh"
        disabled={!canBrowse}
        onPress={() => {
          onClose();
          onRefresh();
        }}
      />
    </Sheet>
  );
}
