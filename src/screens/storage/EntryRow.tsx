import { ListRow } from '../../components/common/ListRow';
import { getFileKind } from '../../domain/buckets/fileTypes';
import type { StorageEntry } from '../../types/storage';
import { FILE_ICONS, formatFileSummary } from './fileText';

const FOLDER_ICON = { icon: 'folder', tone: 'warning' } as const;

interface EntryRowProps {
  entry: StorageEntry;
  disabled: boolean;
  onOpen: (entry: StorageEntry) => void;
}

export function EntryRow({ entry, disabled, onOpen }: EntryRowProps) {
  const subtitle = entry.kind === 'folder' ? 'Folder' : formatFileSummary(entry);
  return (
    <ListRow
      {...(entry.kind === 'folder' ? FOLDER_ICON : FILE_ICONS[getFileKind(entry)])}
      aria-label={`${entry.name}, ${subtitle}`}
      title={entry.name}
      subtitle={subtitle}
      hasChevron
      disabled={disabled}
      onPress={() => onOpen(entry)}
    />
  );
}
