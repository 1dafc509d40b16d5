import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Sheet } from '../../components/common/Sheet';
import { useToast } from '../../components/common/ToastProvider';
import { ConnectionBanner } from '../../components/connections/ConnectionBanner';
import { LockedState } from '../../components/connections/LockedState';
import { getDownloadRefusal } from '../../domain/buckets/download';
import { useFilePreview } from '../../hooks/useFilePreview';
import { useFileShare } from '../../hooks/useFileShare';
import { describeError } from '../../networking/describeError';
import { hasFailureKind } from '../../networking/errors';
import { spacing } from '../../theme/tokens';
import type { StorageScreenProps } from '../../types/routes/storage';
import { DownloadProgress } from './DownloadProgress';
import { FileDetails } from './FileDetails';
import { formatFileSummary, NO_PREVIEW_TEXT } from './fileText';
import { PreviewContent } from './PreviewContent';
import { useCanBrowse } from './useCanBrowse';

export function FilePreviewScreen({ route }: StorageScreenProps<'FilePreview'>) {
  const { bucket, file } = route.params;
  const { isLocked, query } = useFilePreview(bucket.id, file);
  const { shareFile, receivedBytes, cancelDownload } = useFileShare(bucket.id, file);
  const canBrowse = useCanBrowse();
  const showToast = useToast();
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);

  async function shareOrReport() {
    try {
      const refusal = await shareFile();
      if (refusal) {
        showToast(NO_PREVIEW_TEXT[refusal].message, { isError: true });
      }
    } catch (error) {
      if (!hasFailureKind(error, 'cancelled')) {
        showToast(`Could not share the file. ${describeError(error)}`, { isError: true });
      }
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={file.name}
        subtitle={formatFileSummary(file)}
        actions={
          <>
            {query.data?.kind !== 'none' && (
              <IconButton
                icon="information-outline"
                label="Details"
                onPress={() => setAreDetailsOpen(true)}
              />
            )}
            <IconButton
              icon="export-variant"
              label="Share"
              isLoading={receivedBytes !== null}
              disabled={isLocked || !canBrowse || getDownloadRefusal(file) !== null}
              onPress={shareOrReport}
            />
          </>
        }
      />
      <ConnectionBanner style={styles.banner} />
      {isLocked ? (
        <LockedState feature="storagePreview" />
      ) : (
        <PreviewContent bucket={bucket} file={file} query={query} />
      )}
      {receivedBytes !== null && (
        <DownloadProgress
          receivedBytes={receivedBytes}
          totalBytes={file.sizeBytes ?? 0}
          onCancel={cancelDownload}
        />
      )}
      <Sheet isOpen={areDetailsOpen} onClose={() => setAreDetailsOpen(false)} title="Details">
        <FileDetails bucket={bucket} file={file} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md } });
