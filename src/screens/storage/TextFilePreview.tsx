import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { JsonList } from '../../components/json/JsonList';
import { MAX_PREVIEW_BYTES } from '../../domain/buckets/preview';
import type { TextPreview } from '../../domain/buckets/textPreview';
import { spacing } from '../../theme/tokens';
import { formatBytes } from '../../utils/formatNumber';
import { CsvPreview } from './CsvPreview';
import { TextLines } from './TextLines';

export function TextFilePreview({ preview }: { preview: TextPreview }) {
  const [view, setView] = useState<'structured' | 'text'>('structured');
  const hasStructuredView = preview.kind === 'csv' || preview.kind === 'json';

  return (
    <>
      {hasStructuredView && (
        <View style={styles.block}>
          <SegmentedControl
            label="View"
            options={[
              { value: 'structured', label: preview.kind === 'csv' ? 'Table' : 'Formatted' },
              { value: 'text', label: 'Text' },
            ]}
            value={view}
            onChange={setView}
          />
        </View>
      )}
      {preview.isPartial && (
        <Banner
          icon="content-cut"
          title={`Partial: only the first ${formatBytes(MAX_PREVIEW_BYTES)}`}
          style={styles.block}
        />
      )}
      {preview.kind === 'invalidJson' && (
        <Banner title="Not valid JSON, so it is shown as text" style={styles.block} />
      )}
      {preview.kind === 'csv' && view === 'structured' ? (
        <CsvPreview table={preview.table} />
      ) : (
        <Card isPadded={false} style={styles.card}>
          {preview.kind === 'json' && view === 'structured' ? (
            <JsonList text={preview.text} />
          ) : (
            <TextLines text={preview.text} />
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  card: { flex: 1, marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
