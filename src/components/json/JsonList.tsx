import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatJsonLines, splitLongTokens } from '../../utils/formatJson';
import { JsonLinesText } from './JsonText';

/** Indented, highlighted JSON that mounts only the visible lines. It needs a parent with a bounded height. */
export function JsonList({ text }: { text: string }) {
  const lines = useMemo(() => splitLongTokens(formatJsonLines(text)), [text]);
  return (
    <FlashList
      data={lines}
      renderItem={({ item }) => <JsonLinesText lines={[item]} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
