import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenScrollView } from '../../components/common/Screen';
import { getFileKind } from '../../domain/buckets/fileTypes';
import type { FilePreview } from '../../domain/buckets/preview';
import { hasFailureKind } from '../../networking/errors';
import type { Bucket, StorageFile } from '../../types/storage';
import { FileDetails } from './FileDetails';
import { FILE_ICONS, NO_PREVIEW_TEXT, type NoPreviewCause } from './fileText';
import { ImagePreview } from './ImagePreview';
import { PreviewSkeleton } from './PreviewSkeleton';
import { StorageErrorState } from './StorageErrorState';
import { TextFilePreview } from './TextFilePreview';

interface PreviewContentProps {
  bucket: Bucket;
  file: StorageFile;
  query: UseQueryResult<FilePreview>;
}

function PreviewError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      {hasFailureKind(error, 'notFound') ? (
        <EmptyState
          icon="file-remove-outline"
          tone="warning"
          title="File not found"
          message="It was moved or deleted after the folder was loaded."
          action={{ label: 'Back to the folder', onPress: navigation.goBack }}
        />
      ) : (
        <StorageErrorState subject="this file" error={error} onRetry={onRetry} />
      )}
    </ScreenScrollView>
  );
}

export function PreviewContent({ bucket, file, query }: PreviewContentProps) {
  const { data: preview, error, isFetching, refetch } = query;
  const [corruptImageUri, setCorruptImageUri] = useState<string | null>(null);

  function renderMetadata(cause: NoPreviewCause) {
    return (
      <ScreenScrollView>
        <EmptyState {...FILE_ICONS[getFileKind(file)]} {...NO_PREVIEW_TEXT[cause]} />
        <FileDetails bucket={bucket} file={file} />
      </ScreenScrollView>
    );
  }

  if (!preview) {
    return error && !isFetching ? (
      <PreviewError error={error} onRetry={() => refetch()} />
    ) : (
      <PreviewSkeleton fileKind={getFileKind(file)} />
    );
  }
  switch (preview.kind) {
    case 'none':
      return renderMetadata(preview.reason);
    case 'image':
      return preview.uri === corruptImageUri ? (
        renderMetadata('corruptImage')
      ) : (
        <ImagePreview uri={preview.uri} name={file.name} onError={() => setCorruptImageUri(preview.uri)} />
      );
    default:
      return <TextFilePreview preview={preview} />;
  }
}
