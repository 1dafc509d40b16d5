import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { spacing, type TextVariant } from '../../../theme/tokens';
import { ProportionBar, type Segment } from './ProportionBar';

interface RankedRowProps {
  title: string;
  titleVariant?: TextVariant;
  valueText: string;
  segments: Segment[];
  /** The value of the top row, which fills the bar. */
  maxValue: number;
  /** Captions or LegendItems below the bar. */
  children: ReactNode;
  onPress: () => void;
}

/** One entry of a ranking, with a bar that compares it with the top entry. */
export function RankedRow({
  title,
  titleVariant = 'bodyMedium',
  valueText,
  segments,
  maxValue,
  children,
  onPress,
}: RankedRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <AppText variant={titleVariant} numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="bodyMedium">{valueText}</AppText>
      </View>
      <ProportionBar segments={segments} total={maxValue} />
      <View style={styles.details}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
