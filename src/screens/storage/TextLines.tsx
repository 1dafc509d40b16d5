import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { splitIntoTextSegments } from '../../domain/buckets/textPreview';
import { spacing } from '../../theme/tokens';

/** As wide as a digit, and not collapsed as an ordinary space can be. */
const PADDING_CHARACTER = '\u00a0';

/** Numbered lines of which only the visible ones are mounted. */
export function TextLines({ text }: { text: string }) {
  const segments = useMemo(() => splitIntoTextSegments(text), [text]);
  const digitCount = String(segments.length).length;
  return (
    <FlashList
      data={segments}
      renderItem={({ item }) => (
        <View style={styles.line}>
          <AppText aria-hidden variant="mono" color="secondaryText">
            {String(item.lineNumber ?? '').padStart(digitCount, PADDING_CHARACTER)}
          </AppText>
          <AppText selectable variant="mono" style={styles.text}>
            {item.text}
          </AppText>
        </View>
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  line: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
