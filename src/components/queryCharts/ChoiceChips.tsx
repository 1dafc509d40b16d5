import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';

const COLLAPSED_OPTION_COUNT = 8;

interface ChoiceChipsProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled radio group. A long one starts collapsed, with the selected option always in view. */
export function ChoiceChips<Value>({ label, options, value, onChange }: ChoiceChipsProps<Value>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownOptions = options.filter(
    (option, index) => isExpanded || index < COLLAPSED_OPTION_COUNT || option.value === value,
  );
  const hiddenCount = options.length - shownOptions.length;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <AppText variant="overline" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.chips}>
        {shownOptions.map(option => (
          <Chip
            key={JSON.stringify(option.value)}
            label={option.label}
            aria-label={`${label}: ${option.label}`}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip label={`${hiddenCount} more`} icon="chevron-down" onPress={() => setIsExpanded(true)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { maxWidth: '100%', gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
