import { Fragment, useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Chip } from './Chip';
import { Icon } from './Icon';

interface BreadcrumbProps {
  /** From the root to the current location. */
  labels: readonly string[];
  /** Called for every item but the last. */
  onSelect: (index: number) => void;
}

/** A full-width trail that keeps its last item in view. */
export function Breadcrumb({ labels, onSelect }: BreadcrumbProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const lastIndex = labels.length - 1;
  return (
    <ScrollView
      ref={scrollViewRef}
      role="navigation"
      aria-label={labels.join(' > ')}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.trail}
      contentContainerStyle={styles.content}
    >
      {labels.map((label, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="chevron-right" size={18} color="secondaryText" />}
          <Chip
            label={label}
            variant={index === lastIndex ? 'filled' : 'outlined'}
            onPress={() => index < lastIndex && onSelect(index)}
          />
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  trail: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs, marginBottom: spacing.sm },
  content: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg },
});
