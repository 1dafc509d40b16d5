import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { IconBox } from '../../components/common/IconBox';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Sheet } from '../../components/common/Sheet';
import { Spinner } from '../../components/common/Spinner';
import type { ImportProgress } from '../../domain/queries/snippetImport';
import { useSnippetImport } from '../../hooks/useSnippetImport';
import { spacing } from '../../theme/tokens';
import { formatCount, formatPlural } from '../../utils/formatNumber';

function RunningImport({ totalCount, importedCount, skippedNames, resumeAt }: ImportProgress) {
  const doneCount = importedCount + skippedNames.length;
  const percentage = totalCount ? Math.round((100 * doneCount) / totalCount) : 0;
  return (
    <>
      <View style={styles.row}>
        <Spinner />
        <AppText variant="bodyMedium" style={styles.texts}>
          {totalCount === null
            ? 'Looking for snippets…'
            : `Imported ${formatCount(doneCount)} of ${formatCount(totalCount)}`}
        </AppText>
      </View>
      <ProgressBar
        percent={percentage}
        accessible
        role="progressbar"
        aria-label="Import"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
      />
      {resumeAt !== null && (
        <Banner
          icon="timer-sand"
          title="Waiting for Supabase’s request limit"
          message={`The import continues at ${dayjs(resumeAt).format('HH:mm:ss')}.`}
        />
      )}
    </>
  );
}

function describeFinishedImport({ importedCount, existingCount, skippedNames }: ImportProgress) {
  const existingText = `${formatPlural(existingCount, 'snippet was', 'snippets were')} already here.`;
  if (importedCount > 0) {
    const title = `${formatPlural(importedCount, 'query', 'queries')} imported`;
    return { title, message: existingCount > 0 ? existingText : 'They are ready to run from the list.' };
  }
  if (existingCount > 0 || skippedNames.length > 0) {
    return { title: 'Nothing new to import', message: existingText };
  }
  return {
    title: 'No snippets found',
    message: 'Save a query in the Supabase SQL Editor, then import again.',
  };
}

function FinishedImport(progress: ImportProgress) {
  const { title, message } = describeFinishedImport(progress);
  const { importedCount, existingCount, skippedNames } = progress;
  return (
    <>
      <View accessible role="alert" style={styles.row}>
        <IconBox icon={importedCount + existingCount > 0 ? 'check' : 'cloud-outline'} size={48} />
        <View style={styles.texts}>
          <AppText variant="heading">{title}</AppText>
          <AppText color="secondaryText">{message}</AppText>
        </View>
      </View>
      {skippedNames.length > 0 && (
        <Banner
          title={`${formatPlural(skippedNames.length, 'snippet')} skipped: empty, too long or deleted`}
          message={skippedNames.join(', ')}
        />
      )}
    </>
  );
}

function ImportStatus({ onClose }: { onClose: () => void }) {
  const { progress, end, retryImport } = useSnippetImport();
  if (end === null) {
    return (
      <>
        <RunningImport {...progress} />
        <Button variant="outlined" label="Stop" onPress={onClose} />
      </>
    );
  }
  if (end.status === 'failed') {
    const keptText = `The ${formatPlural(
      progress.importedCount,
      'query',
      'queries',
    )} imported so far will stay.`;
    return (
      <>
        <Banner
          tone="danger"
          title={end.message}
          message={progress.importedCount > 0 ? keptText : 'Nothing was imported.'}
        />
        <Button label="Try again" onPress={retryImport} />
      </>
    );
  }
  return (
    <>
      <FinishedImport {...progress} />
      <Button label="Done" onPress={onClose} />
    </>
  );
}

/** Opening the sheet starts the import, and closing it stops the import. */
export function ImportSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Import snippets"
      subtitle="From this project’s SQL Editor on Supabase"
    >
      <ImportStatus onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
